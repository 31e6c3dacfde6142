import { z } from 'zod';
import { timestampSchema } from '@/lib/settings/fieldSchemas';
import { urgencySchema } from '@/lib/urgency/urgency';

/** Bounds the bytes written per held alert. Earlier alerts are still counted, and are in the log. */
export const MAX_LISTED_ALERT_COUNT = 20;

export const holdReasonSchema = z.enum([
  'quietHours',
  'quietUntil',
  'quietContext',
  'doNotDisturb',
]);

const heldAlertSchema = z.object({
  at: timestampSchema,
  reason: holdReasonSchema,
  urgency: urgencySchema,
  isCall: z.boolean(),
});
export type HeldAlert = z.infer<typeof heldAlertSchema>;

/** One app's unreviewed alerts. It carries the label, so that it outlives the app's rule. */
export const heldAppSchema = z.object({
  packageName: z.string(),
  label: z.string(),
  heldCount: z.int().positive(),
  /** How many of `heldCount` no summary has covered yet. */
  unsummarizedCount: z.int().nonnegative(),
  /** Newest first. */
  latestAlerts: z.array(heldAlertSchema),
});
export type HeldApp = z.infer<typeof heldAppSchema>;

export function addHeldAlert(
  previous: HeldApp | undefined,
  app: Pick<HeldApp, 'packageName' | 'label'>,
  alert: HeldAlert,
): HeldApp {
  return {
    ...app,
    heldCount: (previous?.heldCount ?? 0) + 1,
    unsummarizedCount: (previous?.unsummarizedCount ?? 0) + 1,
    latestAlerts: [alert, ...(previous?.latestAlerts ?? [])].slice(0, MAX_LISTED_ALERT_COUNT),
  };
}

/** The app with the most recent alert comes first. */
export function sortHeldApps(apps: Iterable<HeldApp>): HeldApp[] {
  return [...apps].sort(
    (first, second) => (second.latestAlerts[0]?.at ?? 0) - (first.latestAlerts[0]?.at ?? 0),
  );
}

export function countHeldAlerts(apps: readonly HeldApp[]): number {
  return apps.reduce((total, { heldCount }) => total + heldCount, 0);
}
