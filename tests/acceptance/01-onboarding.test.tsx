import { fireEvent, screen } from '@testing-library/react-native';
import { FRESH_INSTALL } from '@/dev/simulatedApp';
import { renderApp, type RenderedApp } from '@/tests/support/renderApp';

const REQUESTED_PERMISSIONS = [
  'Notification access',
  'Post notifications',
  'Exact alarms',
  'Battery exemption',
  'Do Not Disturb access',
  'Calendar',
];

async function grantPermission(app: RenderedApp, title: string) {
  fireEvent.press(await screen.findByRole('button', { name: `Grant ${title}` }));
  await app.flushEvents();
}

function getContinueButton() {
  return screen.getByRole('button', { name: 'Continue' });
}

test('a fresh install opens the checklist with every requested permission missing', async () => {
  await renderApp(FRESH_INSTALL);

  for (const title of REQUESTED_PERMISSIONS) {
    expect(await screen.findByLabelText(new RegExp(`^${title}, Missing`))).toBeOnTheScreen();
  }
  expect(getContinueButton()).toBeDisabled();
});

test.each(['Notification access', 'Post notifications'])(
  'Continue stays disabled with only %s',
  async (title) => {
    const app = await renderApp(FRESH_INSTALL);

    await grantPermission(app, title);

    expect(getContinueButton()).toBeDisabled();
  },
);

test('Continue leads to Home once both required permissions are granted', async () => {
  const app = await renderApp(FRESH_INSTALL);
  await grantPermission(app, 'Notification access');
  await grantPermission(app, 'Post notifications');

  fireEvent.press(getContinueButton());
  await app.flushEvents();

  expect(await screen.findByRole('button', { name: 'Health: 3 warnings' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
});
