import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PillButton, Section, Sheet, showToast } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatWeekday } from '@/lib/format/time';
import type { QuietHours } from '@/lib/schedule/schema';
import type { ClockSpan } from '@/lib/schedule/weeklySpans';
import { settingsActions } from '@/store/settings';
import { SpanFields } from './SpanFields';
import { useSpanFormat } from './useSpanFormat';
import { WeekdayPicker } from './WeekdayPicker';

interface QuietDaySheetProps {
  day: QuietHours;
  onClose(): void;
}

export function QuietDaySheet({ day, onClose }: QuietDaySheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatSpan } = useSpanFormat();
  const otherWeekdays = useTimeFormat().weekdays.filter((weekday) => weekday !== day.weekday);
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);
  const count = targetWeekdays.length;

  function enableSpan(weekdays: number[], span: Partial<ClockSpan>): void {
    dispatch(settingsActions.quietHoursChanged({ weekdays, changes: { ...span, enabled: true } }));
  }

  function copySpan(): void {
    enableSpan([day.weekday, ...targetWeekdays], { start: day.start, end: day.end });
    showToast({ message: t('schedule.quietHours.copied', { count }) });
    onClose();
  }

  return (
    <Sheet
      title={formatWeekday(day.weekday, 'long')}
      subtitle={day.enabled ? formatSpan(day) : t('schedule.quietHours.dayIsOff')}
      onClose={onClose}
      footer={
        count === 0 ? (
          <Button label={t('common.done')} onPress={onClose} />
        ) : (
          <Button label={t('schedule.quietHours.copy', { count })} onPress={copySpan} />
        )
      }
    >
      <SpanFields span={day} onChange={(changes) => enableSpan([day.weekday], changes)} />
      <Section
        title={t('schedule.quietHours.copyTitle')}
        action={
          <PillButton
            label={t('schedule.quietHours.selectAllDays')}
            onPress={() => setTargetWeekdays(otherWeekdays)}
          />
        }
      >
        <WeekdayPicker
          accessibilityLabel={t('schedule.quietHours.copyTitle')}
          weekdays={otherWeekdays}
          selectedWeekdays={targetWeekdays}
          onChange={setTargetWeekdays}
        />
      </Section>
    </Sheet>
  );
}
