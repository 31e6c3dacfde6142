import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Footnote, ListRow, Sheet } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppDispatch } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { getClockTime } from '@/lib/format/time';
import { HOUR_MS, MINUTE_MS } from '@/lib/schedule/interval';
import { scheduleActions } from '@/store/schedule';
import { useTimePicker } from './useTimePicker';

const PRESET_HOUR_COUNTS = [1, 2, 8];

export function QuietUntilSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scheduler } = useRuntime().services;
  const { zone, formatTime } = useTimeFormat();
  const pickTime = useTimePicker();
  const minuteStart = Math.floor(useNow() / MINUTE_MS) * MINUTE_MS;

  function choosePreset(endTime: number): void {
    dispatch(scheduleActions.quietUntilChosen(endTime));
    onClose();
  }

  async function chooseTime(): Promise<void> {
    const clockTime = await pickTime(getClockTime(minuteStart + HOUR_MS, zone));
    if (clockTime === null) return;
    scheduler.setQuietUntil(clockTime);
    onClose();
  }

  return (
    <Sheet
      title={t('schedule.quietSheet.title')}
      subtitle={t('schedule.quietSheet.subtitle')}
      onClose={onClose}
    >
      <Card>
        {PRESET_HOUR_COUNTS.map((count) => {
          const endTime = minuteStart + count * HOUR_MS;
          return (
            <ListRow
              key={count}
              icon="moon"
              title={t('schedule.quietSheet.hours', { count })}
              value={t('schedule.quietSheet.until', { time: formatTime(endTime) })}
              hasChevron={false}
              onPress={() => choosePreset(endTime)}
            />
          );
        })}
        <ListRow
          icon="time"
          title={t('schedule.quietSheet.chooseTime')}
          subtitle={t('schedule.quietSheet.chooseTimeHint')}
          onPress={chooseTime}
        />
      </Card>
      <Footnote message={t('schedule.quietSheet.note')} />
    </Sheet>
  );
}
