import * as fc from 'fast-check';
import { buildFlashPattern } from '@/lib/patterns/channelBuilders';
import { listAxisTicks, listPulses } from '@/lib/patterns/pulses';

test('the last pulse is cut off at the maximum duration', () => {
  const pattern = buildFlashPattern({ onMs: 400, offMs: 100, repeat: 5, maxDurationMs: 700 });

  expect(listPulses(pattern)).toMatchObject([
    { startMs: 0, durationMs: 400 },
    { startMs: 500, durationMs: 200 },
  ]);
});

test('an axis has round ticks', () => {
  expect(listAxisTicks(1400)).toEqual([0, 500, 1000, 1500]);
});

test('an axis covers any pattern with at most five ticks', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 80000 }), (durationMs) => {
      const ticks = listAxisTicks(durationMs);
      return ticks.length <= 5 && ticks.at(-1)! >= Math.max(1, durationMs);
    }),
    { seed: 1 },
  );
});
