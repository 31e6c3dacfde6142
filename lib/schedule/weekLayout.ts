import { mergeIntervals, type Interval } from './interval';
import { parseClockTime } from './localTime';
import type { QuietHours } from './schema';
import { getSpanMinutes, MINUTES_PER_DAY, type ClockSpan } from './weeklySpans';

type SpanKind = 'sameDay' | 'overnight' | 'fullDay';

export function getSpanKind(span: ClockSpan): SpanKind {
  if (span.start === span.end) return 'fullDay';
  return span.end < span.start ? 'overnight' : 'sameDay';
}

/** In minutes after the midnight of the span's start day, so an overnight end exceeds a day. */
function getMinuteRange(span: ClockSpan): Interval {
  const start = parseClockTime(span.start);
  return { start, end: start + getSpanMinutes(span) };
}

/** The quiet minutes of one weekday, with those that continue from the previous day's span. */
export function listQuietMinutes(quietHours: readonly QuietHours[], weekday: number): Interval[] {
  const day = quietHours[weekday];
  const previousDay = quietHours[(weekday + 6) % 7];
  const ranges: Interval[] = [];
  if (day?.enabled) {
    const { start, end } = getMinuteRange(day);
    ranges.push({ start, end: Math.min(end, MINUTES_PER_DAY) });
  }
  if (previousDay?.enabled) {
    const end = getMinuteRange(previousDay).end - MINUTES_PER_DAY;
    if (end > 0) ranges.push({ start: 0, end });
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
