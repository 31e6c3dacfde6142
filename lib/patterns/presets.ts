import {
  DEFAULT_BLINK_PATTERN_ID,
  DEFAULT_TONE_ID,
  DEFAULT_VIBRATION_PATTERN_ID,
  STRONGEST_BLINK_PATTERN_ID,
  STRONGEST_VIBRATION_PATTERN_ID,
} from './presetIds';
import {
  MAX_AMPLITUDE,
  type BlinkTiming,
  type Segment,
  type Tone,
  type VibrationRhythm,
} from './schema';

/** Each stays at or under 3 flashes a second. A preset's name is in the locale, under its id. */
export const BLINK_PRESETS = {
  'blink-single': { onMs: 300, offMs: 200, repeat: 1, maxDurationMs: 10000 },
  [DEFAULT_BLINK_PATTERN_ID]: { onMs: 200, offMs: 300, repeat: 2, maxDurationMs: 10000 },
  'blink-triple': { onMs: 200, offMs: 300, repeat: 3, maxDurationMs: 10000 },
  'blink-glow': { onMs: 2000, offMs: 300, repeat: 1, maxDurationMs: 10000 },
  'blink-flicker': { onMs: 100, offMs: 250, repeat: 10, maxDurationMs: 10000 },
  'blink-lighthouse': { onMs: 1000, offMs: 1000, repeat: 4, maxDurationMs: 10000 },
  [STRONGEST_BLINK_PATTERN_ID]: { onMs: 400, offMs: 350, repeat: 20, maxDurationMs: 20000 },
} satisfies Record<string, BlinkTiming>;
export type BlinkPresetId = keyof typeof BLINK_PRESETS;

type SegmentValues = [onMs: number, offMs: number, amplitude?: number];

function createRhythm(...values: SegmentValues[]): VibrationRhythm {
  const segments = values.map(([onMs, offMs, amplitude = MAX_AMPLITUDE]): Segment => ({
    onMs,
    offMs,
    amplitude,
  }));
  return { segments, intensity: 1 };
}

function repeatValues(count: number, ...values: SegmentValues[]): SegmentValues[] {
  return Array.from({ length: count }, () => values).flat();
}

/** They differ in timing, not only in amplitude, because many motors have one strength. */
export const VIBRATION_PRESETS = {
  'vibration-single': createRhythm([350, 150]),
  [DEFAULT_VIBRATION_PATTERN_ID]: createRhythm([350, 200], [350, 100]),
  'vibration-taps': createRhythm(...repeatValues(3, [120, 180])),
  'vibration-long': createRhythm([1800, 200]),
  'vibration-heartbeat': createRhythm(...repeatValues(3, [90, 90, 150], [190, 460])),
  'vibration-rising': createRhythm(
    [100, 150, 70],
    [200, 150, 120],
    [400, 150, 180],
    [750, 100, 255],
  ),
  'vibration-rattle': createRhythm(...repeatValues(12, [60, 65])),
  'vibration-knock': createRhythm(
    [140, 260],
    [100, 100],
    [100, 100],
    [140, 260],
    [140, 660],
    [140, 260],
    [140, 260],
  ),
  'vibration-sos': createRhythm(
    ...repeatValues(2, [150, 150]),
    [150, 400],
    ...repeatValues(2, [500, 150]),
    [500, 400],
    ...repeatValues(3, [150, 150]),
  ),
  [STRONGEST_VIBRATION_PATTERN_ID]: createRhythm(
    ...repeatValues(3, [1500, 250], [400, 150], [400, 150], [400, 750]),
  ),
} satisfies Record<string, VibrationRhythm>;
export type VibrationPresetId = keyof typeof VIBRATION_PRESETS;

export const DEFAULT_TONE: Tone = {
  id: DEFAULT_TONE_ID,
  band: 'mid',
  frequencyHz: 1000,
  beepMs: 300,
  beeps: 3,
  followsBestBand: true,
};

export const BLINK_PRESET_IDS = Object.keys(BLINK_PRESETS) as BlinkPresetId[];
export const VIBRATION_PRESET_IDS = Object.keys(VIBRATION_PRESETS) as VibrationPresetId[];

export function isBlinkPresetId(id: string): id is BlinkPresetId {
  return Object.hasOwn(BLINK_PRESETS, id);
}

export function isVibrationPresetId(id: string): id is VibrationPresetId {
  return Object.hasOwn(VIBRATION_PRESETS, id);
}
