import {
  STRONGEST_BLINK_PATTERN_ID,
  STRONGEST_VIBRATION_PATTERN_ID,
} from '@/lib/patterns/presetIds';
import { DEFAULT_REMINDER } from './defaults';
import type { AppRule, RoutingRule } from './schema';

export const NEVER_MISS_APP_FIELDS = { isCritical: true, repeatsWhileRinging: true } as const;

/** The routing rule with the "Never miss this" preset applied. Sound is left as the user set it. */
export function toNeverMissRouting(rule: RoutingRule, hasTorch: boolean): RoutingRule {
  return {
    ...rule,
    flashOn: rule.flashOn || hasTorch,
    blinkPatternId: rule.flashOn ? rule.blinkPatternId : STRONGEST_BLINK_PATTERN_ID,
    vibrateOn: true,
    vibrationPatternId: STRONGEST_VIBRATION_PATTERN_ID,
    followsBlinkRhythm: false,
    reminder: rule.reminder ?? DEFAULT_REMINDER,
    minUrgency: rule.minUrgency === 'low' ? 'low' : 'normal',
  };
}

function hasFields(record: object, fields: object): boolean {
  const values = new Map(Object.entries(record));
  return Object.entries(fields).every(([name, value]) => values.get(name) === value);
}

export function isNeverMissApplied(
  appRule: AppRule,
  routingRules: RoutingRule[],
  hasTorch: boolean,
): boolean {
  return (
    hasFields(appRule, NEVER_MISS_APP_FIELDS) &&
    routingRules.every((rule) => hasFields(rule, toNeverMissRouting(rule, hasTorch)))
  );
}
