import { sortByLabel } from '@/lib/format/sortByLabel';
import { normalizeText } from '@/lib/notifications/normalizeText';
import type { LogEntry, LogEntryType } from './schema';

export interface LogFilter {
  query: string;
  type: LogEntryType | null;
  appPackage: string | null;
}

export const EMPTY_LOG_FILTER: LogFilter = { query: '', type: null, appPackage: null };

export interface LoggedApp {
  packageName: string;
  label: string;
}

const QUOTATION_MARKS = /['"‘’“”]/g;

// Entries are immutable, so each is normalised once and not on every keystroke.
const searchTextByEntry = new WeakMap<LogEntry, string>();

/** Messages have typographic quotation marks, which keyboards do not type. */
function normalizeSearchText(text: string): string {
  return normalizeText(text.replace(QUOTATION_MARKS, ''));
}

function getSearchText(entry: LogEntry): string {
  let searchText = searchTextByEntry.get(entry);
  if (searchText === undefined) {
    searchText = normalizeSearchText(`${entry.appLabel ?? ''} ${entry.message}`);
    searchTextByEntry.set(entry, searchText);
  }
  return searchText;
}

/** Every word of the query must occur in the entry's app label or message, in any order. */
export function filterEntries(entries: readonly LogEntry[], filter: LogFilter): LogEntry[] {
  const terms = normalizeSearchText(filter.query)
    .split(' ')
    .filter((term) => term !== '');
  return entries.filter(
    (entry) =>
      (filter.type === null || entry.type === filter.type) &&
      (filter.appPackage === null || entry.appPackage === filter.appPackage) &&
      terms.every((term) => getSearchText(entry).includes(term)),
  );
}

/** The apps in `entries` (newest first), each under its latest label, sorted by label. */
export function listLoggedApps(entries: readonly LogEntry[]): LoggedApp[] {
  const labelsByPackage = new Map<string, string>();
  for (const { appPackage, appLabel } of entries) {
    if (appPackage === undefined || labelsByPackage.has(appPackage)) continue;
    labelsByPackage.set(appPackage, appLabel ?? appPackage);
  }
  return sortByLabel([...labelsByPackage].map(([packageName, label]) => ({ packageName, label })));
}
