import { renderPureWav } from '@/lib/patterns/synthesizer';
import { EARS, TEST_FREQUENCIES_HZ, type TestFrequencyHz, type Threshold } from './schema';

/** Levels are relative to the phone's volume. They are not dB HL. */
export const CALIBRATION_LEVELS_DB = { min: 5, max: 80, step: 5 } as const;

/** Three pulses are easier to tell from tinnitus than a steady tone. */
const PULSE = { onMs: 280, offMs: 170, count: 3 };

export interface Presentation {
  hz: TestFrequencyHz;
  levelDb: number;
}

/** For setting the volume before the first presentation. */
export const SAMPLE_PRESENTATION: Presentation = { hz: 1000, levelDb: 65 };

/**
 * Each frequency is a bisection of the 16 levels: quieter after "heard", louder only after
 * "not heard". That takes four or five presentations, so six frequencies take at most 30.
 */
export interface Calibration {
  /** The results of the finished frequencies, in the order of `TEST_FREQUENCIES_HZ`. */
  results: { hz: TestFrequencyHz; dbHL: Threshold['dbHL'] }[];
  /** The current frequency's bounds. Each starts one step outside the range. */
  loudestMissedDb: number;
  quietestHeardDb: number;
  presentationCount: number;
}

const INITIAL_BOUNDS = {
  loudestMissedDb: CALIBRATION_LEVELS_DB.min - CALIBRATION_LEVELS_DB.step,
  quietestHeardDb: CALIBRATION_LEVELS_DB.max + CALIBRATION_LEVELS_DB.step,
};

export const INITIAL_CALIBRATION: Calibration = {
  results: [],
  presentationCount: 0,
  ...INITIAL_BOUNDS,
};

/** The tone to play next, or null when the calibration is finished. */
export function getPresentation(calibration: Calibration): Presentation | null {
  const hz = TEST_FREQUENCIES_HZ[calibration.results.length];
  if (hz === undefined) return null;
  const { step } = CALIBRATION_LEVELS_DB;
  const midpointDb = (calibration.loudestMissedDb + calibration.quietestHeardDb) / 2;
  return { hz, levelDb: Math.floor(midpointDb / step) * step };
}

export function recordAnswer(calibration: Calibration, isHeard: boolean): Calibration {
  const presentation = getPresentation(calibration);
  if (!presentation) return calibration;
  const next: Calibration = {
    results: calibration.results,
    loudestMissedDb: isHeard ? calibration.loudestMissedDb : presentation.levelDb,
    quietestHeardDb: isHeard ? presentation.levelDb : calibration.quietestHeardDb,
    presentationCount: calibration.presentationCount + 1,
  };
  if (next.quietestHeardDb - next.loudestMissedDb > CALIBRATION_LEVELS_DB.step) return next;
  const dbHL =
    next.quietestHeardDb > CALIBRATION_LEVELS_DB.max ? 'noResponse' : next.quietestHeardDb;
  return { ...next, ...INITIAL_BOUNDS, results: [...next.results, { hz: presentation.hz, dbHL }] };
}

/** Both ears listen to the speaker together, so both get the same levels. */
export function listCalibrationThresholds({ results }: Calibration): Threshold[] {
  return EARS.flatMap((ear) => results.map((result) => ({ ear, ...result })));
}

export function renderPresentationWav({ hz, levelDb }: Presentation): Uint8Array {
  const cycle = { frequencyHz: hz, onMs: PULSE.onMs, offMs: PULSE.offMs };
  return renderPureWav(cycle, PULSE.count, CALIBRATION_LEVELS_DB.max - levelDb);
}
