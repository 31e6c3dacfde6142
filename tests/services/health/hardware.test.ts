import type { SimulatedApp } from '@/dev/simulatedApp';
import { MINUTE_MS } from '@/lib/schedule/interval';
import { packageName, readMessages, startWithRule } from './helpers';

async function playAlert(app: SimulatedApp) {
  await app.postNotification({ packageName });
  await app.advanceTime(MINUTE_MS);
}

function startWithFailingTorch() {
  return startWithRule({ channels: ['flash'] }, { config: { failingChannels: ['flash'] } });
}

test.each([
  ['flash', 'The flash didn’t work'],
  ['vibration', 'Vibration didn’t work'],
] as const)('posts a notice at once when the %s fails', async (channel, expectedTitle) => {
  const app = await startWithRule(
    { channels: [channel] },
    { config: { failingChannels: [channel] } },
  );

  await app.postNotification({ packageName });

  expect(app.phone.state.notices.get('hardwareFailure')?.title).toBe(expectedTitle);
});

test('posts one notice for a run of failures', async () => {
  const app = await startWithFailingTorch();

  await playAlert(app);
  await playAlert(app);
  await playAlert(app);

  expect(app.phone.noticeHistory).toHaveLength(1);
});

test('posts the notice again for a failure 15 minutes later', async () => {
  const app = await startWithFailingTorch();
  await playAlert(app);
  await app.advanceTime(15 * MINUTE_MS);

  await playAlert(app);

  expect(app.phone.noticeHistory).toHaveLength(2);
});

test('clears the failure and its notice after a good flash', async () => {
  const app = await startWithFailingTorch();
  await playAlert(app);

  app.phone.updateConfig({ failingChannels: [] });
  await playAlert(app);

  expect([app.getState().health.torchOk, app.phone.state.notices.size]).toEqual([true, 0]);
});

test('does not count a camera in use as a failure', async () => {
  const app = await startWithRule({ channels: ['flash'] }, { config: { isCameraInUse: true } });

  await playAlert(app);

  expect([app.getState().health.torchOk, app.phone.noticeHistory]).toEqual([true, []]);
});

test('logs and notifies a torch error', async () => {
  const app = await startWithRule();

  app.phone.queueEvent({ type: 'torchError' });
  await app.flushEvents();

  expect(app.phone.state.notices.has('hardwareFailure')).toBe(true);
  expect(await readMessages(app, 'error')).toEqual([expect.stringContaining('didn’t switch off')]);
});

test('keeps a torch error when the flash that caused it ends as completed', async () => {
  const app = await startWithRule();

  app.phone.queueEvent({ type: 'torchError' });
  app.phone.queueEvent({
    type: 'playbackFinished',
    requestId: 'request',
    channel: 'flash',
    outcome: 'completed',
  });
  await app.flushEvents();

  expect(app.getState().health.torchOk).toBe(false);
});
