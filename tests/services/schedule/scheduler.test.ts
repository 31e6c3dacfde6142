import { buildDailyQuietHours } from '@/dev/buildSettings';
import { HOUR_MS } from '@/lib/schedule/interval';
import { scheduleActions } from '@/store/schedule';
import { settingsActions } from '@/store/settings';
import { listMessages } from '@/tests/support/alertFixtures';
import {
  advanceTo,
  listSummaries,
  routeMessage,
  startScheduledApp,
} from '@/tests/support/scheduledApp';
import { createTrigger, parseWeekTime } from '@/tests/support/scheduleFixtures';

const NIGHTLY = { quietHours: buildDailyQuietHours('22:00', '07:00') };
const WORK = { name: 'Work', timeTriggers: [createTrigger([1], '09:02', '17:00')] };
const CONTEXTS = { contexts: [WORK, { name: 'Gym' }] };

describe('alarm', () => {
  test('is not requested without a schedule', async () => {
    const app = await startScheduledApp('Mon 12:00', {}, { isOnboarded: false });

    expect(app.phone.state.alarmAt).toBeNull();
  });

  test('is armed for the next boundary', async () => {
    const app = await startScheduledApp('Mon 09:00', CONTEXTS);

    expect(app.phone.state.alarmAt).toBe(parseWeekTime('Mon 09:02'));
  });

  test('is armed again after a reboot', async () => {
    const app = await startScheduledApp('Mon 09:00', CONTEXTS);

    app.phone.reboot();
    await app.flushEvents();

    expect(app.phone.state.alarmAt).toBe(parseWeekTime('Mon 09:02'));
  });

  test('follows a zone change', async () => {
    const app = await startScheduledApp('Mon 10:00', CONTEXTS);

    app.phone.setTimeZone('Europe/London');
    await app.flushEvents();

    expect(app.phone.state.alarmAt).toBe(parseWeekTime('Mon 10:02'));
  });

  test('writes no schedule state between boundaries', async () => {
    const app = await startScheduledApp('Mon 10:00', { ...NIGHTLY, ...CONTEXTS });
    app.phone.storage.resetCounters();

    await advanceTo(app, 'Mon 12:00');

    expect(app.phone.storage.getBytesWritten('state/schedule')).toBe(0);
  });

  test('does not misroute a notification by being late', async () => {
    const app = await startScheduledApp('Mon 21:59', NIGHTLY, {
      config: { alarmDelayMs: HOUR_MS },
    });

    await advanceTo(app, 'Mon 22:00');

    expect(await routeMessage(app)).toMatchObject({ action: 'held', reason: 'quietHours' });
  });

  test('leaves quiet hours when the clock is set back', async () => {
    const app = await startScheduledApp('Mon 23:00', NIGHTLY);

    app.phone.setTime(parseWeekTime('Mon 21:00'));

    expect(await routeMessage(app)).toMatchObject({ action: 'fired' });
  });
});

describe('context switches', () => {
  test('are each logged once, across a restart', async () => {
    const app = await startScheduledApp('Mon 09:00', CONTEXTS);
    await advanceTo(app, 'Mon 10:00');
    await app.restartProcess();

    await advanceTo(app, 'Mon 18:00');

    expect(await listMessages(app, 'contextSwitch')).toEqual([
      'Switched to Work, by your schedule',
      'Switched back to Default',
    ]);
  });

  test('a manual override survives a restart', async () => {
    const app = await startScheduledApp('Mon 10:00', CONTEXTS);
    app.runtime.services.scheduler.selectContext('gym');
    await app.flushEvents();

    await app.restartProcess();

    expect(await routeMessage(app)).toMatchObject({ contextId: 'gym' });
  });

  test('a manual override ends at a boundary that passes with the phone off', async () => {
    const app = await startScheduledApp('Mon 10:00', CONTEXTS);
    app.runtime.services.scheduler.selectContext('gym');
    await app.flushEvents();

    app.phone.reboot({ offDurationMs: 24 * HOUR_MS });
    await app.flushEvents();

    expect(await routeMessage(app)).toMatchObject({ contextId: 'default' });
  });

  test('deleting the selected context returns to the schedule', async () => {
    const app = await startScheduledApp('Mon 10:00', CONTEXTS);
    app.runtime.services.scheduler.selectContext('gym');

    app.runtime.store.dispatch(settingsActions.contextDeleted('gym'));

    expect(await routeMessage(app)).toMatchObject({ contextId: 'work' });
  });
});

describe('quiet overrides', () => {
  test('"Quiet until" holds alerts, and its end posts the summary', async () => {
    const app = await startScheduledApp('Mon 23:00');
    app.runtime.services.scheduler.setQuietUntil('01:31');
    const event = await routeMessage(app);

    await advanceTo(app, 'Tue 02:00');

    expect(event).toMatchObject({ action: 'held', reason: 'quietUntil' });
    expect(listSummaries(app)).toMatchObject([{ postedAt: parseWeekTime('Tue 01:31') }]);
  });

  test('a skip before quiet hours lifts the next span only', async () => {
    const app = await startScheduledApp('Mon 12:00', NIGHTLY);
    app.runtime.services.scheduler.skipQuietHours();

    await advanceTo(app, 'Tue 06:59');
    const skippedEvent = await routeMessage(app);
    await advanceTo(app, 'Tue 22:00');
    const laterEvent = await routeMessage(app);

    expect([skippedEvent?.action, laterEvent?.action]).toEqual(['fired', 'held']);
  });

  test('undoing a skip holds alerts again', async () => {
    const app = await startScheduledApp('Mon 23:00', NIGHTLY);
    app.runtime.services.scheduler.skipQuietHours();

    app.runtime.store.dispatch(scheduleActions.quietHoursSkipUndone());

    expect(await routeMessage(app)).toMatchObject({ action: 'held' });
  });

  test('a skip of endless quiet hours lasts 24 hours', async () => {
    const quietHours = buildDailyQuietHours('00:00', '00:00');
    const app = await startScheduledApp('Mon 12:00', { quietHours });

    app.runtime.services.scheduler.skipQuietHours();

    expect(app.getState().currentSchedule.quietStartsAt).toBe(parseWeekTime('Tue 12:00'));
  });
});
