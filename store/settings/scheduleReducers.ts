import type { PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_CONTEXT_ID, type Context, type QuietHours } from '@/lib/schedule/schema';
import type { Settings } from '@/lib/settings/schema';
import { removeUnusedTones } from './patternReducers';
import { upsertById } from './upsertById';

export const scheduleReducers = {
  quietHoursChanged(
    settings: Settings,
    {
      payload,
    }: PayloadAction<{ weekdays: number[]; changes: Partial<Omit<QuietHours, 'weekday'>> }>,
  ): void {
    for (const day of settings.quietHours) {
      if (payload.weekdays.includes(day.weekday)) Object.assign(day, payload.changes);
    }
  },

  respectsDndChanged(settings: Settings, { payload }: PayloadAction<boolean>): void {
    settings.respectsDnd = payload;
  },

  contextSaved(settings: Settings, { payload }: PayloadAction<Context>): void {
    upsertById(settings.contexts, payload);
  },

  contextDeleted(settings: Settings, { payload: id }: PayloadAction<string>): void {
    if (id === DEFAULT_CONTEXT_ID) return;
    settings.contexts = settings.contexts.filter((context) => context.id !== id);
    settings.routingRules = settings.routingRules.filter((rule) => rule.contextId !== id);
    removeUnusedTones(settings);
  },
};
