import { normalizeText } from '@/lib/notifications/normalizeText';

/** Ignores case and accents. On Hermes, `localeCompare` would cross JNI for every comparison. */
export function sortByLabel<Item extends { label: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: normalizeText(item.label) }))
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
    .map(({ item }) => item);
}
