import * as fc from 'fast-check';
import { buildDailyQuietHours } from '@/dev/buildSettings';
import { listEvents } from '@/dev/observeAlerts';
import { MAX_KEYS_PER_APP } from '@/services/alerts/keyStateStore';
import { CHAT, LONG_FLASH, MAIL, PAGER, startWithApps, VOIP } from '@/tests/support/alertFixtures';

const APPS = [
  { packageName: CHAT, channels: ['flash', 'vibration', 'sound'], criticalKeywords: ['fire'] },
  { packageName: MAIL, ...LONG_FLASH, cooldownMs: 0, muteKeywords: ['liked'] },
  { packageName: PAGER, ...LONG_FLASH, isCritical: true },
  { packageName: VOIP, channels: ['flash', 'vibration'] },
];
const PARAMETERS = { seed: 2027, numRuns: 40 };

const rareFlag = fc.constantFrom(false, false, false, true);
const addressArbitrary = fc
  .tuple(fc.constantFrom(CHAT, MAIL, PAGER, VOIP), fc.integer({ min: 0, max: 3 }))
  .map(([packageName, index]) => ({ packageName, key: `${packageName}|${index}` }));
const contentArbitrary = fc.record({
  text: fc.constantFrom('Hello', 'Fire', 'Liked', ''),
  category: fc.constantFrom(null, 'msg', 'call', 'alarm'),
  importance: fc.integer({ min: 1, max: 5 }),
  callType: fc.constantFrom(null, null, null, 'incoming', 'ongoing'),
  whenTime: fc.integer({ min: 1, max: 3 }),
  groupKey: fc.constantFrom(null, 'group'),
  isGroupSummary: rareFlag,
  isOngoing: rareFlag,
  isOnlyAlertOnce: rareFlag,
  textLines: fc.subarray(['Fire', 'Lunch']),
  messages: fc.array(
    fc.record({
      timestamp: fc.integer({ min: 1, max: 6 }),
      text: fc.constantFrom('Hi', 'Fire'),
      isFromUser: rareFlag,
    }),
    { maxLength: 2 },
  ),
});
const postStep = fc
  .tuple(addressArbitrary, contentArbitrary)
  .map(([address, content]) => ({ type: 'post', post: { ...address, ...content } }));
const stepArbitrary = fc.oneof(
  { weight: 8, arbitrary: postStep },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('wait'),
      durationMs: fc.integer({ min: 1, max: 12000 }),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('remove'),
      address: addressArbitrary,
      isByUser: fc.boolean(),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constantFrom('camera', 'dnd'), isOn: fc.boolean() }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('stop', 'restart', 'reconnect') }) },
);
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 60, size: 'max' });

async function runStep(app, step) {
  const { phone } = app;
  if (step.type === 'post') phone.postNotification(step.post);
  if (step.type === 'remove') phone.removeNotification(step.address.key, step);
  if (step.type === 'camera') phone.updateConfig({ isCameraInUse: step.isOn });
  if (step.type === 'dnd') phone.setDnd(step.isOn);
  if (step.type === 'stop') phone.pressStop();
  if (step.type === 'reconnect') phone.disconnectListener();
  if (step.type === 'restart') await app.restartProcess();
  await app.advanceTime(step.durationMs ?? 1);
}

function assertOverSequences(check, { beforeSteps = () => undefined, settings = {} } = {}) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const app = await startWithApps(APPS, settings);
    beforeSteps(app);
    for (const step of steps) await runStep(app, step);
    await check(app);
  });
  return fc.assert(property, PARAMETERS);
}

test('the torch ends off, and nothing stays queued', () =>
  assertOverSequences(async (app) => {
    await app.advanceTime(180000);

    expect(app.phone.getPlayingChannels()).toEqual([]);
    expect(app.runtime.services.playback.listAlerts()).toEqual([]);
  }));

test('no channel is asked to play two patterns at once', () => {
  let overlappingRequests;
  return assertOverSequences(() => expect(overlappingRequests).toEqual([]), {
    beforeSteps({ phone }) {
      overlappingRequests = [];
      phone.addPlaybackListener((request) => {
        if (phone.getPlayback(request.pattern.channel)) overlappingRequests.push(request);
      });
    },
  });
});

test('a burst after any sequence leaves an app one playing and one waiting alert per channel', () =>
  assertOverSequences(async (app) => {
    app.phone.updateConfig({ isCameraInUse: false });
    await app.advanceTime(30000);

    for (let index = 0; index < 20; index++)
      await app.postNotification({ packageName: PAGER, text: 'Page' });

    const pagerAlerts = app.runtime.services.playback
      .listAlerts()
      .filter((alert) => alert.app?.rule.packageName === PAGER && !alert.repeatsUntil);
    expect([1, 2]).toContain(pagerAlerts.length);
  }));

test('reposting everything that is showing never adds an alert', () =>
  assertOverSequences(async (app) => {
    await app.advanceTime(10000);
    const eventCount = (await listEvents(app)).length;

    for (const { postTime, ...post } of [...app.phone.state.showingNotifications.values()]) {
      await app.postNotification(post);
    }
    await app.advanceTime(1000);

    expect(await listEvents(app)).toHaveLength(eventCount);
  }));

test('a restart never adds an alert', () =>
  assertOverSequences(async (app) => {
    await app.advanceTime(10000);
    const eventCount = (await listEvents(app)).length;

    await app.restartProcess();
    await app.advanceTime(1000);

    expect(await listEvents(app)).toHaveLength(eventCount);
  }));

test('a critical event is never held, in or out of quiet hours and Do Not Disturb', () =>
  assertOverSequences(
    async (app) => {
      const heldEvents = (await listEvents(app)).filter(({ action }) => action === 'held');

      expect(
        heldEvents.filter((event) => event.packageName === PAGER || event.urgency === 'critical'),
      ).toEqual([]);
    },
    { settings: { quietHours: buildDailyQuietHours('11:00', '12:01') } },
  ));

test('no sequence logs an unexpected error', () =>
  assertOverSequences(async (app) => {
    const messages = (await app.readLog()).map(({ message }) => message);

    expect(messages.filter((message) => message.startsWith('Something went wrong'))).toEqual([]);
  }));

test('the stored state of an app that floods stays bounded', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(contentArbitrary, { minLength: 1100, maxLength: 1200 }),
      async (contents) => {
        const app = await startWithApps(APPS);
        for (const content of contents)
          await app.postNotification({ ...content, packageName: CHAT });
        await app.advanceTime(1000);

        const keyRows = [...app.phone.state.storage.keys()].filter((key) =>
          key.startsWith('notification/'),
        );
        expect(keyRows).toHaveLength(MAX_KEYS_PER_APP);
      },
    ),
    { ...PARAMETERS, numRuns: 2 },
  ));
