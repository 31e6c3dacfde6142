import {
  buildFlashPattern,
  buildVibrationPattern,
  getBlinkDuration,
  sumSegmentDurations,
} from '@/lib/patterns/channelBuilders';
import type { ChannelPattern } from '@/lib/patterns/channelPattern';
import { exceedsSafeFlashRate } from '@/lib/patterns/flashRate';
import { WARNING_PATTERNS } from '@/lib/patterns/noticePatterns';
import { DEFAULT_BLINK_PATTERN_ID, DEFAULT_VIBRATION_PATTERN_ID } from '@/lib/patterns/presetIds';
import { BLINK_PRESETS, isBlinkPresetId, VIBRATION_PRESETS } from '@/lib/patterns/presets';
import { listPulses } from '@/lib/patterns/pulses';
import { blinkPatternSchema, vibrationPatternSchema } from '@/lib/patterns/schema';

/** Ignores amplitude. True for another number of pulses, or a pulse at least twice as long. */
function areDistinguishable(first: ChannelPattern, second: ChannelPattern) {
  const [firstPulses, secondPulses] = [listPulses(first), listPulses(second)];
  if (firstPulses.length !== secondPulses.length) return true;
  return firstPulses.some(({ durationMs }, index) => {
    const ratio = durationMs / secondPulses[index]!.durationMs;
    return ratio >= 2 || ratio <= 0.5;
  });
}

function listSimilarPairs(patterns: ChannelPattern[]) {
  return patterns.flatMap((first, index) =>
    patterns
      .slice(index + 1)
      .filter((second) => !areDistinguishable(first, second))
      .map((second) => [first, second]),
  );
}

test.each(Object.entries(BLINK_PRESETS))('%s is a valid blink pattern', (id, timing) => {
  expect(blinkPatternSchema.safeParse({ id, name: id, ...timing }).error).toBeUndefined();
});

test.each(Object.entries(VIBRATION_PRESETS))('%s is a valid vibration pattern', (id, rhythm) => {
  expect(vibrationPatternSchema.safeParse({ id, name: id, ...rhythm }).error).toBeUndefined();
});

test('no blink preset exceeds 3 flashes a second', () => {
  expect(Object.values(BLINK_PRESETS).filter(exceedsSafeFlashRate)).toEqual([]);
});

test('the blink presets and the warning differ in timing', () => {
  const patterns = [...Object.values(BLINK_PRESETS).map(buildFlashPattern), WARNING_PATTERNS[0]!];

  expect(listSimilarPairs(patterns)).toEqual([]);
});

test('the vibration presets and the warning differ without amplitude control', () => {
  const presets = Object.values(VIBRATION_PRESETS).map((rhythm) => buildVibrationPattern(rhythm));

  expect(listSimilarPairs([...presets, WARNING_PATTERNS[1]!])).toEqual([]);
});

test('the default blink lasts under 2 s', () => {
  expect(getBlinkDuration(BLINK_PRESETS[DEFAULT_BLINK_PATTERN_ID])).toBeLessThan(2000);
});

test('the default vibration lasts under 2 s', () => {
  const { segments } = VIBRATION_PRESETS[DEFAULT_VIBRATION_PATTERN_ID];

  expect(sumSegmentDurations(segments)).toBeLessThan(2000);
});

test('an inherited property name is not a preset id', () => {
  expect(isBlinkPresetId('constructor')).toBe(false);
});
