import {
  DEFAULT_BLINK_PATTERN_ID,
  DEFAULT_TONE_ID,
  DEFAULT_VIBRATION_PATTERN_ID,
} from '@/lib/patterns/presetIds';
import { DEFAULT_CONTEXT_ID } from '@/lib/schedule/schema';
import { MAX_LABEL_LENGTH, type AppRule, type ReminderSettings, type RoutingRule } from './schema';

export const DEFAULT_REMINDER: ReminderSettings = { intervalMinutes: 2, maxCount: 10 };

export type NewAppRule = Pick<AppRule, 'id' | 'packageName' | 'label' | 'createdAt'>;

export function createAppRule(fields: NewAppRule): AppRule {
  return {
    ...fields,
    label: fields.label.slice(0, MAX_LABEL_LENGTH) || fields.packageName,
    isCritical: false,
    keywords: [],
    criticalKeywords: [],
    muteKeywords: [],
    cooldownMs: 3000,
    repeatsWhileRinging: true,
  };
}

export function createDefaultRoutingRule(id: string, appRuleId: string): RoutingRule {
  return {
    id,
    appRuleId,
    contextId: DEFAULT_CONTEXT_ID,
    flashOn: false,
    vibrateOn: true,
    soundOn: false,
    blinkPatternId: DEFAULT_BLINK_PATTERN_ID,
    vibrationPatternId: DEFAULT_VIBRATION_PATTERN_ID,
    toneId: DEFAULT_TONE_ID,
    followsBlinkRhythm: false,
    minUrgency: 'normal',
    reminder: null,
  };
}
