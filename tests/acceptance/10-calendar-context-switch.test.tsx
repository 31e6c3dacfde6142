import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp } from '@/tests/support/renderApp';
import {
  advanceTo,
  createCalendarEvent,
  createScheduledOptions,
} from '@/tests/support/scheduledApp';

async function createWorkContext() {
  const app = await renderApp({
    ...createScheduledOptions('Mon 09:00'),
    config: { calendarEvents: [createCalendarEvent('Daily standup', 'Mon 09:32', 'Mon 09:47')] },
  });
  await pressControl(app, 'Switch context');
  await pressControl(app, 'Create context');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Work');
  fireEvent.changeText(screen.getByLabelText('Word to look for'), 'standup');
  await pressControl(app, 'Add');
  await pressControl(app, 'Save');
  return app;
}

test('the context switches to Work when "Daily standup" starts', async () => {
  const app = await createWorkContext();
  expect(screen.getByRole('heading', { name: 'Default' })).toBeOnTheScreen();

  await advanceTo(app, 'Mon 09:32');

  expect(screen.getByRole('heading', { name: 'Work' })).toBeOnTheScreen();
  expect(screen.getByText('Until 09:47, by your calendar')).toBeOnTheScreen();
});

test('the context returns to Default when the event ends', async () => {
  const app = await createWorkContext();

  await advanceTo(app, 'Mon 09:47');

  expect(screen.getByRole('heading', { name: 'Default' })).toBeOnTheScreen();
});
