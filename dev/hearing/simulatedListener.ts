import { BAND_FREQUENCIES_HZ, BANDS } from '@/lib/hearing/bands';
import { findBestBand, findThreshold } from '@/lib/hearing/bestBand';
import {
  getPresentation,
  INITIAL_CALIBRATION,
  listCalibrationThresholds,
  recordAnswer,
  type Calibration,
} from '@/lib/hearing/calibration';
import { EARS, type Threshold } from '@/lib/hearing/schema';
import type { Listener } from './audiogramCsv';

export interface Evaluation {
  id: string;
  audiogramBestHz: number | null;
  calibrationBestHz: number | null;
  presentationCount: number;
}

/** The lower of the two ears' thresholds. A blank 8000 Hz cell takes the 4000 Hz value. */
function getAudibleLevel(thresholds: Threshold[], hz: number): number {
  const levels = EARS.map((ear) => {
    const substitute = hz === 8000 ? findThreshold(thresholds, ear, 4000) : undefined;
    const level = (findThreshold(thresholds, ear, hz) ?? substitute)?.dbHL;
    return typeof level === 'number' ? level : Infinity;
  });
  return Math.min(...levels);
}

function runCalibration(thresholds: Threshold[]): Calibration {
  let calibration = INITIAL_CALIBRATION;
  let presentation = getPresentation(calibration);
  while (presentation) {
    const isHeard = presentation.levelDb >= getAudibleLevel(thresholds, presentation.hz);
    calibration = recordAnswer(calibration, isHeard);
    presentation = getPresentation(calibration);
  }
  return calibration;
}

function findBestFrequency(thresholds: Threshold[]): number | null {
  const band = findBestBand(thresholds);
  return band && BAND_FREQUENCIES_HZ[band];
}

export function evaluateListener({ id, thresholds }: Listener): Evaluation {
  const calibration = runCalibration(thresholds);
  return {
    id,
    audiogramBestHz: findBestFrequency(thresholds),
    calibrationBestHz: findBestFrequency(listCalibrationThresholds(calibration)),
    presentationCount: calibration.presentationCount,
  };
}

/** How much louder the listener needs `hz` than their best band. Infinite when `hz` is null. */
export function getBandError(thresholds: Threshold[], hz: number | null): number {
  if (hz === null) return Infinity;
  const levels = BANDS.map((band) => getAudibleLevel(thresholds, BAND_FREQUENCIES_HZ[band]));
  return getAudibleLevel(thresholds, hz) - Math.min(...levels);
}
