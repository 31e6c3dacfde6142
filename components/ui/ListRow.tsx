import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { SwitchIndicator } from './Switch';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends RowContentProps {
  /** Controls beside the row's own press area, such as a PillButton or a Switch. */
  actions?: ReactNode;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
}

interface BaseRowProps extends RowProps, Pick<TouchableProps, 'role' | 'aria-checked'> {
  onPress?(): void;
  indicator?: ReactNode;
}

function BaseRow({
  actions,
  indicator,
  onPress,
  role,
  'aria-checked': isChecked,
  isDisabled,
  accessibilityLabel,
  accessibilityHint,
  ...contentProps
}: BaseRowProps): ReactNode {
  const { isLargeText } = useTheme();
  const rowStyle = actions
    ? [styles.row, styles.rowBesideActions, isLargeText && styles.wideRow]
    : styles.row;
  const content = (
    <>
      <RowContent {...contentProps} />
      {indicator && <View style={isDisabled && styles.disabled}>{indicator}</View>}
    </>
  );
  const row = onPress ? (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      isDisabled={isDisabled}
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" accessibilityLabel={accessibilityLabel} style={rowStyle}>
      {content}
    </View>
  );

  if (!actions) return row;
  return (
    <View style={[styles.rowWithActions, isLargeText && styles.wrapping]}>
      {row}
      <View style={[styles.actions, isLargeText && styles.wrappingActions]}>{actions}</View>
    </View>
  );
}

interface ListRowProps extends RowProps {
  onPress?(): void;
  /** Defaults to true for a pressable row that has no `actions` and no `trailing`. */
  hasChevron?: boolean;
}

export function ListRow({ hasChevron, ...rowProps }: ListRowProps): ReactNode {
  const showsChevron = hasChevron ?? (rowProps.onPress && !rowProps.actions && !rowProps.trailing);
  return (
    <BaseRow {...rowProps} indicator={showsChevron && <Icon name="chevron-forward" size={18} />} />
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <BaseRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      indicator={<SwitchIndicator isOn={isOn} />}
    />
  );
}

interface ChoiceRowProps extends RowProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

const CHOICE_ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export function ChoiceRow({ role = 'radio', isSelected, ...rowProps }: ChoiceRowProps): ReactNode {
  const { colors } = useTheme();
  const icon = CHOICE_ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <BaseRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      indicator={<Icon name={icon} size={24} color={isSelected ? colors.primary : undefined} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SIZES.rowPadding,
    paddingVertical: SPACING.md,
  },
  rowBesideActions: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingRight: SPACING.sm },
  // One icon button or switch still fits beside the row; anything wider moves below it.
  wideRow: { flexBasis: '80%' },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  rowWithActions: { flexDirection: 'row' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: SIZES.rowPadding,
  },
  wrappingActions: {
    maxWidth: '100%',
    alignContent: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.sm,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
