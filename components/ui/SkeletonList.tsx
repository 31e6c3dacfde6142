import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Card } from './Card';

const PULSE_MS = 900;

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.tones.primary.background };
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Animated.View key={index} style={[styles.row, pulseStyle]}>
          <View style={[styles.icon, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width: index % 2 === 0 ? '45%' : '60%' }]} />
            <View style={[styles.line, fill, { width: index % 2 === 0 ? '70%' : '35%' }]} />
          </View>
        </Animated.View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SIZES.rowPadding,
    paddingVertical: SPACING.md,
  },
  icon: { width: SIZES.appIcon, height: SIZES.appIcon, borderRadius: RADIUS.md },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADIUS.full },
});
