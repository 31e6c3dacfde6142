import { z } from 'zod';
import { timestampSchema } from '@/lib/settings/fieldSchemas';

/** The causes of the red status, most severe first. */
export const HEALTH_PROBLEMS = [
  'accessRevoked',
  'listenerDisconnected',
  'serviceStopped',
  'bootReceiverDisabled',
] as const;
export type HealthProblem = (typeof HEALTH_PROBLEMS)[number];

/** One uninterrupted interval of the red status. */
const outageSchema = z.object({
  /** The most severe problem seen during the outage. */
  cause: z.enum(HEALTH_PROBLEMS),
  startedAt: timestampSchema,
  warningCount: z.int().nonnegative(),
  /** Null when no further warning is due. */
  nextWarningAt: timestampSchema.nullable(),
});
export type Outage = z.infer<typeof outageSchema>;

/** The status colour is not stored: it depends on the time, and `getHealthStatus` derives it. */
export const healthStateSchema = z.object({
  bootConfirmedAt: timestampSchema.nullable(),
  listenerConfirmedAt: timestampSchema.nullable(),
  serviceConfirmedAt: timestampSchema.nullable(),
  /** The last time that the monitor is known to have been running. */
  lastCheckedAt: timestampSchema.nullable(),
  /** The boot during which the monitor last started. */
  bootCount: z.int().nullable(),
  torchOk: z.boolean(),
  vibratorOk: z.boolean(),
  outage: outageSchema.nullable(),
});
export type HealthState = z.infer<typeof healthStateSchema>;

export const INITIAL_HEALTH_STATE: HealthState = {
  bootConfirmedAt: null,
  listenerConfirmedAt: null,
  serviceConfirmedAt: null,
  lastCheckedAt: null,
  bootCount: null,
  torchOk: true,
  vibratorOk: true,
  outage: null,
};
