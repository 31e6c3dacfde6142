import { buildSettings } from '@/dev/buildSettings';
import { listEvents } from '@/dev/observeAlerts';
import { HOUR_MS } from '@/lib/schedule/interval';
import { settingsActions } from '@/store/settings';
import {
  ANSWERED_CALL,
  CHAT,
  INCOMING_CALL,
  isKeyActive,
  listActions,
  listMessages,
  MAIL,
  PAGER,
  startWithApps,
  VOIP,
} from '@/tests/support/alertFixtures';

function createChatPost(app, key = 'chat') {
  const messages = [{ timestamp: app.phone.state.time, text: 'Hello', isFromUser: false }];
  return { key, packageName: CHAT, messages };
}

describe('with no screen open', () => {
  test('two apps each play their own channels', async () => {
    const app = await startWithApps([
      { packageName: CHAT, channels: ['flash', 'vibration', 'sound'] },
      { packageName: MAIL, channels: ['vibration'] },
    ]);

    await app.postNotification({ packageName: CHAT, text: 'Hello' });
    const chatChannels = app.phone.getPlayingChannels();
    await app.advanceTime(5000);
    await app.postNotification({ packageName: MAIL, text: 'Hello' });

    expect([chatChannels, app.phone.getPlayingChannels()]).toEqual([
      ['flash', 'vibration', 'sound'],
      ['vibration'],
    ]);
  });

  test('a post starts a dead process and alerts', async () => {
    const app = await startWithApps([{ packageName: CHAT }]);
    app.phone.killProcess();

    await app.postNotification({ packageName: CHAT, text: 'Hello' });

    expect(app.phone.getPlayingChannels()).toEqual(['vibration']);
  });

  test('an alert plays while storage refuses writes', async () => {
    const app = await startWithApps([{ packageName: CHAT }]);
    app.phone.configure({ failingCalls: ['storage.multiSet'] });

    await app.postNotification({ packageName: CHAT, text: 'Hello' });

    expect(app.phone.getPlayingChannels()).toEqual(['vibration']);
  });

  test('an event whose handler throws is logged and acknowledged', async () => {
    const app = await startWithApps([{ packageName: CHAT }]);

    app.phone.queueEvent({ type: 'notificationPosted', notification: { packageName: CHAT } });
    await app.settle();

    expect(await listMessages(app, 'error')).toEqual([
      'Something went wrong inside Beckon (TypeError)',
    ]);
    expect(app.phone.getPendingEvents()).toEqual([]);
  });

  test('events stay unacknowledged while the settings cannot be read', async () => {
    const app = await startWithApps([{ packageName: CHAT }]);
    app.phone.configure({ failingCalls: ['storage.multiGet'] });
    await app.restartProcess();

    await app.postNotification({ packageName: CHAT, text: 'Hello' });

    expect(app.phone.getPendingEvents().at(-1).type).toBe('notificationPosted');
  });

  test('the waiting events alert once the settings can be read again', async () => {
    const app = await startWithApps([{ packageName: CHAT }]);
    app.phone.configure({ failingCalls: ['storage.multiGet'] });
    await app.restartProcess();
    await app.postNotification({ packageName: CHAT, text: 'Hello' });

    app.phone.configure({ failingCalls: [] });
    await app.advanceTime(10 * 60000);

    expect(await listActions(app)).toEqual(['fired']);
  });

  test('an overflow of the native queue is logged', async () => {
    const app = await startWithApps([]);

    app.phone.queueEvent({ type: 'queueOverflowed', droppedCount: 12 });
    await app.settle();

    expect(await listMessages(app, 'error')).toEqual([
      expect.stringContaining('12 updates were dropped'),
    ]);
  });
});

