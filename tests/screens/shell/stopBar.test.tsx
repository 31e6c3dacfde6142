import { fireEvent, screen } from '@testing-library/react-native';
import { buildSettings } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { DEFAULT_REMINDER } from '@/lib/routing/defaults';
import { renderApp } from '@/tests/support/renderApp';

const { mail, glucose } = SAMPLE_APPS;
const settings = buildSettings({
  apps: [
    { packageName: mail.packageName },
    { packageName: glucose.packageName, routing: { reminder: DEFAULT_REMINDER } },
  ],
});

test.each(['/', '/apps/add'])('Stop on %s ends the alert that is playing', async (route) => {
  const app = await renderApp({ settings, route });
  await app.postNotification({ packageName: mail.packageName });

  await app.act(() => fireEvent.press(screen.getByRole('button', { name: 'Stop alerts' })));

  expect(app.phone.getPlayingChannels()).toEqual([]);
});

test('the Stop bar disappears when the alert ends', async () => {
  const app = await renderApp({ settings });
  await app.postNotification({ packageName: mail.packageName });

  await app.advanceTime(30000);

  expect(screen.queryByRole('button', { name: 'Stop alerts' })).toBeNull();
});

test('the Stop bar stays while a reminder is pending', async () => {
  const app = await renderApp({ settings });
  await app.postNotification({ packageName: glucose.packageName });

  await app.advanceTime(30000);

  expect(screen.getByText('Repeats until you see it')).toBeOnTheScreen();
});

describe('for an alert in the background', () => {
  async function alertInBackground() {
    const app = await renderApp({ settings });
    await app.act(() => app.phone.closeApp());
    await app.postNotification({ packageName: glucose.packageName });
    return app;
  }

  test('the Stop bar is not rendered', async () => {
    await alertInBackground();

    expect(screen.queryByRole('button', { name: 'Stop alerts' })).toBeNull();
  });

  test('the Stop bar is shown on resume', async () => {
    const app = await alertInBackground();

    await app.act(() => app.phone.openApp());

    expect(screen.getByRole('button', { name: 'Stop alerts' })).toBeOnTheScreen();
  });
});
