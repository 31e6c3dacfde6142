import { buildSettings, getRoutingRuleId, type AppFields } from '@/dev/buildSettings';
import { startSimulatedApp, type SimulatedApp } from '@/dev/simulatedApp';
import { buildSoundPattern } from '@/lib/patterns/channelBuilders';
import { settingsActions } from '@/store/settings';

const CHAT: AppFields = { packageName: 'chat', channels: ['sound'] };
const DEFAULT_TONE_KEY = 'v1-1000-300-200';
const HIGH_TONE_CHOSEN = settingsActions.toneChosen({
  routingRuleId: getRoutingRuleId('chat'),
  options: { band: 'high', beepMs: 100, beeps: 1, followsBestBand: false },
});

function startApp(apps: AppFields[] = [CHAT]) {
  return startSimulatedApp({ settings: buildSettings({ apps }) });
}

function spyOnSaveTone(app: SimulatedApp) {
  return jest.spyOn(app.runtime.ports.device, 'saveTone');
}

function failSaveTone(app: SimulatedApp) {
  return spyOnSaveTone(app).mockImplementation(() => {
    throw new Error('ENOSPC');
  });
}

function listToneKeys(app: SimulatedApp) {
  return [...app.phone.state.tones.keys()];
}

test('saves no tone for a rule whose sound is off', async () => {
  const app = await startApp([{ packageName: 'chat' }]);

  expect(listToneKeys(app)).toEqual([]);
});

test('renders a tone once for 200 rules in 20 contexts', async () => {
  const contextRouting = Object.fromEntries(
    Array.from({ length: 20 }, (_, index) => [`c${index}`, {}]),
  );
  const apps = Array.from({ length: 200 }, (_, index) => ({
    ...CHAT,
    packageName: `app${index}`,
    contextRouting,
  }));
  const app = await startApp([]);
  const saveTone = spyOnSaveTone(app);

  app.runtime.store.dispatch(settingsActions.settingsImported(buildSettings({ apps })));

  expect(saveTone).toHaveBeenCalledTimes(1);
});

test('replaces the file when the tone changes', async () => {
  const app = await startApp();

  app.runtime.store.dispatch(HIGH_TONE_CHOSEN);

  expect(listToneKeys(app)).toEqual(['v1-4000-100-200']);
});

test('a new hearing profile retunes the saved file', async () => {
  const app = await startApp();

  app.runtime.store.dispatch(
    settingsActions.hearingProfileSaved({
      id: 'id',
      source: 'calibration',
      thresholds: [],
      bestBand: 'low',
      createdAt: 0,
    }),
  );

  expect(listToneKeys(app)).toEqual(['v1-250-300-200']);
});

test('an alert after a restart plays without rendering', async () => {
  const app = await startApp();
  const savedFile = app.phone.state.tones.get(DEFAULT_TONE_KEY);
  await app.restartProcess();

  await app.postNotification({ packageName: 'chat' });

  expect(app.phone.getPlayingChannels()).toEqual(['sound']);
  expect(app.phone.state.tones.get(DEFAULT_TONE_KEY)).toBe(savedFile);
});

test('restores a missing file at start', async () => {
  const app = await startApp();
  app.phone.state.tones.clear();

  await app.restartProcess();

  expect(listToneKeys(app)).toEqual([DEFAULT_TONE_KEY]);
});

test('an edit keeps the file of a delayed test', async () => {
  const app = await startApp();
  const pattern = buildSoundPattern({ frequencyHz: 500, onMs: 100, offMs: 100 }, 1000);
  app.runtime.services.playback.playTest('test', [pattern], 10000);

  app.runtime.store.dispatch(HIGH_TONE_CHOSEN);
  await app.advanceTime(10000);

  expect(app.phone.getPlayingChannels()).toEqual(['sound']);
});

test('logs a failed save once', async () => {
  const app = await startApp();
  failSaveTone(app);

  app.runtime.store.dispatch(HIGH_TONE_CHOSEN);
  await app.advanceTime(15 * 60000);

  const entries = await app.readLog();
  expect(entries.filter(({ message }) => message.includes('could not be saved'))).toHaveLength(1);
});

test('retries a failed save at the next alarm', async () => {
  const app = await startApp();
  const saveTone = failSaveTone(app);
  app.runtime.store.dispatch(HIGH_TONE_CHOSEN);
  saveTone.mockRestore();

  await app.advanceTime(5 * 60000);

  expect(listToneKeys(app)).toEqual(['v1-4000-100-200']);
});
