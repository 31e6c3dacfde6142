import type { TFunction } from 'i18next';
import { formatQuantity } from '@/lib/format/text';
import type { Channel } from '@/lib/patterns/channelPattern';
import { getTone, getVibrationRhythm, type PatternSettings } from '@/lib/patterns/lookup';
import { isBlinkPresetId, isVibrationPresetId } from '@/lib/patterns/presets';
import { listEnabledChannels } from '@/lib/patterns/signature';
import { resolveBand } from '@/lib/patterns/tone';
import type { RoutingRule } from '@/lib/routing/schema';
import { getPatternName } from './patternCatalog';

const SPELLED_COUNT_KEYS = ['once', 'twice', 'threeTimes'] as const;

export function getBlinkName(t: TFunction, rule: RoutingRule, settings: PatternSettings): string {
  return getPatternName(t, { kind: 'blink', id: rule.blinkPatternId }, settings);
}

function getVibrationName(t: TFunction, rule: RoutingRule, settings: PatternSettings): string {
  return getPatternName(t, { kind: 'vibration', id: rule.vibrationPatternId }, settings);
}

function describeAction(
  t: TFunction,
  channel: Channel,
  rule: RoutingRule,
  settings: PatternSettings,
): string {
  if (channel === 'flash') {
    return isBlinkPresetId(rule.blinkPatternId)
      ? t(`patterns.blinkPresets.${rule.blinkPatternId}.phrase`)
      : t('patterns.phrases.ownBlink', { name: getBlinkName(t, rule, settings) });
  }
  if (rule.followsBlinkRhythm) {
    const isRhythmNamed = listEnabledChannels(rule)[0] !== channel;
    return isRhythmNamed
      ? t(`patterns.phrases.inTime.${channel}`)
      : t(`patterns.phrases.inRhythmOf.${channel}`, { name: getBlinkName(t, rule, settings) });
  }
  if (channel === 'vibration') {
    return isVibrationPresetId(rule.vibrationPatternId)
      ? t(`patterns.vibrationPresets.${rule.vibrationPatternId}.phrase`)
      : t('patterns.phrases.ownVibration', { name: getVibrationName(t, rule, settings) });
  }
  const { beeps } = getTone(rule.toneId, settings);
  const countKey = SPELLED_COUNT_KEYS[beeps - 1];
  return countKey
    ? t(`patterns.phrases.fewBeeps.${countKey}`)
    : t('patterns.phrases.manyBeeps', { beeps });
}

/** A verb phrase for each channel that is on: ["flash twice", "vibrate like a heartbeat"]. */
export function describeSignature(
  t: TFunction,
  rule: RoutingRule,
  settings: PatternSettings,
): string[] {
  return listEnabledChannels(rule).map((channel) => describeAction(t, channel, rule, settings));
}

/** The current value of a channel's row: "Double blink", "Heartbeat, 80%", "Mid, 3 beeps". */
export function describeChannelChoice(
  t: TFunction,
  channel: Channel,
  rule: RoutingRule,
  settings: PatternSettings,
): string {
  if (channel === 'flash') return getBlinkName(t, rule, settings);
  if (channel === 'sound') {
    const tone = getTone(rule.toneId, settings);
    const name = t(`hearing.bands.${resolveBand(tone, settings.hearingProfile)}`);
    if (rule.followsBlinkRhythm) return name;
    const detail = t('patterns.pulses.sound', { count: tone.beeps });
    return t('patterns.signature.detail', { name, detail });
  }
  const name = rule.followsBlinkRhythm
    ? t('patterns.signature.followsBlink')
    : getVibrationName(t, rule, settings);
  const { intensity } = getVibrationRhythm(rule.vibrationPatternId, settings);
  if (intensity === 1) return name;
  const detail = formatQuantity(Math.round(intensity * 100), '%');
  return t('patterns.signature.detail', { name, detail });
}
