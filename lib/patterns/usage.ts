import type { RoutingRule } from '@/lib/routing/schema';
import type { Settings } from '@/lib/settings/schema';
import { DEFAULT_BLINK_PATTERN_ID, DEFAULT_VIBRATION_PATTERN_ID } from './presetIds';
import { buildSignature } from './signature';

export const PATTERN_KINDS = ['blink', 'vibration'] as const;
export type PatternKind = (typeof PATTERN_KINDS)[number];

export interface PatternReference {
  kind: PatternKind;
  id: string;
}

/** The routing rule's field that refers to each kind of pattern. */
export const PATTERN_ID_FIELDS = {
  blink: 'blinkPatternId',
  vibration: 'vibrationPatternId',
} as const satisfies Record<PatternKind, keyof RoutingRule>;

export const PATTERN_CHANNELS = { blink: 'flash', vibration: 'vibration' } as const;

export const DEFAULT_PATTERN_IDS = {
  blink: DEFAULT_BLINK_PATTERN_ID,
  vibration: DEFAULT_VIBRATION_PATTERN_ID,
} as const;

/** The labels of the apps that have a matching routing rule in any context, once each. */
export function listAppLabels(
  settings: Settings,
  isMatch: (rule: RoutingRule) => boolean,
): string[] {
  const appRuleIds = new Set(settings.routingRules.filter(isMatch).map((rule) => rule.appRuleId));
  return settings.appRules.filter(({ id }) => appRuleIds.has(id)).map(({ label }) => label);
}

function playsPatternKind(rule: RoutingRule, kind: PatternKind): boolean {
  return kind === 'blink' ? rule.flashOn || rule.followsBlinkRhythm : rule.vibrateOn;
}

export function listAppsUsingPattern(settings: Settings, { kind, id }: PatternReference): string[] {
  return listAppLabels(
    settings,
    (rule) => rule[PATTERN_ID_FIELDS[kind]] === id && playsPatternKind(rule, kind),
  );
}

/** Compares what is played, so two patterns that differ only in name are the same. */
export function listAppsWithSameSignature(
  rule: RoutingRule,
  otherRules: RoutingRule[],
  settings: Settings,
): string[] {
  const signature = buildSignature(rule, settings);
  if (signature.length === 0) return [];
  const signatureJson = JSON.stringify(signature);
  return listAppLabels(
    { ...settings, routingRules: otherRules },
    (other) =>
      other.appRuleId !== rule.appRuleId &&
      JSON.stringify(buildSignature(other, settings)) === signatureJson,
  );
}
