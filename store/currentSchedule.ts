import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_CONTEXT_ID } from '@/lib/schedule/schema';

export const currentScheduleSlice = createSlice({
  name: 'currentSchedule',
  initialState: {
    contextId: DEFAULT_CONTEXT_ID as string,
    quietReason: null as 'quietHours' | 'quietUntil' | 'quietContext' | null,
  },
  reducers: {},
});
