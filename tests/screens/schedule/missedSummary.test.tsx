import { screen } from '@testing-library/react-native';
import { buildDailyQuietHours } from '@/dev/buildSettings';
import { pressControl } from '@/tests/support/pressControl';
import { renderStartedApp } from '@/tests/support/renderApp';
import {
  advanceTo,
  CHAT,
  POST,
  routeMessage,
  startScheduledApp,
} from '@/tests/support/scheduledApp';

async function startAfterNight(senders = [CHAT]) {
  const quietHours = buildDailyQuietHours('22:00', '07:00');
  const app = await startScheduledApp('Mon 23:00', { quietHours });
  for (const sender of senders) await routeMessage(app, sender);
  await advanceTo(app, 'Tue 07:30');
  return app;
}

async function renderMissedSummary(senders = [CHAT]) {
  return renderStartedApp(await startAfterNight(senders), '/missed');
}

test('groups held alerts by app, each with its time and reason', async () => {
  await renderMissedSummary([CHAT, POST, CHAT]);

  expect(screen.getByRole('group', { name: /Chat/ })).toHaveTextContent(/2 alerts/);
  expect(screen.getByRole('group', { name: /Post/ })).toHaveTextContent(/1 alert/);
  expect(screen.getAllByText('Yesterday, 23:00')).toHaveLength(3);
  expect(screen.getAllByText('Quiet hours')).toHaveLength(3);
});

test('an expanded list points to Activity for the alerts beyond its limit', async () => {
  const app = await renderMissedSummary(Array(22).fill(CHAT));

  await pressControl(app, 'Show 17 more');

  expect(
    screen.getByRole('button', { name: '2 earlier alerts are in Activity' }),
  ).toBeOnTheScreen();
});

test('opens an app', async () => {
  const app = await renderMissedSummary();

  await pressControl(app, 'Open Chat');

  expect(app.phone.openedScreens).toEqual([{ type: 'app', packageName: CHAT.packageName }]);
});

test('reports an app that cannot be opened', async () => {
  const app = await renderMissedSummary();
  app.phone.updateConfig({ canOpenScreens: false });

  await pressControl(app, 'Open Chat');

  expect(screen.getByText(/^Chat couldn’t be opened/)).toBeOnTheScreen();
});

test('"Mark reviewed" clears the list and the notification', async () => {
  const app = await renderMissedSummary();

  await pressControl(app, 'Mark reviewed');

  expect(screen.getByRole('heading', { name: 'Nothing missed' })).toBeOnTheScreen();
  expect(app.phone.state.notices.has('summary')).toBe(false);
});

test('a tap on the summary opens the list from a cold start', async () => {
  const app = await startAfterNight();
  app.phone.killProcess();

  app.phone.tapNotice('summary');
  await renderStartedApp(app);

  expect(
    await screen.findByRole('heading', { name: '1 alert was held for you' }),
  ).toBeOnTheScreen();
});
