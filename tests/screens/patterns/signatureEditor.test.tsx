import { screen } from '@testing-library/react-native';
import { buildSettings, type AppFields } from '@/dev/buildSettings';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';

const CHAT: AppFields = { id: 'chat', packageName: 'org.example.chat' };
const MAIL: AppFields = { id: 'mail', packageName: 'org.example.mail' };
const ALL_CHANNELS: AppFields = { ...CHAT, channels: ['flash', 'vibration', 'sound'] };

function renderRule(apps: AppFields[], options: RenderAppOptions = {}) {
  return renderApp({ route: '/apps/chat', settings: buildSettings({ apps }), ...options });
}

test('the timeline has a text equivalent', async () => {
  await renderRule([{ ...CHAT, channels: ['flash', 'sound'] }]);

  expect(
    screen.getByRole('img', { name: '2 flashes in 1 second, 3 beeps in 1.5 seconds' }),
  ).toBeOnTheScreen();
});

test('Test this alert plays every channel that is on', async () => {
  const app = await renderRule([ALL_CHANNELS]);

  await pressControl(app, 'Test this alert');

  expect(app.phone.getPlayingChannels()).toEqual(['flash', 'vibration', 'sound']);
});

test('a channel’s Test plays that channel alone, with one playhead', async () => {
  const app = await renderRule([ALL_CHANNELS]);

  await pressControl(app, 'Test Sound');

  expect(app.phone.getPlayingChannels()).toEqual(['sound']);
  expect(screen.getAllByTestId('playhead')).toHaveLength(1);
});

test('Stop ends a test', async () => {
  const app = await renderRule([ALL_CHANNELS]);
  await pressControl(app, 'Test this alert');

  await pressControl(app, 'Stop the test');

  expect(app.phone.getPlayingChannels()).toEqual([]);
});

test('switching a channel off ends its test', async () => {
  const app = await renderRule([ALL_CHANNELS]);
  await pressControl(app, 'Test Flash');

  await pressControl(app, 'Flash', 'switch');

  expect(app.phone.getPlayingChannels()).toEqual([]);
});

test('leaving the screen ends a test', async () => {
  const app = await renderRule([ALL_CHANNELS]);
  await pressControl(app, 'Test this alert');

  await pressControl(app, 'Back');

  expect(app.phone.getPlayingChannels()).toEqual([]);
});

test('a delayed test counts down', async () => {
  const app = await renderRule([CHAT]);
  await pressControl(app, 'Test in 10 seconds');

  await app.advanceTime(3000);

  expect(screen.getByText(/Starts in 7 s/)).toBeOnTheScreen();
  expect(app.phone.getPlayingChannels()).toEqual([]);
});

test('a delayed test plays while the phone is locked', async () => {
  const app = await renderRule([CHAT]);
  await pressControl(app, 'Test in 10 seconds');

  await app.act(() => app.phone.closeApp());
  await app.advanceTime(10000);

  expect(app.phone.getPlayingChannels()).toEqual(['vibration']);
});

test('following the flash changes the rule’s sentence', async () => {
  const app = await renderRule([{ ...CHAT, channels: ['flash', 'vibration'] }]);

  await pressControl(app, /Follow the flash/, 'switch');

  expect(screen.getByText('vibrate in time')).toBeOnTheScreen();
});

test.each([
  ['Flash', { hasTorch: false }, 'This phone has no flash'],
  ['Vibration', { hasVibrator: false }, 'This phone can’t vibrate'],
])('without its hardware, %s is disabled and explained', async (name, config, explanation) => {
  await renderRule([{ ...CHAT, channels: ['sound'] }], { config });

  expect(screen.getByRole('switch', { name })).toBeDisabled();
  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

test('a muted alarm volume leads to the sound settings', async () => {
  const app = await renderRule([ALL_CHANNELS], { config: { isAlarmVolumeMuted: true } });

  await pressControl(app, 'Open sound settings');

  expect(app.phone.openedScreens).toEqual([{ type: 'settingsPage', page: 'soundSettings' }]);
});

test('names another app with the same signature', async () => {
  await renderRule([CHAT, MAIL]);

  expect(screen.getByText('Same alert as Mail')).toBeOnTheScreen();
});

test('an inheriting context can test but not edit', async () => {
  const settings = buildSettings({ apps: [CHAT], contexts: [{ name: 'Work' }] });
  const app = await renderApp({ route: '/apps/chat', settings });

  await pressControl(app, 'Work', 'tab');

  expect(screen.getByRole('switch', { name: 'Vibration' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Test Vibration' })).toBeEnabled();
});
