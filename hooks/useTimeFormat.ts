import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatClockTime,
  formatDate,
  formatDay,
  formatRelativeTime,
  formatTime,
  listWeekdays,
  type TimeFormat,
} from '@/lib/format/time';
import { useSystemSetting } from './useSystemSetting';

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

/** The formatters of lib/format/time, bound to the device's time zone and clock style. */
export function useTimeFormat(): TimeFormatter {
  const { t } = useTranslation();
  const zone = useSystemSetting(({ clock }) => clock.getTimeZone());
  const uses24HourClock = useSystemSetting(
    ({ display }) => display.getLocalePreferences().uses24HourClock,
  );
  const firstWeekday = useSystemSetting(
    ({ display }) => display.getLocalePreferences().firstWeekday,
  );

  return useMemo(() => {
    const format = { zone, uses24HourClock };
    return {
      ...format,
      weekdays: listWeekdays(firstWeekday),
      formatClockTime: (clockTime) => formatClockTime(clockTime, uses24HourClock),
      formatTime: (time) => formatTime(time, format),
      formatDate: (time, now) => formatDate(time, now, zone),
      formatDay: (time, now) => formatDay(t, time, now, zone),
      formatDayAndTime: (time, now) =>
        t('common.time.dayAndTime', {
          day: formatDay(t, time, now, zone),
          time: formatTime(time, format),
        }),
      formatRelativeTime: (time, now) => formatRelativeTime(t, time, now, zone),
    };
  }, [t, zone, uses24HourClock, firstWeekday]);
}
