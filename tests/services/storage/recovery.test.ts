import { buildSettings } from '@/dev/buildSettings';
import { listEvents } from '@/dev/observeAlerts';
import { startSimulatedApp, type SimulatedApp } from '@/dev/simulatedApp';
import type { WriteFault } from '@/dev/storage.fake';
import { formatBackup } from '@/lib/backup/backupFile';
import { MINUTE_MS } from '@/lib/schedule/interval';
import { DEFAULT_SETTINGS } from '@/lib/settings/schema';
import { settingsActions } from '@/store/settings';
import { listMessages } from '@/tests/support/alertFixtures';
import {
  CHAT_PACKAGE,
  CHAT_ROUTING_RULE_ID,
  FULL_SETTINGS,
  importFile,
} from '@/tests/support/storageFixtures';

function startApp() {
  return startSimulatedApp({ settings: FULL_SETTINGS });
}

async function restartWithCorruptRow(key: string) {
  const app = await startApp();
  expect(app.phone.state.storage.has(key)).toBe(true);
  app.phone.state.storage.set(key, '{"cut');
  await app.restartProcess();
  return app;
}

async function postChatMessage(app: SimulatedApp) {
  await app.postNotification({ packageName: CHAT_PACKAGE, text: 'Hello' });
  return app.phone.getPlayingChannels();
}

test('a restart restores the settings and rewrites none of them', async () => {
  const app = await startApp();
  app.phone.storage.resetCounters();

  await app.restartProcess();

  expect(app.getState().settings).toEqual(FULL_SETTINGS);
  expect(app.phone.storage.getBytesWritten('state/settings')).toBe(0);
});

describe('with a corrupt record', () => {
  test('the other app rules load', async () => {
    const app = await restartWithCorruptRow('state/settings/appRules/1');

    const labels = app.getState().settings.appRules.map(({ label }) => label);
    expect(labels).toEqual(['Chat', 'Doorbell', 'Mail']);
  });

  test('the user gets a notification, and one log entry however often the app restarts', async () => {
    const app = await restartWithCorruptRow('state/settings/appRules/1');

    await app.restartProcess();

    expect(app.phone.state.notices.get('storageFailure')?.title).toMatch('settings were damaged');
    expect(await listMessages(app, 'error')).toEqual([
      expect.stringContaining('A saved setting was damaged'),
    ]);
  });

  test('the log names the app whose pattern was replaced', async () => {
    const app = await restartWithCorruptRow('state/settings/blinkPatterns/0');

    expect(await listMessages(app, 'error')).toContainEqual(
      expect.stringContaining('the alert for Chat'),
    );
  });

  test('in any row but its own rule, an app still alerts', async () => {
    const { phone } = await startApp();
    const keys = [...phone.state.storage.keys()].filter((key) => !key.endsWith('/appRules/0'));

    for (const key of keys) {
      const app = await restartWithCorruptRow(key);
      const { startup, installation } = app.getState();

      expect({ key, startup, ...installation, channels: await postChatMessage(app) }).toMatchObject(
        {
          key,
          startup: 'ready',
          hasCompletedOnboarding: true,
          channels: expect.arrayContaining(['vibration']),
        },
      );
    }
  });
});

test.each(['hasCompletedOnboarding', 'salt'])(
  'without the installation row %s, a restart still alerts',
  async (field) => {
    const app = await startApp();
    expect(app.phone.state.storage.delete(`state/installation/${field}`)).toBe(true);

    await app.restartProcess();

    expect(await postChatMessage(app)).toEqual(['flash', 'vibration', 'sound']);
  },
);

describe('when storage cannot be read', () => {
  async function restartUnreadable() {
    const app = await startApp();
    const rowsBefore = new Map(app.phone.state.storage);
    app.phone.updateConfig({ failingCalls: ['storage.multiGet'] });
    await app.restartProcess();
    return { app, rowsBefore };
  }

  test('start-up fails and writes nothing', async () => {
    const { app, rowsBefore } = await restartUnreadable();

    expect(app.getState().startup).toBe('failed');
    expect(app.phone.state.storage).toEqual(rowsBefore);
  });

  test('a later start restores the settings', async () => {
    const { app } = await restartUnreadable();

    app.phone.updateConfig({ failingCalls: [] });
    await app.runtime.start();

    expect(app.getState()).toMatchObject({ startup: 'ready', settings: FULL_SETTINGS });
  });
});

test('data of a newer version is left untouched, and the user is told to update', async () => {
  const app = await startApp();
  app.phone.state.storage.set('formatVersion', '2');
  const expected = new Map(app.phone.state.storage);

  await app.restartProcess();

  expect(app.phone.state.storage).toEqual(expected);
  expect(app.phone.state.notices.get('storageFailure')?.title).toMatch('Update Beckon');
});

