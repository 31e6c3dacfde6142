import { buildDailyQuietHours } from '@/dev/buildSettings';
import type { SimulatedApp } from '@/dev/simulatedApp';
import { MAX_LISTED_ALERT_COUNT } from '@/lib/schedule/heldApp';
import { HOUR_MS, MINUTE_MS } from '@/lib/schedule/interval';
import { settingsActions } from '@/store/settings';
import { listMessages } from '@/tests/support/alertFixtures';
import {
  advanceTo,
  CHAT,
  listSummaries,
  POST,
  routeMessage,
  startScheduledApp,
} from '@/tests/support/scheduledApp';
import { parseWeekTime } from '@/tests/support/scheduleFixtures';

const NIGHTLY = { quietHours: buildDailyQuietHours('22:00', '07:00') };

async function startWithHeldAlert() {
  const app = await startScheduledApp('Mon 23:00', NIGHTLY);
  await routeMessage(app);
  return app;
}

async function holdMessages(app: SimulatedApp, messageCount: number) {
  for (let index = 0; index < messageCount; index += 1) {
    const key = await app.postNotification({ packageName: CHAT.packageName, text: 'Hello' });
    // Android shows at most 50 notifications per app.
    app.phone.removeNotification(key, { isByUser: true });
  }
}

function createSummary(time: string, heldCount: number) {
  return { postedAt: parseWeekTime(time), heldCount };
}

describe('timing', () => {
  test('is posted when quiet hours end, with a count for each app', async () => {
    const app = await startWithHeldAlert();
    await advanceTo(app, 'Tue 01:00');
    await routeMessage(app, POST);
    await routeMessage(app, POST);

    await advanceTo(app, 'Tue 08:00');

    expect(listSummaries(app)).toMatchObject([
      { ...createSummary('Tue 07:00', 3), body: 'Post (2), Chat (1)' },
    ]);
  });

  test('counts only what was held since the last one', async () => {
    const app = await startWithHeldAlert();
    await advanceTo(app, 'Tue 23:00');
    await holdMessages(app, 2);

    await advanceTo(app, 'Thu 08:00');

    expect(listSummaries(app)).toMatchObject([
      createSummary('Tue 07:00', 1),
      createSummary('Wed 07:00', 2),
    ]);
  });

  test('waits for quiet hours to end when Do Not Disturb ends inside them', async () => {
    const app = await startScheduledApp('Mon 20:00', NIGHTLY, { config: { isDndOn: true } });
    await routeMessage(app);
    await advanceTo(app, 'Mon 23:00');

    app.phone.setDnd(false);
    await advanceTo(app, 'Tue 08:00');

    expect(listSummaries(app)).toMatchObject([createSummary('Tue 07:00', 1)]);
  });

  test('is not posted for an alert that overtakes the Do Not Disturb event', async () => {
    const app = await startScheduledApp('Mon 12:00');
    app.phone.updateConfig({ isDndOn: true });

    await routeMessage(app);

    expect(listSummaries(app)).toEqual([]);
  });

  test('is posted 24 hours after the first alert when holding goes on', async () => {
    const app = await startScheduledApp('Mon 12:01', {}, { config: { isDndOn: true } });
    await routeMessage(app);
    await advanceTo(app, 'Tue 09:00');
    await routeMessage(app);

    await advanceTo(app, 'Wed 18:00');

    expect(listSummaries(app)).toMatchObject([createSummary('Tue 12:01', 2)]);
  });

  test('is posted at start-up, even in the next quiet hours, if the phone was off', async () => {
    const app = await startWithHeldAlert();

    app.phone.reboot({ offDurationMs: 24 * HOUR_MS - MINUTE_MS });
    await app.flushEvents();

    expect(listSummaries(app)).toMatchObject([createSummary('Tue 22:59', 1)]);
  });

  test('is posted when a zone change ends quiet hours', async () => {
    const app = await startWithHeldAlert();

    app.phone.setTimeZone('America/New_York');
    await app.flushEvents();

    expect(listSummaries(app)).toMatchObject([createSummary('Mon 23:00', 1)]);
  });

  test('moves with an edit that extends quiet hours', async () => {
    const app = await startWithHeldAlert();

    const edit = { weekdays: [1], changes: { end: '09:00' } };
    app.runtime.store.dispatch(settingsActions.quietHoursChanged(edit));
    await advanceTo(app, 'Tue 10:00');

    expect(listSummaries(app)).toMatchObject([createSummary('Tue 09:00', 1)]);
  });

  test('is not posted again after a restart', async () => {
    const app = await startWithHeldAlert();
    await advanceTo(app, 'Tue 08:00');

    await app.restartProcess();

    expect(listSummaries(app)).toHaveLength(1);
  });
});

