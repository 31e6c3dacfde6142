import { screen } from '@testing-library/react-native';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';
import { createScheduledOptions } from '@/tests/support/scheduledApp';

function renderQuietHours(options: RenderAppOptions = {}) {
  const quietHours = [{ weekday: 1, start: '23:00', end: '06:30' }];
  return renderApp({
    route: '/schedule',
    ...createScheduledOptions('Mon 12:00', { quietHours }),
    ...options,
  });
}

test('an overnight span is described on its own day and on the next', async () => {
  await renderQuietHours();

  expect(screen.getByRole('button', { name: 'Mon, 23:00 – 06:30 next day' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tue, Off after 06:30' })).toBeOnTheScreen();
});

test('a week without quiet hours says how to set them', async () => {
  await renderApp({ route: '/schedule' });

  expect(screen.getByRole('button', { name: 'Mon, Off. Tap to set times.' })).toBeOnTheScreen();
});

test("the rows start on the device's first weekday", async () => {
  await renderQuietHours({ config: { firstWeekday: 0 } });

  const [firstSwitch] = screen.getAllByRole('switch');
  expect(firstSwitch).toHaveAccessibleName('Quiet hours on Sunday');
});

test('a 12-hour device gets 12-hour times and a 12-hour picker', async () => {
  const app = await renderQuietHours({ config: { uses24HourClock: false } });

  await pressControl(app, /^Mon/);
  await pressControl(app, 'From, 11:00 pm');

  expect(app.phone.timePickerRequests).toEqual([{ initialTime: '23:00', uses24HourClock: false }]);
});

test("a day's switch turns its span on", async () => {
  const app = await renderQuietHours();

  await pressControl(app, 'Quiet hours on Friday', 'switch');

  expect(screen.getByRole('button', { name: 'Fri, 22:00 – 07:00 next day' })).toBeOnTheScreen();
});

test('picking a time turns the day on', async () => {
  const app = await renderQuietHours();
  await pressControl(app, /^Fri/);

  app.phone.queuePickedTime('07:00');
  await pressControl(app, /^From/);
  await pressControl(app, 'Done');

  expect(screen.getByRole('button', { name: 'Fri, 24 hours from 07:00' })).toBeOnTheScreen();
});

test('cancelling the picker changes nothing', async () => {
  const app = await renderQuietHours();
  const { quietHours } = app.getState().settings;
  await pressControl(app, /^Fri/);

  await pressControl(app, /^From/);

  expect(app.getState().settings.quietHours).toBe(quietHours);
});

test('a picker that fails to open is reported', async () => {
  const app = await renderQuietHours({ config: { failingCalls: ['timePicker.pickTime'] } });
  await pressControl(app, /^Fri/);

  await pressControl(app, /^From/);

  expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
});

test('a span is copied to the chosen days only', async () => {
  const app = await renderQuietHours();
  await pressControl(app, /^Mon/);

  await pressControl(app, 'Wednesday', 'checkbox');
  await pressControl(app, 'Sunday', 'checkbox');
  await pressControl(app, 'Copy to 2 days');

  expect(app.getState().settings.quietHours.filter(({ enabled }) => enabled)).toEqual(
    [0, 1, 3].map((weekday) => ({ weekday, enabled: true, start: '23:00', end: '06:30' })),
  );
});

test('"Respect Do Not Disturb" can be switched off', async () => {
  const app = await renderQuietHours();

  await pressControl(app, /Respect Do Not Disturb/, 'switch');

  expect(app.getState().settings.respectsDnd).toBe(false);
});

test('the exact alarm warning goes once its fix has granted the permission', async () => {
  const app = await renderQuietHours({ permissions: { exactAlarms: false } });

  await pressControl(app, 'Allow exact alarms');

  expect(screen.queryByText('Changes may come late')).toBeNull();
});
