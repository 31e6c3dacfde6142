import { DAY_MS, intersectIntervals, mergeIntervals, MINUTE_MS, type Interval } from './interval';
import { getUtcOffsetMs, parseClockTime } from './localTime';
import type { TimeTrigger } from './schema';

export const MINUTES_PER_DAY = 24 * 60;
/** 1 January 1970 was a Thursday. */
const EPOCH_WEEKDAY = 4;

export type ClockSpan = Pick<TimeTrigger, 'start' | 'end'>;

/** An interval in which the zone's UTC offset is constant. */
export interface OffsetPeriod extends Interval {
  offsetMs: number;
}

export interface SpanOccurrence extends Interval {
  /** The start by the local clock, which still orders starts that a clock change skips. */
  localStart: number;
}

/** An end before the start is on the next day, and an end equal to the start means 24 hours. */
export function getSpanMinutes({ start, end }: ClockSpan): number {
  const difference = parseClockTime(end) - parseClockTime(start);
  return difference > 0 ? difference : difference + MINUTES_PER_DAY;
}

/** Splits `range`, whose ends are whole minutes, at its clock change. It has one at most. */
export function listOffsetPeriods(range: Interval, zone: string): OffsetPeriod[] {
  const firstOffsetMs = getUtcOffsetMs(range.start, zone);
  const lastOffsetMs = getUtcOffsetMs(range.end, zone);
  if (firstOffsetMs === lastOffsetMs) return [{ ...range, offsetMs: firstOffsetMs }];

  let before = range.start;
  let after = range.end;
  while (after - before > MINUTE_MS) {
    const middle = before + Math.floor((after - before) / MINUTE_MS / 2) * MINUTE_MS;
    if (getUtcOffsetMs(middle, zone) === firstOffsetMs) before = middle;
    else after = middle;
  }
  return [
    { start: range.start, end: after, offsetMs: firstOffsetMs },
    { start: after, end: range.end, offsetMs: lastOffsetMs },
  ];
}

/** Lays the spans out in local time (epoch time plus offset), where every day has 24 hours. */
function listLocalIntervals(spans: readonly TimeTrigger[], periods: OffsetPeriod[]): Interval[] {
  const localStart = Math.min(...periods.map(({ start, offsetMs }) => start + offsetMs));
  const localEnd = Math.max(...periods.map(({ end, offsetMs }) => end + offsetMs));
  const firstDay = Math.floor(localStart / DAY_MS) - 1;
  return spans.flatMap((span) => {
    const startOffsetMs = parseClockTime(span.start) * MINUTE_MS;
    const durationMs = getSpanMinutes(span) * MINUTE_MS;
    const intervals: Interval[] = [];
    for (let day = firstDay; day * DAY_MS < localEnd; day += 1) {
      if (!span.weekdays.includes((day + EPOCH_WEEKDAY) % 7)) continue;
      const start = day * DAY_MS + startOffsetMs;
      intervals.push({ start, end: start + durationMs });
    }
    return intervals;
  });
}

/** Overlapping intervals stay separate, because each start competes with other contexts' starts. */
function joinAdjacentIntervals(intervals: Interval[]): Interval[] {
  const joined: Interval[] = [];
  const intervalsByEnd = new Map<number, Interval>();
  for (const { start, end } of [...intervals].sort((first, second) => first.start - second.start)) {
    const previous = intervalsByEnd.get(start);
    const interval = previous ?? { start, end };
    if (!previous) joined.push(interval);
    intervalsByEnd.delete(start);
    interval.end = end;
    intervalsByEnd.set(end, interval);
  }
  return joined;
}

/**
 * The times within `periods` at which the local clock is inside one of the spans. A local time
 * that a clock change skips does not occur, and one that it repeats occurs twice.
 */
export function listOccurrences(
  spans: readonly TimeTrigger[],
  periods: OffsetPeriod[],
): SpanOccurrence[] {
  return joinAdjacentIntervals(listLocalIntervals(spans, periods)).flatMap(({ start, end }) => {
    const parts = periods.flatMap(
      (period) =>
        intersectIntervals(period, {
          start: start - period.offsetMs,
          end: end - period.offsetMs,
        }) ?? [],
    );
    return mergeIntervals(parts).map((part) => ({ ...part, localStart: start }));
  });
}
