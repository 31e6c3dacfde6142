import { fireEvent, screen } from '@testing-library/react-native';
import { buildSettings } from '@/dev/buildSettings';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@/tests/support/renderApp';

const PORCH = {
  id: 'porch',
  name: 'Porch',
  onMs: 600,
  offMs: 400,
  repeat: 3,
  maxDurationMs: 10000,
};
const SEGMENT = { onMs: 100, offMs: 100, amplitude: 200 };
const SETTINGS = buildSettings({
  apps: [
    {
      id: 'chat',
      packageName: 'org.example.chat',
      channels: ['flash'],
      routing: { blinkPatternId: 'porch' },
    },
  ],
  blinkPatterns: [PORCH],
  vibrationPatterns: [
    { id: 'shortest', name: 'Shortest', segments: [SEGMENT], intensity: 1 },
    { id: 'longest', name: 'Longest', segments: Array(20).fill(SEGMENT), intensity: 1 },
  ],
});

async function renderEditor(path: string, options: RenderAppOptions = {}) {
  const app = await renderApp({ route: '/patterns', settings: SETTINGS, ...options });
  await app.navigate(`/patterns/${path}`);
  return app;
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Records a 100 ms tap and, 200 ms later, a 500 ms one. */
async function recordTaps(app: RenderedApp) {
  await pressControl(app, 'Tap it out');
  for (const [pressedAt, releasedAt] of [
    [0, 100],
    [300, 800],
  ]) {
    const pad = screen.getByRole('button', { name: 'Tap here' });
    fireEvent(pad, 'responderGrant', { nativeEvent: { timestamp: pressedAt } });
    fireEvent(pad, 'responderRelease', { nativeEvent: { timestamp: releasedAt } });
    await app.flushEvents();
  }
}

describe('blink editor', () => {
  test('saves typed values and a new name, and returns', async () => {
    const app = await renderEditor('blink/porch');

    typeText('Name', ' Garden ');
    typeText('Light on', '1,5 s');
    await pressControl(app, 'Save');

    expect(app.getState().settings.blinkPatterns).toEqual([
      { ...PORCH, name: 'Garden', onMs: 1500 },
    ]);
    expect(app.getPathname()).toBe('/patterns');
  });

  test('shows the effective duration', async () => {
    await renderEditor('blink/porch');

    typeText('Stop after', '2');

    expect(
      screen.getByText('Lasts 2 seconds, 1 flash a second. “Stop after” ends it early.'),
    ).toBeOnTheScreen();
  });

  test('Test plays the unsaved values', async () => {
    const app = await renderEditor('blink/porch');

    typeText('Repeat', '5');
    await pressControl(app, 'Test this pattern');

    expect(app.phone.getPlayback('flash')?.pattern.durationMs).toBe(5000);
  });

  test.each(['Save', 'Test this pattern'])(
    '%s asks first above 3 flashes a second',
    async (name) => {
      const app = await renderEditor('blink/porch');
      typeText('Light on', '100');
      typeText('Light off', '100');

      await pressControl(app, name);
      await pressControl(app, 'Cancel');

      expect(app.getState().settings.blinkPatterns).toEqual([PORCH]);
      expect(app.phone.playbackHistory).toEqual([]);
    },
  );

  test('a preset is saved as a copy', async () => {
    const app = await renderEditor('blink/blink-triple');

    await pressControl(app, 'Save a copy');

    expect(app.getState().settings.blinkPatterns).toMatchObject([
      PORCH,
      { name: 'Triple blink 2', repeat: 3 },
    ]);
  });

  test('a name in use blocks Save', async () => {
    await renderEditor('blink/porch');

    typeText('Name', 'lighthouse');

    expect(screen.getByText('Another pattern has this name.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('names the apps that an edit affects', async () => {
    await renderEditor('blink/porch');

    expect(screen.getByText('Changes apply to Chat.')).toBeOnTheScreen();
  });

  test('Duplicate keeps the original', async () => {
    const app = await renderEditor('blink/porch');

    await pressControl(app, 'More options');
    await pressControl(app, 'Duplicate', 'menuitem');

    expect(app.getState().settings.blinkPatterns).toMatchObject([PORCH, { name: 'Porch 2' }]);
  });

  test('the deletion dialog names the apps that use the pattern', async () => {
    const app = await renderEditor('blink/porch');
    await pressControl(app, 'More options');

    await pressControl(app, 'Delete pattern', 'menuitem');

    expect(screen.getByText(/Chat will use “Double blink” instead/)).toBeOnTheScreen();
  });

  test('deleting a pattern in use gives its apps the default', async () => {
    const app = await renderEditor('blink/porch');
    await pressControl(app, 'More options');
    await pressControl(app, 'Delete pattern', 'menuitem');

    await pressControl(app, 'Delete');

    expect(app.getState().settings).toMatchObject({
      blinkPatterns: [],
      routingRules: [{ blinkPatternId: 'blink-double' }],
    });
  });

  test('Back asks before discarding a change', async () => {
    const app = await renderEditor('blink/porch');
    typeText('Repeat', '9');

    await pressControl(app, 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('an unknown id is explained', async () => {
    await renderEditor('blink/deleted');

    expect(screen.getByText('This pattern no longer exists')).toBeOnTheScreen();
  });
});

describe('vibration editor', () => {
  test('saves an added segment and the intensity', async () => {
    const app = await renderEditor('vibration/shortest');

    await pressControl(app, 'Add a buzz');
    typeText('Strength, out of 255', '90');
    typeText('Intensity', '80%');
    await pressControl(app, 'Save');

    expect(app.getState().settings.vibrationPatterns[0]).toMatchObject({
      segments: [SEGMENT, { ...SEGMENT, amplitude: 90 }],
      intensity: 0.8,
    });
  });

  test('removing the last segment selects the one before it', async () => {
    const app = await renderEditor('vibration/longest');
    await pressControl(app, 'Buzz 20', 'radio');

    await pressControl(app, 'Remove buzz 20');

    expect(screen.getByRole('radio', { name: 'Buzz 19' })).toBeChecked();
  });

  test('the only segment cannot be removed', async () => {
    await renderEditor('vibration/shortest');

    expect(screen.getByRole('button', { name: 'Remove buzz 1' })).toBeDisabled();
  });

  test('a 21st segment cannot be added', async () => {
    await renderEditor('vibration/longest');

    expect(screen.queryByRole('button', { name: 'Add a buzz' })).toBeNull();
  });

  test('a strength of 256 blocks Save with the range', async () => {
    await renderEditor('vibration/shortest');

    typeText('Strength, out of 255', '256');

    expect(screen.getByText('Enter a number from 1 to 255.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a tapped rhythm replaces the segments', async () => {
    const app = await renderEditor('vibration/shortest');
    await recordTaps(app);

    await pressControl(app, 'Use this rhythm');
    await pressControl(app, 'Save');

    expect(app.getState().settings.vibrationPatterns[0]?.segments).toMatchObject([
      { onMs: 100, offMs: 200 },
      { onMs: 500 },
    ]);
  });

  test('a tapped rhythm can be tested before it is used', async () => {
    const app = await renderEditor('vibration/shortest');
    await recordTaps(app);

    await pressControl(app, 'Test this rhythm');

    expect(app.phone.getPlayback('vibration')?.pattern.segments).toHaveLength(2);
  });

  test('closing the recorder ends its test', async () => {
    const app = await renderEditor('vibration/shortest');
    await recordTaps(app);
    await pressControl(app, 'Test this rhythm');

    await pressControl(app, 'Use this rhythm');

    expect(app.phone.getPlayingChannels()).toEqual([]);
  });

  test('closing the recorder asks before discarding a rhythm', async () => {
    const app = await renderEditor('vibration/shortest');
    await recordTaps(app);

    await pressControl(app, 'Close');

    expect(screen.getByText('Discard this rhythm?')).toBeOnTheScreen();
  });

  test('a motor without amplitude control is explained', async () => {
    await renderEditor('vibration/shortest', { config: { hasAmplitudeControl: false } });

    expect(screen.getByText('This phone vibrates at one strength')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Intensity')).toBeNull();
  });
});
