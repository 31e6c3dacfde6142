import { settingsActions } from '@/store/settings';
import { listMessages } from '@/tests/support/alertFixtures';
import {
  advanceTo,
  createCalendarEvent,
  routeMessage,
  startScheduledApp,
} from '@/tests/support/scheduledApp';
import { createContext } from '@/tests/support/scheduleFixtures';

const WORK = createContext('Work', { calendarKeywords: ['standup'] });
const STANDUP = createCalendarEvent('Daily standup with Priya', 'Mon 10:02', 'Mon 11:00');

function startWithStandup(time: string, calendarEvents = [STANDUP]) {
  const contexts = [WORK, { name: 'Gym' }];
  return startScheduledApp(time, { contexts }, { config: { calendarEvents } });
}

test('the calendar is not read without a calendar keyword', async () => {
  const app = await startScheduledApp('Mon 10:00');

  await advanceTo(app, 'Mon 11:00');

  expect(app.phone.getCallCount('calendar.listEvents')).toBe(0);
});

test('the calendar is not read for a notification', async () => {
  const app = await startWithStandup('Mon 10:30');
  const readCount = app.phone.getCallCount('calendar.listEvents');

  await routeMessage(app);

  expect(app.phone.getCallCount('calendar.listEvents')).toBe(readCount);
});

test('no event title is stored', async () => {
  const app = await startWithStandup('Mon 10:30');

  expect([...app.phone.state.storage.values()].join()).not.toContain('Priya');
});

test('a read that finds the same events writes nothing', async () => {
  const app = await startWithStandup('Mon 08:00');
  await app.restartProcess();
  app.phone.storage.resetCounters();

  await advanceTo(app, 'Mon 09:00');

  expect(app.phone.storage.getBytesWritten('state/schedule')).toBe(0);
});

test('a cold start routes by the stored intervals while the read is slow', async () => {
  const app = await startWithStandup('Mon 10:30');
  app.phone.updateConfig({ callDelaysMs: { 'calendar.listEvents': 10_000 } });

  await app.restartProcess();

  expect(await routeMessage(app)).toMatchObject({ action: 'fired', contextId: 'work' });
});

test('a cold start uses a read that finishes before storage has loaded', async () => {
  const app = await startWithStandup('Mon 10:30', []);
  app.phone.killProcess();
  app.phone.updateConfig({ calendarEvents: [STANDUP] });

  expect(await routeMessage(app)).toMatchObject({ contextId: 'work' });
});

test('failed reads keep the last intervals and are logged once', async () => {
  const app = await startWithStandup('Mon 09:00');
  app.phone.updateConfig({ failingCalls: ['calendar.listEvents'] });

  await advanceTo(app, 'Mon 10:30');

  expect(await routeMessage(app)).toMatchObject({ contextId: 'work' });
  expect(await listMessages(app, 'error')).toHaveLength(1);
});

test('a revoked permission makes the trigger inactive', async () => {
  const app = await startWithStandup('Mon 10:30');

  app.phone.revokePermission('calendar');
  await app.restartProcess();

  expect(await routeMessage(app)).toMatchObject({ contextId: 'default' });
});

test('a new keyword applies to a running event at once', async () => {
  const app = await startScheduledApp('Mon 10:30', {}, { config: { calendarEvents: [STANDUP] } });

  app.runtime.store.dispatch(settingsActions.contextSaved(WORK));
  await app.flushEvents();

  expect(app.getState().currentSchedule.contextId).toBe('work');
});

test('an override without an end is ended by an event beyond the first read', async () => {
  const laterStandup = createCalendarEvent('Standup', 'Wed 10:02', 'Wed 11:00');
  const app = await startWithStandup('Mon 08:00', [laterStandup]);
  app.runtime.services.scheduler.selectContext('gym');

  await advanceTo(app, 'Wed 10:01');
  const eventBefore = await routeMessage(app);
  await advanceTo(app, 'Wed 10:02');
  const eventDuring = await routeMessage(app);

  expect([eventBefore?.contextId, eventDuring?.contextId]).toEqual(['gym', 'work']);
});
