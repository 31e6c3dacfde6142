import { SUMMARY_PATTERNS } from '@/lib/patterns/noticePatterns';
import {
  CHAT,
  INCOMING_CALL,
  isKeyActive,
  isKeyFlashing,
  listMessages,
  listStartOffsets,
  LONG_FLASH,
  MAIL,
  PAGER,
  startWithApps,
  VOIP,
} from '@/tests/support/alertFixtures';

function startWithLongFlashes() {
  return startWithApps([
    { packageName: CHAT, ...LONG_FLASH },
    {
      packageName: MAIL,
      ...LONG_FLASH,
      cooldownMs: 0,
      keywords: ['urgent'],
      criticalKeywords: ['fire'],
    },
    { packageName: PAGER, ...LONG_FLASH, isCritical: true },
    { packageName: VOIP, ...LONG_FLASH },
  ]);
}

function postText(app, key, packageName, text = 'Hello') {
  return app.postNotification({ key, packageName, text });
}

describe('queueing', () => {
  test('leaves 400 ms between two patterns', async () => {
    const app = await startWithLongFlashes();
    const startTime = app.phone.state.time;

    await postText(app, 'chat', CHAT);
    await postText(app, 'mail', MAIL);
    await app.advanceTime(30000);

    expect(listStartOffsets(app, 'flash', startTime)).toEqual([0, 10400]);
  });

  test("a vibration does not wait for another app's flash", async () => {
    const app = await startWithApps([{ packageName: CHAT, ...LONG_FLASH }, { packageName: MAIL }]);
    await postText(app, 'chat', CHAT);

    await postText(app, 'mail', MAIL);

    expect(app.phone.getPlayingChannels()).toEqual(['flash', 'vibration']);
  });

  test('an app keeps only its highest-priority waiting entry', async () => {
    const app = await startWithLongFlashes();
    await postText(app, 'pager', PAGER);

    await postText(app, 'first', MAIL);
    await postText(app, 'critical', MAIL, 'Fire');
    await postText(app, 'last', MAIL);

    expect(['first', 'critical', 'last'].filter((key) => isKeyActive(app, key))).toEqual([
      'critical',
    ]);
  });

  test('a replaced entry plays when its replacement is dismissed', async () => {
    const app = await startWithLongFlashes();
    await postText(app, 'chat', CHAT);
    await postText(app, 'older', MAIL);
    await postText(app, 'newer', MAIL);

    app.phone.removeNotification('newer', { isByUser: true });
    await app.advanceTime(11000);

    expect(isKeyFlashing(app, 'older')).toBe(true);
  });

  test('a waiting alert is logged, not played, when the restart falls in Do Not Disturb', async () => {
    const app = await startWithLongFlashes();
    await postText(app, 'chat', CHAT);
    await postText(app, 'mail', MAIL);
    app.phone.killProcess();
    app.phone.setDnd(true);

    await app.restartProcess();

    expect(app.phone.getPlayingChannels()).toEqual([]);
    expect(await listMessages(app, 'error')).toContainEqual(
      expect.stringContaining('never played'),
    );
  });

  test('a critical alert waits behind another critical one', async () => {
    const app = await startWithLongFlashes();
    await postText(app, 'pager', PAGER);

    await postText(app, 'mail', MAIL, 'Fire');

    expect(isKeyFlashing(app, 'pager')).toBe(true);
  });

  test('a pre-empted pattern plays again afterwards', async () => {
    const app = await startWithLongFlashes();
    await postText(app, 'chat', CHAT);

    await postText(app, 'pager', PAGER);
    await app.advanceTime(11000);

    expect(isKeyFlashing(app, 'chat')).toBe(true);
  });

  test('a pattern that is pre-empted twice is dropped', async () => {
    const app = await startWithLongFlashes();
    await postText(app, 'chat', CHAT);
    await postText(app, 'first', PAGER);
    await app.advanceTime(11000);

    await postText(app, 'second', PAGER);

    expect(isKeyActive(app, 'chat')).toBe(false);
  });

  test('a one-shot pattern plays on when its app cancels the notification', async () => {
    const app = await startWithLongFlashes();
    await postText(app, 'chat', CHAT);

    app.phone.removeNotification('chat', { isByUser: false });
    await app.flushEvents();

    expect(isKeyFlashing(app, 'chat')).toBe(true);
  });

  test('the next entry plays when the end of a request is never reported', async () => {
    const app = await startWithLongFlashes();
    jest.spyOn(app.runtime.ports.device, 'startPlayback').mockImplementationOnce(() => undefined);
    await postText(app, 'chat', CHAT);

    await postText(app, 'mail', MAIL);
    await app.advanceTime(14000);

    expect(isKeyFlashing(app, 'mail')).toBe(true);
  });

  test('an alert that is waiting when the process dies plays after the restart', async () => {
    const app = await startWithLongFlashes();
    await postText(app, 'chat', CHAT);
    await postText(app, 'mail', MAIL);

    await app.restartProcess();

    expect([isKeyActive(app, 'chat'), isKeyFlashing(app, 'mail')]).toEqual([false, true]);
  });

  test('an alert that has had its turn does not play again after a restart', async () => {
    const app = await startWithLongFlashes();
    await postText(app, 'chat', CHAT);
    await postText(app, 'mail', MAIL);
    await app.advanceTime(11000);

    await app.restartProcess();

    expect(app.phone.getPlayingChannels()).toEqual([]);
  });

  test('Stop on the service notification ends what plays, waits and rings', async () => {
    const app = await startWithLongFlashes();
    await app.postNotification(INCOMING_CALL);
    await postText(app, 'chat', CHAT);

    app.phone.pressStop();
    await app.advanceTime(1000);

    expect([app.phone.getPlayingChannels(), app.getState().playback.isActive]).toEqual([[], false]);
  });
});

