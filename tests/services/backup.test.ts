import * as fc from 'fast-check';
import { FAKE_PURCHASE_TOKEN } from '@/dev/billing.fake';
import { startSimulatedApp } from '@/dev/simulatedApp';
import { formatBackup, MAX_BACKUP_BYTES } from '@/lib/backup/backupFile';
import { DEFAULT_SETTINGS } from '@/lib/settings/schema';
import {
  CHAT_PACKAGE,
  exportFile,
  FULL_SETTINGS,
  importFile,
  setRuleDates,
  settingsArbitrary,
} from '@/tests/support/storageFixtures';

const FULL_FILE = formatBackup(FULL_SETTINGS, '1.0.0', 0);

test('export then import on another phone restores equal settings, also after a restart', async () => {
  await fc.assert(
    fc.asyncProperty(settingsArbitrary, async (settings) => {
      const text = await exportFile(await startSimulatedApp({ settings }));
      const app = await startSimulatedApp({ settings: setRuleDates(FULL_SETTINGS, 1) });

      await importFile(app, text);
      await app.restartProcess();

      expect(app.getState().settings).toEqual(setRuleDates(settings, app.phone.state.time));
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('importing a file on the phone that exported it changes no setting', async () => {
  const app = await startSimulatedApp({ settings: FULL_SETTINGS });

  await importFile(app, await exportFile(app));

  expect(app.getState().settings).toEqual(FULL_SETTINGS);
});

test('the export is named after the local date', async () => {
  const app = await startSimulatedApp({ startsAt: '2027-03-02T00:30:00+01:00' });

  await exportFile(app);

  expect(app.phone.sharedFiles[0]?.name).toBe('beckon-settings-2027-03-02.json');
});

test('the export holds no log, salt or purchase token', async () => {
  const app = await startSimulatedApp({ settings: FULL_SETTINGS, isForeground: true });
  await app.postNotification({ packageName: CHAT_PACKAGE, text: 'Hello' });

  const text = await exportFile(app);

  expect(text).not.toContain('titleHash');
  expect(text).not.toContain(app.getState().installation.salt);
  expect(text).not.toContain(FAKE_PURCHASE_TOKEN);
});

test('a file over 5 MB is refused', async () => {
  const app = await startSimulatedApp();
  app.phone.queuePickedFile({ name: 'big.json', text: FULL_FILE, sizeBytes: MAX_BACKUP_BYTES + 1 });

  const picked = await app.runtime.services.backup.pickBackup();

  expect(picked).toEqual({ fileName: 'big.json', refusal: { cause: 'tooLarge' } });
});

test('picking a file changes no setting', async () => {
  const app = await startSimulatedApp();
  app.phone.queuePickedFile({ name: 'settings.json', text: FULL_FILE });

  await app.runtime.services.backup.pickBackup();

  expect(app.getState().settings).toEqual(DEFAULT_SETTINGS);
});

test('a file that claims premium gives a free user only what the free tier may add', async () => {
  const app = await startSimulatedApp({ isPremium: false });
  const entitlement = { premium: true, verifiedAt: 1 };
  const settings = { ...FULL_SETTINGS, entitlement };

  await importFile(app, JSON.stringify({ ...JSON.parse(FULL_FILE), entitlement, settings }));

  expect(app.getState()).toMatchObject({
    entitlement: { premium: false },
    settings: { appRules: { length: 3 }, contexts: { length: 1 }, hearingProfile: null },
  });
});

test('an imported rule does not alert for a notification that was already showing', async () => {
  const app = await startSimulatedApp();
  await app.postNotification({ packageName: CHAT_PACKAGE, text: 'Old' });
  await app.advanceTime(1000);

  await importFile(app, FULL_FILE);
  await app.restartProcess();

  expect(app.phone.playbackHistory).toEqual([]);
});

test('an imported rule alerts for the next notification', async () => {
  const app = await startSimulatedApp();
  await importFile(app, FULL_FILE);

  await app.postNotification({ packageName: CHAT_PACKAGE, text: 'New' });

  expect(app.phone.getPlayingChannels()).toEqual(['flash', 'vibration', 'sound']);
});
