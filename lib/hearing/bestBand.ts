import { BAND_FREQUENCIES_HZ, type Band } from './bands';
import {
  EARS,
  TEST_FREQUENCIES_HZ,
  THRESHOLD_RANGE,
  type Ear,
  type HearingProfile,
  type Threshold,
} from './schema';

/** The order that resolves ties. 250 Hz is last because phone speakers are weak at the bottom. */
const BAND_PREFERENCE: Band[] = ['mid', 'midHigh', 'midLow', 'high', 'low'];
const MEAN_FREQUENCIES_HZ = [500, 1000, 2000, 4000];
/** "No response" enters an ear's mean as one step beyond the loudest level. */
const NO_RESPONSE_LEVEL_DB = THRESHOLD_RANGE.max + 5;

/** A model of how much weaker a phone speaker is in each band. */
const SPEAKER_LOSS_DB: Record<Band, number> = { low: 25, midLow: 8, mid: 3, midHigh: 0, high: -5 };
const SPEAKER_MARGIN_DB = 10;

interface BandLevel {
  band: Band;
  levelDb: number;
}

export function findThreshold(
  thresholds: Threshold[],
  ear: Ear,
  hz: number,
): Threshold | undefined {
  return thresholds.find((threshold) => threshold.ear === ear && threshold.hz === hz);
}

/** In ascending order of frequency. */
export function listEarThresholds(thresholds: Threshold[], ear: Ear): Threshold[] {
  return TEST_FREQUENCIES_HZ.flatMap((hz) => findThreshold(thresholds, ear, hz) ?? []);
}

/** The bands in which the ear has a numeric threshold, in the order of preference. */
function listBandLevels(thresholds: Threshold[], ear: Ear): BandLevel[] {
  return BAND_PREFERENCE.flatMap((band) => {
    const levelDb = findThreshold(thresholds, ear, BAND_FREQUENCIES_HZ[band])?.dbHL;
    return typeof levelDb === 'number' ? [{ band, levelDb }] : [];
  });
}

function findLowestLevel(levels: BandLevel[]): BandLevel | undefined {
  const lowestDb = Math.min(...levels.map(({ levelDb }) => levelDb));
  return levels.find(({ levelDb }) => levelDb === lowestDb);
}

function getMeanLevel(thresholds: Threshold[], ear: Ear): number {
  const levels = thresholds
    .filter((threshold) => threshold.ear === ear && MEAN_FREQUENCIES_HZ.includes(threshold.hz))
    .map(({ dbHL }) => (dbHL === 'noResponse' ? NO_RESPONSE_LEVEL_DB : dbHL));
  if (levels.length === 0) return NO_RESPONSE_LEVEL_DB;
  return levels.reduce((sum, level) => sum + level, 0) / levels.length;
}

/**
 * The ear with the lower mean over 500 to 4000 Hz; at equal means, the one with the better band.
 * An ear with no numeric threshold in any band is not a candidate.
 */
export function findBetterEar(thresholds: Threshold[]): Ear | null {
  const candidates = EARS.flatMap((ear) => {
    const lowest = findLowestLevel(listBandLevels(thresholds, ear));
    return lowest ? [{ ear, meanDb: getMeanLevel(thresholds, ear), ...lowest }] : [];
  });
  candidates.sort(
    (first, second) =>
      first.meanDb - second.meanDb ||
      first.levelDb - second.levelDb ||
      BAND_PREFERENCE.indexOf(first.band) - BAND_PREFERENCE.indexOf(second.band),
  );
  return candidates[0]?.ear ?? null;
}

function listBetterEarLevels(thresholds: Threshold[]): BandLevel[] {
  const betterEar = findBetterEar(thresholds);
  return betterEar ? listBandLevels(thresholds, betterEar) : [];
}

export function findBestBand(thresholds: Threshold[]): Band | null {
  return findLowestLevel(listBetterEarLevels(thresholds))?.band ?? null;
}

/**
 * The band that clearly beats the best band once the speaker is modelled, if there is one.
 * A calibration is heard through the speaker, so its best band includes that loss already.
 */
export function findSpeakerBand(profile: HearingProfile | null): Band | null {
  if (profile?.source !== 'audiogram') return null;
  const levels = listBetterEarLevels(profile.thresholds).map(({ band, levelDb }) => ({
    band,
    levelDb: levelDb + SPEAKER_LOSS_DB[band],
  }));
  const best = levels.find(({ band }) => band === profile.bestBand);
  const clearest = findLowestLevel(levels);
  if (!best || !clearest) return null;
  return best.levelDb - clearest.levelDb >= SPEAKER_MARGIN_DB ? clearest.band : null;
}

export function createHearingProfile(fields: Omit<HearingProfile, 'bestBand'>): HearingProfile {
  return { ...fields, bestBand: findBestBand(fields.thresholds) };
}
