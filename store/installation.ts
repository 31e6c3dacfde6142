import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const installationSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  /** Salts the hashes of notification titles and keys. Empty until the runtime has started. */
  salt: z.string(),
});

const initialState: z.infer<typeof installationSchema> = {
  hasCompletedOnboarding: false,
  salt: '',
};

export const installationSlice = createSlice({
  name: 'installation',
  initialState,
  reducers: {
    onboardingCompleted(installation) {
      installation.hasCompletedOnboarding = true;
    },
    saltCreated(installation, { payload }: PayloadAction<string>) {
      installation.salt = payload;
    },
  },
});

export const { onboardingCompleted, saltCreated } = installationSlice.actions;