describe('the native side', () => {
  test('forwards only the packages that have a rule', async () => {
    const app = await startWithApps([{ packageName: CHAT }]);

    expect([...app.phone.state.allowedPackages]).toEqual([CHAT]);
  });

  test('forwards a third-party default dialer for the phone calls rule', async () => {
    const config = { defaultDialerPackage: 'org.example.dialer' };
    const app = await startWithApps([{ packageName: 'phone-calls' }], {}, { config });

    await app.postNotification({ ...INCOMING_CALL, packageName: 'org.example.dialer' });

    expect(await listActions(app)).toEqual(['fired']);
  });

  test("holds a fallback plan for each critical app, in the active context's style", async () => {
    const pager = {
      packageName: PAGER,
      isCritical: true,
      contextRouting: { work: { channels: ['flash'] } },
    };
    const app = await startWithApps([{ packageName: CHAT }, pager], {
      contexts: [{ name: 'Work' }],
    });

    app.runtime.services.scheduler.selectContext('work');

    expect(app.phone.state.fallbackPlans).toMatchObject([
      { packageName: PAGER, patterns: [{ channel: 'flash' }] },
    ]);
  });

  test('a post whose fallback has played is logged and not played again', async () => {
    const app = await startWithApps([{ packageName: PAGER, isCritical: true }]);

    app.phone.postNotification({ packageName: PAGER, text: 'Page' }, { hasFallbackPlayed: true });
    await app.settle();

    expect([await listActions(app), app.phone.playbackHistory]).toEqual([['fired'], []]);
  });

  test('a call whose fallback has played goes on ringing', async () => {
    const app = await startWithApps([{ packageName: VOIP, isCritical: true }]);

    app.phone.postNotification(INCOMING_CALL, { hasFallbackPlayed: true });
    await app.advanceTime(20000);

    expect(isKeyActive(app, 'call')).toBe(true);
  });
});

describe('a removed chat', () => {
  test.each([
    [23, ['fired']],
    [25, ['fired', 'fired']],
  ])('that is reposted after %d hours gives %j', async (hours, expectedActions) => {
    const app = await startWithApps([{ packageName: CHAT }]);
    const post = createChatPost(app);
    await app.postNotification(post);
    app.phone.removeNotification('chat');
    await app.advanceTime(hours * HOUR_MS);

    await app.postNotification(post);

    expect(await listActions(app)).toEqual(expectedActions);
  });
});

describe('a new rule', () => {
  async function addRuleAfterPost() {
    const app = await startWithApps([]);
    const post = createChatPost(app);
    await app.postNotification(post);
    await app.advanceTime(60000);
    const appRule = {
      id: 'chat',
      packageName: CHAT,
      label: 'Chat',
      createdAt: app.phone.state.time,
    };
    app.runtime.store.dispatch(settingsActions.appRuleAdded({ appRule, routingRuleId: 'routing' }));
    await app.settle();
    return { app, post };
  }

  test('does not alert for what its app was already showing', async () => {
    const { app } = await addRuleAfterPost();

    expect(await listActions(app)).toEqual([]);
  });

  test('does not alert when its app reposts an old chat', async () => {
    const { app, post } = await addRuleAfterPost();

    await app.postNotification(post);

    expect(await listActions(app)).toEqual([]);
  });
});

describe('a group summary', () => {
  const summary = {
    key: 'summary',
    packageName: MAIL,
    groupKey: 'group',
    isGroupSummary: true,
    text: 'Mail',
  };

  test('that is removed during the wait for its children does not alert', async () => {
    const app = await startWithApps([{ packageName: MAIL }]);
    await app.postNotification(summary);

    app.phone.removeNotification('summary');
    await app.advanceTime(1000);

    expect(await listActions(app)).toEqual([]);
  });

  test('alerts 300 ms after its first post, however often it is updated', async () => {
    const app = await startWithApps([{ packageName: MAIL }]);

    for (const text of ['One', 'Two', 'Three']) {
      await app.postNotification({ ...summary, text });
      await app.advanceTime(100);
    }

    expect(await listActions(app)).toEqual(['fired']);
  });

  test('is ignored after a restart while its child is showing', async () => {
    const app = await startWithApps([{ packageName: MAIL, cooldownMs: 0 }]);
    await app.postNotification({ packageName: MAIL, groupKey: 'group', text: 'Child' });
    await app.restartProcess();

    await app.postNotification(summary);
    await app.advanceTime(1000);

    expect(await listActions(app)).toEqual(['fired']);
  });
});

