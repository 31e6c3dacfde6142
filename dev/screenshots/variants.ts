import type { ViewportSize } from 'playwright-core';

export interface Variant {
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 360, height: 640 };

export const VARIANTS = {
  light: { viewport: REGULAR_VIEWPORT, colorScheme: 'light', fontScale: 1 },
  dark: { viewport: REGULAR_VIEWPORT, colorScheme: 'dark', fontScale: 1 },
  small: { viewport: SMALL_VIEWPORT, colorScheme: 'light', fontScale: 1 },
  'small-dark': { viewport: SMALL_VIEWPORT, colorScheme: 'dark', fontScale: 1 },
  'large-font': { viewport: REGULAR_VIEWPORT, colorScheme: 'light', fontScale: 2 },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;

/** Parses a comma-separated list. Without one, returns every variant. */
export function parseVariantNames(list: string | undefined): VariantName[] {
  const allNames = Object.keys(VARIANTS) as VariantName[];
  if (list === undefined) return allNames;
  return list.split(',').map((input) => {
    const name = allNames.find((candidate) => candidate === input.trim());
    if (!name) throw new Error(`Unknown variant "${input}". Expected: ${allNames.join(', ')}`);
    return name;
  });
}
