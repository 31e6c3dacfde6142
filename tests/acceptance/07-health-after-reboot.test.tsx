import { screen } from '@testing-library/react-native';
import { buildSettings } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { startSimulatedApp } from '@/dev/simulatedApp';
import { renderStartedApp } from '@/tests/support/renderApp';

async function rebootPhone() {
  const settings = buildSettings({ apps: [{ packageName: SAMPLE_APPS.messages.packageName }] });
  const app = await startSimulatedApp({ settings });
  app.phone.reboot({ offDurationMs: 60 * 60_000 });
  await app.flushEvents();
  return app;
}

test('the service is back after a reboot, with no screen opened', async () => {
  const app = await rebootPhone();

  expect(app.phone.state).toMatchObject({
    isServiceRunning: true,
    serviceStatus: { title: 'Watching 1 app' },
  });
});

test('the dot is green after a reboot', async () => {
  await renderStartedApp(await rebootPhone());

  expect(await screen.findByRole('button', { name: 'Health: All working' })).toBeOnTheScreen();
});

test('the log has the reboot', async () => {
  await renderStartedApp(await rebootPhone(), '/activity');

  expect(await screen.findByText('Beckon started after the phone restarted')).toBeOnTheScreen();
});
