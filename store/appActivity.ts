import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { IGNORE_REASONS, type IgnoreReason } from '@/lib/notifications/ignoreReason';
import { timestampSchema } from '@/lib/settings/fieldSchemas';
import { settingsActions } from './settings';

export const appActivitySchema = z.object({
  lastAlertAt: timestampSchema.nullable(),
  lastIgnored: z.object({ at: timestampSchema, reason: z.enum(IGNORE_REASONS) }).nullable(),
  /** Posts silenced for low importance since the app's last alert. */
  lowImportanceCount: z.int().nonnegative(),
});
export type AppActivity = z.infer<typeof appActivitySchema>;

/** By app rule id. An app that has posted nothing has no record. */
type AppActivities = Record<string, AppActivity>;

function getOrCreateActivity(activities: AppActivities, appRuleId: string): AppActivity {
  return (activities[appRuleId] ??= {
    lastAlertAt: null,
    lastIgnored: null,
    lowImportanceCount: 0,
  });
}

export const appActivitySlice = createSlice({
  name: 'appActivity',
  initialState: {} as AppActivities,
  reducers: {
    /** `date` is the local ISO date of `at`. */
    alertFired(
      activities,
      { payload }: PayloadAction<{ appRuleId: string; at: number; date: string }>,
    ) {
      const activity = getOrCreateActivity(activities, payload.appRuleId);
      activity.lastAlertAt = payload.at;
      activity.lowImportanceCount = 0;
    },
    postIgnored(
      activities,
      { payload }: PayloadAction<{ appRuleId: string; at: number; reason: IgnoreReason }>,
    ) {
      const { appRuleId, ...lastIgnored } = payload;
      getOrCreateActivity(activities, appRuleId).lastIgnored = lastIgnored;
    },
    lowImportancePostSilenced(activities, { payload: appRuleId }: PayloadAction<string>) {
      getOrCreateActivity(activities, appRuleId).lowImportanceCount += 1;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(settingsActions.appRuleDeleted, (activities, { payload }) => {
      delete activities[payload.id];
    });
    builder.addCase(settingsActions.settingsImported, () => ({}));
  },
});

export const { alertFired, postIgnored, lowImportancePostSilenced } = appActivitySlice.actions;
