import * as fc from 'fast-check';
import {
  getPresentation,
  INITIAL_CALIBRATION,
  listCalibrationThresholds,
  recordAnswer,
  type Presentation,
} from '@/lib/hearing/calibration';
import { createThresholds } from '@/tests/support/createThresholds';

function runCalibration(isHeard: (presentation: Presentation, index: number) => boolean) {
  const presentations: Presentation[] = [];
  let calibration = INITIAL_CALIBRATION;
  for (let next = getPresentation(calibration); next; next = getPresentation(calibration)) {
    calibration = recordAnswer(calibration, isHeard(next, presentations.length));
    presentations.push(next);
  }
  return { calibration, presentations };
}

const answersArbitrary = fc.array(fc.boolean(), { minLength: 30, maxLength: 30 });

test('each frequency starts at 40 and descends while it is heard', () => {
  const { presentations } = runCalibration(() => true);

  expect(presentations).toEqual(
    [250, 500, 1000, 2000, 4000, 8000].flatMap((hz) =>
      [40, 20, 10, 5].map((levelDb) => ({ hz, levelDb })),
    ),
  );
});

test('any sequence of answers ends within 30 presentations', () => {
  fc.assert(
    fc.property(answersArbitrary, (answers) => {
      const { calibration } = runCalibration((_, index) => answers[index] ?? false);
      return calibration.presentationCount <= 30;
    }),
    { seed: 1, numRuns: 2000, examples: [[Array(30).fill(false)]] },
  );
});

test('within a frequency, the level rises only after a tone is not heard', () => {
  fc.assert(
    fc.property(answersArbitrary, (answers) => {
      const { presentations } = runCalibration((_, index) => answers[index]!);
      return presentations.slice(1).every((next, index) => {
        const previous = presentations[index]!;
        const hasDescended = next.levelDb < previous.levelDb;
        return next.hz !== previous.hz || hasDescended === answers[index];
      });
    }),
    { seed: 1 },
  );
});

test.each(Array.from({ length: 16 }, (_, index) => 5 + index * 5))(
  'finds a threshold of %d exactly',
  (thresholdDb) => {
    const { calibration } = runCalibration(({ levelDb }) => levelDb >= thresholdDb);

    expect(calibration.results.map(({ dbHL }) => dbHL)).toEqual(Array(6).fill(thresholdDb));
  },
);

test('hearing nothing stores no response for both ears', () => {
  const { calibration } = runCalibration(() => false);
  const levels = Array(6).fill('noResponse');

  expect(listCalibrationThresholds(calibration)).toEqual([
    ...createThresholds('right', levels),
    ...createThresholds('left', levels),
  ]);
});

test('an answer after the last presentation changes nothing', () => {
  const { calibration } = runCalibration(() => true);

  expect(recordAnswer(calibration, false)).toBe(calibration);
});
