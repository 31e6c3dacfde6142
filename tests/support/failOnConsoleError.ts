import { format } from 'node:util';

const messages: string[] = [];

// Not a spy, so that `jest.restoreAllMocks` leaves it in place. A test that expects an error
// replaces it with `jest.spyOn(console, 'error').mockImplementation()`.
console.error = (...args: unknown[]) => void messages.push(format(...args));

afterEach(() => {
  const report = messages.splice(0).join('\n\n');
  if (report !== '') throw new Error(`Unexpected console.error:\n${report}`);
});
