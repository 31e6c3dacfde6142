import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { PILL_HIT_SLOP, RADIUS, SIZES, SPACING } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { STATUS_TONES, useHealthSummary } from './useHealthSummary';

const DOT_SIZE = 10;

export function HealthPill(): ReactNode {
  const { t } = useTranslation();
  const { status, problem, warningCount } = useHealthSummary();
  const { foreground, background } = useTheme().colors.tones[STATUS_TONES[status]];

  function getLabel(): string {
    if (problem === 'accessRevoked' || problem === 'listenerDisconnected') {
      return t('health.pill.stopped');
    }
    if (status === 'red') return t('health.pill.atRisk');
    if (status === 'amber') return t('health.pill.amber');
    if (warningCount > 0) return t('health.pill.warnings', { count: warningCount });
    return t('health.pill.green');
  }

  const label = getLabel();
  return (
    <Touchable
      accessibilityLabel={t('health.pill.label', { status: label })}
      hitSlop={PILL_HIT_SLOP}
      onPress={() => router.navigate('/health')}
      style={[styles.pill, { backgroundColor: background }]}
    >
      <View style={[styles.dot, { backgroundColor: foreground }]} />
      <Text
        variant="label"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.pill,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.full },
  label: { flexShrink: 1 },
});
