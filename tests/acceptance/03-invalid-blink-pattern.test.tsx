import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/tests/support/renderApp';

test('a light-on time of 20 ms blocks Save with the range', async () => {
  await renderApp({ route: '/patterns/blink/new' });

  fireEvent.changeText(await screen.findByLabelText('Light on'), '20');

  expect(screen.getByText('Enter a number from 50 to 2000 ms.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
