import { z } from 'zod';

export interface Range {
  min: number;
  max: number;
}

export const MAX_NAME_LENGTH = 40;
export const MAX_KEYWORD_LENGTH = 100;
export const MAX_KEYWORD_COUNT = 200;

export function createRangeSchema(range: Range): z.ZodInt {
  return z.int().min(range.min).max(range.max);
}

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
/** Epoch milliseconds. */
export const timestampSchema = z.int().nonnegative();
export const keywordListSchema = z
  .array(z.string().trim().min(1).max(MAX_KEYWORD_LENGTH))
  .max(MAX_KEYWORD_COUNT);
