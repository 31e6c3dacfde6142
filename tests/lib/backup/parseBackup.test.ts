import * as fc from 'fast-check';
import { formatBackup } from '@/lib/backup/backupFile';
import { parseBackup } from '@/lib/backup/parseBackup';
import { FULL_SETTINGS } from '@/tests/support/storageFixtures';

const EXPORTED_AT = Date.parse('2027-03-01T11:00:00Z');
const TEXT = formatBackup(FULL_SETTINGS, '1.0.0', EXPORTED_AT);

/** Sets the value at a location such as `settings.appRules[0].id`. Undefined removes it. */
function editFile(location: string, value: unknown) {
  const file = JSON.parse(TEXT);
  const keys = location.match(/\w+/g)!;
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], file);
  parent[keys.at(-1)!] = value;
  return JSON.stringify(file);
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['unchanged', TEXT],
  ['with a byte order mark', `\uFEFF${TEXT}`],
  ['with CRLF line endings', TEXT.replaceAll('\n', '\r\n')],
  ['with another key order and tabs', JSON.stringify(JSON.parse(TEXT), reverseKeys, '\t')],
  ['on one line', JSON.stringify(JSON.parse(TEXT))],
  ['with an unknown field', editFile('settings.note', 'Mum’s phone')],
  [
    'with reordered weekdays',
    editFile('settings.quietHours', FULL_SETTINGS.quietHours.toReversed()),
  ],
])('a file saved %s gives the exported settings', (_name, text) => {
  expect(parseBackup(text)).toEqual({
    backup: { settings: FULL_SETTINGS, exportedAt: EXPORTED_AT },
  });
});

test.each([
  ['an empty file', 'empty', ' \n'],
  ['other text', 'foreign', 'name,phone\nAda,123'],
  ['another app’s JSON', 'foreign', '{"settings":{}}'],
  ['an export with a comment added', 'malformed', `// Mum’s phone\n${TEXT}`],
  ['a JSON array', 'foreign', '[]'],
  ['a newer format', 'newerFormat', '{"format":"beckon-settings","formatVersion":2}'],
])('%s is refused as %s', (_name, cause, text) => {
  expect(parseBackup(text)).toEqual({ refusal: { cause } });
});

test('a file truncated at any length is refused as malformed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: TEXT.length - 2 }), (length) => {
      expect(parseBackup(TEXT.slice(0, length))).toEqual({ refusal: { cause: 'malformed' } });
    }),
    { seed: 1 },
  );
});

test.each<[string, unknown, object]>([
  ['settings.blinkPatterns[0].onMs', 20, { type: 'belowMinimum', limit: 50 }],
  [
    'settings.vibrationPatterns[0].segments[0].amplitude',
    300,
    { type: 'aboveMaximum', limit: 255 },
  ],
  ['settings.appRules[1].isCritical', 'yes', { type: 'wrongType', expected: 'boolean' }],
  ['settings.appRules[1].label', undefined, { type: 'missing' }],
  ['settings.contexts[1].name', 'x'.repeat(41), { type: 'tooLong', limit: 40 }],
  ['settings.quietHours', [], { type: 'tooFew', limit: 7 }],
  ['settings.quietHours[1].start', '25:00', { type: 'invalidTime' }],
  ['settings.appearance', 'pink', { type: 'notAllowed', options: 'system, light, dark' }],
  ['settings.tones[0].frequencyHz', 440, { type: 'wrongFrequency' }],
  ['settings.appRules[1].id', '__proto__', { type: 'invalid' }],
  ['settings.appRules[1].id', 'constructor', { type: 'invalid' }],
  ['settings.hearingProfile.createdAt', 9e15, { type: 'aboveMaximum', limit: 8.64e15 }],
  ['settings.appRules[1].id', 'chat', { type: 'duplicate' }],
  ['settings.appRules[1].packageName', 'com.example.chat', { type: 'duplicate' }],
  ['settings.appRules[0].muteKeywords[0]', 'CAFE', { type: 'duplicate' }],
  ['settings.contexts[1].calendarKeywords[1]', 'Standup', { type: 'duplicate' }],
  ['settings.routingRules[1].contextId', 'default', { type: 'duplicate' }],
  ['settings.blinkPatterns[0].id', 'blink-double', { type: 'duplicate' }],
  ['settings.quietHours[1].weekday', 0, { type: 'duplicate' }],
  ['settings.routingRules[1].contextId', 'gym', { type: 'danglingReference' }],
  ['settings.routingRules[1].appRuleId', 'gone', { type: 'danglingReference' }],
  ['settings.routingRules[0].blinkPatternId', 'gone', { type: 'danglingReference' }],
  ['settings.routingRules[0].toneId', 'gone', { type: 'danglingReference' }],
  ['settings.classifierWeights[0].featureKey', 'gone||category', { type: 'danglingReference' }],
  ['settings.contexts', FULL_SETTINGS.contexts.slice(1), { type: 'noDefaultContext' }],
  ['settings.contexts[1].isDefault', true, { type: 'wrongDefaultFlag' }],
])('%s set to %j is refused at that location', (location, value, problem) => {
  expect(parseBackup(editFile(location, value))).toMatchObject({ refusal: { location, problem } });
});

test('an app with no routing rule for the Default context is refused by name', () => {
  const text = editFile('settings.routingRules', FULL_SETTINGS.routingRules.slice(1));

  expect(parseBackup(text)).toMatchObject({
    refusal: { problem: { type: 'noDefaultRoutingRule' }, record: { kind: 'app', name: 'Chat' } },
  });
});

test('a refusal in a routing rule names its app and quotes the value', () => {
  const text = editFile('settings.routingRules[2].minUrgency', 'loud');

  expect(parseBackup(text)).toMatchObject({
    refusal: { value: '"loud"', record: { kind: 'app', name: 'Glucose' } },
  });
});

test('a list of invalid records is validated only up to the first', () => {
  const file = JSON.parse(editFile('settings.appRules', [{}, {}]));
  const getId = jest.fn();
  Object.defineProperty(file.settings.appRules[1], 'id', { get: getId, enumerable: true });
  jest.spyOn(JSON, 'parse').mockReturnValueOnce(file);

  parseBackup(TEXT);

  expect(getId).not.toHaveBeenCalled();
});

test('a value nested 100,000 lists deep is refused at its location', () => {
  const text = TEXT.replace('"dark"', '['.repeat(100000) + ']'.repeat(100000));

  expect(parseBackup(text)).toMatchObject({ refusal: { location: 'settings.appearance' } });
});

test('any JSON in any section gives a result and never throws', () => {
  const sectionArbitrary = fc.constantFrom(...Object.keys(FULL_SETTINGS));
  fc.assert(
    fc.property(sectionArbitrary, fc.jsonValue(), (section, value) => {
      expect(() => parseBackup(editFile(`settings.${section}`, value))).not.toThrow();
    }),
    { seed: 1, numRuns: 500 },
  );
});
