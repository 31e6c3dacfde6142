import {
  EMPTY_LOG_FILTER,
  filterEntries,
  listLoggedApps,
  type LogFilter,
} from '@/lib/activity/filterEntries';
import type { LogEntry } from '@/lib/activity/schema';

const cafe = { appPackage: 'org.example.cafe', appLabel: 'Café Orders' };
const bank = { appPackage: 'org.example.bank', appLabel: 'Bank' };
const entries: LogEntry[] = [
  { id: 'cafeAlert', at: 4, type: 'alert', message: 'Flashed: “école”', ...cafe },
  { id: 'cafeError', at: 3, type: 'error', message: 'The flash didn’t work', ...cafe },
  { id: 'bankAlert', at: 2, type: 'alert', message: 'Vibrated (1 + 1)', ...bank },
  { id: 'restart', at: 1, type: 'restart', message: 'Beckon restarted' },
];

function findIds(filter: Partial<LogFilter>) {
  return filterEntries(entries, { ...EMPTY_LOG_FILTER, ...filter }).map(({ id }) => id);
}

test('keeps every entry for a blank query', () => {
  expect(findIds({ query: '  ' })).toHaveLength(entries.length);
});

test('ignores case and accents', () => {
  expect(findIds({ query: 'ECOLE' })).toEqual(['cafeAlert']);
});

test('searches the app label', () => {
  expect(findIds({ query: 'cafe' })).toEqual(['cafeAlert', 'cafeError']);
});

test('matches all words in any order', () => {
  expect(findIds({ query: ' work  orders ' })).toEqual(['cafeError']);
});

test('matches a typed apostrophe against a typographic one', () => {
  expect(findIds({ query: "didn't" })).toEqual(['cafeError']);
});

test('reads regular expression syntax literally', () => {
  expect(findIds({ query: '(1 +' })).toEqual(['bankAlert']);
});

test('combines the type and the app filter', () => {
  expect(findIds({ type: 'alert', appPackage: cafe.appPackage })).toEqual(['cafeAlert']);
});

test('lists each logged app once, sorted by label', () => {
  expect(listLoggedApps(entries).map(({ label }) => label)).toEqual(['Bank', 'Café Orders']);
});