describe('when storage cannot be written', () => {
  async function startUnwritable() {
    const app = await startApp();
    app.phone.updateConfig({ failingCalls: ['storage.multiSet'] });
    app.runtime.store.dispatch(settingsActions.appearanceChosen('light'));
    await app.flushEvents();
    return app;
  }

  test('an alert still plays', async () => {
    const app = await startUnwritable();

    expect(await postChatMessage(app)).toEqual(['flash', 'vibration', 'sound']);
  });

  test('an hour of failures gives one notification and one log entry', async () => {
    const app = await startUnwritable();

    await app.advanceTime(60 * MINUTE_MS);

    expect(app.phone.noticeHistory.map(({ kind }) => kind)).toEqual(['storageFailure']);
    expect(await listMessages(app, 'error')).toEqual([expect.stringContaining('could not save')]);
  });

  test('a process kill after an import restores all of the earlier settings', async () => {
    const app = await startUnwritable();
    await importFile(app, formatBackup(DEFAULT_SETTINGS, '1.0.0', 0));

    await app.restartProcess();

    expect(app.getState().settings).toEqual(FULL_SETTINGS);
  });

  test('the next alarm stores the change and dismisses the notification', async () => {
    const app = await startUnwritable();

    app.phone.updateConfig({ failingCalls: [] });
    await app.advanceTime(6 * MINUTE_MS);
    await app.restartProcess();

    expect(app.getState().settings.appearance).toBe('light');
    expect(app.phone.state.notices.has('storageFailure')).toBe(false);
  });
});

test('a log of alerts that each match 200 keywords of 300 bytes can be read', async () => {
  const text = String.fromCharCode(...Array.from({ length: 300 }, (_, index) => 0x4e00 + index));
  const keywords = Array.from({ length: 200 }, (_, index) => text.slice(index, index + 100));
  const app = await startSimulatedApp({
    settings: buildSettings({ apps: [{ packageName: CHAT_PACKAGE, keywords }] }),
  });
  for (let index = 0; index < 50; index++) {
    await app.postNotification({ packageName: CHAT_PACKAGE, text: `${text} ${index}` });
  }

  await app.restartProcess();

  const keywordCounts = (await listEvents(app)).map(
    ({ matchedKeywords }) => matchedKeywords.length,
  );
  expect(keywordCounts).toEqual(Array(50).fill(200));
});

describe('a fault at each storage write in turn', () => {
  const EDITS = [
    settingsActions.appRuleChanged({ id: 'chat', changes: { isCritical: true } }),
    settingsActions.routingRuleChanged({ id: CHAT_ROUTING_RULE_ID, changes: { flashOn: false } }),
    settingsActions.appRuleDeleted({ id: 'glucose', packageName: 'com.example.glucose' }),
    settingsActions.contextDeleted('work'),
    settingsActions.settingsImported(DEFAULT_SETTINGS),
    settingsActions.settingsImported(FULL_SETTINGS),
  ];
  const OLD_MESSAGES = Array.from({ length: 45 }, (_, index) => `Old entry ${index}`);

  /** Edits and alerts until the process dies. Returns the settings that a restart may load. */
  async function runEdits(writeNumber: number, fault: WriteFault) {
    const app = await startApp();
    OLD_MESSAGES.forEach((message) => app.runtime.services.log.append({ type: 'alert', message }));
    await app.flushEvents();
    app.phone.storage.resetCounters();
    app.phone.storage.injectWriteFault(writeNumber, fault);

    const { runtime } = app;
    const isKilled = () => app.runtime !== runtime || !app.phone.isProcessAlive();
    for (const edit of EDITS) {
      const previousSettings = runtime.store.getState().settings;
      runtime.store.dispatch(edit);
      const { settings } = runtime.store.getState();
      await app.flushEvents();
      if (isKilled()) return { app, allowedSettings: [previousSettings, settings] };
      await postChatMessage(app);
      await app.advanceTime(20000);
      if (isKilled()) return { app, allowedSettings: [settings] };
    }
    return { app, allowedSettings: [FULL_SETTINGS] };
  }

  test.each<WriteFault>(['fail', 'killBefore', 'killAfter'])(
    '%s loses no saved setting and no saved log entry',
    async (fault) => {
      const writeCount = (await runEdits(Infinity, fault)).app.phone.storage.getWriteCount();

      for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
        const { app, allowedSettings } = await runEdits(writeNumber, fault);
        await app.restartProcess();

        const messages = (await app.readLog()).map(({ message }) => message).reverse();
        expect(allowedSettings).toContainEqual(app.getState().settings);
        expect(messages.filter((message) => message.startsWith('Old'))).toEqual(OLD_MESSAGES);
        expect(messages.filter((message) => message.includes('damaged'))).toEqual([]);
      }
    },
  );
});
