import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { alertFired } from './appActivity';

/** The alerts fired on one local ISO date. It is today's count only while `date` is today. */
export const dailyCountSchema = z.object({ date: z.string(), alertCount: z.int().nonnegative() });

const initialState: z.infer<typeof dailyCountSchema> = { date: '', alertCount: 0 };

export const dailyCountSlice = createSlice({
  name: 'dailyCount',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(alertFired, (dailyCount, { payload: { date } }) => ({
      date,
      alertCount: date === dailyCount.date ? dailyCount.alertCount + 1 : 1,
    }));
  },
});
