import type { z } from 'zod';

export const STORAGE_FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';
/** An invalid record's text is kept under its own key behind this prefix. */
export const INVALID_RECORD_PREFIX = 'invalid/';

/**
 * The text of a removed row. Unlike `multiRemove`, it can be written in the same transaction as
 * the changes that accompany the removal.
 */
export const TOMBSTONE = '';

export class NewerFormatError extends Error {}

export function parseRow<T>(text: string, schema: z.ZodType<T>): { record: T } | null {
  try {
    return { record: schema.parse(JSON.parse(text)) };
  } catch {
    return null;
  }
}
