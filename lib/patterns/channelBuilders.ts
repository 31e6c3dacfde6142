import type { ChannelPattern } from './channelPattern';
import { MAX_AMPLITUDE, type BlinkTiming, type Segment, type VibrationRhythm } from './schema';
import { formatToneKey, type ToneCycle } from './toneKey';

export function sumSegmentDurations(segments: readonly Segment[]): number {
  return segments.reduce((sum, { onMs, offMs }) => sum + onMs + offMs, 0);
}

export function getBlinkDuration({ onMs, offMs, repeat, maxDurationMs }: BlinkTiming): number {
  return Math.min(repeat * (onMs + offMs), maxDurationMs);
}

export function buildFlashPattern(timing: BlinkTiming): ChannelPattern {
  return {
    channel: 'flash',
    segments: [{ onMs: timing.onMs, offMs: timing.offMs, amplitude: MAX_AMPLITUDE }],
    durationMs: getBlinkDuration(timing),
    toneKey: null,
  };
}

export function buildVibrationPattern(
  { segments, intensity }: VibrationRhythm,
  durationMs = sumSegmentDurations(segments),
): ChannelPattern {
  return {
    channel: 'vibration',
    // Android reads an amplitude of 0 as a pause.
    segments: segments.map((segment) => ({
      ...segment,
      amplitude: Math.max(1, Math.round(segment.amplitude * intensity)),
    })),
    durationMs,
    toneKey: null,
  };
}

export function buildSoundPattern(cycle: ToneCycle, durationMs: number): ChannelPattern {
  return {
    channel: 'sound',
    segments: [{ onMs: cycle.onMs, offMs: cycle.offMs, amplitude: MAX_AMPLITUDE }],
    durationMs,
    toneKey: formatToneKey(cycle),
  };
}