describe('a call across a restart', () => {
  async function startRingingCall() {
    const app = await startWithApps([{ packageName: VOIP }]);
    await app.postNotification(INCOMING_CALL);
    await app.advanceTime(10000);
    return app;
  }

  test('resumes without a second decision', async () => {
    const app = await startRingingCall();

    await app.restartProcess();

    expect([isKeyActive(app, 'call'), await listActions(app)]).toEqual([true, ['fired']]);
  });

  test('still ends two minutes after it began', async () => {
    const app = await startRingingCall();
    await app.restartProcess();

    await app.advanceTime(110001);

    expect(isKeyActive(app, 'call')).toBe(false);
  });

  test('does not resume after the user pressed Stop', async () => {
    const app = await startRingingCall();
    app.phone.pressStop();
    await app.settle();

    await app.restartProcess();

    expect(isKeyActive(app, 'call')).toBe(false);
  });

  test('does not start ringing if it was held', async () => {
    const app = await startWithApps([{ packageName: VOIP }]);
    app.phone.setDnd(true);
    await app.postNotification(INCOMING_CALL);

    await app.restartProcess();

    expect(isKeyActive(app, 'call')).toBe(false);
  });

  test.each([
    ['removed', (phone) => phone.removeNotification('call')],
    ['answered', (phone) => phone.postNotification(ANSWERED_CALL)],
  ])('ends on reconnect if it was %s meanwhile', async (_name, endCall) => {
    const app = await startRingingCall();
    app.phone.disconnectListener({ isRecoveryFailing: true });
    endCall(app.phone);

    app.phone.connectListener();
    await app.settle();

    expect(isKeyActive(app, 'call')).toBe(false);
  });

  test('does not resume when Stop arrives before the replay', async () => {
    const app = await startRingingCall();
    app.phone.disconnectListener({ isRecoveryFailing: true });
    await app.restartProcess();
    app.phone.pressStop();

    app.phone.connectListener();
    await app.settle();

    expect(isKeyActive(app, 'call')).toBe(false);
  });

  test('stays one event when it is reposted unobserved', async () => {
    const app = await startRingingCall();
    app.phone.disconnectListener({ isRecoveryFailing: true });
    app.phone.postNotification(INCOMING_CALL);

    app.phone.connectListener();
    await app.settle();

    expect(await listActions(app)).toEqual(['fired']);
  });

  test('rings for a repeat caller whose first call on the key was held', async () => {
    const app = await startWithApps([{ packageName: VOIP }]);
    app.phone.setDnd(true);
    await app.postNotification(INCOMING_CALL);
    app.phone.disconnectListener({ isRecoveryFailing: true });
    await app.advanceTime(30000);
    app.phone.postNotification({ ...INCOMING_CALL, isAllowedByDnd: true });

    app.phone.connectListener();
    await app.settle();

    expect(await listActions(app)).toEqual(['held', 'fired']);
  });

  test('is a new event when a later call reuses the key unobserved', async () => {
    const app = await startRingingCall();
    app.phone.disconnectListener({ isRecoveryFailing: true });
    await app.advanceTime(HOUR_MS);
    app.phone.postNotification(INCOMING_CALL);

    app.phone.connectListener();
    await app.settle();

    expect(await listActions(app)).toEqual(['fired', 'fired']);
  });
});

describe('an update of a ringing key', () => {
  const alarm = { key: 'alarm', packageName: PAGER, isInsistent: true, text: 'High 250' };

  test.each([
    ['new text hours later alerts again', 'Low 45', ['fired', 'fired']],
    ['the same text hours later is ignored', 'High 250', ['fired']],
  ])('with %s', async (_name, text, expectedActions) => {
    const app = await startWithApps([{ packageName: PAGER }]);
    await app.postNotification(alarm);
    await app.advanceTime(8 * HOUR_MS);

    await app.postNotification({ ...alarm, text });

    expect(await listActions(app)).toEqual(expectedActions);
  });

  test('with a running timer in its text never rings again', async () => {
    const app = await startWithApps([{ packageName: PAGER }]);

    for (let second = 0; second < 300; second += 10) {
      await app.postNotification({ ...alarm, text: `Ringing for ${second} s` });
      await app.advanceTime(10000);
    }

    expect(await listActions(app)).toEqual(['fired']);
  });

  test('that is a call stays one event past the ringing limit', async () => {
    const app = await startWithApps([{ packageName: VOIP }]);
    await app.postNotification(INCOMING_CALL);
    await app.advanceTime(130000);

    await app.postNotification({ ...INCOMING_CALL, title: 'Mum' });

    expect(await listActions(app)).toEqual(['fired']);
  });
});

