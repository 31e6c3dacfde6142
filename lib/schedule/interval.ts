import { z } from 'zod';
import { timestampSchema } from '@/lib/settings/fieldSchemas';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds. It includes `start` and excludes `end`. */
export const intervalSchema = z.object({ start: timestampSchema, end: timestampSchema });
export type Interval = z.infer<typeof intervalSchema>;

export function containsTime({ start, end }: Interval, time: number): boolean {
  return start <= time && time < end;
}

/** Null when the intervals do not overlap. */
export function intersectIntervals(first: Interval, second: Interval): Interval | null {
  const start = Math.max(first.start, second.start);
  const end = Math.min(first.end, second.end);
  return start < end ? { start, end } : null;
}

/** Merges the intervals that overlap or are adjacent, and returns them in ascending order. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { start, end } of [...intervals].sort((first, second) => first.start - second.start)) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

/** Every start and end that is later than `time`, in ascending order and without duplicates. */
export function listBoundariesAfter(intervals: readonly Interval[], time: number): number[] {
  return [...new Set(intervals.flatMap(({ start, end }) => [start, end]))]
    .filter((boundary) => boundary > time)
    .sort((first, second) => first - second);
}
