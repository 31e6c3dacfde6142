export interface Quantity {
  value: number;
  /** In lower case and without spaces. Empty when the text has no unit. */
  unit: string;
}

const QUANTITY_PATTERN = /^([+-]?) ?(\d+[.,]?\d*|[.,]\d+) ?([a-z×% ]*)$/;
const DASH_PATTERN = /[\u2010-\u2014\u2212]/g;

/** Reads a number as people type it: "35", " 35 dB ", "37,5", "−5". Null for anything else. */
export function parseQuantity(text: string): Quantity | null {
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(DASH_PATTERN, '-')
    .replace(/\s+/g, ' ')
    .trim();
  const match = QUANTITY_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, sign, digits = '', unit = ''] = match;
  const magnitude = Number(digits.replace(',', '.'));
  return { value: sign === '-' ? 0 - magnitude : magnitude, unit: unit.replaceAll(' ', '') };
}