describe('ringing', () => {
  test('pre-empts an ordinary alert', async () => {
    const app = await startWithLongFlashes();
    await postText(app, 'chat', CHAT);

    await app.postNotification(INCOMING_CALL);

    expect(isKeyFlashing(app, 'call')).toBe(true);
  });

  test('lets another alert play between two repetitions, for at most 5 s', async () => {
    const app = await startWithLongFlashes();
    const startTime = app.phone.state.time;
    await app.postNotification(INCOMING_CALL);

    await postText(app, 'chat', CHAT);
    await postText(app, 'mail', MAIL);
    await app.advanceTime(31000);

    expect(listStartOffsets(app, 'flash', startTime)).toEqual([0, 10400, 15000, 25400, 30000]);
  });

  test('resumes after a critical alert has pre-empted it', async () => {
    const app = await startWithLongFlashes();
    await app.postNotification(INCOMING_CALL);

    await postText(app, 'pager', PAGER);
    const wasPreempted = isKeyFlashing(app, 'pager');
    await app.advanceTime(5000);

    expect([wasPreempted, isKeyFlashing(app, 'call')]).toEqual([true, true]);
  });

  test('two calls take turns', async () => {
    const app = await startWithLongFlashes();
    await app.postNotification(INCOMING_CALL);
    await app.postNotification({ ...INCOMING_CALL, key: 'second', packageName: CHAT });

    await app.advanceTime(5000);
    const isSecondFlashing = isKeyFlashing(app, 'second');
    await app.advanceTime(5000);

    expect([isSecondFlashing, isKeyFlashing(app, 'call')]).toEqual([true, true]);
  });

  test.each([
    ['takes over from a critical pattern within 5 s if it is critical too', true, true],
    ['waits for a critical pattern if it is not critical', false, false],
  ])('%s', async (_name, isCritical, expected) => {
    const app = await startWithApps([
      { packageName: PAGER, ...LONG_FLASH, isCritical: true },
      { packageName: VOIP, ...LONG_FLASH, isCritical },
    ]);
    await postText(app, 'pager', PAGER);

    await app.postNotification(INCOMING_CALL);
    await app.advanceTime(5000);

    expect(isKeyFlashing(app, 'call')).toBe(expected);
  });

  test('plays once when the app has repeating switched off', async () => {
    const app = await startWithApps([{ packageName: VOIP, repeatsWhileRinging: false }]);

    await app.postNotification(INCOMING_CALL);
    await app.advanceTime(30000);

    expect(app.phone.playbackHistory).toHaveLength(1);
  });

  test('drops a failed channel from later repetitions', async () => {
    const app = await startWithApps([{ packageName: VOIP, channels: ['flash', 'vibration'] }]);
    app.phone.updateConfig({ isCameraInUse: true });

    await app.postNotification(INCOMING_CALL);
    await app.advanceTime(30000);

    expect(app.phone.playbackHistory.filter(({ channel }) => channel === 'flash')).toHaveLength(1);
  });
});

