import { isMutedByKeywords, matchKeywords, validateKeyword } from '@/lib/notifications/keywords';

function createLists(overrides = {}) {
  return { keywords: [], criticalKeywords: [], muteKeywords: [], ...overrides };
}

function isMatch(keyword, ...texts) {
  return matchKeywords(createLists({ keywords: [keyword] }), texts).keywords.length === 1;
}

describe('matchKeywords', () => {
  test.each([
    ['urgent', 'Call me URGENTLY'],
    ['Café', 'meet at the cafe'],
    ['code  red', 'Code\nred'],
    ['urgent', '⚠️urgent'],
    ['urgent', '_urgent_'],
    ['urgent', '今日urgent'],
    ['urgent', 'ＵＲＧＥＮＴ'],
    ['❤️', 'love❤'],
    ['#ward4', 'see#ward4'],
    ['срочно', 'Очень СРОЧНО'],
    ['ΣΕΙΣ', 'σεισμός'],
    ['ด่วน', 'เรื่องด่วนมาก'],
    ['긴급', '아주 긴급한 일'],
    ['عاجل', 'خبر عاجل'],
    ['istanbul', 'İstanbul'],
    ['yangın', 'YANGIN'],
    ["can't", 'I can’t breathe'],
  ])('finds "%s" in "%s"', (keyword, text) => {
    expect(isMatch(keyword, text)).toBe(true);
  });

  test.each([
    ['ice', 'nice'],
    ['911', '0911'],
    ['a.c', 'abc'],
    ['рочно', 'срочно'],
    ['म', 'काम'],
    ['code red', 'code bred'],
    ['\u200e', 'any text'],
  ])('does not find "%s" in "%s"', (keyword, text) => {
    expect(isMatch(keyword, text)).toBe(false);
  });

  test('finds a word start that follows a match inside a word', () => {
    expect(isMatch('ice', 'nice ice')).toBe(true);
  });

  test('does not match across two texts', () => {
    expect(isMatch('code red', 'code', 'red')).toBe(false);
  });

  test('reports each match under its kind, as it was typed', () => {
    const lists = {
      keywords: ['Rota', 'pay'],
      criticalKeywords: ['FIRE'],
      muteKeywords: ['liked'],
    };

    expect(matchKeywords(lists, ['fire rota'])).toEqual({
      keywords: ['Rota'],
      criticalKeywords: ['FIRE'],
      muteKeywords: [],
    });
  });
});

describe('isMutedByKeywords', () => {
  test('mutes when only a mute keyword matches', () => {
    expect(isMutedByKeywords(createLists({ muteKeywords: ['liked'] }))).toBe(true);
  });

  test.each(['keywords', 'criticalKeywords'])(
    'does not mute when one of %s matches too',
    (kind) => {
      const matches = createLists({ muteKeywords: ['liked'], [kind]: ['fire'] });

      expect(isMutedByKeywords(matches)).toBe(false);
    },
  );
});

describe('validateKeyword', () => {
  test('trims and collapses whitespace', () => {
    expect(validateKeyword('  Code \n red ', [])).toEqual({ keyword: 'Code red' });
  });

  test('accepts 100 characters', () => {
    expect(validateKeyword('a'.repeat(100), [])).toEqual({ keyword: 'a'.repeat(100) });
  });

  test.each([
    ['blank', ' \u200b ', []],
    ['duplicate', 'CAFE', ['café']],
    ['tooLong', 'a'.repeat(101), []],
    ['tooMany', 'new', Array.from({ length: 200 }, (_item, index) => `word${index}`)],
  ])('reports %s', (problem, input, existingKeywords) => {
    expect(validateKeyword(input, existingKeywords)).toEqual({ problem });
  });
});
