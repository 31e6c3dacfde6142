import { fireEvent, screen } from '@testing-library/react-native';
import { buildSettings } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { renderApp } from '@/tests/support/renderApp';

const { packageName } = SAMPLE_APPS.doorbell;
const settings = buildSettings({
  apps: [{ packageName, channels: ['flash'], routing: { blinkPatternId: 'long' } }],
  blinkPatterns: [
    { id: 'long', name: 'Ten seconds', onMs: 1900, offMs: 100, repeat: 5, maxDurationMs: 10000 },
  ],
});

async function startFlash() {
  const app = await renderApp({ route: '/activity', settings });
  await app.postNotification({ packageName });
  await app.advanceTime(2500);
  expect(app.phone.isTorchOn()).toBe(true);
  return app;
}

async function showErrors() {
  fireEvent.press(await screen.findByRole('radio', { name: 'Errors' }));
}

test('stopping the service during a flash switches the torch off and logs an error', async () => {
  const app = await startFlash();

  await app.act(() => app.phone.stopService());
  await app.advanceTime(1000);

  expect(app.phone.getPlayback('flash')).toBeNull();
  await showErrors();
  expect(await screen.findByText(/flash was interrupted/)).toBeOnTheScreen();
});

test('a force stop during a flash switches the torch off and logs an error at the next start', async () => {
  const app = await startFlash();

  await app.act(() => app.phone.forceStop());
  await app.advanceTime(1000);
  expect(app.phone.getPlayback('flash')).toBeNull();

  await app.act(() => app.phone.openApp());
  await app.navigate('/activity');
  await showErrors();
  expect(await screen.findByText(/flash was interrupted/)).toBeOnTheScreen();
});
