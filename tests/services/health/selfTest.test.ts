import type { SimulatedApp } from '@/dev/simulatedApp';
import { SELF_TEST_PATTERNS } from '@/lib/patterns/noticePatterns';
import { startWithRule } from './helpers';

async function runSelfTest(app: SimulatedApp) {
  const result = app.runtime.services.health.runSelfTest();
  await app.advanceTime(5000);
  return result;
}

test('reports the time from the post to the start of the pattern', async () => {
  const app = await startWithRule({}, { isForeground: true });

  expect(await runSelfTest(app)).toEqual({ status: 'passed', delayMs: 40 });
});

test('plays the self-test pattern once the listener has the notification', async () => {
  const app = await startWithRule({}, { isForeground: true });

  await runSelfTest(app);

  expect(app.phone.playbackHistory.map(({ pattern }) => pattern)).toEqual(SELF_TEST_PATTERNS);
});

test('times out when the listener gets nothing', async () => {
  const app = await startWithRule({}, { isForeground: true });
  app.phone.disconnectListener({ isRecoveryFailing: true });

  expect(await runSelfTest(app)).toEqual({ status: 'timedOut' });
});

test('plays nothing for a probe that no test is waiting for', async () => {
  const app = await startWithRule();

  app.phone.queueEvent({ type: 'probeReceived' });
  await app.flushEvents();

  expect(app.phone.playbackHistory).toEqual([]);
});
