import type { TFunction } from 'i18next';

/** "200 ms", "80%", or the bare number when `unit` is empty. */
export function formatQuantity(value: number, unit: string): string {
  return unit === '' || unit === '%' ? `${value}${unit}` : `${value} ${unit}`;
}

/** "a", "a and b", "a, b and c". Hermes does not implement Intl.ListFormat. */
export function formatList(t: TFunction, items: readonly string[]): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length < 2) return lastItem;
  return t('common.list.pair', { first: items.slice(0, -1).join(', '), last: lastItem });
}
