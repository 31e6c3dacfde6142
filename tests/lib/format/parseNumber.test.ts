import { parseNumber } from '@/lib/format/parseNumber';

test.each([
  ['200', 'ms', 200],
  ['  200  ', 'ms', 200],
  ['200ms', 'ms', 200],
  ['200 MS', 'ms', 200],
  ['1 000', 'ms', 1000],
  ['1\u202F000,5 ms', 'ms', 1000.5],
  ['1,000', 'ms', 1000],
  ['1,5', 's', 1.5],
  ['0,125', 's', 0.125],
  ['.5', 's', 0.5],
  ['2.', 's', 2],
  ['80 %', '%', 80],
  ['1 time', 'times', 1],
  ['−10 dB', 'dB HL', -10],
  ['２００', '', 200],
])('parses "%s" in unit "%s" as %d', (text, unit, expected) => {
  expect(parseNumber(text, unit)).toBe(expected);
});

test.each([
  ['1,1 s', 'ms', 1100],
  ['500 ms', 's', 0.5],
  ['2 minutes', 's', 120],
])('converts "%s" to %s', (text, unit, expected) => {
  expect(parseNumber(text, unit)).toBe(expected);
});

test.each(['', ' ', 'ms', 'fast', '1.2.3', '1,2,3', '1e3', '20-30', '5 kg', 'Infinity'])(
  'rejects "%s"',
  (text) => {
    expect(parseNumber(text, 'ms')).toBeNull();
  },
);

test.each(['3 5', '12 00', '1 0000', '1000 000', '1, 5', '0 500'])(
  'rejects "%s", whose space does not group thousands',
  (text) => {
    expect(parseNumber(text, 'ms')).toBeNull();
  },
);
