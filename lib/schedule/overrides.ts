import { z } from 'zod';
import { idSchema, timestampSchema } from '@/lib/settings/fieldSchemas';
import { HOUR_MS, intersectIntervals, intervalSchema, type Interval } from './interval';

/** "Quiet until" is within one local day, which has 25 hours when the clocks go back. */
const MAX_QUIET_UNTIL_MS = 25 * HOUR_MS;

const manualOverrideSchema = z.object({
  contextId: idSchema,
  selectedAt: timestampSchema,
  /** The next trigger boundary. Null while there is none ahead. */
  manualOverrideUntil: timestampSchema.nullable(),
});
export type ManualOverride = z.infer<typeof manualOverrideSchema>;

/** The user's temporary departures from the schedule. */
export const overridesSchema = z.object({
  manualOverride: manualOverrideSchema.nullable(),
  quietUntil: timestampSchema.nullable(),
  skippedSpan: intervalSchema.nullable(),
});
export type Overrides = z.infer<typeof overridesSchema>;

export const NO_OVERRIDES: Overrides = {
  manualOverride: null,
  quietUntil: null,
  skippedSpan: null,
};

/**
 * Moves the override's end to `nextBoundary`, which edits, zone changes and calendar reads can
 * change. Returns null once it has ended, and the same object when nothing changed.
 */
export function updateManualOverride(
  override: ManualOverride,
  nextBoundary: number | null,
  time: number,
): ManualOverride | null {
  const ends = [override.manualOverrideUntil, nextBoundary];
  if (ends.some((end) => end !== null && end <= time)) return null;
  if (nextBoundary === override.manualOverrideUntil) return override;
  return { ...override, manualOverrideUntil: nextBoundary };
}

/** Also ends when the clock is set far back, which would otherwise hold alerts for days. */
export function updateQuietUntil(quietUntil: number | null, time: number): number | null {
  if (quietUntil === null) return null;
  return quietUntil > time && quietUntil - time <= MAX_QUIET_UNTIL_MS ? quietUntil : null;
}

/**
 * Keeps a skip on its span when an edit or a zone change moves that span. A span that reaches
 * `horizon` is endless, and its skip keeps its length. Returns the same object when unchanged.
 */
export function updateSkippedSpan(
  skippedSpan: Interval | null,
  quietSpans: readonly Interval[],
  time: number,
  horizon: number,
): Interval | null {
  if (!skippedSpan || skippedSpan.end <= time) return null;
  const span = quietSpans.find((quietSpan) => intersectIntervals(quietSpan, skippedSpan));
  if (!span) return null;
  const isUnchanged = span.start === skippedSpan.start && span.end === skippedSpan.end;
  return isUnchanged || span.end === horizon ? skippedSpan : span;
}
