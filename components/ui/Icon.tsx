import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  /** Without it the icon is decorative, and screen readers skip it. */
  accessibilityLabel?: string;
}

export function Icon({ name, size = 20, color, accessibilityLabel }: IconProps): ReactNode {
  const { colors } = useTheme();
  const glyph = (
    <Ionicons name={name} size={size} color={color ?? colors.textSecondary} aria-hidden />
  );
  if (accessibilityLabel === undefined) return glyph;
  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      {glyph}
    </View>
  );
}
