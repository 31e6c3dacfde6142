import { findThreshold } from './bestBand';
import { parseThreshold } from './parseThreshold';
import {
  EARS,
  TEST_FREQUENCIES_HZ,
  type Ear,
  type TestFrequencyHz,
  type Threshold,
} from './schema';

export const NO_RESPONSE_TEXT = 'NR';

export interface AudiogramCell {
  ear: Ear;
  hz: TestFrequencyHz;
  /** As typed. */
  text: string;
}

/** The right ear's six cells, then the left ear's. */
export function createAudiogramCells(thresholds: Threshold[]): AudiogramCell[] {
  return EARS.flatMap((ear) =>
    TEST_FREQUENCIES_HZ.map((hz) => {
      const dbHL = findThreshold(thresholds, ear, hz)?.dbHL ?? '';
      return { ear, hz, text: dbHL === 'noResponse' ? NO_RESPONSE_TEXT : String(dbHL) };
    }),
  );
}

export function readAudiogramCells(cells: AudiogramCell[]): {
  thresholds: Threshold[];
  invalidCells: AudiogramCell[];
} {
  const thresholds: Threshold[] = [];
  const invalidCells: AudiogramCell[] = [];
  for (const cell of cells) {
    const parsed = parseThreshold(cell.text);
    if ('problem' in parsed) invalidCells.push(cell);
    else if (parsed.dbHL !== null)
      thresholds.push({ ear: cell.ear, hz: cell.hz, dbHL: parsed.dbHL });
  }
  return { thresholds, invalidCells };
}
