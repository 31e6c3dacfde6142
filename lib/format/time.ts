import type { TFunction } from 'i18next';
import { DateTime, Info } from 'luxon';
import { HOUR_MS, MINUTE_MS } from '@/lib/schedule/interval';

export interface TimeFormat {
  zone: string;
  uses24HourClock: boolean;
}

// For this locale, Luxon uses its own month and weekday names and makes no Intl call.
const LOCALE = 'en-US';

function toDateTime(time: number, zone: string): DateTime {
  return DateTime.fromMillis(time, { zone, locale: LOCALE });
}

function countDaysBefore(day: DateTime, today: DateTime): number {
  return Math.round(today.startOf('day').diff(day.startOf('day'), 'days').days);
}

/** Formats "HH:mm" as "22:00" or "10:00 pm". */
export function formatClockTime(clockTime: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return clockTime;
  const hour = Number(clockTime.slice(0, 2));
  return `${hour % 12 || 12}${clockTime.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** The local time of day of an epoch time, as "HH:mm". */
export function getClockTime(time: number, zone: string): string {
  return toDateTime(time, zone).toFormat('HH:mm');
}

export function formatTime(time: number, { zone, uses24HourClock }: TimeFormat): string {
  return formatClockTime(getClockTime(time, zone), uses24HourClock);
}

/** "4 March", with the year when it is not the year of `now`. */
export function formatDate(time: number, now: number, zone: string): string {
  const day = toDateTime(time, zone);
  return day.toFormat(day.year === toDateTime(now, zone).year ? 'd LLLL' : 'd LLLL yyyy');
}

/** "Today", "Yesterday" or "4 March". */
export function formatDay(t: TFunction, time: number, now: number, zone: string): string {
  const dayCount = countDaysBefore(toDateTime(time, zone), toDateTime(now, zone));
  if (dayCount === 0) return t('common.time.today');
  if (dayCount === 1) return t('common.time.yesterday');
  return formatDate(time, now, zone);
}

/** "Just now", "6 min ago", "3 h ago" on the same day, and `formatDay` before that. */
export function formatRelativeTime(t: TFunction, time: number, now: number, zone: string): string {
  const elapsedMs = now - time;
  if (elapsedMs < MINUTE_MS) return t('common.time.justNow');
  if (elapsedMs < HOUR_MS) {
    return t('common.time.minutesAgo', { minutes: Math.floor(elapsedMs / MINUTE_MS) });
  }
  if (toDateTime(time, zone).hasSame(toDateTime(now, zone), 'day')) {
    return t('common.time.hoursAgo', { hours: Math.floor(elapsedMs / HOUR_MS) });
  }
  return formatDay(t, time, now, zone);
}

/** `weekday` 0 is Sunday. */
export function formatWeekday(weekday: number, length: 'narrow' | 'short' | 'long'): string {
  return Info.weekdays(length, { locale: LOCALE })[(weekday + 6) % 7] ?? '';
}

/** The seven weekdays in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, offset) => (firstWeekday + offset) % 7);
}
