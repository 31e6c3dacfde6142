import { fireEvent, screen } from '@testing-library/react-native';
import { buildSettings, type SettingsFields } from '@/dev/buildSettings';
import { createHearingProfile } from '@/lib/hearing/bestBand';
import { createThresholds } from '@/tests/support/createThresholds';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp, type RenderedApp } from '@/tests/support/renderApp';

const SLOPING_AUDIOGRAM = createHearingProfile({
  id: 'profile',
  source: 'audiogram',
  thresholds: createThresholds('right', [30, 45, 40, 55, 85]),
  createdAt: 0,
});

function renderRoute(route: string, fields: SettingsFields = {}) {
  const apps = [{ id: 'chat', packageName: 'org.example.chat' }];
  return renderApp({ route, settings: buildSettings({ apps, ...fields }) });
}

function getRoutingRule(app: RenderedApp) {
  return app.getState().settings.routingRules[0];
}

test('the library says which app uses a pattern', async () => {
  const app = await renderRoute('/patterns');

  await pressControl(app, 'Vibration', 'tab');

  expect(screen.getByRole('button', { name: 'Double buzz' })).toHaveTextContent(/Used by Chat/);
});

test('choosing a pattern changes the rule', async () => {
  const app = await renderRoute('/signature/chat-default/vibration');

  await pressControl(app, /Heartbeat/, 'radio');

  expect(getRoutingRule(app)?.vibrationPatternId).toBe('vibration-heartbeat');
});

test('testing a pattern does not choose it', async () => {
  const app = await renderRoute('/signature/chat-default/vibration');

  await pressControl(app, 'Test Heartbeat');

  expect(app.phone.getPlayingChannels()).toEqual(['vibration']);
  expect(getRoutingRule(app)?.vibrationPatternId).toBe('vibration-double');
});

test('a pattern that is created from a picker is chosen', async () => {
  const app = await renderRoute('/signature/chat-default/blink');

  await pressControl(app, 'New pattern');
  await pressControl(app, 'Save');

  expect(screen.getByRole('radio', { name: /My blink/ })).toBeChecked();
});

test('a picker offers to turn its channel on', async () => {
  const app = await renderRoute('/signature/chat-default/blink');

  await pressControl(app, 'Turn it on');

  expect(getRoutingRule(app)?.flashOn).toBe(true);
});

test.each(['blink', 'tone'])('the %s picker explains a deleted rule', async (picker) => {
  await renderRoute(`/signature/deleted/${picker}`);

  expect(screen.getByText('This alert no longer exists')).toBeOnTheScreen();
});

test('a new rule’s tone follows the best band', async () => {
  await renderRoute('/signature/chat-default/tone', { hearingProfile: SLOPING_AUDIOGRAM });

  expect(screen.getByRole('radio', { name: 'My best band', checked: true })).toHaveTextContent(
    /Low, 250 Hz/,
  );
});

test('the Tone Picker saves the speaker band, the length and the beeps', async () => {
  const app = await renderRoute('/signature/chat-default/tone', {
    hearingProfile: SLOPING_AUDIOGRAM,
  });

  await pressControl(app, /Clearest on the phone’s speaker/, 'radio');
  fireEvent.changeText(screen.getByLabelText('Length of a beep'), '500');
  fireEvent.changeText(screen.getByLabelText('Number of beeps'), '2');
  await pressControl(app, 'Save');

  expect(app.getState().settings.tones).toMatchObject([
    { id: getRoutingRule(app)?.toneId, band: 'mid', beepMs: 500, beeps: 2, followsBestBand: false },
  ]);
});

test('saving a tone while sound is off offers to turn it on', async () => {
  const app = await renderRoute('/signature/chat-default/tone');
  await pressControl(app, 'Save');

  await pressControl(app, 'Turn it on');

  expect(getRoutingRule(app)?.soundOn).toBe(true);
});

test('Test plays an unsaved tone through the alarm player', async () => {
  const app = await renderRoute('/signature/chat-default/tone');
  await pressControl(app, /^High/, 'radio');

  await pressControl(app, 'Test this sound');

  expect(app.phone.getPlayback('sound')?.pattern.toneKey).toBe('v1-4000-300-200');
});

test('a band’s preview stops when the picker is left', async () => {
  const app = await renderRoute('/signature/chat-default/tone');
  await pressControl(app, 'Play High');
  expect(app.phone.getPreviewWav()).not.toBeNull();

  await pressControl(app, 'Back');

  expect(app.phone.getPreviewWav()).toBeNull();
});
