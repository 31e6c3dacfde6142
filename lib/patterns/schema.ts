import { z } from 'zod';
import { BAND_FREQUENCIES_HZ, bandSchema } from '@/lib/hearing/bands';
import { createRangeSchema, idSchema, nameSchema } from '@/lib/settings/fieldSchemas';

export const MAX_AMPLITUDE = 255;

export const BLINK_LIMITS = {
  onMs: { min: 50, max: 2000 },
  offMs: { min: 50, max: 2000 },
  repeat: { min: 1, max: 50 },
  maxDurationMs: { min: 500, max: 60000 },
} as const;

export const VIBRATION_LIMITS = {
  segmentCount: { min: 1, max: 20 },
  onMs: { min: 20, max: 2000 },
  offMs: { min: 0, max: 2000 },
  amplitude: { min: 1, max: MAX_AMPLITUDE },
} as const;

export const TONE_LIMITS = {
  beepMs: { min: 50, max: 2000 },
  beeps: { min: 1, max: 10 },
} as const;

export const blinkPatternSchema = z.object({
  id: idSchema,
  name: nameSchema,
  onMs: createRangeSchema(BLINK_LIMITS.onMs),
  offMs: createRangeSchema(BLINK_LIMITS.offMs),
  repeat: createRangeSchema(BLINK_LIMITS.repeat),
  maxDurationMs: createRangeSchema(BLINK_LIMITS.maxDurationMs),
});
export type BlinkPattern = z.infer<typeof blinkPatternSchema>;
export type BlinkTiming = Omit<BlinkPattern, 'id' | 'name'>;

const segmentSchema = z.object({
  onMs: createRangeSchema(VIBRATION_LIMITS.onMs),
  offMs: createRangeSchema(VIBRATION_LIMITS.offMs),
  amplitude: createRangeSchema(VIBRATION_LIMITS.amplitude),
});
export type Segment = z.infer<typeof segmentSchema>;

export const vibrationPatternSchema = z.object({
  id: idSchema,
  name: nameSchema,
  segments: z
    .array(segmentSchema)
    .min(VIBRATION_LIMITS.segmentCount.min)
    .max(VIBRATION_LIMITS.segmentCount.max),
  intensity: z.number().min(0).max(1),
});
export type VibrationPattern = z.infer<typeof vibrationPatternSchema>;
export type VibrationRhythm = Omit<VibrationPattern, 'id' | 'name'>;

export const toneSchema = z
  .object({
    id: idSchema,
    /** With `followsBestBand`, the band that plays while the hearing profile suggests none. */
    band: bandSchema,
    frequencyHz: z.int(),
    beepMs: createRangeSchema(TONE_LIMITS.beepMs),
    beeps: createRangeSchema(TONE_LIMITS.beeps),
    followsBestBand: z.boolean(),
  })
  .refine((tone) => tone.frequencyHz === BAND_FREQUENCIES_HZ[tone.band], {
    path: ['frequencyHz'],
    error: 'frequencyHz must be the frequency of band',
  });
export type Tone = z.infer<typeof toneSchema>;
export type ToneOptions = Omit<Tone, 'id' | 'frequencyHz'>;
