import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/useNow';
import { useSystemSetting } from '@/hooks/useSystemSetting';
import { TimeFormatContext, type TimeFormatter } from '@/hooks/useTimeFormat';
import {
  formatClockTime,
  formatDate,
  formatDay,
  formatRelativeTime,
  formatTime,
  listWeekdays,
} from '@/lib/format/time';

/** Reads the phone's time settings in one place, because each read is a native call. */
export function TimeFormatProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  // The network can change the zone while a screen is open; each minute's render reads it again.
  useNow();
  const zone = useSystemSetting(({ clock }) => clock.getTimeZone());
  const uses24HourClock = useSystemSetting(
    ({ display }) => display.getLocalePreferences().uses24HourClock,
  );
  const firstWeekday = useSystemSetting(
    ({ display }) => display.getLocalePreferences().firstWeekday,
  );

  const formatter = useMemo((): TimeFormatter => {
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

  return <TimeFormatContext value={formatter}>{children}</TimeFormatContext>;
}
