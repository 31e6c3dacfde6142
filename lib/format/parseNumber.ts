const NUMBER_WITH_SUFFIX = /^([+-]?) ?([\d., ]*\d[.,]?)(\D*)$/;
const THOUSANDS_WITH_SPACES = /^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/;
const THOUSANDS_WITH_COMMAS = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;

const MILLISECONDS_BY_UNIT = new Map([
  ...['ms', 'msec', 'millisecond', 'milliseconds'].map((unit) => [unit, 1] as const),
  ...['s', 'sec', 'secs', 'second', 'seconds'].map((unit) => [unit, 1000] as const),
  ...['min', 'mins', 'minute', 'minutes'].map((unit) => [unit, 60000] as const),
]);

function normalizeInput(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim().replace(/\s+/g, ' ').replace(/[−–]/g, '-');
}

function normalizeUnit(unit: string): string {
  return unit.toLowerCase().replaceAll(' ', '');
}

/** NaN if a space in `digits` does not group thousands. */
function parseDigits(digits: string): number {
  if (THOUSANDS_WITH_COMMAS.test(digits)) return Number(digits.replaceAll(',', ''));
  const ungroupedDigits = THOUSANDS_WITH_SPACES.test(digits) ? digits.replaceAll(' ', '') : digits;
  return Number(ungroupedDigits.replace(',', '.'));
}

function convertToUnit(value: number, suffix: string, unit: string): number | null {
  const suffixMs = MILLISECONDS_BY_UNIT.get(suffix);
  const unitMs = MILLISECONDS_BY_UNIT.get(unit);
  if (suffixMs !== undefined && unitMs !== undefined) {
    // Binary floating point makes 1.1 * 1000 slightly more than 1100.
    return Number(((value * suffixMs) / unitMs).toFixed(6));
  }
  return unit.startsWith(suffix) ? value : null;
}

/**
 * Parses a typed number in `unit`, or returns null. Accepts a decimal comma, thousands grouped by
 * commas or spaces, and a unit suffix. Another time unit is converted: "1,5 s" is 1500 in "ms".
 */
export function parseNumber(text: string, unit = ''): number | null {
  const [, sign, digits, suffix = ''] = NUMBER_WITH_SUFFIX.exec(normalizeInput(text)) ?? [];
  if (digits === undefined) return null;
  const magnitude = parseDigits(digits);
  if (!Number.isFinite(magnitude)) return null;
  const value = sign === '-' ? -magnitude : magnitude;
  return convertToUnit(value, normalizeUnit(suffix), normalizeUnit(unit));
}
