import { listEvents } from '@/dev/observeAlerts';
import { CHAT, listMessages, startWithApps } from '@/tests/support/alertFixtures';

async function startWithEvent(postFields = {}, appFields = {}) {
  const app = await startWithApps([{ packageName: CHAT, id: 'chat', ...appFields }]);
  const post = { packageName: CHAT, category: 'msg', importance: 2, text: 'Hello', ...postFields };
  await app.postNotification(post);
  const [event] = await listEvents(app);
  return { app, post, event, corrections: app.runtime.services.corrections };
}

test.each(['low', 'normal', 'high', 'critical'])(
  'the preview of a correction to %s is what the next similar notification does',
  async (target) => {
    const { app, post, event, corrections } = await startWithEvent({ importance: 3 });
    const preview = corrections.previewCorrection(event, target);

    corrections.correctUrgency(event, target);
    await app.advanceTime(60000);
    await app.postNotification(post);

    expect((await listEvents(app))[1]).toMatchObject({
      urgency: preview.urgency,
      ...preview.decision,
    });
  },
);

test('a correction that falls short of critical offers to mark the app critical', async () => {
  const { event, corrections } = await startWithEvent();

  expect(corrections.previewCorrection(event, 'critical')).toMatchObject({
    urgency: 'normal',
    shortfall: 'step',
    fixes: [{ kind: 'markCritical', appRuleId: 'chat' }],
  });
});

test('a correction that stays below the minimum offers to lower it', async () => {
  const { event, corrections } = await startWithEvent({}, { routing: { minUrgency: 'high' } });

  expect(corrections.previewCorrection(event, 'high').fixes).toEqual([
    { kind: 'lowerMinimum', routingRuleId: 'chat-default', minUrgency: 'normal' },
  ]);
});

test.each([
  ['floor', { callType: 'incoming', importance: 4 }, {}],
  ['criticalKeyword', {}, { criticalKeywords: ['hello'] }],
])('lowering names the %s that stops it', async (shortfall, postFields, appFields) => {
  const { event, corrections } = await startWithEvent(postFields, appFields);

  expect(corrections.previewCorrection(event, 'low').shortfall).toBe(shortfall);
});

test('undoing a correction restores the weights and is logged', async () => {
  const { app, event, corrections } = await startWithEvent();
  corrections.correctUrgency(event, 'high');

  corrections.undoCorrection(event.id);

  expect(app.getState()).toMatchObject({ corrections: [], settings: { classifierWeights: [] } });
  expect(await listMessages(app, 'classification')).toEqual([
    'You corrected Low to High',
    'You undid a correction to High',
  ]);
});

test("resetting an app's learning removes its weights and corrections", async () => {
  const { app, event, corrections } = await startWithEvent();
  corrections.correctUrgency(event, 'high');

  corrections.resetLearning(app.getState().settings.appRules[0]);

  expect(app.getState()).toMatchObject({ corrections: [], settings: { classifierWeights: [] } });
});

test('a correction survives a restart', async () => {
  const { app, post, event, corrections } = await startWithEvent();
  corrections.correctUrgency(event, 'critical');
  await app.flushEvents();
  await app.restartProcess();

  await app.postNotification(post);

  expect((await listEvents(app))[1].urgency).toBe('normal');
});
