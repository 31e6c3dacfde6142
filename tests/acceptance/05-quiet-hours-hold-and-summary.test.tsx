import { screen } from '@testing-library/react-native';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp } from '@/tests/support/renderApp';
import {
  advanceTo,
  createScheduledOptions,
  listSummaries,
  routeMessage,
} from '@/tests/support/scheduledApp';
import { parseWeekTime } from '@/tests/support/scheduleFixtures';

async function enableQuietHours() {
  const app = await renderApp({ route: '/schedule', ...createScheduledOptions('Mon 23:00') });
  await pressControl(app, 'Quiet hours on Monday', 'switch');
  await app.act(() => app.phone.closeApp());
  return app;
}

test("a non-critical app's notification is held, and nothing plays", async () => {
  const app = await enableQuietHours();

  const event = await routeMessage(app);

  expect(event).toMatchObject({ action: 'held' });
  expect(app.phone.playbackHistory).toEqual([]);
});

test('a summary is posted at the end time, and opens the held alerts', async () => {
  const app = await enableQuietHours();
  await routeMessage(app);

  await advanceTo(app, 'Tue 07:30');
  await app.act(() => app.phone.tapNotice('summary'));

  expect(listSummaries(app)).toMatchObject([
    { postedAt: parseWeekTime('Tue 07:00'), heldCount: 1 },
  ]);
  expect(screen.getByRole('button', { name: 'Open Chat' })).toBeOnTheScreen();
});
