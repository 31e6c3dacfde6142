import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Colors } from '@/constants/colors';
import { DISABLED_OPACITY, PILL_HIT_SLOP, RADIUS, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'outline' | 'text' | 'danger' | 'hero' | 'heroOutline';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  content: string;
  fill?: string;
  outline?: string;
}

function getButtonColors(
  colors: Colors,
  variant: ButtonVariant,
  isDisabled: boolean,
): ButtonColors {
  if (isDisabled) {
    return { content: colors.textSecondary, fill: variant === 'text' ? undefined : colors.inset };
  }
  const colorsByVariant: Record<ButtonVariant, ButtonColors> = {
    primary: { content: colors.onPrimary, fill: colors.primary },
    secondary: { content: colors.primary, fill: colors.tones.primary.background },
    outline: { content: colors.primary, outline: colors.border },
    text: { content: colors.primary },
    danger: { content: colors.tones.danger.foreground, fill: colors.tones.danger.background },
    hero: { content: colors.hero, fill: colors.onHero },
    heroOutline: { content: colors.onHero, outline: colors.heroDivider },
  };
  return colorsByVariant[variant];
}

function BaseButton({
  label,
  onPress,
  variant,
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  style,
  isPill,
}: ButtonProps & { variant: ButtonVariant; isPill: boolean }): ReactNode {
  const { content, fill, outline } = getButtonColors(useTheme().colors, variant, isDisabled);
  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      accessibilityLabel={accessibilityLabel}
      hitSlop={isPill ? PILL_HIT_SLOP : undefined}
      style={[
        styles.base,
        isPill ? styles.pill : styles.button,
        { backgroundColor: fill, borderColor: outline, borderWidth: outline ? 1 : 0 },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={isPill ? 14 : 18} color={content} />}
      {!isBusy && icon && <Icon isInline name={icon} size={isPill ? 15 : 18} color={content} />}
      <Text variant={isPill ? 'label' : 'bodyStrong'} color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Button({ variant = 'primary', ...buttonProps }: ButtonProps): ReactNode {
  return <BaseButton {...buttonProps} variant={variant} isPill={false} />;
}

export function PillButton({ variant = 'outline', ...buttonProps }: ButtonProps): ReactNode {
  return <BaseButton {...buttonProps} variant={variant} isPill />;
}

const styles = StyleSheet.create({
  base: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  button: {
    minHeight: SIZES.button,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
  pill: {
    minHeight: SIZES.pill,
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.xl,
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, textAlign: 'center' },
});
