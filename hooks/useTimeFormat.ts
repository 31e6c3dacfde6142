import { createContext, use } from 'react';
import type { TimeFormat } from '@/lib/format/time';

export interface TimeFormatter extends TimeFormat {
  /** In the device's order; 0 is Sunday. */
  weekdays: number[];
  formatClockTime(clockTime: string): string;
  formatTime(time: number): string;
  formatDate(time: number, now: number): string;
  formatDay(time: number, now: number): string;
  formatDayAndTime(time: number, now: number): string;
  formatRelativeTime(time: number, now: number): string;
}

export const TimeFormatContext = createContext<TimeFormatter | null>(null);

/** The formatters of lib/format/time, bound to the device's time zone and clock style. */
export function useTimeFormat(): TimeFormatter {
  const formatter = use(TimeFormatContext);
  if (!formatter) throw new Error('useTimeFormat was called outside TimeFormatProvider.');
  return formatter;
}
