import { BAND_FREQUENCIES_HZ, type Band } from '@/lib/hearing/bands';
import type { HearingProfile } from '@/lib/hearing/schema';
import { buildSoundPattern } from './channelBuilders';
import type { ChannelPattern } from './channelPattern';
import { DEFAULT_TONE } from './presets';
import type { Tone, ToneOptions } from './schema';
import { renderAlertWav } from './synthesizer';
import type { ToneCycle } from './toneKey';

const BEEP_GAP_MS = 200;
const MAX_PREVIEW_BEEP_COUNT = 3;

export type BandChoice = Pick<ToneOptions, 'band' | 'followsBestBand'>;

export const BEST_BAND_CHOICE: BandChoice = { band: DEFAULT_TONE.band, followsBestBand: true };

function formatToneId({ band, beepMs, beeps, followsBestBand }: ToneOptions): string {
  return `tone-${band}-${beepMs}-${beeps}-${followsBestBand ? 'best' : 'fixed'}`;
}

/**
 * The id derives from the options, so a stored tone never changes: routing rules can share one,
 * and editing a rule's tone cannot affect another rule.
 */
export function createTone(options: ToneOptions): Tone {
  const id = formatToneId(options);
  if (id === formatToneId(DEFAULT_TONE)) return DEFAULT_TONE;
  const { band, beepMs, beeps, followsBestBand } = options;
  return { id, band, frequencyHz: BAND_FREQUENCIES_HZ[band], beepMs, beeps, followsBestBand };
}

export function resolveBand(tone: BandChoice, profile: HearingProfile | null): Band {
  return tone.followsBestBand ? (profile?.bestBand ?? tone.band) : tone.band;
}

function createBeepCycle(band: Band, beepMs: number): ToneCycle {
  return { frequencyHz: BAND_FREQUENCIES_HZ[band], onMs: beepMs, offMs: BEEP_GAP_MS };
}

export function buildTonePattern(
  tone: ToneOptions,
  profile: HearingProfile | null,
): ChannelPattern {
  const cycle = createBeepCycle(resolveBand(tone, profile), tone.beepMs);
  return buildSoundPattern(cycle, tone.beeps * (cycle.onMs + cycle.offMs));
}

export function renderBandPreview(
  band: Band,
  { beepMs, beeps }: ToneOptions = DEFAULT_TONE,
): Uint8Array {
  return renderAlertWav(createBeepCycle(band, beepMs), Math.min(beeps, MAX_PREVIEW_BEEP_COUNT));
}
