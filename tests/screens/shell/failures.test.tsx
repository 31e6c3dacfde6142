import { fireEvent, screen } from '@testing-library/react-native';
import { buildSettings } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { startSimulatedApp } from '@/dev/simulatedApp';
import { renderApp, renderStartedApp, type RenderedApp } from '@/tests/support/renderApp';

const { packageName } = SAMPLE_APPS.mail;
const settings = buildSettings({ apps: [{ packageName }] });

async function pressTryAgain(app: RenderedApp) {
  await app.act(() => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
}

test('the splash screen stays until the settings are read', async () => {
  const startedApp = await startSimulatedApp({
    config: { callDelaysMs: { 'storage.getAllKeys': 100 } },
  });
  await startedApp.restartProcess();
  const app = await renderStartedApp(startedApp);
  expect(app.phone.isSplashScreenVisible()).toBe(true);

  await app.advanceTime(2000);

  expect(app.phone.isSplashScreenVisible()).toBe(false);
});

describe('when storage cannot be read at start-up', () => {
  async function renderFailedApp() {
    const app = await renderApp({ settings, config: { failingCalls: ['storage.multiGet'] } });
    await app.restartProcess();
    return app;
  }

  test('the failure replaces the splash screen', async () => {
    const app = await renderFailedApp();

    expect(screen.getByRole('heading', { name: 'Beckon couldn’t start' })).toBeOnTheScreen();
    expect(app.phone.isSplashScreenVisible()).toBe(false);
  });

  test('a successful retry opens Home with the stored rules', async () => {
    const app = await renderFailedApp();
    app.phone.updateConfig({ failingCalls: [] });

    await pressTryAgain(app);

    expect(screen.getByRole('button', { name: /^Mail/ })).toBeOnTheScreen();
  });

  test('a failed retry says so', async () => {
    const app = await renderFailedApp();

    await pressTryAgain(app);

    expect(screen.getByText('Your settings still couldn’t be read.')).toBeOnTheScreen();
  });
});

test('data of a newer version asks for an update', async () => {
  const app = await renderApp({ settings });
  app.phone.state.storage.set('formatVersion', '2');

  await app.restartProcess();

  expect(screen.getByRole('heading', { name: /^Update Beckon/ })).toBeOnTheScreen();
});

describe('when a screen throws while rendering', () => {
  afterEach(() => jest.restoreAllMocks());

  async function renderBrokenApp() {
    const app = await renderApp({ settings });
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(app.runtime.ports.device, 'getAppIconUri').mockImplementation(() => {
      throw new Error('Injected failure of getAppIconUri');
    });
    await app.navigate('/apps/add');
    return app;
  }

  test('alerts still play', async () => {
    const app = await renderBrokenApp();

    await app.postNotification({ packageName });

    expect(screen.getByRole('heading', { name: 'This screen stopped working' })).toBeOnTheScreen();
    expect(app.phone.getPlayingChannels()).toEqual(['vibration']);
  });

  test('Try again opens Home', async () => {
    const app = await renderBrokenApp();

    await pressTryAgain(app);

    expect(screen.getByRole('heading', { name: 'Your apps' })).toBeOnTheScreen();
  });
});
