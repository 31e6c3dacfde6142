import { screen } from '@testing-library/react-native';
import { renderApp } from '@/tests/support/renderApp';

async function renderGreenApp() {
  const app = await renderApp();
  await screen.findByRole('button', { name: 'Health: All working' });
  return app;
}

test('revoking access turns the dot red and posts an error notification at once', async () => {
  const app = await renderGreenApp();

  await app.act(() => app.phone.revokePermission('notificationAccess'));

  expect(screen.getByRole('button', { name: 'Health: Alerts stopped' })).toBeOnTheScreen();
  expect(app.phone.state.notices.get('outage')?.title).toBe('Alerts have stopped');
});

test('a revocation that Android does not report is found within five minutes', async () => {
  const app = await renderGreenApp();

  app.phone.state.permissions.notificationAccess = false;
  await app.advanceTime(5 * 60_000);

  expect(screen.getByRole('button', { name: 'Health: Alerts stopped' })).toBeOnTheScreen();
  expect(app.phone.state.notices.has('outage')).toBe(true);
});

test('tapping the error notification opens Health with the fix', async () => {
  const app = await renderGreenApp();
  await app.act(() => app.phone.revokePermission('notificationAccess'));

  await app.act(() => app.phone.tapNotice('outage'));

  expect(await screen.findByRole('button', { name: 'Turn access back on' })).toBeOnTheScreen();
});