describe('vibration', () => {
  test('plays with the summary', async () => {
    const app = await startWithHeldAlert();

    await advanceTo(app, 'Tue 07:00');

    expect(app.phone.getPlayingChannels()).toEqual(['vibration']);
  });

  test('is left out when quiet hours end during Do Not Disturb', async () => {
    const app = await startWithHeldAlert();
    app.phone.setDnd(true);

    await advanceTo(app, 'Tue 08:00');

    expect(listSummaries(app)).toMatchObject([createSummary('Tue 07:00', 1)]);
    expect(app.phone.playbackHistory).toEqual([]);
  });
});

describe('failures', () => {
  test('a failed post is retried until it succeeds, and logged once', async () => {
    const app = await startWithHeldAlert();
    app.phone.updateConfig({ failingCalls: ['notifier.postNotice'] });
    await advanceTo(app, 'Tue 07:21');

    app.phone.updateConfig({ failingCalls: [] });
    await advanceTo(app, 'Tue 07:26');

    expect(listSummaries(app)).toMatchObject([{ heldCount: 1 }]);
    expect(await listMessages(app, 'error')).toHaveLength(1);
  });

  test('an alert that is held during a slow post goes into the next summary', async () => {
    const app = await startWithHeldAlert();
    app.phone.setDnd(true);
    app.phone.updateConfig({ callDelaysMs: { 'notifier.postNotice': 2000 } });
    await advanceTo(app, 'Tue 07:00');
    await routeMessage(app);
    await advanceTo(app, 'Tue 08:00');

    app.phone.setDnd(false);
    await advanceTo(app, 'Tue 08:01');

    expect(listSummaries(app)).toMatchObject([{ heldCount: 1 }, { heldCount: 1 }]);
  });
});

describe('held alerts', () => {
  test('are all counted, though only the latest are listed', async () => {
    const app = await startScheduledApp('Mon 23:00', NIGHTLY);
    await holdMessages(app, 150);
    await app.restartProcess();

    await advanceTo(app, 'Tue 07:00');

    const [heldApp] = app.runtime.services.scheduler.heldApps.getSnapshot();
    expect(listSummaries(app)).toMatchObject([{ heldCount: 150 }]);
    expect(heldApp?.latestAlerts).toHaveLength(MAX_LISTED_ALERT_COUNT);
  });

  test('cost under 2 KB of writes each, however many are held', async () => {
    const app = await startScheduledApp('Mon 23:00', NIGHTLY);
    await holdMessages(app, 150);
    app.phone.storage.resetCounters();

    await holdMessages(app, 1);

    expect(app.phone.storage.getBytesWritten('held/')).toBeLessThan(2000);
    expect(app.phone.storage.getBytesWritten('state/schedule')).toBe(0);
  });

  test('keep their label after their rule is deleted', async () => {
    const app = await startWithHeldAlert();

    const [appRule] = app.getState().settings.appRules;
    app.runtime.store.dispatch(settingsActions.appRuleDeleted(appRule!));
    await advanceTo(app, 'Tue 07:00');

    expect(listSummaries(app)).toMatchObject([{ body: 'Chat (1)' }]);
  });

  test('get no summary once they are marked reviewed', async () => {
    const app = await startWithHeldAlert();

    app.runtime.services.scheduler.markReviewed();
    await app.flushEvents();
    await app.restartProcess();
    await advanceTo(app, 'Tue 08:00');

    expect(listSummaries(app)).toEqual([]);
  });

  test('get no summary after all data is deleted', async () => {
    const app = await startWithHeldAlert();

    await app.runtime.services.deleteAllData();
    await advanceTo(app, 'Tue 08:00');

    expect(listSummaries(app)).toEqual([]);
    expect(app.runtime.services.scheduler.heldApps.getSnapshot()).toEqual([]);
  });
});
