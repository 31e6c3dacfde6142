import { createUniqueName, findNameProblem } from '@/lib/patterns/patternName';

test.each([
  ['  ', 'blank'],
  ['x'.repeat(41), 'tooLong'],
  [' door   BELL ', 'duplicate'],
  ['Door', null],
])('the name %j has the problem %s', (name, expected) => {
  expect(findNameProblem(name, ['Door bell'])).toBe(expected);
});

test('a copy takes the first free number', () => {
  expect(createUniqueName('Knock 2', ['Knock', 'Knock 2'])).toBe('Knock 3');
});

test('a copy of the longest name stays within the limit', () => {
  const name = 'x'.repeat(40);

  expect(createUniqueName(name, [name])).toBe(`${'x'.repeat(38)} 2`);
});
