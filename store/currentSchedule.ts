import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_OVERRIDES } from '@/lib/schedule/overrides';
import type { CurrentSchedule } from '@/lib/schedule/resolveSchedule';
import { DEFAULT_CONTEXT_ID } from '@/lib/schedule/schema';

const initialState: CurrentSchedule = {
  contextId: DEFAULT_CONTEXT_ID,
  contextCause: 'default',
  contextEndsAt: null,
  quietReason: null,
  quietStartsAt: null,
  quietEndsAt: null,
  quietSpan: null,
  overrides: NO_OVERRIDES,
  nextBoundaryAt: null,
};

/** The scheduler's last result. It lags while an alarm is late, so routing asks the scheduler. */
export const currentScheduleSlice = createSlice({
  name: 'currentSchedule',
  initialState,
  reducers: {
    scheduleResolved: (_schedule, { payload }: PayloadAction<CurrentSchedule>) => payload,
  },
});

export const { scheduleResolved } = currentScheduleSlice.actions;
