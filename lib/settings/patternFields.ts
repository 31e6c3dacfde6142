import {
  DEFAULT_BLINK_PATTERN_ID,
  DEFAULT_TONE_ID,
  DEFAULT_VIBRATION_PATTERN_ID,
} from '@/lib/patterns/presetIds';
import { BLINK_PRESET_IDS, VIBRATION_PRESET_IDS } from '@/lib/patterns/presets';
import type { Settings } from './schema';

/** A field of a routing rule that names a preset or one of the user's own patterns. */
export interface PatternField {
  field: 'blinkPatternId' | 'vibrationPatternId' | 'toneId';
  validIds: Set<string>;
  defaultId: string;
}

export function collectIds(records: { id: string }[], presetIds: string[] = []): Set<string> {
  return new Set([...presetIds, ...records.map(({ id }) => id)]);
}

export function listPatternFields(settings: Settings): PatternField[] {
  return [
    {
      field: 'blinkPatternId',
      validIds: collectIds(settings.blinkPatterns, BLINK_PRESET_IDS),
      defaultId: DEFAULT_BLINK_PATTERN_ID,
    },
    {
      field: 'vibrationPatternId',
      validIds: collectIds(settings.vibrationPatterns, VIBRATION_PRESET_IDS),
      defaultId: DEFAULT_VIBRATION_PATTERN_ID,
    },
    {
      field: 'toneId',
      validIds: collectIds(settings.tones, [DEFAULT_TONE_ID]),
      defaultId: DEFAULT_TONE_ID,
    },
  ];
}
