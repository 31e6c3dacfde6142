import { buildFlashPattern, buildVibrationPattern } from './channelBuilders';
import type { ChannelPattern } from './channelPattern';
import { MAX_AMPLITUDE, type Segment } from './schema';

export const SUMMARY_PATTERNS: ChannelPattern[] = [
  buildVibrationPattern({ segments: [{ onMs: 180, offMs: 70, amplitude: 180 }], intensity: 1 }),
];

/** Long, short, short. No app's flash can imitate it, because a blink pattern has one flash length. */
const WARNING_CYCLE: Segment[] = [
  { onMs: 900, offMs: 250, amplitude: MAX_AMPLITUDE },
  { onMs: 150, offMs: 250, amplitude: MAX_AMPLITUDE },
  { onMs: 150, offMs: 800, amplitude: MAX_AMPLITUDE },
];
const WARNING_DURATION_MS = 7500;

export const WARNING_PATTERNS: ChannelPattern[] = [
  { channel: 'flash', segments: WARNING_CYCLE, durationMs: WARNING_DURATION_MS, toneKey: null },
  { channel: 'vibration', segments: WARNING_CYCLE, durationMs: WARNING_DURATION_MS, toneKey: null },
];

const SELF_TEST_FLASH = buildFlashPattern({
  onMs: 500,
  offMs: 250,
  repeat: 2,
  maxDurationMs: 1500,
});

export const SELF_TEST_PATTERNS: ChannelPattern[] = [
  SELF_TEST_FLASH,
  { ...SELF_TEST_FLASH, channel: 'vibration' },
];
