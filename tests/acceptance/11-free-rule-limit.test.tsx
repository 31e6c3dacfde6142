import { fireEvent, screen } from '@testing-library/react-native';
import { buildSettings } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { renderApp } from '@/tests/support/renderApp';

const { mail, chat, messages } = SAMPLE_APPS;
const settings = buildSettings({
  apps: [mail, chat, messages].map(({ packageName }) => ({ packageName })),
});

describe.each([
  ['on Home', 0],
  ['in the tab bar', 1],
])('with three rules, Add app %s', (_location, buttonIndex) => {
  async function pressAddApp(isPremium: boolean) {
    const app = await renderApp({ settings, isPremium });
    const buttons = screen.getAllByRole('button', { name: 'Add app' });
    await app.act(() => fireEvent.press(buttons[buttonIndex]!));
    return app;
  }

  test('opens the premium prompt on the free tier', async () => {
    const app = await pressAddApp(false);

    expect(app.getPathname()).toBe('/premium');
    expect(screen.getByRole('button', { name: /^Buy premium/i })).toBeOnTheScreen();
  });

  test('opens the App Picker with premium', async () => {
    const app = await pressAddApp(true);

    expect(app.getPathname()).toBe('/apps/add');
  });
});
