import type { TFunction } from 'i18next';
import { buildFlashPattern, buildVibrationPattern } from '@/lib/patterns/channelBuilders';
import type { ChannelPattern } from '@/lib/patterns/channelPattern';
import type { PatternSettings } from '@/lib/patterns/lookup';
import {
  BLINK_PRESET_IDS,
  BLINK_PRESETS,
  isBlinkPresetId,
  isVibrationPresetId,
  VIBRATION_PRESET_IDS,
  VIBRATION_PRESETS,
} from '@/lib/patterns/presets';
import { DEFAULT_PATTERN_IDS, type PatternKind, type PatternReference } from '@/lib/patterns/usage';

export interface CatalogEntry {
  id: string;
  name: string;
  isPreset: boolean;
  pattern: ChannelPattern;
}

function listBlinkEntries(t: TFunction, settings: PatternSettings): CatalogEntry[] {
  const ownEntries = settings.blinkPatterns.map(({ id, name, ...timing }) => ({
    id,
    name,
    isPreset: false,
    pattern: buildFlashPattern(timing),
  }));
  const presetEntries = BLINK_PRESET_IDS.map((id) => ({
    id,
    name: t(`patterns.blinkPresets.${id}.name`),
    isPreset: true,
    pattern: buildFlashPattern(BLINK_PRESETS[id]),
  }));
  return [...ownEntries, ...presetEntries];
}

function listVibrationEntries(t: TFunction, settings: PatternSettings): CatalogEntry[] {
  const ownEntries = settings.vibrationPatterns.map(({ id, name, ...rhythm }) => ({
    id,
    name,
    isPreset: false,
    pattern: buildVibrationPattern(rhythm),
  }));
  const presetEntries = VIBRATION_PRESET_IDS.map((id) => ({
    id,
    name: t(`patterns.vibrationPresets.${id}.name`),
    isPreset: true,
    pattern: buildVibrationPattern(VIBRATION_PRESETS[id]),
  }));
  return [...ownEntries, ...presetEntries];
}

/** The user's own patterns, then the presets. */
export function listCatalogEntries(
  t: TFunction,
  kind: PatternKind,
  settings: PatternSettings,
): CatalogEntry[] {
  return kind === 'blink' ? listBlinkEntries(t, settings) : listVibrationEntries(t, settings);
}

function getPresetName(t: TFunction, { kind, id }: PatternReference): string {
  if (kind === 'blink') {
    return t(`patterns.blinkPresets.${isBlinkPresetId(id) ? id : DEFAULT_PATTERN_IDS.blink}.name`);
  }
  const presetId = isVibrationPresetId(id) ? id : DEFAULT_PATTERN_IDS.vibration;
  return t(`patterns.vibrationPresets.${presetId}.name`);
}

/** An unknown id gets the default's name, since that is the pattern that plays. */
export function getPatternName(
  t: TFunction,
  reference: PatternReference,
  settings: PatternSettings,
): string {
  const ownPatterns =
    reference.kind === 'blink' ? settings.blinkPatterns : settings.vibrationPatterns;
  return ownPatterns.find(({ id }) => id === reference.id)?.name ?? getPresetName(t, reference);
}
