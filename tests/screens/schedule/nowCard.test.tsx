import { screen } from '@testing-library/react-native';
import { buildDailyQuietHours, type SettingsFields } from '@/dev/buildSettings';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp } from '@/tests/support/renderApp';
import { advanceTo, createScheduledOptions, routeMessage } from '@/tests/support/scheduledApp';
import { createTrigger } from '@/tests/support/scheduleFixtures';

const NIGHTLY = { quietHours: buildDailyQuietHours('22:00', '07:00') };
const WORK = { name: 'Work', timeTriggers: [createTrigger([1], '09:00', '17:00')] };
const CONTEXTS = { contexts: [WORK, { name: 'Gym' }] };

function renderHome(time: string, fields: SettingsFields = {}) {
  return renderApp(createScheduledOptions(time, fields));
}

test('shows the context with its cause and its end', async () => {
  await renderHome('Mon 12:00', CONTEXTS);

  expect(screen.getByRole('heading', { name: 'Work' })).toBeOnTheScreen();
  expect(screen.getByText('Until 17:00, by your schedule')).toBeOnTheScreen();
});

test('names the day of an end that is more than 24 hours away', async () => {
  await renderHome('Fri 12:00', CONTEXTS);

  expect(screen.getByText('Until Mon 09:00')).toBeOnTheScreen();
});

test('the switch sheet marks the context that the schedule chose', async () => {
  const app = await renderHome('Mon 12:00', CONTEXTS);

  await pressControl(app, 'Switch context');

  expect(screen.getByRole('radio', { name: /^Work/ })).toHaveTextContent(/Active/);
});

test('switches to a context by hand', async () => {
  const app = await renderHome('Mon 12:00', CONTEXTS);

  await pressControl(app, 'Switch context');
  await pressControl(app, 'Gym', 'radio');

  expect(screen.getByRole('heading', { name: 'Gym' })).toBeOnTheScreen();
  expect(screen.getByText('Until 17:00, chosen by you')).toBeOnTheScreen();
});

test('"Follow my schedule" ends a manual override', async () => {
  const app = await renderHome('Mon 12:00', CONTEXTS);
  await app.act(() => app.runtime.services.scheduler.selectContext('gym'));

  await pressControl(app, 'Switch context');
  await pressControl(app, /Follow my schedule/, 'radio');

  expect(screen.getByRole('heading', { name: 'Work' })).toBeOnTheScreen();
});

test("today's count returns to zero at midnight", async () => {
  const app = await renderHome('Mon 23:58');
  await routeMessage(app);
  expect(screen.getByRole('button', { name: '1 alert today' })).toBeOnTheScreen();

  await advanceTo(app, 'Tue 00:01');

  expect(screen.getByRole('button', { name: '0 alerts today' })).toBeOnTheScreen();
});

test('the held count leads to the missed summary', async () => {
  const app = await renderHome('Mon 23:00', NIGHTLY);
  await routeMessage(app);

  await pressControl(app, '1 held for you');

  expect(app.getPathname()).toBe('/missed');
});

test('a preset sets "Quiet until"', async () => {
  const app = await renderHome('Mon 12:00');

  await pressControl(app, 'Quiet until…');
  await pressControl(app, /For 2 hours/);

  expect(screen.getByText(/^Quiet until 14:00/)).toBeOnTheScreen();
});

test('a picked time sets "Quiet until"', async () => {
  const app = await renderHome('Mon 12:00');
  app.phone.queuePickedTime('06:15');

  await pressControl(app, 'Quiet until…');
  await pressControl(app, /Choose a time/);

  expect(screen.getByRole('button', { name: '06:15 quiet ends' })).toBeOnTheScreen();
});

test('"End quiet now" ends "Quiet until"', async () => {
  const app = await renderHome('Mon 12:00');
  await app.act(() => app.runtime.services.scheduler.setQuietUntil('14:00'));

  await pressControl(app, 'End quiet now');

  expect(screen.getByRole('button', { name: 'Off quiet hours' })).toBeOnTheScreen();
});

test('a skip says how long it lasts', async () => {
  const app = await renderHome('Mon 23:00', NIGHTLY);

  await pressControl(app, 'Skip quiet hours');

  expect(screen.getByText('Quiet hours are skipped until 07:00.')).toBeOnTheScreen();
});

test('"Undo skip" restores quiet hours', async () => {
  const app = await renderHome('Mon 23:00', NIGHTLY);
  await pressControl(app, 'Skip quiet hours');

  await pressControl(app, 'Undo skip');

  expect(screen.getByText(/^Quiet hours are on/)).toBeOnTheScreen();
});

test('says when Do Not Disturb is holding alerts', async () => {
  const app = await renderHome('Mon 12:00');

  await app.act(() => app.phone.setDnd(true));

  expect(screen.getByText(/^Do Not Disturb is on/)).toBeOnTheScreen();
});
