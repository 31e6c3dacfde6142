import { fireEvent, screen } from '@testing-library/react-native';
import { buildSettings, type SettingsFields } from '@/dev/buildSettings';
import { createHearingProfile } from '@/lib/hearing/bestBand';
import { createTone } from '@/lib/patterns/tone';
import { createThresholds } from '@/tests/support/createThresholds';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp } from '@/tests/support/renderApp';

const AUDIOGRAM = createHearingProfile({
  id: 'profile',
  source: 'audiogram',
  thresholds: createThresholds('left', [30, null, 40, 'noResponse']),
  createdAt: 0,
});

function renderResult(fields: SettingsFields = {}) {
  return renderApp({
    route: '/hearing',
    settings: buildSettings({ hearingProfile: AUDIOGRAM, ...fields }),
  });
}

function typeCell(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test.each(['Listening check', 'Audiogram'])('the %s tab has the medical notice', async (tab) => {
  const app = await renderApp({ route: '/hearing' });

  await pressControl(app, tab, 'tab');

  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

test('without premium, entry opens the premium screen', async () => {
  const app = await renderApp({ route: '/hearing', isPremium: false });
  await pressControl(app, 'Audiogram', 'tab');

  await pressControl(app, 'Enter my audiogram');

  expect(app.getPathname()).toBe('/premium');
});

test('without premium, a link to the entry screen shows no fields', async () => {
  await renderApp({ route: '/hearing/audiogram', isPremium: false });

  expect(screen.getByText('Audiogram entry is part of Premium')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Right ear, 250 Hz')).toBeNull();
});

test('saves typed values, blanks and no response', async () => {
  const app = await renderApp({ route: '/hearing/audiogram' });

  typeCell('Right ear, 250 Hz', ' 35 dB ');
  typeCell('Right ear, 500 Hz', '37,5');
  typeCell('Right ear, 2000 Hz', '-5');
  await pressControl(app, 'No response: Right ear, 4000 Hz', 'checkbox');
  await pressControl(app, 'Save');

  expect(app.getState().settings.hearingProfile).toMatchObject({
    source: 'audiogram',
    bestBand: 'midHigh',
    thresholds: createThresholds('right', [35, 37.5, null, -5, 'noResponse']),
  });
});

test.each(['125', '3 5'])('"%s" gets an error that names its cell', async (text) => {
  await renderApp({ route: '/hearing/audiogram' });

  typeCell('Left ear, 1000 Hz', text);

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Left ear, 1000 Hz: enter a number from -10 to 120/,
  );
});

test('an invalid cell blocks saving the valid ones', async () => {
  const app = await renderApp({ route: '/hearing/audiogram' });
  typeCell('Left ear, 500 Hz', '40');
  typeCell('Left ear, 1000 Hz', '125');

  await pressControl(app, 'Save');

  expect(app.getState().settings.hearingProfile).toBeNull();
});

test('an empty audiogram is not saved', async () => {
  const app = await renderApp({ route: '/hearing/audiogram' });

  await pressControl(app, 'Save');

  expect(screen.getByText('Enter at least one value.')).toBeOnTheScreen();
});

test('a cell opens the signed decimal keypad', async () => {
  await renderApp({ route: '/hearing/audiogram' });

  expect(screen.getByLabelText('Right ear, 250 Hz')).toHaveProp('keyboardType', 'numeric');
});

test('the chart has a text equivalent', async () => {
  await renderResult();

  const name = 'Left ear: 30 dB HL at 250 Hz, 40 dB HL at 1000 Hz, no response at 2000 Hz.';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('the result names the best band’s frequency and ear', async () => {
  await renderResult();

  expect(screen.getByText('250 Hz, in your left ear')).toBeOnTheScreen();
});

describe('with an app that has a fixed band', () => {
  const tone = createTone({ band: 'high', beepMs: 300, beeps: 3, followsBestBand: false });
  const fields: SettingsFields = {
    tones: [tone],
    apps: [{ packageName: 'org.example.chat', channels: ['sound'], routing: { toneId: tone.id } }],
  };

  test('using the best band first names that app', async () => {
    const app = await renderResult(fields);

    await pressControl(app, 'Use Low for my alerts');

    expect(screen.getByText('This changes the band that you chose for Chat.')).toBeOnTheScreen();
  });

  test('confirming retunes that app', async () => {
    const app = await renderResult(fields);
    await pressControl(app, 'Use Low for my alerts');

    await pressControl(app, 'Use this band');

    expect([...app.phone.state.tones.keys()]).toEqual(['v1-250-300-200']);
  });
});

test('the speaker band can be used instead', async () => {
  const app = await renderResult({ apps: [{ packageName: 'chat', channels: ['sound'] }] });

  await pressControl(app, 'Use Mid instead');

  expect([...app.phone.state.tones.keys()]).toEqual(['v1-1000-300-200']);
});

test('a band that every alert uses is marked and not offered again', async () => {
  await renderResult({ apps: [{ packageName: 'chat', channels: ['sound'] }] });

  expect(screen.getByText('In use')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use Low for my alerts' })).toBeNull();
});

test('the best band is offered again after the speaker band is used', async () => {
  const app = await renderResult({ apps: [{ packageName: 'chat', channels: ['sound'] }] });

  await pressControl(app, 'Use Mid instead');

  expect(screen.getByRole('button', { name: 'Use Low for my alerts' })).toBeOnTheScreen();
});

test('the results can be deleted', async () => {
  const app = await renderResult();

  await pressControl(app, 'More options');
  await pressControl(app, 'Delete my results', 'menuitem');
  await pressControl(app, 'Delete');

  expect(app.getState().settings.hearingProfile).toBeNull();
});
