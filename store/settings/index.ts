import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Appearance, type Settings } from '@/lib/settings/schema';
import { learningReducers } from './learningReducers';
import { patternReducers } from './patternReducers';
import { ruleReducers } from './ruleReducers';
import { scheduleReducers } from './scheduleReducers';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    ...ruleReducers,
    ...patternReducers,
    ...scheduleReducers,
    ...learningReducers,
    appearanceChosen(settings, { payload }: PayloadAction<Appearance>) {
      settings.appearance = payload;
    },
    settingsImported: (_settings, { payload }: PayloadAction<Settings>) => payload,
  },
});

export const settingsActions = settingsSlice.actions;
