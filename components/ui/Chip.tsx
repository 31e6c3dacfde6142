import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PILL_HIT_SLOP, RADIUS, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** `radio` and `checkbox` announce `isSelected`; for `button` it only fills the chip. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  ...touchableProps
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isSelected ? colors.onPrimary : colors.textSecondary;
  const surface = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.border };
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={{ top: PILL_HIT_SLOP, bottom: PILL_HIT_SLOP }}
      style={[styles.chip, surface]}
    >
      {icon && <Icon isInline name={icon} size={14} color={contentColor} />}
      <Text variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon isInline name={trailingIcon} size={15} color={contentColor} />}
    </Touchable>
  );
}

interface RemovableChipProps extends Pick<
  ChipProps,
  'label' | 'icon' | 'isSelected' | 'accessibilityLabel'
> {
  onRemove(): void;
}

export function RemovableChip({ onRemove, ...chipProps }: RemovableChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      accessibilityLabel={t('common.removeItem', { label: chipProps.label })}
      {...chipProps}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

interface ChipGroupProps {
  /** One line that scrolls to the screen's edges, in place of wrapped lines. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({ isScrollable = false, children }: ChipGroupProps): ReactNode {
  if (!isScrollable) return <View style={styles.wrappedGroup}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingGroup}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: SIZES.touchTarget,
    maxWidth: 280,
    minHeight: SIZES.pill,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
  wrappedGroup: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.md,
  },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -PILL_HIT_SLOP,
  },
  scrollingGroup: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: PILL_HIT_SLOP,
  },
});
