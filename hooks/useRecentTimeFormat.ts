import { useNow } from './useNow';
import { useTimeFormat } from './useTimeFormat';

/** Formats a time of today as "14:02", and an earlier one with its day. */
export function useRecentTimeFormat(): (time: number) => string {
  const now = useNow();
  const { formatDate, formatDayAndTime, formatTime } = useTimeFormat();
  return (time) =>
    formatDate(time, now) === formatDate(now, now) ? formatTime(time) : formatDayAndTime(time, now);
}
