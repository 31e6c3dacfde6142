import { z } from 'zod';
import { idSchema, timestampSchema } from '@/lib/settings/fieldSchemas';
import { bandSchema } from './bands';

export const TEST_FREQUENCIES_HZ = [250, 500, 1000, 2000, 4000, 8000] as const;
export type TestFrequencyHz = (typeof TEST_FREQUENCIES_HZ)[number];
export const EARS = ['right', 'left'] as const;
export type Ear = (typeof EARS)[number];
export const THRESHOLD_RANGE = { min: -10, max: 120 } as const;

/** A blank cell has no threshold. After a calibration, `dbHL` holds a relative level. */
const thresholdSchema = z.object({
  ear: z.enum(EARS),
  hz: z.literal(TEST_FREQUENCIES_HZ),
  dbHL: z.union([
    z.number().min(THRESHOLD_RANGE.min).max(THRESHOLD_RANGE.max),
    z.literal('noResponse'),
  ]),
});
export type Threshold = z.infer<typeof thresholdSchema>;

export const hearingProfileSchema = z.object({
  id: idSchema,
  source: z.enum(['calibration', 'audiogram']),
  thresholds: z.array(thresholdSchema).max(EARS.length * TEST_FREQUENCIES_HZ.length),
  bestBand: bandSchema.nullable(),
  createdAt: timestampSchema,
});
export type HearingProfile = z.infer<typeof hearingProfileSchema>;
