import { buildDailyQuietHours } from '@/dev/buildSettings';
import { MINUTE_MS } from '@/lib/schedule/interval';
import { settingsActions } from '@/store/settings';
import {
  ANSWERED_CALL,
  CHAT,
  INCOMING_CALL,
  listMessages,
  startWithApps,
  VOIP,
} from '@/tests/support/alertFixtures';

const routing = { reminder: { intervalMinutes: 2, maxCount: 3 } };
const message = { timestamp: 1, text: 'Hello', isFromUser: false };
const chatPost = { key: 'chat', packageName: CHAT, messages: [message] };

async function startWithUnseenChat(fields = {}, appFields = {}) {
  const app = await startWithApps(
    [{ packageName: CHAT, id: 'chat', routing, ...appFields }],
    fields,
  );
  await app.postNotification(chatPost);
  return app;
}

async function startWithRingingCall() {
  const app = await startWithApps([{ packageName: VOIP, routing }]);
  await app.postNotification(INCOMING_CALL);
  await app.advanceTime(10000);
  return app;
}

/** Waits an hour, and returns when each reminder played, in minutes after 12:00. */
async function listReminderMinutes(app) {
  await app.advanceTime(60 * MINUTE_MS);
  const startTime = Date.parse('2027-03-01T12:00:00+01:00');
  return (await app.readLog())
    .filter((entry) => entry.type === 'alert' && !entry.event)
    .map(({ at }) => (at - startTime) / MINUTE_MS)
    .reverse();
}

test('repeats at its interval up to its limit', async () => {
  const app = await startWithUnseenChat();

  expect(await listReminderMinutes(app)).toEqual([2, 4, 6]);
  expect(app.phone.playbackHistory).toHaveLength(4);
});

test('logs each repetition with its number', async () => {
  const app = await startWithUnseenChat();

  await app.advanceTime(2 * MINUTE_MS);

  expect((await listMessages(app, 'alert')).at(-1)).toBe(
    'Repeated the alert: not seen yet (1 of 3)',
  );
});

test('survives a process kill', async () => {
  const app = await startWithUnseenChat();
  await app.advanceTime(3 * MINUTE_MS);

  app.phone.killProcess();

  expect(await listReminderMinutes(app)).toEqual([2, 4, 6]);
});

test('a new message on the key restarts the one reminder', async () => {
  const app = await startWithUnseenChat();
  await app.advanceTime(MINUTE_MS);

  await app.postNotification({ ...chatPost, messages: [message, { ...message, timestamp: 2 }] });

  expect(await listReminderMinutes(app)).toEqual([3, 5, 7]);
});

test.each([
  ['Stop', ({ phone }) => phone.pressStop()],
  ['a dismissal', ({ phone }) => phone.removeNotification('chat', { isByUser: true })],
  ["the app's removal", ({ phone }) => phone.removeNotification('chat')],
  [
    'an inline reply',
    ({ phone }) =>
      phone.postNotification({
        ...chatPost,
        messages: [message, { timestamp: 2, text: 'Hi', isFromUser: true }],
      }),
  ],
  [
    'switching it off',
    ({ runtime }) =>
      runtime.store.dispatch(
        settingsActions.routingRuleChanged({ id: 'chat-default', changes: { reminder: null } }),
      ),
  ],
])('ends on %s', async (_name, endReminder) => {
  const app = await startWithUnseenChat();

  endReminder(app);

  expect(await listReminderMinutes(app)).toEqual([]);
});

test.each([
  [3000, [2, 4, 6]],
  [3001, []],
])('a repost %d ms after the removal leaves reminders at %j', async (delayMs, expectedMinutes) => {
  const app = await startWithUnseenChat();
  app.phone.removeNotification('chat');
  await app.advanceTime(delayMs);

  await app.postNotification(chatPost);

  expect(await listReminderMinutes(app)).toEqual(expectedMinutes);
});

test("a missed call inherits the call's reminder, even if it is silenced itself", async () => {
  const app = await startWithRingingCall();
  app.phone.removeNotification('call');

  await app.postNotification({ packageName: VOIP, category: 'missed_call', importance: 1 });

  expect(await listReminderMinutes(app)).toEqual([2, 4, 6]);
});

test('answering a call on its key ends the reminder', async () => {
  const app = await startWithRingingCall();

  await app.postNotification(ANSWERED_CALL);

  expect(await listReminderMinutes(app)).toEqual([]);
});

test.each(['call', 'another key'])(
  'an answered call reposted under "%s" inherits nothing',
  async (key) => {
    const app = await startWithRingingCall();
    app.phone.removeNotification('call');

    await app.postNotification({ ...ANSWERED_CALL, key });

    expect(await listReminderMinutes(app)).toEqual([]);
  },
);

test('an alarm that stops ringing and stays ongoing keeps its reminder', async () => {
  const app = await startWithApps([{ packageName: CHAT, routing }]);
  const alarm = { key: 'alarm', packageName: CHAT, category: 'alarm', isOngoing: true };
  await app.postNotification({ ...alarm, isInsistent: true });

  await app.postNotification(alarm);

  expect(await listReminderMinutes(app)).toEqual([2, 4, 6]);
});

test('a reposted chat keeps its reminder when another chat is posted first', async () => {
  const app = await startWithUnseenChat();
  app.phone.removeNotification('chat');
  await app.postNotification({ ...chatPost, key: 'other' });
  await app.postNotification(chatPost);

  app.phone.removeNotification('other', { isByUser: true });

  expect(await listReminderMinutes(app)).toEqual([2, 4, 6]);
});

test('an earlier own message that the app adds as history is not a reply', async () => {
  const app = await startWithUnseenChat();
  const ownMessage = { timestamp: 2, text: 'Hi', isFromUser: true };

  await app.postNotification({ ...chatPost, messages: [ownMessage, message] });

  expect(await listReminderMinutes(app)).toEqual([2, 4, 6]);
});

test('repetitions during quiet hours are skipped and not counted', async () => {
  const app = await startWithUnseenChat({ quietHours: buildDailyQuietHours('12:03', '12:09') });

  expect(await listReminderMinutes(app)).toEqual([2, 10, 12]);
});

test("a critical app's repetitions play during quiet hours", async () => {
  const quietHours = buildDailyQuietHours('12:03', '12:09');
  const app = await startWithUnseenChat({ quietHours }, { isCritical: true });

  expect(await listReminderMinutes(app)).toEqual([2, 4, 6]);
});

test('setting the clock back does not postpone a reminder', async () => {
  const app = await startWithUnseenChat();

  app.phone.setTime(app.phone.state.time - 600 * MINUTE_MS);

  expect(await listReminderMinutes(app)).toEqual([-598, -596, -594]);
});
