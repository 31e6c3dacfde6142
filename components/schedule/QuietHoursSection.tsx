import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Footnote, SwitchRow } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { settingsActions } from '@/store/settings';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { QuietWeek } from './QuietWeek';

export function QuietHoursSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const respectsDnd = useAppSelector((state) => state.settings.respectsDnd);

  return (
    <>
      <QuietWeek />
      <ExactAlarmNotice />
      <Card>
        <SwitchRow
          icon="remove-circle"
          title={t('schedule.quietHours.respectDnd')}
          subtitle={t('schedule.quietHours.respectDndHint')}
          isOn={respectsDnd}
          onChange={(isOn) => dispatch(settingsActions.respectsDndChanged(isOn))}
        />
      </Card>
      <Footnote icon="moon-outline" message={t('schedule.quietHours.intro')} />
      <Footnote message={t('schedule.ownSoundsNote')} />
    </>
  );
}
