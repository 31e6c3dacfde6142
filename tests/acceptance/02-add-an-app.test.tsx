import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { renderApp } from '@/tests/support/renderApp';

async function addMessagingApp() {
  const app = await renderApp({ isPremium: false });
  for (const name of ['Add app', 'Messages', 'Back']) {
    await app.act(() => fireEvent.press(screen.getAllByRole('button', { name })[0]!));
  }
  return app;
}

test('an added messaging app is listed on Home with vibration', async () => {
  const app = await addMessagingApp();

  expect(app.getPathname()).toBe('/');
  expect(screen.getByRole('button', { name: /^Messages, .*, Vibration$/ })).toBeOnTheScreen();
});

test('a notification from the added app vibrates', async () => {
  const app = await addMessagingApp();

  await app.postNotification({ packageName: SAMPLE_APPS.messages.packageName, text: 'Hello' });

  expect(app.phone.getPlayingChannels()).toEqual(['vibration']);
});
