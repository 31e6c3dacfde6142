import type { ReactNode } from 'react';
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '@/hooks/useTheme';

export interface TouchableProps extends Pick<
  PressableProps,
  | 'role'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-expanded'
  | 'aria-busy'
  | 'accessibilityLabel'
  | 'accessibilityHint'
  | 'hitSlop'
  | 'onLayout'
> {
  onPress(): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable area with a ripple that is clipped to its border radius. */
export function Touchable({
  role = 'button',
  onPress,
  isDisabled = false,
  style,
  children,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      {...pressableProps}
      role={role}
      onPress={() => void onPress()}
      disabled={isDisabled}
      background={{ color: colors.ripple, foreground: true }}
      rippleColor={colors.ripple}
      style={[styles.clipped, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
});
