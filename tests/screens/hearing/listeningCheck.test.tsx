import { screen } from '@testing-library/react-native';
import { buildSettings } from '@/dev/buildSettings';
import { createHearingProfile } from '@/lib/hearing/bestBand';
import { createThresholds } from '@/tests/support/createThresholds';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@/tests/support/renderApp';

const LEAD_IN_MS = 400;
const AUDIOGRAM = createHearingProfile({
  id: 'profile',
  source: 'audiogram',
  thresholds: createThresholds('right', [30, 20, 40]),
  createdAt: 0,
});

/** Returns while the first tone plays. */
async function beginCheck(options: RenderAppOptions = {}) {
  const app = await renderApp({ route: '/hearing', ...options });
  await app.navigate('/hearing/check');
  await pressControl(app, 'I’m ready');
  await app.advanceTime(LEAD_IN_MS);
  return app;
}

async function answerTones(app: RenderedApp, answer: 'Heard' | 'Not heard', count: number) {
  for (let index = 0; index < count; index++) {
    await pressControl(app, answer);
    await app.advanceTime(LEAD_IN_MS);
  }
}

test('shows a sign for as long as a tone plays', async () => {
  const app = await beginCheck();
  expect(screen.getByText('Playing now')).toBeOnTheScreen();

  await app.advanceTime(2000);

  expect(screen.getByText('Did you hear it?')).toBeOnTheScreen();
});

test('the answers are disabled until the next tone starts', async () => {
  const app = await beginCheck();

  await pressControl(app, 'Heard');

  expect(screen.getByRole('button', { name: 'Heard' })).toBeDisabled();
  expect(app.phone.getPreviewWav()).toBeNull();
});

test('Play again repeats the same tone', async () => {
  const app = await beginCheck();
  const firstWav = Buffer.from(app.phone.getPreviewWav()!);
  await app.advanceTime(2000);

  await pressControl(app, 'Play again');
  await app.advanceTime(LEAD_IN_MS);

  expect(firstWav.equals(app.phone.getPreviewWav()!)).toBe(true);
});

test('Undo returns to the previous frequency', async () => {
  const app = await beginCheck();
  await answerTones(app, 'Heard', 4);

  await pressControl(app, 'Undo answer');

  expect(screen.getByRole('progressbar', { name: 'Pitch 1 of 6' })).toBeOnTheScreen();
});

test('leaving the app stops the tone and keeps the answers', async () => {
  const app = await beginCheck();
  await answerTones(app, 'Heard', 4);

  await app.act(() => app.phone.closeApp());
  await app.act(() => app.phone.openApp());

  expect(app.phone.getPreviewWav()).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Pitch 2 of 6' })).toBeOnTheScreen();
});

test('an alert pauses the check', async () => {
  const app = await beginCheck({ settings: buildSettings({ apps: [{ packageName: 'chat' }] }) });

  await app.postNotification({ packageName: 'chat' });

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(app.phone.getPreviewWav()).toBeNull();
});

test('no tone starts while an alert is still playing', async () => {
  const apps = [{ packageName: 'chat', routing: { vibrationPatternId: 'vibration-wake' } }];
  const app = await beginCheck({ settings: buildSettings({ apps }) });
  await app.postNotification({ packageName: 'chat' });

  await pressControl(app, 'Continue');
  await app.advanceTime(LEAD_IN_MS);

  expect(app.phone.getPreviewWav()).toBeNull();
});

test('Back stops the tone', async () => {
  const app = await beginCheck();

  await pressControl(app, 'Back');

  expect(app.phone.getPreviewWav()).toBeNull();
});

test('another screen on top pauses the check', async () => {
  const app = await beginCheck();

  await app.navigate('/patterns');

  expect(app.phone.getPreviewWav()).toBeNull();
});

test('with media volume off, the check waits until it is turned up', async () => {
  const app = await beginCheck({ config: { isMediaVolumeMuted: true } });
  expect(screen.getByText('Media volume is off')).toBeOnTheScreen();

  await app.act(() => app.phone.updateConfig({ isMediaVolumeMuted: false }));
  await pressControl(app, 'Continue');
  await app.advanceTime(LEAD_IN_MS);

  expect(app.phone.getPreviewWav()).not.toBeNull();
});

test('a tone that fails cannot be answered', async () => {
  await beginCheck({ config: { failingCalls: ['audioPreview.playWav'] } });

  expect(screen.getByText('The tone couldn’t play')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Not heard' })).toBeNull();
});

test('hearing nothing recommends flash and vibration', async () => {
  const app = await beginCheck();

  await answerTones(app, 'Not heard', 30);

  expect(screen.getByText(/Flash and vibration will serve you better/)).toBeOnTheScreen();
});

test('the result never says dB', async () => {
  const app = await beginCheck();

  await answerTones(app, 'Heard', 24);

  expect(screen.getByText('Your best band')).toBeOnTheScreen();
  expect(screen.queryByText(/dB/)).toBeNull();
});

test('a result replaces an audiogram only after a confirmation', async () => {
  const app = await beginCheck({ settings: buildSettings({ hearingProfile: AUDIOGRAM }) });
  await answerTones(app, 'Heard', 24);
  await pressControl(app, 'Use Mid for my alerts');
  expect(app.getState().settings.hearingProfile).toEqual(AUDIOGRAM);

  await pressControl(app, 'Use this band');

  expect(app.getState().settings.hearingProfile?.source).toBe('calibration');
});
