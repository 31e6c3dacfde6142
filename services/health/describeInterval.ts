import type { TFunction } from 'i18next';
import { formatDate, formatTime } from '@/lib/format/time';
import type { Ports } from '@/ports';

function describeDuration(t: TFunction, durationMs: number): string {
  const seconds = Math.round(Math.max(0, durationMs) / 1000);
  if (seconds < 60) return t('health.duration.seconds', { seconds });
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('health.duration.minutes', { minutes });
  return t(minutes === 0 ? 'health.duration.hours' : 'health.duration.hoursAndMinutes', {
    hours,
    minutes,
  });
}

/** "from 14:02 to 14:30 (28 min)", with the dates when the interval spans local days. */
export function describeInterval(
  t: TFunction,
  { clock, display }: Pick<Ports, 'clock' | 'display'>,
  startTime: number,
  endTime: number,
): string {
  const zone = clock.getTimeZone();
  const format = { zone, uses24HourClock: display.getLocalePreferences().uses24HourClock };
  const isOneDay = formatDate(startTime, endTime, zone) === formatDate(endTime, endTime, zone);

  function describeBoundary(boundary: number): string {
    const time = formatTime(boundary, format);
    if (isOneDay) return time;
    return t('common.time.dayAndTime', { day: formatDate(boundary, endTime, zone), time });
  }

  return t('health.log.interval', {
    start: describeBoundary(startTime),
    end: describeBoundary(endTime),
    duration: describeDuration(t, endTime - startTime),
  });
}
