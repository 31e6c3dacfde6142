import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { buildSettings } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { FRESH_INSTALL, startSimulatedApp, type SimulatedApp } from '@/dev/simulatedApp';
import type { NoticeKind } from '@/ports/notifier';
import { onboardingCompleted } from '@/store/installation';
import { testSkipped } from '@/store/playback';
import { renderApp, renderStartedApp } from '@/tests/support/renderApp';

async function postNotice(app: SimulatedApp, kind: NoticeKind) {
  await app.runtime.ports.notifier.postNotice({ kind, title: 'Title', body: 'Body', heldCount: 1 });
}

describe('the onboarding guard', () => {
  test.each(['/', '/settings', '/apps/add'])(
    'sends a fresh install from %s to onboarding',
    async (route) => {
      const app = await renderApp({ ...FRESH_INSTALL, route });

      expect(app.getPathname()).toBe('/onboarding');
    },
  );

  test('opens Home when onboarding completes', async () => {
    const app = await renderApp(FRESH_INSTALL);

    await app.act(() => app.runtime.store.dispatch(onboardingCompleted()));

    expect(app.getPathname()).toBe('/');
  });

  test('returns to onboarding after all data is deleted on an inner screen', async () => {
    const settings = buildSettings({ apps: [{ packageName: SAMPLE_APPS.mail.packageName }] });
    const app = await renderApp({ settings });
    await app.navigate('/health');
    await app.navigate('/permissions');

    await app.act(() => app.runtime.services.deleteAllData());

    expect(app.getPathname()).toBe('/onboarding');
  });

  test('opens Home after onboarding is completed a second time', async () => {
    const app = await renderApp();
    await app.navigate('/health');
    await app.navigate('/permissions');
    await app.act(() => app.runtime.services.deleteAllData());

    await app.act(() => app.runtime.store.dispatch(onboardingCompleted()));

    expect(app.getPathname()).toBe('/');
  });
});

test.each([
  ['Schedule', '/schedule'],
  ['Activity', '/activity'],
  ['Settings', '/settings'],
])('the %s tab opens %s and becomes selected', async (name, expectedPath) => {
  const app = await renderApp();

  await app.act(() => fireEvent.press(screen.getByRole('tab', { name })));

  expect(app.getPathname()).toBe(expectedPath);
  expect(screen.getByRole('tab', { name })).toBeSelected();
});

test('the tab bar is hidden while the keyboard is open', async () => {
  const app = await renderApp();
  const keyboardEvent = { endCoordinates: { screenY: 400, height: 300 } };

  await app.act(() => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  await app.act(() => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a sheet closes when another screen opens', async () => {
  const app = await renderApp();
  await app.act(() => fireEvent.press(screen.getByRole('button', { name: /^Switch/ })));

  await app.navigate('/apps/add');

  expect(screen.getByRole('heading', { name: 'Add app' })).toBeOnTheScreen();
});

test('a test that cannot play says why in a toast', async () => {
  const app = await renderApp();

  await app.act(() => app.runtime.store.dispatch(testSkipped('The camera is in use.')));

  expect(screen.getByText('The camera is in use.')).toBeOnTheScreen();
});

test('Back leads to Home from a screen that a link opened', async () => {
  const app = await renderApp({ route: '/apps/add' });

  await app.act(() => fireEvent.press(screen.getByRole('button', { name: 'Back' })));

  expect(app.getPathname()).toBe('/');
});

test('an unknown link offers the way to Home', async () => {
  const app = await renderApp({ route: '/no/such/screen' });

  await app.act(() => fireEvent.press(screen.getByRole('button', { name: 'Go to Home' })));

  expect(app.getPathname()).toBe('/');
});

test.each<[NoticeKind, string]>([
  ['summary', '/missed'],
  ['storageFailure', '/activity'],
  ['outage', '/health'],
  ['hardwareFailure', '/health'],
])('a tap on the %s notice opens %s', async (kind, expectedPath) => {
  const app = await renderApp();
  await postNotice(app, kind);

  await app.act(() => app.phone.tapNotice(kind));

  expect(app.getPathname()).toBe(expectedPath);
});

test('a notice tap that starts the process opens its screen', async () => {
  const startedApp = await startSimulatedApp();
  await postNotice(startedApp, 'summary');
  startedApp.phone.killProcess();
  startedApp.phone.tapNotice('summary');

  const app = await renderStartedApp(startedApp);
  await app.flushEvents();

  expect(app.getPathname()).toBe('/missed');
});
