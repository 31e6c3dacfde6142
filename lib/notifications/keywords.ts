import type { AppRule } from '@/lib/routing/schema';
import { MAX_KEYWORD_COUNT, MAX_KEYWORD_LENGTH } from '@/lib/settings/fieldSchemas';
import { normalizeText } from './normalizeText';

export const KEYWORD_KINDS = ['keywords', 'criticalKeywords', 'muteKeywords'] as const;
export type KeywordKind = (typeof KEYWORD_KINDS)[number];
export type KeywordLists = Pick<AppRule, KeywordKind>;

export type KeywordProblem = 'blank' | 'duplicate' | 'tooLong' | 'tooMany';

const UNSPACED_SCRIPTS =
  '[\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}ー\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}\\p{sc=Myanmar}\\p{sc=Tibetan}]';
/** A word of a script that is written with spaces. */
const WORD = new RegExp(
  `(?!${UNSPACED_SCRIPTS})[\\p{L}\\p{N}](?:(?!${UNSPACED_SCRIPTS})[\\p{L}\\p{N}\\p{Mn}\\p{Mc}])*`,
  'gu',
);

/**
 * Puts a tab, which normalised text never holds, before each word. A substring search then finds
 * a keyword only at the start of a word, unless it starts with a symbol or an unspaced script.
 */
function markWordStarts(normalizedText: string): string {
  return normalizedText.replace(WORD, '\t$&');
}

const normalizedKeywordsByList = new WeakMap<string[], string[]>();

function getNormalizedKeywords(keywords: string[]): string[] {
  let normalizedKeywords = normalizedKeywordsByList.get(keywords);
  if (!normalizedKeywords) {
    normalizedKeywords = keywords.map(normalizeText);
    normalizedKeywordsByList.set(keywords, normalizedKeywords);
  }
  return normalizedKeywords;
}

/** Marking words is the slow step, so it waits until a keyword occurs in the text at all. */
function createKeywordFinder(texts: string[]): (normalizedKeyword: string) => boolean {
  const searchText = texts.filter(Boolean).map(normalizeText).join('\n');
  let markedText: string | undefined;
  return (keyword) => {
    if (keyword === '' || !searchText.includes(keyword)) return false;
    markedText ??= markWordStarts(searchText);
    return markedText.includes(markWordStarts(keyword));
  };
}

export function listKeywords(lists: KeywordLists): string[] {
  return [...lists.keywords, ...lists.criticalKeywords, ...lists.muteKeywords];
}

/** The keywords of each kind that occur in one of `texts`, as the user typed them. */
export function matchKeywords(lists: KeywordLists, texts: string[]): KeywordLists {
  const hasKeywords = KEYWORD_KINDS.some((kind) => lists[kind].length > 0);
  const isFound = createKeywordFinder(hasKeywords ? texts : []);

  function filterFound(keywords: string[]): string[] {
    const normalizedKeywords = getNormalizedKeywords(keywords);
    return keywords.filter((_keyword, index) => isFound(normalizedKeywords[index] ?? ''));
  }

  return {
    keywords: filterFound(lists.keywords),
    criticalKeywords: filterFound(lists.criticalKeywords),
    muteKeywords: filterFound(lists.muteKeywords),
  };
}

export function isMutedByKeywords(matches: KeywordLists): boolean {
  return (
    matches.muteKeywords.length > 0 &&
    matches.keywords.length === 0 &&
    matches.criticalKeywords.length === 0
  );
}

export function validateKeyword(
  input: string,
  existingKeywords: readonly string[],
): { keyword: string } | { problem: KeywordProblem } {
  const keyword = input.trim().replace(/\s+/g, ' ');
  if (keyword.length > MAX_KEYWORD_LENGTH) return { problem: 'tooLong' };
  const normalized = normalizeText(keyword);
  if (normalized === '') return { problem: 'blank' };
  if (existingKeywords.some((existing) => normalizeText(existing) === normalized)) {
    return { problem: 'duplicate' };
  }
  if (existingKeywords.length >= MAX_KEYWORD_COUNT) return { problem: 'tooMany' };
  return { keyword };
}
