import { createContextDraft, validateContext } from '@/lib/schedule/contextDraft';
import { createContext, createTrigger } from '@/tests/support/scheduleFixtures';

const WORK = createContext('Work', { colour: 'plum' });

test('a new context takes a colour that is not in use', () => {
  expect(createContextDraft('new', [WORK]).colour).toBe('coral');
});

test('spaces in a name are trimmed and collapsed', () => {
  const result = validateContext({ ...WORK, name: '  Night   shift ' }, [WORK]);

  expect(result).toMatchObject({ context: { name: 'Night shift' } });
});

test.each([
  ['  ', 'blank'],
  [' WORK', 'duplicate'],
  ['x'.repeat(41), 'tooLong'],
])('the name "%s" is refused as %s', (name, expected) => {
  const result = validateContext(createContext('Other', { name }), [WORK]);

  expect(result).toMatchObject({ problems: { name: expected } });
});

test('a context may keep its own name', () => {
  expect(validateContext(WORK, [WORK])).toEqual({ context: WORK });
});

test('a trigger without a weekday is reported by its index', () => {
  const timeTriggers = [createTrigger([1], '09:00', '17:00'), createTrigger([], '09:00', '17:00')];

  expect(validateContext({ ...WORK, timeTriggers }, [WORK])).toEqual({
    problems: { name: null, emptyTriggerIndexes: [1], keyword: null },
  });
});

test('a typed keyword that is too long blocks the save', () => {
  expect(validateContext(WORK, [WORK], 'x'.repeat(101))).toMatchObject({
    problems: { keyword: 'tooLong' },
  });
});
