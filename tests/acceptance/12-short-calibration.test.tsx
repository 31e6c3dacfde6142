import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/tests/support/renderApp';

const ANSWER_INTERVAL_MS = 3500;
/** Ends at the loudest level, which takes the most presentations: five for each frequency. */
const SLOWEST_ANSWERS = ['Not heard', 'Not heard', 'Not heard', 'Not heard', 'Heard'];

test('the longest calibration suggests a best band in under two minutes', async () => {
  const app = await renderApp({ route: '/hearing', isPremium: false });
  fireEvent.press(await screen.findByRole('button', { name: 'Start the check' }));
  fireEvent.press(await screen.findByRole('button', { name: 'I’m ready' }));
  const startTime = app.phone.state.time;

  for (const answer of Array(6).fill(SLOWEST_ANSWERS).flat()) {
    await app.advanceTime(ANSWER_INTERVAL_MS);
    fireEvent.press(screen.getByRole('button', { name: answer }));
  }

  expect(screen.getByText('Your best band')).toBeOnTheScreen();
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
  expect(app.getState().settings.hearingProfile).toMatchObject({
    source: 'calibration',
    bestBand: 'mid',
  });
  expect(app.phone.state.time - startTime).toBeLessThan(120000);
});
