import type { PayloadAction } from '@reduxjs/toolkit';
import type { BlinkPattern } from '@/lib/patterns/schema';
import type { Settings } from '@/lib/settings/schema';
import { upsertById } from './upsertById';

export const patternReducers = {
  blinkPatternSaved(settings: Settings, { payload }: PayloadAction<BlinkPattern>): void {
    upsertById(settings.blinkPatterns, payload);
  },
};
