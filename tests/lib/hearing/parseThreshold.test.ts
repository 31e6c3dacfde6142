import { createAudiogramCells, readAudiogramCells } from '@/lib/hearing/audiogramForm';
import { parseThreshold } from '@/lib/hearing/parseThreshold';
import { createThresholds } from '@/tests/support/createThresholds';

test.each([
  ['35', 35],
  [' 35 ', 35],
  ['35 dB', 35],
  ['35db HL', 35],
  ['37,5', 37.5],
  ['37.5', 37.5],
  ['-5', -5],
  ['− 5', -5],
  ['0', 0],
  ['-10', -10],
  ['120', 120],
  ['nr', 'noResponse'],
  ['No response', 'noResponse'],
  ['  ', null],
])('reads %j as %s', (text, dbHL) => {
  expect(parseThreshold(text)).toEqual({ dbHL });
});

test.each(['-10,5', '121', '1000'])('reports %j as out of range', (text) => {
  expect(parseThreshold(text)).toEqual({ problem: 'outOfRange' });
});

test.each(['abc', '-', '1e1', '0x10', '35 Hz', '3,5,5', '3 5', '1 10 dB'])(
  'reports %j as not a number',
  (text) => {
    expect(parseThreshold(text)).toEqual({ problem: 'notANumber' });
  },
);

test('an audiogram survives its form unchanged', () => {
  const thresholds = createThresholds('left', [0, null, 37.5, -5, 'noResponse']);

  expect(readAudiogramCells(createAudiogramCells(thresholds))).toEqual({
    thresholds,
    invalidCells: [],
  });
});
