import { settingsSchema } from '@/lib/settings/schema';
import type { RootState } from '@/store';
import { appActivitySchema } from '@/store/appActivity';
import { correctionsSchema } from '@/store/corrections';
import { dailyCountSchema } from '@/store/dailyCount';
import { entitlementSchema } from '@/store/entitlement';
import { healthSchema } from '@/store/health';
import { installationSchema } from '@/store/installation';
import { scheduleSchema } from '@/store/schedule';
import type { RecordStore } from './recordStore';
import { bindList, bindMap, bindObject, combineBindings, type RowBinding } from './rowBindings';

export const SETTINGS_KEY = 'state/settings';

export type PersistedState = Pick<
  RootState,
  | 'settings'
  | 'installation'
  | 'entitlement'
  | 'schedule'
  | 'health'
  | 'dailyCount'
  | 'corrections'
  | 'appActivity'
>;

export function bindPersistedState(records: RecordStore): RowBinding<PersistedState> {
  return combineBindings<PersistedState>({
    settings: bindObject(records, SETTINGS_KEY, settingsSchema),
    installation: bindObject(records, 'state/installation', installationSchema),
    entitlement: bindObject(records, 'state/entitlement', entitlementSchema),
    schedule: bindObject(records, 'state/schedule', scheduleSchema),
    health: bindObject(records, 'state/health', healthSchema),
    dailyCount: bindObject(records, 'state/dailyCount', dailyCountSchema),
    corrections: bindList(records, 'state/corrections', correctionsSchema.element),
    appActivity: bindMap(records, 'state/appActivity', appActivitySchema),
  });
}
