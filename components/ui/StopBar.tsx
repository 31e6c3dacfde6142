import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { MOTION_MS, RADIUS, SIZES, SPACING } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { formatList } from '@/lib/format/text';
import { PillButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shown while an app's alert plays or a reminder is pending. */
export function StopBar({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { services } = useRuntime();
  const { appLabels, reminderLabels } = useAppSelector((state) => state.playback);
  const isPlaying = appLabels.length > 0;
  if (!isPlaying && reminderLabels.length === 0) return null;

  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_MS.normal)}
      style={[styles.bar, { backgroundColor: colors.hero }, style]}
    >
      <Icon name={isPlaying ? 'notifications' : 'repeat'} size={24} color={colors.accent} />
      <View accessible aria-live="polite" style={styles.texts}>
        <Text {...textProps} variant="bodyStrong" color={colors.onHero}>
          {formatList(t, isPlaying ? appLabels : reminderLabels)}
        </Text>
        <Text {...textProps} variant="caption" color={colors.onHeroSecondary}>
          {t(isPlaying ? 'common.stopBar.playing' : 'common.stopBar.reminding')}
        </Text>
      </View>
      <PillButton
        variant="hero"
        icon="stop"
        label={t('common.stop')}
        accessibilityLabel={t('common.stopBar.stopAlerts')}
        onPress={() => services.alerts.stopAlerts()}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    paddingHorizontal: SIZES.rowPadding,
    paddingVertical: 10,
    borderRadius: RADIUS.lg,
  },
  texts: { flex: 1 },
});
