import { parseNumber } from '@/lib/format/parseNumber';
import { THRESHOLD_RANGE, type Threshold } from './schema';

type ThresholdProblem = 'notANumber' | 'outOfRange';
/** `dbHL` is null for a blank cell. */
type ParsedThreshold = { dbHL: Threshold['dbHL'] | null } | { problem: ThresholdProblem };

const NO_RESPONSE_PATTERN = /^(nr|n\/r|no\s*response)$/i;

export function parseThreshold(text: string): ParsedThreshold {
  const trimmedText = text.trim();
  if (trimmedText === '') return { dbHL: null };
  if (NO_RESPONSE_PATTERN.test(trimmedText)) return { dbHL: 'noResponse' };
  const value = parseNumber(trimmedText, 'dB HL');
  if (value === null) return { problem: 'notANumber' };
  if (value < THRESHOLD_RANGE.min || value > THRESHOLD_RANGE.max) return { problem: 'outOfRange' };
  return { dbHL: value };
}