test('a restart after a flood repeats none of it', async () => {
  const app = await startWithApps([{ packageName: MAIL }]);
  for (let index = 0; index < 300; index++) app.phone.postNotification({ packageName: MAIL });
  await app.advanceTime(10000);

  await app.restartProcess();

  expect(await listEvents(app)).toHaveLength(300);
});

test('setting the clock back does not extend the cooldown', async () => {
  const app = await startWithApps([{ packageName: MAIL }]);
  await app.postNotification({ packageName: MAIL, text: 'One' });
  app.phone.setTime(app.phone.state.time - HOUR_MS);
  await app.advanceTime(3000);

  await app.postNotification({ packageName: MAIL, text: 'Two' });

  expect(await listActions(app)).toEqual(['fired', 'fired']);
});

test('deleting a rule stops its ringing', async () => {
  const app = await startWithApps([{ packageName: VOIP, id: 'voip' }]);
  await app.postNotification(INCOMING_CALL);

  app.runtime.store.dispatch(settingsActions.appRuleDeleted({ id: 'voip', packageName: VOIP }));

  expect(app.phone.getPlayingChannels()).toEqual([]);
});

test('a keyword matches at the end of the longest notification', async () => {
  const app = await startWithApps([{ packageName: MAIL, keywords: ['outage'] }]);
  const textLines = [...Array(24).fill('x'.repeat(1024)), `${'x '.repeat(500)}outage`];

  await app.postNotification({ packageName: MAIL, text: 'x'.repeat(1000000), textLines });

  expect(await listEvents(app)).toMatchObject([{ matchedKeywords: ['outage'] }]);
});

test.each([
  [{ text: 'School trip' }, 'Flashed and vibrated: “school”'],
  [{ text: 'Hello' }, 'Flashed and vibrated: ranked Normal'],
  [{ text: 'Hello', importance: 2 }, 'Stayed silent: below your minimum'],
  [{ text: 'Liked your photo' }, 'Stayed silent: you muted “liked”'],
  [{ callType: 'incoming' }, 'Flashed and vibrated: incoming call'],
])('the log describes %j as "%s"', async (fields, expectedMessage) => {
  const app = await startWithApps([
    {
      packageName: CHAT,
      channels: ['flash', 'vibration'],
      keywords: ['school'],
      muteKeywords: ['liked'],
    },
  ]);

  await app.postNotification({ packageName: CHAT, ...fields });

  expect(await listMessages(app, 'alert')).toEqual([expectedMessage]);
});

test("today's count starts again at local midnight", async () => {
  const app = await startWithApps(
    [{ packageName: MAIL }],
    {},
    { startsAt: '2027-03-01T23:59:00+01:00' },
  );
  await app.postNotification({ packageName: MAIL, text: 'One' });
  await app.advanceTime(120000);

  await app.postNotification({ packageName: MAIL, text: 'Two' });

  expect(app.getState().dailyCount).toEqual({ date: '2027-03-02', alertCount: 1 });
});

test("importing another installation's rule for the same app leaves its call ringing", async () => {
  const app = await startWithApps([{ packageName: VOIP, id: 'own' }]);
  await app.postNotification(INCOMING_CALL);
  const imported = buildSettings({ apps: [{ packageName: VOIP, id: 'foreign' }] });

  await app.runtime.services.backup.importSettings(imported, new Set(['foreign']));
  await app.advanceTime(10000);

  expect(isKeyActive(app, 'call')).toBe(true);
  expect(app.getState().settings.routingRules).toMatchObject([{ appRuleId: 'own' }]);
});
