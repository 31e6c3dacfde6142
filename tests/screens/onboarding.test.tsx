import { fireEvent, screen } from '@testing-library/react-native';
import { FRESH_INSTALL_PERMISSIONS } from '@/dev/phone/phoneState';
import { FRESH_INSTALL } from '@/dev/simulatedApp';
import { renderApp } from '@/tests/support/renderApp';

test('shows vibration as granted, as Android grants it at install', async () => {
  await renderApp(FRESH_INSTALL);

  expect(await screen.findByLabelText(/^Vibration, Granted/)).toBeOnTheScreen();
});

test('shows a permission that was granted in the system settings on return', async () => {
  const app = await renderApp(FRESH_INSTALL);

  await app.act(() => {
    app.phone.grantPermission('batteryExemption');
    app.phone.resumeApp();
  });

  expect(await screen.findByLabelText(/^Battery exemption, Granted/)).toBeOnTheScreen();
});

test('keeps a denied permission missing', async () => {
  const app = await renderApp({ ...FRESH_INSTALL, config: { permissionAnswer: 'deny' } });

  fireEvent.press(await screen.findByRole('button', { name: 'Grant Calendar' }));
  await app.flushEvents();

  expect(screen.getByLabelText(/^Calendar, Missing/)).toBeOnTheScreen();
});

test('says where to go when a settings page does not open', async () => {
  const app = await renderApp({ ...FRESH_INSTALL, config: { canOpenScreens: false } });

  fireEvent.press(await screen.findByRole('button', { name: 'Grant Notification access' }));
  await app.flushEvents();

  expect(await screen.findByText(/That settings page didn’t open/)).toBeOnTheScreen();
});

test('warns of a missing optional permission once Continue is enabled', async () => {
  const permissions = {
    ...FRESH_INSTALL_PERMISSIONS,
    notificationAccess: true,
    postNotifications: true,
  };

  await renderApp({ ...FRESH_INSTALL, permissions });

  expect(await screen.findByText('Off: Android may stop Beckon')).toBeOnTheScreen();
});

test('leads a sideloaded install to App info for the restricted setting', async () => {
  const app = await renderApp({ ...FRESH_INSTALL, config: { hasRestrictedSettings: true } });

  fireEvent.press(await screen.findByRole('button', { name: 'Open App info' }));

  expect(app.phone.openedScreens).toEqual([{ type: 'settingsPage', page: 'appDetails' }]);
});

test('explains that alerts resume after the first unlock', async () => {
  await renderApp(FRESH_INSTALL);

  expect(await screen.findByText(/Alerts resume from that first unlock/)).toBeOnTheScreen();
});

test('the Permissions screen grants a permission after onboarding', async () => {
  const app = await renderApp({ route: '/permissions', permissions: { calendar: false } });

  fireEvent.press(await screen.findByRole('button', { name: 'Grant Calendar' }));
  await app.flushEvents();

  expect(screen.getByLabelText(/^Calendar, Granted/)).toBeOnTheScreen();
});
