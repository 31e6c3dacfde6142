import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/lib/schedule/interval';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';
import { FULL_SETTINGS } from '@/tests/support/storageFixtures';

function renderSettings(options: RenderAppOptions = {}) {
  return renderApp({ route: '/settings', settings: FULL_SETTINGS, ...options });
}

test.each([
  ['Beckon Premium', '/premium'],
  ['Patterns', '/patterns'],
  ['Your hearing', '/hearing'],
  ['Permissions', '/permissions'],
  ['Last checked', '/health'],
  ['Appearance', '/settings/appearance'],
  ['Privacy', '/settings/privacy'],
  ['Export settings', '/settings/export'],
  ['Import settings', '/settings/import'],
  ['Open-source licences', '/settings/licenses'],
])('the row "%s" opens %s', async (name, pathname) => {
  const app = await renderSettings();

  await pressControl(app, new RegExp(name));

  expect(app.getPathname()).toBe(pathname);
});

test('a free user is offered premium', async () => {
  await renderSettings({ isPremium: false });

  expect(await screen.findByRole('button', { name: /Get Beckon Premium/ })).toBeOnTheScreen();
});

test('the permissions row counts the granted permissions', async () => {
  await renderSettings({ permissions: { calendar: false } });

  expect(await screen.findByRole('button', { name: /6 of 7 granted/ })).toBeOnTheScreen();
});

test('the version and the medical notice are shown', async () => {
  const app = await renderSettings();

  expect(await screen.findByText(app.runtime.ports.appVersion)).toBeOnTheScreen();
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

test('the storage warning shows while writes fail, and no longer', async () => {
  const app = await renderSettings({ config: { failingCalls: ['storage.multiSet'] } });
  await app.advanceTime(6 * MINUTE_MS);
  expect(screen.getByText('Beckon cannot save')).toBeOnTheScreen();

  app.phone.updateConfig({ failingCalls: [] });
  await app.advanceTime(6 * MINUTE_MS);

  expect(screen.queryByText('Beckon cannot save')).toBeNull();
});

test('the chosen appearance is checked and stored', async () => {
  const app = await renderSettings({ route: '/settings/appearance' });

  fireEvent.press(await screen.findByRole('radio', { name: /^Light/ }));
  await app.flushEvents();

  expect(screen.getByRole('radio', { name: /^Light/ })).toBeChecked();
  expect(app.phone.state.storage.get('state/settings/appearance')).toBe('"light"');
});

test('a package opens its copyright notice and license terms', async () => {
  const app = await renderSettings({ route: '/settings/licenses' });

  await pressControl(app, /@babel\/runtime/);

  expect(await screen.findByText(/^Copyright/)).toBeOnTheScreen();
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

test('an Android library opens its license terms', async () => {
  const app = await renderSettings({ route: '/settings/licenses' });

  await pressControl(app, /AndroidX/);

  expect(await screen.findByText(/^Apache License Version 2.0/)).toBeOnTheScreen();
});

test('the chosen appearance also themes Android’s own dialogs', async () => {
  const app = await renderSettings({ route: '/settings/appearance' });
  const setAppearance = jest.spyOn(app.runtime.ports.display, 'setAppearance');

  await pressControl(app, /^Light/, 'radio');

  expect(setAppearance).toHaveBeenLastCalledWith('light');
});

describe('Delete all data', () => {
  async function answerConfirmation(answer: string, options?: RenderAppOptions) {
    const app = await renderSettings(options);
    await pressControl(app, /Delete all data/);
    await pressControl(app, answer);
    return app;
  }

  test('deletes nothing when cancelled', async () => {
    const app = await answerConfirmation('Cancel');

    expect(app.getState().settings).toEqual(FULL_SETTINGS);
  });

  test('returns to onboarding when confirmed', async () => {
    const app = await answerConfirmation('Delete all');

    expect(app.getState().settings.appRules).toEqual([]);
    expect(app.getPathname()).toBe('/onboarding');
  });

  test('reports a failure and can be tried again', async () => {
    await answerConfirmation('Delete all', {
      config: { failingCalls: ['storage.clear'] },
    });

    expect(await screen.findByText(/couldn’t finish deleting/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Delete all data/ })).toBeEnabled();
  });
});
