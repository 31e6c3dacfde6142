import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, goBack, Notice, Screen } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { createHearingProfile } from '@/lib/hearing/bestBand';
import { listCalibrationThresholds, type Calibration } from '@/lib/hearing/calibration';
import type { HearingProfile } from '@/lib/hearing/schema';
import { settingsActions } from '@/store/settings';
import { ApplyBandButton } from './ApplyBandButton';
import { CheckPreparation } from './CheckPreparation';
import { CheckPresentations } from './CheckPresentations';
import { HearingResult } from './HearingResult';
import { MedicalNotice } from './MedicalNotice';

function CheckResult({
  profile,
  hasAudiogram,
}: {
  profile: HearingProfile;
  hasAudiogram: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { bestBand } = profile;
  return (
    <Screen
      title={t('hearing.check.title')}
      footer={
        bestBand ? (
          <ApplyBandButton profile={profile} band={bestBand} />
        ) : (
          <Button label={t('common.done')} onPress={goBack} />
        )
      }
    >
      {hasAudiogram && bestBand && <Notice message={t('hearing.check.audiogramKept')} />}
      <HearingResult profile={profile} />
      <MedicalNotice />
    </Screen>
  );
}

export function ListeningCheckScreen(): ReactNode {
  const { clock } = useRuntime().ports;
  const dispatch = useAppDispatch();
  const hasAudiogram = useAppSelector(
    ({ settings }) => settings.hearingProfile?.source === 'audiogram',
  );
  const [hasBegun, setHasBegun] = useState(false);
  const [result, setResult] = useState<HearingProfile | null>(null);

  function finishCheck(calibration: Calibration): void {
    const profile = createHearingProfile({
      id: nanoid(),
      source: 'calibration',
      thresholds: listCalibrationThresholds(calibration),
      createdAt: clock.getTime(),
    });
    // There is one profile, and a typed audiogram is replaced only when the user says so.
    if (!hasAudiogram) dispatch(settingsActions.hearingProfileSaved(profile));
    setResult(profile);
  }

  if (result) return <CheckResult profile={result} hasAudiogram={hasAudiogram} />;
  if (hasBegun) return <CheckPresentations onFinish={finishCheck} />;
  return <CheckPreparation onBegin={() => setHasBegun(true)} />;
}
