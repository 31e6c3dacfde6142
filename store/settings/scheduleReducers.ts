import type { PayloadAction } from '@reduxjs/toolkit';
import type { Context } from '@/lib/schedule/schema';
import type { Settings } from '@/lib/settings/schema';
import { upsertById } from './upsertById';

export const scheduleReducers = {
  contextSaved(settings: Settings, { payload }: PayloadAction<Context>): void {
    upsertById(settings.contexts, payload);
  },
};
