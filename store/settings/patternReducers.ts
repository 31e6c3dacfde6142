import { current, type PayloadAction } from '@reduxjs/toolkit';
import type { HearingProfile } from '@/lib/hearing/schema';
import { getTone } from '@/lib/patterns/lookup';
import { DEFAULT_TONE_ID } from '@/lib/patterns/presetIds';
import type { BlinkPattern, ToneOptions, VibrationPattern } from '@/lib/patterns/schema';
import { createTone, type BandChoice } from '@/lib/patterns/tone';
import {
  DEFAULT_PATTERN_IDS,
  PATTERN_ID_FIELDS,
  type PatternReference,
} from '@/lib/patterns/usage';
import type { Settings } from '@/lib/settings/schema';
import { upsertById } from './upsertById';

// Routing rules are read through `current`: iterating the draft would create a proxy for each of
// what can be thousands.

export function removeUnusedTones(settings: Settings): void {
  const { routingRules, tones } = current(settings);
  const usedIds = new Set(routingRules.map((rule) => rule.toneId));
  if (tones.every(({ id }) => usedIds.has(id))) return;
  settings.tones = tones.filter(({ id }) => usedIds.has(id));
}

function storeTone(settings: Settings, options: ToneOptions): string {
  const tone = createTone(options);
  if (tone.id !== DEFAULT_TONE_ID) upsertById(settings.tones, tone);
  return tone.id;
}

export const patternReducers = {
  blinkPatternSaved(settings: Settings, { payload }: PayloadAction<BlinkPattern>): void {
    upsertById(settings.blinkPatterns, payload);
  },

  vibrationPatternSaved(settings: Settings, { payload }: PayloadAction<VibrationPattern>): void {
    upsertById(settings.vibrationPatterns, payload);
  },

  /** The rules that used the pattern get the default of its kind. */
  patternDeleted(settings: Settings, { payload }: PayloadAction<PatternReference>): void {
    const { kind, id } = payload;
    const { routingRules, blinkPatterns, vibrationPatterns } = current(settings);
    const field = PATTERN_ID_FIELDS[kind];
    settings.routingRules = routingRules.map((rule) =>
      rule[field] === id ? { ...rule, [field]: DEFAULT_PATTERN_IDS[kind] } : rule,
    );
    if (kind === 'blink') {
      settings.blinkPatterns = blinkPatterns.filter((pattern) => pattern.id !== id);
    } else {
      settings.vibrationPatterns = vibrationPatterns.filter((pattern) => pattern.id !== id);
    }
  },

  toneChosen(
    settings: Settings,
    { payload }: PayloadAction<{ routingRuleId: string; options: ToneOptions }>,
  ): void {
    const index = current(settings).routingRules.findIndex(
      ({ id }) => id === payload.routingRuleId,
    );
    const routingRule = settings.routingRules[index];
    if (!routingRule) return;
    routingRule.toneId = storeTone(settings, payload.options);
    removeUnusedTones(settings);
  },

  /** Moves every rule's tone to one band. Each keeps its length and its number of beeps. */
  bandApplied(settings: Settings, { payload }: PayloadAction<BandChoice>): void {
    const previous = current(settings);
    const previousIds = new Set(previous.routingRules.map((rule) => rule.toneId));
    const replacementIds = new Map(
      [...previousIds].map((id) => [
        id,
        storeTone(settings, { ...getTone(id, previous), ...payload }),
      ]),
    );
    settings.routingRules = previous.routingRules.map((rule) => ({
      ...rule,
      toneId: replacementIds.get(rule.toneId) ?? rule.toneId,
    }));
    removeUnusedTones(settings);
  },

  hearingProfileSaved(settings: Settings, { payload }: PayloadAction<HearingProfile>): void {
    settings.hearingProfile = payload;
  },

  hearingProfileDeleted(settings: Settings): void {
    settings.hearingProfile = null;
  },
};
