import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * `failed` means that storage could not be read, and `outdated` that a newer version wrote it.
 * Nothing is written until a retry succeeds.
 */
type StartupStatus = 'loading' | 'ready' | 'failed' | 'outdated';

export const startupSlice = createSlice({
  name: 'startup',
  initialState: 'loading' as StartupStatus,
  reducers: {
    startupStatusChanged: (_status, { payload }: PayloadAction<StartupStatus>) => payload,
  },
});

export const { startupStatusChanged } = startupSlice.actions;
