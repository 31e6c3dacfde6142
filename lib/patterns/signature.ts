import { BAND_FREQUENCIES_HZ } from '@/lib/hearing/bands';
import type { RoutingRule } from '@/lib/routing/schema';
import {
  buildFlashPattern,
  buildSoundPattern,
  buildVibrationPattern,
  getBlinkDuration,
} from './channelBuilders';
import { CHANNELS, type Channel, type ChannelPattern } from './channelPattern';
import { getBlinkTiming, getTone, getVibrationRhythm, type PatternSettings } from './lookup';
import { buildTonePattern, resolveBand } from './tone';

/** The routing rule's switch for each channel. */
export const CHANNEL_SWITCHES = {
  flash: 'flashOn',
  vibration: 'vibrateOn',
  sound: 'soundOn',
} as const satisfies Record<Channel, keyof RoutingRule>;

function buildRuleFlash(rule: RoutingRule, settings: PatternSettings): ChannelPattern {
  return buildFlashPattern(getBlinkTiming(rule.blinkPatternId, settings));
}

function buildRuleVibration(rule: RoutingRule, settings: PatternSettings): ChannelPattern {
  const rhythm = getVibrationRhythm(rule.vibrationPatternId, settings);
  if (!rule.followsBlinkRhythm) return buildVibrationPattern(rhythm);
  const { segments, durationMs } = buildRuleFlash(rule, settings);
  return buildVibrationPattern({ segments, intensity: rhythm.intensity }, durationMs);
}

function buildRuleSound(rule: RoutingRule, settings: PatternSettings): ChannelPattern {
  const tone = getTone(rule.toneId, settings);
  if (!rule.followsBlinkRhythm) return buildTonePattern(tone, settings.hearingProfile);
  const frequencyHz = BAND_FREQUENCIES_HZ[resolveBand(tone, settings.hearingProfile)];
  const timing = getBlinkTiming(rule.blinkPatternId, settings);
  const cycle = { frequencyHz, onMs: timing.onMs, offMs: timing.offMs };
  return buildSoundPattern(cycle, getBlinkDuration(timing));
}

const CHANNEL_BUILDERS = {
  flash: buildRuleFlash,
  vibration: buildRuleVibration,
  sound: buildRuleSound,
};

/** What the channel plays for this rule, whether or not it is switched on. */
export function buildChannelPattern(
  channel: Channel,
  rule: RoutingRule,
  settings: PatternSettings,
): ChannelPattern {
  return CHANNEL_BUILDERS[channel](rule, settings);
}

export function listEnabledChannels(rule: RoutingRule): Channel[] {
  return CHANNELS.filter((channel) => rule[CHANNEL_SWITCHES[channel]]);
}

export function buildSignature(rule: RoutingRule, settings: PatternSettings): ChannelPattern[] {
  return listEnabledChannels(rule).map((channel) => buildChannelPattern(channel, rule, settings));
}
