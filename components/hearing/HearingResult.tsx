import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Banner, Panel, PillButton, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { BAND_FREQUENCIES_HZ, type Band } from '@/lib/hearing/bands';
import { findBetterEar, findSpeakerBand } from '@/lib/hearing/bestBand';
import type { HearingProfile } from '@/lib/hearing/schema';
import { renderBandPreview } from '@/lib/patterns/tone';
import { AudiogramChart } from './AudiogramChart';
import { CalibrationChart } from './CalibrationChart';
import { PreviewButton } from './PreviewButton';
import { useApplyBand } from './useApplyBand';
import { useAudioPreview, type AudioPreviewControls } from './useAudioPreview';
import { useIsBandInUse } from './useIsBandInUse';

interface BandCardProps {
  profile: HearingProfile;
  band: Band;
  preview: AudioPreviewControls;
}

function InUseBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge isFilled tone="sound" icon="checkmark" label={t('hearing.result.inUse')} />;
}

function BestBandCard({ profile, band, preview }: BandCardProps): ReactNode {
  const { t } = useTranslation();
  const { foreground } = useTheme().colors.tones.sound;
  const name = t(`hearing.bands.${band}`);
  const isInUse = useIsBandInUse(profile, band);
  const hz = BAND_FREQUENCIES_HZ[band];
  const ear = profile.source === 'audiogram' ? findBetterEar(profile.thresholds) : null;
  return (
    <Panel tone="sound" style={styles.row}>
      <View accessible style={styles.texts}>
        <Text variant="secondary" color={foreground}>
          {t('hearing.result.bestBand')}
        </Text>
        <View style={styles.nameLine}>
          <Text variant="title">{name}</Text>
          {isInUse && <InUseBadge />}
        </View>
        <Text variant="secondary" color={foreground}>
          {ear
            ? t(`hearing.result.inEar.${ear}`, { hz })
            : t('hearing.result.throughSpeaker', { hz })}
        </Text>
      </View>
      <PreviewButton
        variant="filled"
        preview={preview}
        name={name}
        renderWav={() => renderBandPreview(band)}
      />
    </Panel>
  );
}

function SpeakerBandCard({ profile, band, preview }: BandCardProps): ReactNode {
  const { t } = useTranslation();
  const applyBand = useApplyBand();
  const isInUse = useIsBandInUse(profile, band);
  const name = t(`hearing.bands.${band}`);
  return (
    <Panel tone="plain" style={styles.speakerCard}>
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          <Text variant="secondary">{t('hearing.result.speakerBand')}</Text>
          <Text variant="subheading">
            {t('hearing.bandAndFrequency', { band: name, hz: BAND_FREQUENCIES_HZ[band] })}
          </Text>
        </View>
        <PreviewButton
          variant="tinted"
          preview={preview}
          name={name}
          renderWav={() => renderBandPreview(band)}
        />
      </View>
      <Text variant="secondary">{t('hearing.result.speakerBandHint')}</Text>
      <View style={styles.speakerAction}>
        {isInUse ? (
          <InUseBadge />
        ) : (
          <PillButton
            label={t('hearing.result.useSpeakerBand', { band: name })}
            onPress={() => applyBand(profile, band)}
          />
        )}
      </View>
    </Panel>
  );
}

export function HearingResult({ profile }: { profile: HearingProfile }): ReactNode {
  const { t } = useTranslation();
  const preview = useAudioPreview();
  const speakerBand = findSpeakerBand(profile);
  return (
    <>
      {profile.bestBand ? (
        <BestBandCard profile={profile} band={profile.bestBand} preview={preview} />
      ) : (
        <Banner
          icon="flash"
          title={t('hearing.result.noBandTitle')}
          message={t('hearing.result.noBandMessage')}
        />
      )}
      {speakerBand && <SpeakerBandCard profile={profile} band={speakerBand} preview={preview} />}
      {profile.source === 'audiogram' ? (
        <AudiogramChart thresholds={profile.thresholds} />
      ) : (
        <CalibrationChart profile={profile} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  speakerCard: { gap: SPACING.sm, paddingHorizontal: 17 },
  speakerAction: { alignItems: 'flex-start' },
});
