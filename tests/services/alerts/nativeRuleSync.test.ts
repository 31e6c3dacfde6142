import {
  CHAT,
  INCOMING_CALL,
  isKeyActive,
  listActions,
  PAGER,
  startWithApps,
  VOIP,
} from '@/tests/support/alertFixtures';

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
    await app.flushEvents();

    expect([await listActions(app), app.phone.playbackHistory]).toEqual([['fired'], []]);
  });

  test('a call whose fallback has played goes on ringing', async () => {
    const app = await startWithApps([{ packageName: VOIP, isCritical: true }]);

    app.phone.postNotification(INCOMING_CALL, { hasFallbackPlayed: true });
    await app.advanceTime(20000);

    expect(isKeyActive(app, 'call')).toBe(true);
  });
});
