import { useTranslation } from 'react-i18next';
import { describeApps } from '@/components/patterns/describePattern';
import { showToast } from '@/components/ui';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { Band } from '@/lib/hearing/bands';
import type { HearingProfile } from '@/lib/hearing/schema';
import { getTone } from '@/lib/patterns/lookup';
import { BEST_BAND_CHOICE } from '@/lib/patterns/tone';
import { listAppLabels } from '@/lib/patterns/usage';
import { settingsActions } from '@/store/settings';

/** Asks first if it would replace an audiogram or a band that the user chose. */
type ApplyBand = (profile: HearingProfile, band: Band) => Promise<void>;

export function useApplyBand(): ApplyBand {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const settings = useAppSelector((state) => state.settings);

  function listWarnings(profile: HearingProfile, band: Band): string[] {
    const warnings: string[] = [];
    if (settings.hearingProfile?.source === 'audiogram' && profile.source !== 'audiogram') {
      warnings.push(t('hearing.apply.replacesAudiogram'));
    }
    const labels = listAppLabels(settings, ({ soundOn, toneId }) => {
      const tone = getTone(toneId, settings);
      return soundOn && !tone.followsBestBand && tone.band !== band;
    });
    if (labels.length > 0) {
      warnings.push(t('hearing.apply.replacesBands', { apps: describeApps(t, labels) }));
    }
    return warnings;
  }

  return async function applyBand(profile, band) {
    const bandName = t(`hearing.bands.${band}`);
    const warnings = listWarnings(profile, band);
    const isConfirmed =
      warnings.length === 0 ||
      (await requestConfirmation({
        title: t('hearing.apply.confirmTitle', { band: bandName }),
        message: warnings.join(' '),
        confirmLabel: t('hearing.apply.confirm'),
      }));
    if (!isConfirmed) return;

    const choice = band === profile.bestBand ? BEST_BAND_CHOICE : { band, followsBestBand: false };
    dispatch(settingsActions.hearingProfileSaved(profile));
    dispatch(settingsActions.bandApplied(choice));
    const hasSound = settings.routingRules.some(({ soundOn }) => soundOn);
    showToast({
      message: t(hasSound ? 'hearing.apply.done' : 'hearing.apply.doneWithoutSound', {
        band: bandName,
      }),
    });
  };
}
