import { parseQuantity } from '@/lib/patterns/parseQuantity';
import { THRESHOLD_RANGE, type Threshold } from './schema';

type ThresholdProblem = 'notANumber' | 'outOfRange';
/** `dbHL` is null for a blank cell. */
type ParsedThreshold = { dbHL: Threshold['dbHL'] | null } | { problem: ThresholdProblem };

const NO_RESPONSE_PATTERN = /^(nr|n\/r|no\s*response)$/i;
const LEVEL_UNITS = ['', 'db', 'dbhl', 'hl'];

export function parseThreshold(text: string): ParsedThreshold {
  const trimmedText = text.trim();
  if (trimmedText === '') return { dbHL: null };
  if (NO_RESPONSE_PATTERN.test(trimmedText)) return { dbHL: 'noResponse' };
  const quantity = parseQuantity(trimmedText);
  if (!quantity || !LEVEL_UNITS.includes(quantity.unit)) return { problem: 'notANumber' };
  const { value } = quantity;
  if (value < THRESHOLD_RANGE.min || value > THRESHOLD_RANGE.max) return { problem: 'outOfRange' };
  return { dbHL: value };
}
