import fc from 'fast-check';
import { BLINK_FIELDS, createBlinkForm, readBlinkForm } from '@/lib/patterns/blinkForm';
import { readField } from '@/lib/patterns/numericField';
import { createUniqueName, findNameProblem } from '@/lib/patterns/patternName';
import { VIBRATION_PRESETS } from '@/lib/patterns/presets';
import { BLINK_LIMITS, blinkPatternSchema } from '@/lib/patterns/schema';
import { createVibrationForm, readVibrationForm } from '@/lib/patterns/vibrationForm';

test.each([
  ['200', 200],
  [' 200 MS ', 200],
  ['0,25 s', 250],
  ['1.1s', 1100],
  ['1,500', 1500],
  ['1 500 ms', 1500],
  ['２００', 200],
])('a field in milliseconds reads %j as %d', (text, value) => {
  expect(readField(text, BLINK_FIELDS.onMs)).toEqual({ value, isValid: true });
});

test.each([
  ['10', 10000],
  ['2,5', 2500],
  ['1.500', 1500],
  ['10,000 ms', 10000],
])('a field in seconds reads %j as %d ms', (text, value) => {
  expect(readField(text, BLINK_FIELDS.maxDurationMs)).toEqual({ value, isValid: true });
});

test.each(['', '49', '2001', '-200', '200.5', '2e2', '200 dB', '200 constructor', '2 00'])(
  'a field in milliseconds rejects %j',
  (text) => {
    expect(readField(text, BLINK_FIELDS.onMs).isValid).toBe(false);
  },
);

test('any blink timing survives the form unchanged', () => {
  const timingArbitrary = fc.record({
    onMs: fc.integer(BLINK_LIMITS.onMs),
    offMs: fc.integer(BLINK_LIMITS.offMs),
    repeat: fc.integer(BLINK_LIMITS.repeat),
    maxDurationMs: fc.integer(BLINK_LIMITS.maxDurationMs),
  });

  fc.assert(
    fc.property(timingArbitrary, (timing) => {
      expect(readBlinkForm(createBlinkForm(timing))).toEqual({ timing, isValid: true });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any text previews as a timing that the schema accepts', () => {
  const text = fc.oneof(fc.string(), fc.double().map(String));

  fc.assert(
    fc.property(
      fc.record({ onMs: text, offMs: text, repeat: text, maxDurationMs: text }),
      (form) => {
        blinkPatternSchema.parse({ id: 'id', name: 'Name', ...readBlinkForm(form).timing });
      },
    ),
    { seed: 1 },
  );
});

test.each(Object.entries(VIBRATION_PRESETS))('%s survives the form unchanged', (_id, rhythm) => {
  expect(readVibrationForm(createVibrationForm(rhythm))).toEqual({ rhythm, isValid: true });
});

test('one invalid segment makes the vibration form invalid', () => {
  const form = { segments: [{ onMs: '100', offMs: '0', amplitude: '256' }], intensity: '80%' };

  expect(readVibrationForm(form).isValid).toBe(false);
});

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
