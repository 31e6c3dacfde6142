import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatWeekday } from '@/lib/format/time';
import { DAY_MS } from '@/lib/schedule/interval';
import { getLocalTime } from '@/lib/schedule/localTime';
import { getSpanKind, groupWeekdays } from '@/lib/schedule/weekLayout';
import type { ClockSpan } from '@/lib/schedule/weeklySpans';

interface SpanFormatter {
  /** "22:00 – 07:00 next day". */
  formatSpan(span: ClockSpan): string;
  /** "Mon–Wed, Sat". */
  formatWeekdays(weekdays: readonly number[]): string;
}

interface UpcomingFormatter {
  /** "Fri" or "14 March", and null within 24 hours, when the time alone is unambiguous. */
  formatUpcomingDay(time: number): string | null;
  formatUpcomingTime(time: number): string;
}

export function useSpanFormat(): SpanFormatter {
  const { t } = useTranslation();
  const { formatClockTime, weekdays: weekOrder } = useTimeFormat();

  function formatRun(run: number[]): string {
    const names = run.map((weekday) => formatWeekday(weekday, 'short'));
    if (names.length < 3) return names.join(', ');
    return t('schedule.days.range', { first: names[0] ?? '', last: names.at(-1) ?? '' });
  }

  return {
    formatSpan: (span) =>
      t(`schedule.span.${getSpanKind(span)}`, {
        start: formatClockTime(span.start),
        end: formatClockTime(span.end),
      }),
    formatWeekdays: (weekdays) =>
      weekdays.length === weekOrder.length
        ? t('schedule.days.everyDay')
        : groupWeekdays(weekdays, weekOrder).map(formatRun).join(', '),
  };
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
