import { listEvents } from '@/dev/observeAlerts';
import { HOUR_MS } from '@/lib/schedule/interval';
import { settingsActions } from '@/store/settings';
import {
  CHAT,
  listActions,
  listMessages,
  MAIL,
  startWithApps,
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
    app.phone.updateConfig({ failingCalls: ['storage.multiSet'] });

    await app.postNotification({ packageName: CHAT, text: 'Hello' });

    expect(app.phone.getPlayingChannels()).toEqual(['vibration']);
  });

  test('an event whose handler throws is logged and acknowledged', async () => {
    const app = await startWithApps([{ packageName: CHAT }]);

    app.phone.queueEvent({ type: 'notificationPosted', notification: { packageName: CHAT } });
    await app.flushEvents();

    expect(await listMessages(app, 'error')).toEqual([
      'Something went wrong inside Beckon (TypeError)',
    ]);
    expect(app.phone.getPendingEvents()).toEqual([]);
  });

  test('events stay unacknowledged while the settings cannot be read', async () => {
    const app = await startWithApps([{ packageName: CHAT }]);
    app.phone.updateConfig({ failingCalls: ['storage.multiGet'] });
    await app.restartProcess();

    await app.postNotification({ packageName: CHAT, text: 'Hello' });

    expect(app.phone.getPendingEvents().at(-1).type).toBe('notificationPosted');
  });

  test('the waiting events alert once the settings can be read again', async () => {
    const app = await startWithApps([{ packageName: CHAT }]);
    app.phone.updateConfig({ failingCalls: ['storage.multiGet'] });
    await app.restartProcess();
    await app.postNotification({ packageName: CHAT, text: 'Hello' });

    app.phone.updateConfig({ failingCalls: [] });
    await app.advanceTime(10 * 60000);

    expect(await listActions(app)).toEqual(['fired']);
  });

  test('an overflow of the native queue is logged', async () => {
    const app = await startWithApps([]);

    app.phone.queueEvent({ type: 'queueOverflowed', droppedCount: 12 });
    await app.flushEvents();

    expect(await listMessages(app, 'error')).toEqual([
      expect.stringContaining('12 updates were dropped'),
    ]);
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
    await app.flushEvents();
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
