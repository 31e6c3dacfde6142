import { z } from 'zod';

export interface Range {
  min: number;
  max: number;
}

export const MAX_NAME_LENGTH = 40;
export const MAX_KEYWORD_LENGTH = 100;
export const MAX_KEYWORD_COUNT = 200;
/** The latest time that a `Date` can hold. */
const MAX_DATE_TIME = 8.64e15;

export function createRangeSchema(range: Range): z.ZodInt {
  return z.int().min(range.min).max(range.max);
}

/** An id is used as an object key, so it cannot be an inherited name such as `__proto__`. */
export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .refine((id) => !(id in Object.prototype));
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
/** Epoch milliseconds. */
export const timestampSchema = z.int().nonnegative().max(MAX_DATE_TIME);
export const keywordListSchema = z
  .array(z.string().trim().min(1).max(MAX_KEYWORD_LENGTH))
  .max(MAX_KEYWORD_COUNT);
