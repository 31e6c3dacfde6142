import type { Range } from '@/lib/settings/fieldSchemas';
import { parseQuantity } from './parseQuantity';

export type FieldUnit = 'milliseconds' | 'seconds' | 'times' | 'percent' | 'none';

/** Values are integers. A field in seconds holds milliseconds. */
export interface NumericField {
  range: Range;
  /** The slider's step. A typed value can be any integer in the range. */
  step: number;
  unit: FieldUnit;
}

export interface FieldReading {
  /** The nearest value in the range, so that a preview has something to draw while typing. */
  value: number;
  isValid: boolean;
}

const TIME_FACTORS = { ms: 1, s: 1000, sec: 1000, secs: 1000, second: 1000, seconds: 1000 };

/** What each typed unit multiplies the number by. The empty unit is the field's own. */
const UNIT_FACTORS: Record<FieldUnit, Map<string, number>> = {
  milliseconds: new Map(Object.entries({ ...TIME_FACTORS, '': 1 })),
  seconds: new Map(Object.entries({ ...TIME_FACTORS, '': 1000 })),
  times: new Map(Object.entries({ '': 1, x: 1, '×': 1, time: 1, times: 1 })),
  percent: new Map(Object.entries({ '': 1, '%': 1 })),
  none: new Map([['', 1]]),
};

/** "1,500", "1.500" and "1 500" with no unit or with ms. As decimals they would be out of range. */
const GROUPED_MILLISECONDS_PATTERN = /^\s*([1-9]\d?)[,.\s](\d{3})\s*(ms)?\s*$/i;

function removeDigitGrouping(text: string, unit: FieldUnit): string {
  const [, thousands, remainder, typedUnit] = GROUPED_MILLISECONDS_PATTERN.exec(text) ?? [];
  const isMilliseconds = typedUnit !== undefined || unit === 'milliseconds';
  return thousands && isMilliseconds ? `${thousands}${remainder} ms` : text;
}

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function readField(text: string, { range, unit }: NumericField): FieldReading {
  const quantity = parseQuantity(removeDigitGrouping(text, unit));
  const factor = quantity && UNIT_FACTORS[unit].get(quantity.unit);
  if (!quantity || !factor) return { value: range.min, isValid: false };
  // Rounding to six places removes binary error: 1.1 * 1000 is 1100.0000000000002.
  const typedValue = Number((quantity.value * factor).toFixed(6));
  const value = clampToRange(Math.round(typedValue), range);
  return { value, isValid: value === typedValue };
}

export function formatFieldValue(value: number, { unit }: NumericField): string {
  return String(unit === 'seconds' ? value / 1000 : value);
}
