import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { useTimeFormat } from '@/hooks/useTimeFormat';

type PickTime = (initialTime: string) => Promise<string | null>;

/** Opens the system time picker. Resolves to "HH:mm", or to null after a cancel or a failure. */
export function useTimePicker(): PickTime {
  const { t } = useTranslation();
  const { timePicker } = useRuntime().ports;
  const { uses24HourClock } = useTimeFormat();

  return (initialTime) =>
    timePicker.pickTime(initialTime, uses24HourClock).catch(() => {
      showToast({ message: t('schedule.span.pickerFailed'), tone: 'danger' });
      return null;
    });
}
