/** Combining accents, variation selectors (which follow many emoji) and format characters. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\ufe00-\ufe0f]|\p{Cf}/gu;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const NON_ASCII = /[^\n\x20-\x7e]/;

/** The form in which keywords, notification text and search terms are compared. */
export function normalizeText(text: string): string {
  // Lower-casing makes a Greek sigma depend on its position, which would break prefix matching.
  const folded = NON_ASCII.test(text)
    ? text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '').replaceAll('ς', 'σ')
    : text.toLowerCase();
  return folded.replace(IRREGULAR_WHITESPACE, ' ').trim();
}
