import type { NotificationFields } from '@/dev/phone/notification';
import { startSimulatedApp } from '@/dev/simulatedApp';
import { HOUR_MS } from '@/lib/schedule/interval';
import { exportFile, FULL_SETTINGS } from '@/tests/support/storageFixtures';

const MARKER = 'zebramarker';
const CONSOLE_METHODS = ['log', 'info', 'debug', 'warn', 'error'] as const;

function createMarkedPosts(packageName: string, time: number): NotificationFields[] {
  const text = `emergency school ${MARKER}`;
  const variants: Partial<NotificationFields>[] = [
    {},
    { title: MARKER, text: MARKER, bigText: MARKER, textLines: [MARKER] },
    { messages: [{ timestamp: time, text, isFromUser: false }] },
    { callType: 'incoming' },
    { isGroupSummary: true },
    { isOngoing: true, importance: 1 },
  ];
  return variants.map((fields, index) => ({
    packageName,
    key: `0|${packageName}|${MARKER}-${index}`,
    groupKey: `${MARKER}-${index}`,
    category: MARKER,
    title: text,
    text,
    bigText: text,
    textLines: [text],
    ...fields,
  }));
}

test('no notification field reaches a storage row, the export, a notice or the console', async () => {
  const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));
  const app = await startSimulatedApp({ settings: FULL_SETTINGS });
  const observedRows = new Set<string>();
  app.phone.addChangeListener(() => {
    app.phone.state.storage.forEach((value, key) => observedRows.add(`${key} ${value}`));
  });

  // The second round falls in quiet hours, so that held alerts and their summary are covered.
  for (let round = 0; round < 2; round++) {
    for (const { packageName } of FULL_SETTINGS.appRules) {
      for (const post of createMarkedPosts(packageName, app.phone.state.time)) {
        await app.postNotification(post);
      }
    }
    const { event } = (await app.readLog()).find((entry) => entry.event)!;
    app.runtime.services.corrections.correctUrgency(event!, 'low');
    await app.restartProcess();
    await app.advanceTime(11 * HOUR_MS);
    for (const key of [...app.phone.state.showingNotifications.keys()]) {
      app.phone.removeNotification(key, { isByUser: false });
    }
  }

  const outputs = [
    ...observedRows,
    await exportFile(app),
    JSON.stringify(app.phone.noticeHistory),
    JSON.stringify(consoleSpies.map((spy) => spy.mock.calls)),
  ];
  expect(outputs.filter((output) => output.includes('"action":"held"'))).not.toEqual([]);
  expect(outputs.filter((output) => output.toLowerCase().includes(MARKER))).toEqual([]);
});
