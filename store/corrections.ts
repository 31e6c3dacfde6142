import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';
import { correctionSchema, type Correction } from '@/lib/urgency/schema';
import { settingsActions } from './settings';

const MAX_CORRECTION_COUNT = 500;

/** The corrections that can still be undone, oldest first. */
export const correctionsSchema = z.array(correctionSchema);

export const correctionsSlice = createSlice({
  name: 'corrections',
  initialState: [] as Correction[],
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(settingsActions.urgencyCorrected, (corrections, { payload }) =>
        [...corrections, payload].slice(-MAX_CORRECTION_COUNT),
      )
      .addCase(settingsActions.correctionUndone, (corrections, { payload }) => {
        const index = corrections.findLastIndex(({ eventId }) => eventId === payload.eventId);
        if (index !== -1) corrections.splice(index, 1);
      })
      .addCase(settingsActions.settingsImported, () => [])
      .addMatcher(
        isAnyOf(settingsActions.learningReset, settingsActions.appRuleDeleted),
        (corrections, { payload }) =>
          corrections.filter(({ packageName }) => packageName !== payload.packageName),
      );
  },
});
