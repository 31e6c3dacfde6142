import type { NotificationEvent } from '@/lib/activity/schema';
import {
  addHeldAlert,
  heldAppSchema,
  holdReasonSchema,
  sortHeldApps,
  type HeldApp,
} from '@/lib/schedule/heldApp';
import type { ServiceDependencies } from '@/services/service';
import { createSnapshotPublisher, type SnapshotSource } from '@/services/storage/snapshotSource';
import { selectAppRulesByPackage } from '@/store/ruleSelectors';

const KEY_PREFIX = 'held/';

/** The unreviewed alerts, as one record per app, so that holding an alert writes one small row. */
export interface HeldAlerts {
  /** The app with the most recent alert comes first. */
  apps: SnapshotSource<readonly HeldApp[]>;
  loadApps(): Promise<void>;
  addAlert(event: NotificationEvent): void;
  /** `summarizedApps` is the snapshot that the summary was built from. */
  markSummarized(summarizedApps: readonly HeldApp[]): void;
  removeAllApps(): void;
}

export function createHeldAlerts({ store, records }: ServiceDependencies): HeldAlerts {
  let appsByPackage = new Map<string, HeldApp>();
  const apps = createSnapshotPublisher(() => sortHeldApps(appsByPackage.values()));

  function saveApp(app: HeldApp): void {
    appsByPackage.set(app.packageName, app);
    records.writeRecord(KEY_PREFIX + app.packageName, app);
  }

  return {
    apps,

    async loadApps() {
      appsByPackage = await records.readRecords(KEY_PREFIX, heldAppSchema);
      apps.publishChange();
    },

    addAlert({ packageName, receivedAt, reason, urgency, isRinging, category }) {
      const label = selectAppRulesByPackage(store.getState()).get(packageName)?.label;
      const alert = {
        at: receivedAt,
        reason: holdReasonSchema.parse(reason),
        urgency,
        isCall: category === 'missed_call' || (isRinging && category === 'call'),
      };
      const app = { packageName, label: label ?? packageName };
      saveApp(addHeldAlert(appsByPackage.get(packageName), app, alert));
      apps.publishChange();
    },

    markSummarized(summarizedApps) {
      for (const { packageName, unsummarizedCount } of summarizedApps) {
        const app = appsByPackage.get(packageName);
        if (!app) continue;
        saveApp({
          ...app,
          unsummarizedCount: Math.max(0, app.unsummarizedCount - unsummarizedCount),
        });
      }
      apps.publishChange();
    },

    removeAllApps() {
      for (const packageName of appsByPackage.keys()) {
        records.removeRecord(KEY_PREFIX + packageName);
      }
      appsByPackage.clear();
      apps.publishChange();
    },
  };
}
