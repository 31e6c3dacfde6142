import * as fc from 'fast-check';
import { parseAudiogramCsv } from '@/dev/hearing/audiogramCsv';
import { evaluateListener, getBandError } from '@/dev/hearing/simulatedListener';
import { createThresholds } from '@/tests/support/createThresholds';

const HEADER = 'id,ear,hz250,hz500,hz1000,hz2000,hz4000,hz8000';
const CSV = `${HEADER}\n007,left,30,20,40,50,60,\n007,right,45,45,45,NR,,\n`;

/** Offsets from a listener's lowest threshold, from 250 to 8000 Hz. */
const SHAPE_OFFSETS_DB = {
  sloping: [0, 5, 15, 30, 45, 60],
  rising: [45, 35, 25, 10, 0, 0],
  notched: [5, 0, 0, 15, 50, 20],
  uShaped: [0, 25, 40, 25, 5, 0],
  flat: [0, 0, 0, 0, 0, 0],
};

function createListenerArbitrary(offsetsDb: number[], baseRangeDb: { min: number; max: number }) {
  const noiseArbitrary = fc.array(fc.nat(15), { minLength: 6, maxLength: 6 });
  return fc
    .tuple(fc.integer(baseRangeDb), noiseArbitrary, noiseArbitrary)
    .map(([baseDb, rightNoise, leftNoise]) => {
      const addOffsets = (noise: number[]) =>
        offsetsDb.map((offsetDb, index) => Math.min(120, baseDb + offsetDb + noise[index]!));
      const thresholds = [
        ...createThresholds('right', addOffsets(rightNoise)),
        ...createThresholds('left', addOffsets(leftNoise)),
      ];
      return { id: 'listener', thresholds };
    });
}

test.each(Object.entries(SHAPE_OFFSETS_DB))(
  'calibration is within 5 dB of the best band for a %s audiogram',
  (_shape, offsetsDb) => {
    fc.assert(
      fc.property(createListenerArbitrary(offsetsDb, { min: 0, max: 65 }), (listener) => {
        const { calibrationBestHz } = evaluateListener(listener);
        return getBandError(listener.thresholds, calibrationBestHz) <= 5;
      }),
      { seed: 1, numRuns: 500 },
    );
  },
);

test('calibration suggests no band when every threshold is above 80 dB', () => {
  fc.assert(
    fc.property(
      createListenerArbitrary(SHAPE_OFFSETS_DB.sloping, { min: 81, max: 120 }),
      (listener) => evaluateListener(listener).calibrationBestHz === null,
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('evaluates a listener from two rows', () => {
  expect(parseAudiogramCsv(CSV).map(evaluateListener)).toEqual([
    { id: '007', audiogramBestHz: 500, calibrationBestHz: 500, presentationCount: 24 },
  ]);
});

test.each([
  ['CRLF line ends', CSV.replaceAll('\n', '\r\n')],
  ['a byte order mark', `\uFEFF${CSV}`],
  ['blank lines and padding', CSV.replaceAll('\n', '\n\n').replaceAll(',', ' , ')],
  ['capitals', CSV.toUpperCase()],
  ['a quoted decimal comma', CSV.replace('30', '"30,0"')],
])('a file with %s reads like a clean one', (_variant, csv) => {
  expect(parseAudiogramCsv(csv)).toEqual(parseAudiogramCsv(CSV));
});

test.each([
  ['', 'line 1: expected the header'],
  [HEADER, 'line 1: no rows follow the header'],
  [CSV.replace(',hz8000', ''), 'line 1: the header lacks hz8000'],
  [`${HEADER}\n1,left,10`, 'line 2: expected 8 fields, found 3'],
  [`${HEADER}\n,left,,,,,,`, 'line 2: id is empty'],
  [CSV.replace('right', 'both'), 'line 3: ear is "both"'],
  [CSV.replace('right', 'left'), 'line 3: id "007" has a second row for the left ear'],
  [CSV.replace('60', '600'), 'line 2: hz4000 is "600", expected -10 to 120'],
])('rejects invalid file %# with its line and cause', (csv, expected) => {
  expect(() => parseAudiogramCsv(csv)).toThrow(expected);
});
