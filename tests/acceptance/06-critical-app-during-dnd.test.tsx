import { pressControl } from '@/tests/support/pressControl';
import { renderApp } from '@/tests/support/renderApp';
import { CHAT, createScheduledOptions, routeMessage } from '@/tests/support/scheduledApp';

async function renderRuleDuringDnd() {
  const app = await renderApp({
    route: '/apps/chat',
    ...createScheduledOptions('Mon 12:00', {
      apps: [{ ...CHAT, id: 'chat', channels: ['flash'] }],
    }),
  });
  await app.act(() => app.phone.setDnd(true));
  return app;
}

test('an app that is marked critical flashes during Do Not Disturb', async () => {
  const app = await renderRuleDuringDnd();
  await pressControl(app, /^Critical/, 'switch');

  await routeMessage(app);

  expect(app.phone.isTorchOn()).toBe(true);
});

test('the same app is held while it is not critical', async () => {
  const app = await renderRuleDuringDnd();

  const event = await routeMessage(app);

  expect(event).toMatchObject({ action: 'held', reason: 'doNotDisturb' });
  expect(app.phone.isTorchOn()).toBe(false);
});
