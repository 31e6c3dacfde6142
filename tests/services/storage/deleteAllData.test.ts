import { FAKE_PURCHASE_TOKEN } from '@/dev/billing.fake';
import { startSimulatedApp, type SimulatedApp } from '@/dev/simulatedApp';
import { HOUR_MS } from '@/lib/schedule/interval';
import { DEFAULT_SETTINGS } from '@/lib/settings/schema';
import { onboardingCompleted } from '@/store/installation';
import { settingsActions } from '@/store/settings';
import { CHAT_PACKAGE, exportFile, FULL_SETTINGS } from '@/tests/support/storageFixtures';

/** An app with data in every location: a playing alert, a reminder, a held alert and a notice. */
async function startUsedApp() {
  const app = await startSimulatedApp({
    settings: FULL_SETTINGS,
    startsAt: '2027-03-01T23:00:00+01:00',
    isForeground: true,
  });
  await app.postNotification({ packageName: CHAT_PACKAGE, text: 'Held' });
  app.phone.updateConfig({ failingChannels: ['flash'] });
  await app.postNotification({ packageName: CHAT_PACKAGE, text: 'An emergency' });
  await app.postNotification({ packageName: 'com.example.glucose', text: 'Low' });
  await exportFile(app);
  await app.readLog();
  return app;
}

async function deleteAllData(app: SimulatedApp) {
  const deletion = app.runtime.services.deleteAllData();
  await app.advanceTime(100);
  await deletion;
}

function listPhoneData({ phone }: SimulatedApp) {
  const { state } = phone;
  return {
    purchaseTokens: state.purchaseToken === null ? [] : [state.purchaseToken],
    tones: [...state.tones.keys()],
    exportFiles: phone.sharedFiles,
    allowedPackages: [...state.allowedPackages],
    fallbackPlans: state.fallbackPlans,
    alarms: state.alarmAt === null ? [] : [state.alarmAt],
    notices: [...state.notices.keys()],
    playingChannels: phone.getPlayingChannels(),
    services: state.isServiceRunning ? ['foreground'] : [],
  };
}

function listNonEmptyLocations(app: SimulatedApp) {
  return Object.entries(listPhoneData(app)).filter(([, items]) => items.length > 0);
}

test('nothing is left outside storage', async () => {
  const app = await startUsedApp();
  expect(Object.fromEntries(listNonEmptyLocations(app))).toEqual(listPhoneData(app));

  await deleteAllData(app);

  expect(listNonEmptyLocations(app)).toEqual([]);
});

test('a day later, storage holds the rows of a fresh install', async () => {
  const app = await startUsedApp();
  const freshApp = await startSimulatedApp({ isOnboarded: false, isPremium: false });
  const { salt } = app.getState().installation;

  await deleteAllData(app);
  await app.advanceTime(24 * HOUR_MS);

  const { storage } = app.phone.state;
  expect([...storage.keys()].sort()).toEqual([...freshApp.phone.state.storage.keys()].sort());
  expect([...storage.values()].join()).not.toMatch(new RegExp(`chat|glucose|work|${salt}`, 'i'));
});

test('the log is empty, on screen and after a restart', async () => {
  const app = await startUsedApp();

  await deleteAllData(app);
  expect(await app.readLog()).toEqual([]);
  await app.restartProcess();

  expect(await app.readLog()).toEqual([]);
});

test('changes that were waiting for a failed write are not written afterwards', async () => {
  const app = await startUsedApp();
  app.phone.updateConfig({ failingCalls: ['storage.multiSet'] });
  app.runtime.store.dispatch(
    settingsActions.appRuleChanged({ id: 'mail', changes: { cooldownMs: 0 } }),
  );
  await deleteAllData(app);

  app.phone.updateConfig({ failingCalls: [] });
  app.runtime.store.dispatch(onboardingCompleted());
  await app.flushEvents();
  await app.restartProcess();

  expect(app.getState().settings).toEqual(DEFAULT_SETTINGS);
});

test('an alert that arrives during the deletion leaves no row', async () => {
  const app = await startUsedApp();
  app.phone.updateConfig({ callDelaysMs: { 'storage.clear': 10 } });

  void app.runtime.services.deleteAllData();
  await app.flushEvents();
  await app.postNotification({ packageName: 'com.example.glucose', text: 'Lower' });
  await app.advanceTime(HOUR_MS);

  expect([...app.phone.state.storage].join()).not.toMatch(/glucose/i);
});

test('a log compaction that outlasts the deletion leaves no entry', async () => {
  const app = await startUsedApp();
  for (let index = 0; index < 50; index++) {
    app.runtime.services.log.append({ type: 'alert', message: 'Old entry' });
  }
  app.phone.updateConfig({ callDelaysMs: { 'storage.multiGet': 50 } });
  await app.flushEvents();

  await deleteAllData(app);

  expect([...app.phone.state.storage.values()].join()).not.toMatch('Old entry');
});

test('a deletion that fails keeps the settings and the alerts', async () => {
  const app = await startUsedApp();
  app.phone.updateConfig({ failingCalls: ['storage.clear'] });

  await expect(app.runtime.services.deleteAllData()).rejects.toThrow();
  await app.restartProcess();

  expect(app.getState().settings).toEqual(FULL_SETTINGS);
  expect(app.phone.state.allowedPackages).toContain(CHAT_PACKAGE);
});

test('after onboarding again, a new rule alerts and survives a restart', async () => {
  const app = await startUsedApp();
  await deleteAllData(app);
  const appRule = {
    id: 'new',
    packageName: CHAT_PACKAGE,
    label: 'Chat',
    createdAt: app.phone.state.time,
  };

  app.runtime.store.dispatch(onboardingCompleted());
  app.runtime.store.dispatch(settingsActions.appRuleAdded({ appRule, routingRuleId: 'routing' }));
  await app.advanceTime(1000);
  await app.postNotification({ packageName: CHAT_PACKAGE, text: 'Hello' });

  expect(app.phone.getPlayingChannels()).toEqual(['vibration']);
  expect(app.phone.state).toMatchObject({ isServiceRunning: true, alarmAt: expect.any(Number) });
  await app.restartProcess();
  expect(app.getState().settings.appRules).toMatchObject([appRule]);
});

test('the purchase can be restored', async () => {
  const app = await startUsedApp();
  await deleteAllData(app);
  expect(app.getState().entitlement.premium).toBe(false);

  app.runtime.services.billing.restorePurchase();
  await app.flushEvents();

  expect(app.getState().entitlement.premium).toBe(true);
  expect(app.phone.state.purchaseToken).toBe(FAKE_PURCHASE_TOKEN);
});
