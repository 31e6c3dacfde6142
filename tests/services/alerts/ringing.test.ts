import { buildSettings } from '@/dev/buildSettings';
import { HOUR_MS } from '@/lib/schedule/interval';
import { settingsActions } from '@/store/settings';
import {
  ANSWERED_CALL,
  INCOMING_CALL,
  isKeyActive,
  listActions,
  PAGER,
  startWithApps,
  VOIP,
} from '@/tests/support/alertFixtures';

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
    await app.flushEvents();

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
    await app.flushEvents();

    expect(isKeyActive(app, 'call')).toBe(false);
  });

  test('does not resume when Stop arrives before the replay', async () => {
    const app = await startRingingCall();
    app.phone.disconnectListener({ isRecoveryFailing: true });
    await app.restartProcess();
    app.phone.pressStop();

    app.phone.connectListener();
    await app.flushEvents();

    expect(isKeyActive(app, 'call')).toBe(false);
  });

  test('stays one event when it is reposted unobserved', async () => {
    const app = await startRingingCall();
    app.phone.disconnectListener({ isRecoveryFailing: true });
    app.phone.postNotification(INCOMING_CALL);

    app.phone.connectListener();
    await app.flushEvents();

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
    await app.flushEvents();

    expect(await listActions(app)).toEqual(['held', 'fired']);
  });

  test('is a new event when a later call reuses the key unobserved', async () => {
    const app = await startRingingCall();
    app.phone.disconnectListener({ isRecoveryFailing: true });
    await app.advanceTime(HOUR_MS);
    app.phone.postNotification(INCOMING_CALL);

    app.phone.connectListener();
    await app.flushEvents();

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

test('deleting a rule stops its ringing', async () => {
  const app = await startWithApps([{ packageName: VOIP, id: 'voip' }]);
  await app.postNotification(INCOMING_CALL);

  app.runtime.store.dispatch(settingsActions.appRuleDeleted({ id: 'voip', packageName: VOIP }));

  expect(app.phone.getPlayingChannels()).toEqual([]);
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
