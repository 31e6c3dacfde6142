import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatWeekday } from '@/lib/format/time';
import { getSpanKind, groupWeekdays } from '@/lib/schedule/weekLayout';
import type { ClockSpan } from '@/lib/schedule/weeklySpans';

interface SpanFormatter {
  /** "22:00 – 07:00 next day". */
  formatSpan(span: ClockSpan): string;
  /** "Mon–Wed, Sat". */
  formatWeekdays(weekdays: readonly number[]): string;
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
