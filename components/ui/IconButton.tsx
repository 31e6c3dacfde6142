import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { DISABLED_OPACITY, RADIUS, SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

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
  variant = 'plain',
  tone,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = colors.tones[tone ?? 'primary'];
  const { content, fill } = {
    plain: { content: tone ? foreground : colors.text, fill: undefined },
    tinted: { content: foreground, fill: background },
    filled: { content: colors.background, fill: foreground },
  }[variant];
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        { backgroundColor: fill },
        touchableProps.isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
