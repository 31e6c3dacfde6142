import type { Settings } from '@/lib/settings/schema';
import { DEFAULT_BLINK_PATTERN_ID, DEFAULT_VIBRATION_PATTERN_ID } from './presetIds';
import {
  BLINK_PRESETS,
  DEFAULT_TONE,
  isBlinkPresetId,
  isVibrationPresetId,
  VIBRATION_PRESETS,
} from './presets';
import type { BlinkTiming, Tone, VibrationRhythm } from './schema';

export type PatternSettings = Pick<
  Settings,
  'blinkPatterns' | 'vibrationPatterns' | 'tones' | 'hearingProfile'
>;

// Each getter answers an unknown id with the default, so that a dangling reference still alerts.

export function getBlinkTiming(id: string, settings: PatternSettings): BlinkTiming {
  if (isBlinkPresetId(id)) return BLINK_PRESETS[id];
  const pattern = settings.blinkPatterns.find((candidate) => candidate.id === id);
  return pattern ?? BLINK_PRESETS[DEFAULT_BLINK_PATTERN_ID];
}

export function getVibrationRhythm(id: string, settings: PatternSettings): VibrationRhythm {
  if (isVibrationPresetId(id)) return VIBRATION_PRESETS[id];
  const pattern = settings.vibrationPatterns.find((candidate) => candidate.id === id);
  return pattern ?? VIBRATION_PRESETS[DEFAULT_VIBRATION_PATTERN_ID];
}

export function getTone(id: string, settings: PatternSettings): Tone {
  return settings.tones.find((tone) => tone.id === id) ?? DEFAULT_TONE;
}
