import type { Range } from '@/lib/settings/fieldSchemas';
import { MAX_AMPLITUDE, VIBRATION_LIMITS, type Segment } from './schema';

/** Monotonic times in milliseconds. */
export interface Tap {
  pressedAt: number;
  releasedAt: number;
}

/** A motor needs about this long to be felt, and a quick tap is shorter. */
const RECORDED_ON_RANGE_MS = { min: 60, max: VIBRATION_LIMITS.onMs.max };
/** With a shorter pause, a motor does not stop between two buzzes. */
const RECORDED_OFF_RANGE_MS = { min: 40, max: VIBRATION_LIMITS.offMs.max };
const FINAL_PAUSE_MS = 200;

function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

function roundToTens(durationMs: number): number {
  return Math.round(durationMs / 10) * 10;
}

export function convertTapsToSegments(taps: Tap[]): Segment[] {
  return taps.slice(0, VIBRATION_LIMITS.segmentCount.max).map((tap, index, recordedTaps) => {
    const onMs = clampToRange(roundToTens(tap.releasedAt - tap.pressedAt), RECORDED_ON_RANGE_MS);
    const nextTap = recordedTaps[index + 1];
    // Measured from press to press, so that lengthening a quick tap keeps the beat.
    const offMs = nextTap ? roundToTens(nextTap.pressedAt - tap.pressedAt) - onMs : FINAL_PAUSE_MS;
    return { onMs, offMs: clampToRange(offMs, RECORDED_OFF_RANGE_MS), amplitude: MAX_AMPLITUDE };
  });
}
