import { mergeIntervals, type Interval } from './interval';
import { parseClockTime } from './localTime';
import type { QuietHours } from './schema';
import { getSpanMinutes, MINUTES_PER_DAY, type ClockSpan } from './weeklySpans';

type SpanKind = 'sameDay' | 'overnight' | 'fullDay';

export function getSpanKind(span: ClockSpan): SpanKind {
  if (span.start === span.end) return 'fullDay';
  return span.end < span.start ? 'overnight' : 'sameDay';
}

/** The "HH:mm" end of the previous day's span if that runs into `weekday`, and otherwise null. */
export function getContinuedEnd(quietHours: readonly QuietHours[], weekday: number): string | null {
  const previousDay = quietHours[(weekday + 6) % 7];
  if (!previousDay?.enabled || getSpanKind(previousDay) === 'sameDay') return null;
  return previousDay.end === '00:00' ? null : previousDay.end;
}

/** The quiet minutes of one weekday, with those that continue from the previous day's span. */
export function listQuietMinutes(quietHours: readonly QuietHours[], weekday: number): Interval[] {
  const day = quietHours[weekday];
  const continuedEnd = getContinuedEnd(quietHours, weekday);
  const ranges: Interval[] = [];
  if (continuedEnd !== null) ranges.push({ start: 0, end: parseClockTime(continuedEnd) });
  if (day?.enabled) {
    const start = parseClockTime(day.start);
    ranges.push({ start, end: Math.min(start + getSpanMinutes(day), MINUTES_PER_DAY) });
  }
  return mergeIntervals(ranges);
}

/** Splits `weekdays` into runs of consecutive days, following `weekOrder`. */
export function groupWeekdays(
  weekdays: readonly number[],
  weekOrder: readonly number[],
): number[][] {
  const runs: number[][] = [];
  for (const weekday of weekOrder) {
    if (!weekdays.includes(weekday)) continue;
    const run = runs.at(-1);
    if (run?.at(-1) === (weekday + 6) % 7) run.push(weekday);
    else runs.push([weekday]);
  }
  return runs;
}

export function toggleWeekday(weekdays: readonly number[], weekday: number): number[] {
  return weekdays.includes(weekday)
    ? weekdays.filter((other) => other !== weekday)
    : [...weekdays, weekday].sort((first, second) => first - second);
}
