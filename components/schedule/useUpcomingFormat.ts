import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatWeekday } from '@/lib/format/time';
import { DAY_MS } from '@/lib/schedule/interval';
import { getLocalTime } from '@/lib/schedule/localTime';

interface UpcomingFormatter {
  /** "Fri" or "14 March", and null within 24 hours, when the time alone is unambiguous. */
  formatUpcomingDay(time: number): string | null;
  formatUpcomingTime(time: number): string;
}

export function useUpcomingFormat(): UpcomingFormatter {
  const { t } = useTranslation();
  const { zone, formatTime, formatDate } = useTimeFormat();
  const now = useNow();

  function formatUpcomingDay(time: number): string | null {
    if (time - now < DAY_MS) return null;
    if (time - now >= 6 * DAY_MS) return formatDate(time, now);
    return formatWeekday(getLocalTime(time, zone).weekday, 'short');
  }

  return {
    formatUpcomingDay,
    formatUpcomingTime(time) {
      const day = formatUpcomingDay(time);
      if (day === null) return formatTime(time);
      return t('schedule.days.dayAndTime', { day, time: formatTime(time) });
    },
  };
}
