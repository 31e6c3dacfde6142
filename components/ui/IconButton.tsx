import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import type { Tone } from '@/constants/colors';
import { RADIUS, SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: 'plain' | 'tinted' | 'filled';
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  tone,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = colors.tones[tone ?? 'primary'];
  const variantColors = {
    plain: { iconColor: tone ? foreground : colors.text },
    tinted: { iconColor: foreground, containerColor: background },
    filled: { iconColor: colors.background, containerColor: foreground },
  }[variant];
  return (
    <PaperIconButton
      {...variantColors}
      icon={icon}
      size={22}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      rippleColor={colors.ripple}
      onPress={() => void onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    margin: 0,
    borderRadius: RADIUS.full,
  },
});