describe('a channel that cannot play', () => {
  test.each([
    [['flash'], { isCameraInUse: true }, ['vibration']],
    [['flash'], { isTorchInUse: true }, ['vibration']],
    [['sound'], { isAlarmVolumeMuted: true }, ['flash', 'vibration']],
    [['vibration', 'sound'], { isDndBlockingAlarms: true }, ['flash']],
    [['flash', 'sound'], { isCameraInUse: true }, ['sound']],
    [['flash', 'vibration'], { failingChannels: ['flash', 'vibration'] }, []],
  ])('%j with %j plays %j', async (channels, config, expectedChannels) => {
    const app = await startWithApps([{ packageName: CHAT, channels }], {}, { config });

    await postText(app, 'chat', CHAT);

    expect(app.phone.getPlayingChannels()).toEqual(expectedChannels);
  });

  test('is logged with its cause and its substitute', async () => {
    const app = await startWithLongFlashes();
    app.phone.updateConfig({ isCameraInUse: true });

    await postText(app, 'chat', CHAT);

    expect(await listMessages(app, 'error')).toEqual([
      'The flash was skipped: the camera was in use',
      'Vibrated instead, because nothing else could play',
    ]);
  });

  test('has a substitute that keeps ringing', async () => {
    const app = await startWithLongFlashes();
    app.phone.updateConfig({ isCameraInUse: true });

    await app.postNotification(INCOMING_CALL);
    await app.advanceTime(60000);

    expect(isKeyActive(app, 'call')).toBe(true);
  });
});

describe('the flash marker', () => {
  test.each([
    ['during', 5000, ['A flash was interrupted when Beckon was stopped']],
    ['after', 15000, []],
  ])('reports a process death %s the flash as %j', async (_name, delayMs, expectedMessages) => {
    const app = await startWithLongFlashes();
    await postText(app, 'chat', CHAT);
    await app.advanceTime(delayMs);

    await app.restartProcess();
    await app.restartProcess();

    expect(await listMessages(app, 'error')).toEqual(expectedMessages);
  });
});

describe('a test', () => {
  test('starts after its delay while JavaScript timers are frozen', async () => {
    const app = await startWithApps([]);
    const startTime = app.phone.state.time;

    app.runtime.services.playback.playTest('test', SUMMARY_PATTERNS, 10000);
    await app.advanceTime(20000);

    expect(listStartOffsets(app, 'vibration', startTime)).toEqual([10000]);
  });

  test('never delays a real alert', async () => {
    const app = await startWithApps([{ packageName: CHAT }]);
    app.runtime.services.playback.playTest('test', SUMMARY_PATTERNS, 10000);

    await postText(app, 'chat', CHAT);

    expect(app.runtime.services.playback.getPlayingAlert('vibration').app.rule.packageName).toBe(
      CHAT,
    );
  });
});
