import { z } from 'zod';
import { idSchema, timestampSchema } from '@/lib/settings/fieldSchemas';
import { urgencySchema } from './urgency';

export const WEIGHT_RANGE = { min: -5, max: 5 } as const;
export const HOUR_BUCKETS = ['night', 'morning', 'afternoon', 'evening'] as const;
export type HourBucket = (typeof HOUR_BUCKETS)[number];

/** A learned weight. A feature without one has its default weight. */
export const classifierWeightSchema = z.object({
  featureKey: z.string().min(1).max(2400),
  weight: z.number().min(WEIGHT_RANGE.min).max(WEIGHT_RANGE.max),
});
export type ClassifierWeight = z.infer<typeof classifierWeightSchema>;

export const correctionSchema = z.object({
  eventId: idSchema,
  packageName: z.string(),
  from: urgencySchema,
  to: urgencySchema,
  at: timestampSchema,
  /** What the correction added to each weight, so that it can be undone. */
  weightChanges: z.array(
    z.object({ featureKey: z.string(), defaultWeight: z.number(), change: z.number() }),
  ),
});
export type Correction = z.infer<typeof correctionSchema>;

/** One term of the score. `keyword` is set on keyword terms, as the user typed it. */
export const scorePartSchema = z.object({
  kind: z.enum(['category', 'importance', 'keyword', 'hour', 'criticalApp', 'floor']),
  keyword: z.string().optional(),
  points: z.number(),
});
export type ScorePart = z.infer<typeof scorePartSchema>;
