import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isFilled?: boolean;
}

export function Badge({ label, tone = 'primary', icon, isFilled = false }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = colors.tones[tone];
  const contentColor = isFilled ? colors.onPrimary : foreground;
  return (
    <View style={[styles.badge, { backgroundColor: isFilled ? foreground : background }]}>
      {icon && <Icon isInline name={icon} size={12} color={contentColor} />}
      <Text variant="captionStrong" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.xl,
  },
  label: { flexShrink: 1 },
});
