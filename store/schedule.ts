import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { calendarIntervalSchema, type CalendarInterval } from '@/lib/schedule/calendarIntervals';
import type { Interval } from '@/lib/schedule/interval';
import { NO_OVERRIDES, overridesSchema } from '@/lib/schedule/overrides';
import { pendingSummarySchema, type PendingSummary } from '@/lib/schedule/pendingSummary';
import { DEFAULT_CONTEXT_ID } from '@/lib/schedule/schema';
import { idSchema } from '@/lib/settings/fieldSchemas';
import { scheduleResolved } from './currentSchedule';

/** What the scheduler needs to carry on after a restart. */
export const scheduleSchema = z.object({
  overrides: overridesSchema,
  calendarIntervals: z.array(calendarIntervalSchema),
  /** The context of the last logged switch, so that a restart does not log it again. */
  loggedContextId: idSchema,
  pendingSummary: pendingSummarySchema.nullable(),
});

const initialState: z.infer<typeof scheduleSchema> = {
  overrides: NO_OVERRIDES,
  calendarIntervals: [],
  loggedContextId: DEFAULT_CONTEXT_ID,
  pendingSummary: null,
};

export const scheduleSlice = createSlice({
  name: 'schedule',
  initialState,
  reducers: {
    contextSelected(
      { overrides },
      { payload }: PayloadAction<{ contextId: string; selectedAt: number }>,
    ) {
      overrides.manualOverride = { ...payload, manualOverrideUntil: null };
    },
    manualOverrideEnded({ overrides }) {
      overrides.manualOverride = null;
    },
    quietUntilChosen({ overrides }, { payload }: PayloadAction<number>) {
      overrides.quietUntil = payload;
    },
    quietUntilEnded({ overrides }) {
      overrides.quietUntil = null;
    },
    quietHoursSkipped({ overrides }, { payload }: PayloadAction<Interval>) {
      overrides.skippedSpan = payload;
    },
    quietHoursSkipUndone({ overrides }) {
      overrides.skippedSpan = null;
    },
    calendarRead(schedule, { payload }: PayloadAction<CalendarInterval[]>) {
      schedule.calendarIntervals = payload;
    },
    pendingSummaryChanged(schedule, { payload }: PayloadAction<PendingSummary | null>) {
      schedule.pendingSummary = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(scheduleResolved, (schedule, { payload }) => {
      // Assigned field by field, so that unchanged overrides keep their identity and are not written.
      Object.assign(schedule.overrides, payload.overrides);
      schedule.loggedContextId = payload.contextId;
    });
  },
});

export const scheduleActions = scheduleSlice.actions;
