import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, goBack } from '@/components/ui';
import type { Band } from '@/lib/hearing/bands';
import type { HearingProfile } from '@/lib/hearing/schema';
import { useApplyBand } from './useApplyBand';
import { useIsBandInUse } from './useIsBandInUse';

interface ApplyBandButtonProps {
  profile: HearingProfile;
  band: Band;
}

/** A Done button once the band is in use. */
export function ApplyBandButton({ profile, band }: ApplyBandButtonProps): ReactNode {
  const { t } = useTranslation();
  const applyBand = useApplyBand();
  if (useIsBandInUse(profile, band)) return <Button label={t('common.done')} onPress={goBack} />;
  return (
    <Button
      label={t('hearing.apply.action', { band: t(`hearing.bands.${band}`) })}
      onPress={() => applyBand(profile, band)}
    />
  );
}
