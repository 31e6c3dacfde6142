/** Combining accents, variation selectors (which follow many emoji) and format characters. */
const IGNORED_CHARACTERS = /[\p{Cf}\u0300-\u036f\ufe00-\ufe0f]/gu;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const NON_ASCII = /[^\n\x20-\x7e]/;

/** Letters with two lower-case forms (Greek sigma, Turkish i), and typographic apostrophes. */
const EQUIVALENTS: Record<string, string> = { ς: 'σ', ı: 'i', '’': "'", '‘': "'" };
const HAS_EQUIVALENT = /[ςı’‘]/g;

function foldUnicode(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(HAS_EQUIVALENT, (character) => EQUIVALENTS[character] ?? character);
}

/** The form in which keywords, notification text and search terms are compared. */
export function normalizeText(text: string): string {
  const folded = NON_ASCII.test(text) ? foldUnicode(text) : text.toLowerCase();
  return folded.replace(IRREGULAR_WHITESPACE, ' ').trim();
}
