import type { SimulatedApp } from '@/dev/simulatedApp';
import { WARNING_PATTERNS } from '@/lib/patterns/noticePatterns';
import { MINUTE_MS } from '@/lib/schedule/interval';
import { readMessages, startWithRule } from './helpers';

async function revokeAccess(app: SimulatedApp) {
  app.phone.revokePermission('notificationAccess');
  await app.flushEvents();
}

function countWarnings({ phone }: SimulatedApp) {
  return phone.playbackHistory.filter(({ channel }) => channel === 'vibration').length;
}

describe('the first warning', () => {
  test('is posted and played at once when access is revoked', async () => {
    const app = await startWithRule();

    await revokeAccess(app);

    expect(app.phone.state.notices.get('outage')?.title).toBe('Alerts have stopped');
    expect(app.phone.playbackHistory.map(({ pattern }) => pattern)).toEqual(WARNING_PATTERNS);
  });

  test('comes 60 seconds after the listener fails to reconnect', async () => {
    const app = await startWithRule();
    const disconnectedAt = app.phone.state.time;

    app.phone.disconnectListener({ isRecoveryFailing: true });
    await app.advanceTime(2 * MINUTE_MS);

    const delays = app.phone.noticeHistory.map(({ postedAt }) => postedAt - disconnectedAt);
    expect(delays).toEqual([MINUTE_MS]);
  });

  test('does not come when the listener recovers within 60 seconds', async () => {
    const app = await startWithRule();
    app.phone.disconnectListener({ isRecoveryFailing: true });
    await app.advanceTime(30_000);

    app.phone.connectListener();
    await app.advanceTime(5 * MINUTE_MS);

    expect(app.phone.noticeHistory).toEqual([]);
  });

  test('is played even when the notice cannot be posted', async () => {
    const app = await startWithRule({}, { config: { failingCalls: ['notifier.postNotice'] } });

    await revokeAccess(app);

    expect(countWarnings(app)).toBe(1);
  });
});

describe('repeats', () => {
  test('come every 15 minutes, four times, while a critical rule exists', async () => {
    const app = await startWithRule({ isCritical: true });
    const revokedAt = app.phone.state.time;

    await revokeAccess(app);
    await app.advanceTime(180 * MINUTE_MS);

    const minutes = app.phone.noticeHistory.map(
      ({ postedAt }) => (postedAt - revokedAt) / MINUTE_MS,
    );
    expect(minutes).toEqual([0, 15, 30, 45, 60]);
  });

  test('do not come without a critical rule', async () => {
    const app = await startWithRule();

    await revokeAccess(app);
    await app.advanceTime(60 * MINUTE_MS);

    expect(countWarnings(app)).toBe(1);
  });

  test('end when the app is opened', async () => {
    const app = await startWithRule({ isCritical: true });
    await revokeAccess(app);

    app.phone.openApp();
    await app.advanceTime(60 * MINUTE_MS);

    expect(countWarnings(app)).toBe(1);
  });

  test('keep their count across a restart', async () => {
    const app = await startWithRule({ isCritical: true });
    await revokeAccess(app);
    await app.advanceTime(20 * MINUTE_MS);

    await app.restartProcess();
    await app.advanceTime(180 * MINUTE_MS);

    expect(countWarnings(app)).toBe(5);
  });
});

describe('the notice', () => {
  test('is posted again after a reboot during the outage', async () => {
    const app = await startWithRule();
    await revokeAccess(app);

    app.phone.reboot();
    await app.flushEvents();

    expect(app.phone.state.notices.has('outage')).toBe(true);
  });

  test('is dismissed on recovery', async () => {
    const app = await startWithRule();
    await revokeAccess(app);

    app.phone.grantPermission('notificationAccess');
    await app.flushEvents();

    expect(app.phone.state.notices.has('outage')).toBe(false);
  });
});

describe('the log', () => {
  test('has the start of an outage and, on recovery, its interval', async () => {
    const app = await startWithRule();
    await revokeAccess(app);
    await app.advanceTime(28 * MINUTE_MS);

    app.phone.grantPermission('notificationAccess');
    await app.flushEvents();

    expect(await readMessages(app, 'error')).toEqual([
      'Alerts were off from 12:00 to 12:28 (28 min): notification access was turned off',
      'Alerts stopped: notification access was turned off',
    ]);
  });

  test('has the interval of a force stop', async () => {
    const app = await startWithRule();
    await app.advanceTime(2 * MINUTE_MS);
    app.phone.forceStop();
    await app.advanceTime(90 * MINUTE_MS);

    app.phone.openApp();
    await app.flushEvents();

    expect(await readMessages(app, 'error')).toEqual([
      expect.stringMatching(/^Alerts were off from 12:02 to 13:32 \(1 h 30 min\)/),
    ]);
  });

  test('has the dates of a night on which the phone was switched off', async () => {
    const app = await startWithRule();

    app.phone.reboot({ offDurationMs: 20 * 60 * MINUTE_MS });
    await app.flushEvents();

    expect(await readMessages(app, 'error')).toEqual([
      expect.stringMatching(/from 1 Mar.* 12:00 to 2 Mar.* 08:00 \(20 h\)/),
    ]);
  });

  test('has no outage for a restart that takes a moment', async () => {
    const app = await startWithRule();

    await app.restartProcess();

    expect(await readMessages(app, 'error')).toEqual([]);
  });

  test('has a restart entry with the exit reason', async () => {
    const app = await startWithRule();
    app.phone.killProcess('crash');

    await app.advanceTime(5 * MINUTE_MS);

    expect(await readMessages(app, 'restart')).toEqual(['Beckon restarted after a crash']);
  });

  test('has a stop of the service', async () => {
    const app = await startWithRule();

    app.phone.stopService();
    await app.flushEvents();

    expect(await readMessages(app, 'error')).toEqual(['The background service was stopped']);
  });
});
