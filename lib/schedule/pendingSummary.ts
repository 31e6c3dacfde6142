import { z } from 'zod';
import { timestampSchema } from '@/lib/settings/fieldSchemas';
import { DAY_MS } from './interval';
import type { CurrentSchedule } from './resolveSchedule';

const MAX_HOLDING_MS = DAY_MS;

/** When the next summary is due. It is stored, so a time that passes with the phone off counts. */
export const pendingSummarySchema = z.object({
  firstHeldAt: timestampSchema,
  dueAt: timestampSchema,
  /** Whether a quiet period was in progress when `dueAt` was computed. */
  wasQuiet: z.boolean(),
});
export type PendingSummary = z.infer<typeof pendingSummarySchema>;

export interface HoldingState extends Pick<CurrentSchedule, 'quietReason' | 'quietEndsAt'> {
  isDndHolding: boolean;
}

export function createPendingSummary(firstHeldAt: number): PendingSummary {
  return { firstHeldAt, dueAt: firstHeldAt + MAX_HOLDING_MS, wasQuiet: false };
}

/** A summary that has become due stays due. Returns the same object when nothing changed. */
export function updatePendingSummary(
  summary: PendingSummary,
  { quietReason, quietEndsAt, isDndHolding }: HoldingState,
  time: number,
): PendingSummary {
  if (summary.dueAt <= time) return summary;
  const isQuiet = quietReason !== null;
  const hasHoldingEnded = !isQuiet && (summary.wasQuiet || !isDndHolding);
  // The clock may have been set back since the first alert.
  const firstHeldAt = Math.min(summary.firstHeldAt, time);
  const dueAt = hasHoldingEnded
    ? time
    : Math.min(firstHeldAt + MAX_HOLDING_MS, quietEndsAt ?? Infinity);
  if (dueAt === summary.dueAt && isQuiet === summary.wasQuiet) return summary;
  return { firstHeldAt, dueAt, wasQuiet: isQuiet };
}
