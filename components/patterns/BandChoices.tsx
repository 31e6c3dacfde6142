import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BandIcon } from '@/components/hearing/BandIcon';
import { PreviewButton } from '@/components/hearing/PreviewButton';
import { useAudioPreview } from '@/components/hearing/useAudioPreview';
import { Card, ChoiceRow, ListRow, Section } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { BAND_FREQUENCIES_HZ, BANDS, type Band } from '@/lib/hearing/bands';
import { findSpeakerBand } from '@/lib/hearing/bestBand';
import type { ToneOptions } from '@/lib/patterns/schema';
import {
  BEST_BAND_CHOICE,
  renderBandPreview,
  resolveBand,
  type BandChoice,
} from '@/lib/patterns/tone';

interface BandChoicesProps {
  tone: ToneOptions;
  onChange(choice: BandChoice): void;
}

export function BandChoices({ tone, onChange }: BandChoicesProps): ReactNode {
  const { t } = useTranslation();
  const profile = useAppSelector((state) => state.settings.hearingProfile);
  const preview = useAudioPreview();
  const speakerBand = findSpeakerBand(profile);

  function describeBand(band: Band): string {
    return t('hearing.bandAndFrequency', {
      band: t(`hearing.bands.${band}`),
      hz: BAND_FREQUENCIES_HZ[band],
    });
  }

  function describeBestBand(): string {
    if (profile?.bestBand) return describeBand(profile.bestBand);
    const band = t(`hearing.bands.${BEST_BAND_CHOICE.band}`);
    return t(profile ? 'patterns.tone.bestBandNone' : 'patterns.tone.bestBandUnknown', { band });
  }

  function renderChoice(choice: BandChoice, title: string, subtitle: string): ReactNode {
    const isSelected = choice.followsBestBand
      ? tone.followsBestBand
      : !tone.followsBestBand && tone.band === choice.band;
    const band = resolveBand(choice, profile);
    return (
      <ChoiceRow
        key={title}
        leading={<BandIcon band={band} />}
        title={title}
        subtitle={subtitle}
        isSelected={isSelected}
        onPress={() => onChange(choice)}
        actions={
          <PreviewButton
            preview={preview}
            name={title}
            renderWav={() => renderBandPreview(band, tone)}
          />
        }
      />
    );
  }

  return (
    <>
      <Section title={t('patterns.tone.forYourHearing')}>
        <Card>
          {renderChoice(BEST_BAND_CHOICE, t('patterns.tone.bestBand'), describeBestBand())}
          {speakerBand &&
            renderChoice(
              { band: speakerBand, followsBestBand: false },
              t('hearing.result.speakerBand'),
              describeBand(speakerBand),
            )}
          <ListRow
            icon="ear"
            tone="sound"
            title={t(profile ? 'patterns.tone.yourHearing' : 'patterns.tone.checkHearing')}
            subtitle={t(
              profile ? 'patterns.tone.yourHearingHint' : 'patterns.tone.checkHearingHint',
            )}
            onPress={() => router.navigate('/hearing')}
          />
        </Card>
      </Section>
      <Section title={t('patterns.tone.bands')}>
        <Card>
          {BANDS.map((band) =>
            renderChoice(
              { band, followsBestBand: false },
              t(`hearing.bands.${band}`),
              t('hearing.frequency', { hz: BAND_FREQUENCIES_HZ[band] }),
            ),
          )}
        </Card>
      </Section>
    </>
  );
}
