import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';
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
  const options = { zone: clock.getTimeZone(), locale: 'en-US' };
  const start = DateTime.fromMillis(startTime, options);
  const end = DateTime.fromMillis(endTime, options);
  const timeFormat = display.getLocalePreferences().uses24HourClock ? 'HH:mm' : 'h:mm a';
  const format = start.hasSame(end, 'day') ? timeFormat : `d MMM ${timeFormat}`;
  return t('health.log.interval', {
    start: start.toFormat(format),
    end: end.toFormat(format),
    duration: describeDuration(t, endTime - startTime),
  });
}
