import { z } from 'zod';

export const BANDS = ['low', 'midLow', 'mid', 'midHigh', 'high'] as const;
export const bandSchema = z.enum(BANDS);
export type Band = z.infer<typeof bandSchema>;

export const BAND_FREQUENCIES_HZ: Record<Band, number> = {
  low: 250,
  midLow: 500,
  mid: 1000,
  midHigh: 2000,
  high: 4000,
};
