import { FRESH_INSTALL, startSimulatedApp } from '@/dev/simulatedApp';
import { MINUTE_MS } from '@/lib/schedule/interval';
import { getStatus, startWithRule } from './helpers';

const CHECKS_PER_DAY = 288;

test('starts the service and turns green once onboarding is complete', async () => {
  const app = await startWithRule();

  expect([app.phone.state.isServiceRunning, getStatus(app)]).toEqual([true, 'green']);
});

test('arms, starts and reports nothing before onboarding is complete', async () => {
  const app = await startSimulatedApp({ ...FRESH_INSTALL, isForeground: true });

  await app.restartProcess();
  await app.advanceTime(60 * MINUTE_MS);

  expect(app.phone.state).toMatchObject({ alarmAt: null, isServiceRunning: false });
  expect([...app.phone.noticeHistory, ...(await app.readLog())]).toEqual([]);
});

test('an idle day costs one wake-up per five-minute check', async () => {
  const app = await startWithRule();
  const initialCount = app.phone.getWakeupCount();

  await app.advanceTime(24 * 60 * MINUTE_MS);

  expect(app.phone.getWakeupCount() - initialCount).toBe(CHECKS_PER_DAY);
});

test('a day with a service that cannot start adds only the wake-ups of its warnings', async () => {
  const app = await startWithRule({ isCritical: true });
  const initialCount = app.phone.getWakeupCount();

  app.phone.updateConfig({ canServiceStart: false });
  app.phone.stopService();
  await app.advanceTime(24 * 60 * MINUTE_MS);

  // One `serviceStopped` event, and one `playbackFinished` event for each pattern of a warning.
  const expectedCount = CHECKS_PER_DAY + 1 + app.phone.playbackHistory.length;
  expect(app.phone.getWakeupCount() - initialCount).toBe(expectedCount);
});

test('turns amber when the boot receiver has not answered for 15 minutes', async () => {
  const app = await startWithRule();

  app.phone.updateConfig({ isBootReceiverResponding: false });
  await app.advanceTime(16 * MINUTE_MS);

  expect(getStatus(app)).toBe('amber');
});

test('checks again when the app is opened', async () => {
  const app = await startWithRule();
  await app.advanceTime(MINUTE_MS);

  app.phone.openApp();
  await app.flushEvents();

  expect(app.getState().health.bootConfirmedAt).toBe(app.phone.state.time);
});

test('reconnects a listener that is granted but disconnected', async () => {
  const app = await startWithRule();

  app.phone.disconnectListener();
  await app.flushEvents();

  expect(getStatus(app)).toBe('green');
});

test('restarts a stopped service at once', async () => {
  const app = await startWithRule();

  app.phone.stopService();
  await app.flushEvents();

  expect(app.phone.state.isServiceRunning).toBe(true);
});

test('leaves a service that stops again within a minute to the next alarm', async () => {
  const app = await startWithRule();
  app.phone.stopService();
  await app.flushEvents();

  app.phone.stopService();
  await app.flushEvents();

  expect(getStatus(app)).toBe('red');
});

test('keeps the alarm armed when the native check fails', async () => {
  const app = await startWithRule({}, { config: { failingCalls: ['device.runChecks'] } });

  await app.advanceTime(5 * MINUTE_MS);

  expect(app.phone.state.alarmAt).toBe(app.phone.state.time + 5 * MINUTE_MS);
});

test('arms the next check from the new time when the clock is set back', async () => {
  const app = await startWithRule();

  app.phone.setTime(app.phone.state.time - 120 * MINUTE_MS);
  await app.flushEvents();

  expect(app.phone.state.alarmAt).toBe(app.phone.state.time + 5 * MINUTE_MS);
});

test('creates the channels again when Do Not Disturb access is granted', async () => {
  const app = await startWithRule({}, { permissions: { dndAccess: false } });
  const initialCount = app.phone.getCallCount('notifier.createChannels');

  app.phone.grantPermission('dndAccess');
  app.phone.openApp();
  await app.flushEvents();

  expect(app.phone.getCallCount('notifier.createChannels')).toBe(initialCount + 1);
});

test('stops checking after all data is deleted', async () => {
  const app = await startWithRule();

  await app.runtime.services.deleteAllData();
  await app.advanceTime(10 * MINUTE_MS);

  expect(app.phone.state).toMatchObject({ alarmAt: null, serviceStatus: null });
});
