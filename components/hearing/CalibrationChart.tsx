import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { BAND_FREQUENCIES_HZ } from '@/lib/hearing/bands';
import { CALIBRATION_LEVELS_DB } from '@/lib/hearing/calibration';
import type { HearingProfile, Threshold } from '@/lib/hearing/schema';

type LevelName = 'veryQuiet' | 'quiet' | 'medium' | 'loud' | 'noResponse';

// Calibration levels are relative, so they appear as words and bars and never as numbers.
function getLevelName(level: Threshold['dbHL']): LevelName {
  if (level === 'noResponse') return level;
  if (level <= 20) return 'veryQuiet';
  if (level <= 40) return 'quiet';
  return level <= 60 ? 'medium' : 'loud';
}

function getEasePercent(level: Threshold['dbHL']): number {
  if (level === 'noResponse') return 0;
  const { min, max, step } = CALIBRATION_LEVELS_DB;
  return (100 * (max + step - level)) / (max + step - min);
}

export function CalibrationChart({ profile }: { profile: HearingProfile }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bestHz = profile.bestBand && BAND_FREQUENCIES_HZ[profile.bestBand];
  // Both ears hold the same levels.
  const thresholds = profile.thresholds.filter(({ ear }) => ear === 'right');
  return (
    <Panel tone="plain">
      <Text variant="bodyStrong" role="heading">
        {t('hearing.result.levelsTitle')}
      </Text>
      {thresholds.map(({ hz, dbHL }) => (
        <View accessible key={hz} style={styles.row}>
          <View style={styles.labels}>
            <Text variant="label">{t('hearing.frequency', { hz })}</Text>
            <Text variant="secondary">{t(`hearing.result.levels.${getLevelName(dbHL)}`)}</Text>
          </View>
          <View style={[styles.bar, { backgroundColor: colors.inset }]}>
            <View
              style={[
                styles.bar,
                {
                  width: `${getEasePercent(dbHL)}%`,
                  backgroundColor: colors.tones.sound.foreground,
                },
                hz !== bestHz && styles.otherBar,
              ]}
            />
          </View>
        </View>
      ))}
      <Text variant="secondary">{t('hearing.result.levelsNote')}</Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  bar: { height: 8, borderRadius: RADIUS.full },
  otherBar: { opacity: 0.45 },
});
