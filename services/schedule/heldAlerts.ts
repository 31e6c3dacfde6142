import type { NotificationEvent } from '@/lib/activity/schema';
import {
  addHeldAlert,
  heldAppSchema,
  holdReasonSchema,
  sortHeldApps,
  type HeldApp,
} from '@/lib/schedule/heldApp';
import type { Unsubscribe } from '@/ports/unsubscribe';
import type { ServiceDependencies } from '@/services/service';
import { selectAppRulesByPackage } from '@/store/ruleSelectors';

const KEY_PREFIX = 'held/';

/** The unreviewed alerts, as one record per app, so that holding an alert writes one small row. */
export interface HeldAlerts {
  subscribe(listener: () => void): Unsubscribe;
  /** The app with the most recent alert comes first. */
  getSnapshot(): readonly HeldApp[];
  loadApps(): Promise<void>;
  addAlert(event: NotificationEvent): void;
  /** `summarizedApps` is the snapshot that the summary was built from. */
  markSummarized(summarizedApps: readonly HeldApp[]): void;
  removeAllApps(): void;
}

export function createHeldAlerts({ store, records }: ServiceDependencies): HeldAlerts {
  const listeners = new Set<() => void>();
  let appsByPackage = new Map<string, HeldApp>();
  let snapshot: HeldApp[] | null = null;

  function notifyListeners(): void {
    snapshot = null;
    listeners.forEach((listener) => listener());
  }

  function saveApp(app: HeldApp): void {
    appsByPackage.set(app.packageName, app);
    records.writeRecord(KEY_PREFIX + app.packageName, app);
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getSnapshot: () => (snapshot ??= sortHeldApps(appsByPackage.values())),

    async loadApps() {
      appsByPackage = await records.readRecords(KEY_PREFIX, heldAppSchema);
      notifyListeners();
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
      notifyListeners();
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
      notifyListeners();
    },

    removeAllApps() {
      for (const packageName of appsByPackage.keys())
        records.removeRecord(KEY_PREFIX + packageName);
      appsByPackage.clear();
      notifyListeners();
    },
  };
}
