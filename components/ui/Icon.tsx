import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

const MAX_INLINE_SCALE = 1.5;

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  /** The icon stands beside text, and grows with the font scale. */
  isInline?: boolean;
  /** Without it the icon is decorative, and screen readers skip it. */
  accessibilityLabel?: string;
}

export function Icon({
  name,
  size = 20,
  color,
  isInline = false,
  accessibilityLabel,
}: IconProps): ReactNode {
  const { colors, fontScale } = useTheme();
  const scale = isInline ? Math.min(fontScale, MAX_INLINE_SCALE) : 1;
  const glyph = (
    <Ionicons name={name} size={size * scale} color={color ?? colors.textSecondary} aria-hidden />
  );
  if (accessibilityLabel === undefined) return glyph;
  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      {glyph}
    </View>
  );
}
