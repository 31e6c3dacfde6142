import { buildNotification } from '@/dev/phone/notification';
import { createPhoneState } from '@/dev/phone/phoneState';
import { createSimulatedApp, startSimulatedApp } from '@/dev/simulatedApp';
import { MINUTE_MS } from '@/lib/schedule/interval';
import exportedFile from '@/tests/fixtures/export-v1.json';
import storedRecords from '@/tests/fixtures/storage-v1.json';
import { importFile } from '@/tests/support/storageFixtures';

// These fixtures are what version 1.0.0 wrote. Every later version must open them, so a change of
// format needs a migration and a new fixture, and never an edit of these.

const STORED_AT = '2027-03-01T21:06:35Z';

const GLUCOSE_NOTIFICATION = buildNotification(
  { packageName: 'com.example.glucose', text: 'low' },
  'glucose',
  Date.parse('2027-03-01T21:06:30Z'),
);

async function openStoredFixture() {
  const state = createPhoneState({ startsAt: STORED_AT, config: { purchaseState: 'owned' } });
  for (const [key, record] of Object.entries(storedRecords)) {
    state.storage.set(key, JSON.stringify(record));
  }
  state.allowedPackages.add(GLUCOSE_NOTIFICATION.packageName);
  state.showingNotifications.set(GLUCOSE_NOTIFICATION.key, GLUCOSE_NOTIFICATION);
  const app = createSimulatedApp(state);
  await app.flushEvents();
  return app;
}

describe('stored format version 1', () => {
  test('opens with no record set aside', async () => {
    const app = await openStoredFixture();
    await app.readLog();
    await app.flushEvents();

    const invalidKeys = [...app.phone.state.storage.keys()].filter((key) => /^invalid/.test(key));
    expect(app.getState().startup).toBe('ready');
    expect(invalidKeys).toEqual([]);
  });

  test('restores the settings', async () => {
    const app = await openStoredFixture();

    expect(app.getState().settings).toMatchObject(exportedFile.settings);
  });

  test('restores the state beside the settings', async () => {
    const app = await openStoredFixture();

    expect(app.getState()).toMatchObject({
      installation: {
        hasCompletedOnboarding: true,
        salt: storedRecords['state/installation/salt'],
      },
      entitlement: { premium: true },
      dailyCount: { date: '2027-03-01', alertCount: 5 },
      corrections: [storedRecords['state/corrections/0']],
      appActivity: { mail: storedRecords['state/appActivity/mail'] },
      schedule: { overrides: { quietUntil: storedRecords['state/schedule/overrides'].quietUntil } },
    });
  });

  test('restores every log entry', async () => {
    const app = await openStoredFixture();
    const expected = Object.entries(storedRecords).flatMap(([key, entries]) =>
      key.startsWith('log/') ? [entries].flat() : [],
    );

    expect(await app.readLog()).toEqual(
      expect.arrayContaining(expected.map((entry) => expect.objectContaining(entry))),
    );
  });

  test('reports the flash that was playing', async () => {
    const app = await openStoredFixture();

    expect(await app.readLog()).toContainEqual(
      expect.objectContaining({ type: 'error', appLabel: 'Chat' }),
    );
  });

  test('summarises the alert that was held', async () => {
    const app = await openStoredFixture();

    await app.advanceTime(9 * 60 * MINUTE_MS);

    expect(app.phone.state.notices.get('summary')).toMatchObject({ heldCount: 1 });
  });

  test('plays the reminder of a showing notification, and not its first alert again', async () => {
    const app = await openStoredFixture();

    await app.advanceTime(6 * MINUTE_MS);

    const requestTimes = app.phone.playbackHistory.map(({ requestedAt }) => requestedAt);
    expect(requestTimes).toEqual([Date.parse('2027-03-01T21:11:30Z')]);
  });
});

test('a file exported in format version 1 imports whole', async () => {
  const app = await startSimulatedApp();
  const createdAt = app.phone.state.time;
  const appRules = exportedFile.settings.appRules.map((rule) => ({ ...rule, createdAt }));

  await importFile(app, JSON.stringify(exportedFile));

  expect(app.getState().settings).toMatchObject({ ...exportedFile.settings, appRules });
});
