import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { Range } from '@/lib/settings/fieldSchemas';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the value in the two buttons' accessible names. */
  label: string;
  value: number;
  range: Range;
  step?: number;
  valueText?: string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  range,
  step = 1,
  valueText = String(value),
  onChange,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.stepper, { backgroundColor: colors.inset }]}>
      <IconButton
        icon="remove"
        tone="primary"
        accessibilityLabel={t('common.decrease', { label })}
        isDisabled={value <= range.min}
        onPress={() => onChange(Math.max(range.min, value - step))}
      />
      <View aria-live="polite">
        <Text variant="label" style={styles.value}>
          {valueText}
        </Text>
      </View>
      <IconButton
        icon="add"
        tone="primary"
        accessibilityLabel={t('common.increase', { label })}
        isDisabled={value >= range.max}
        onPress={() => onChange(Math.min(range.max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  value: { minWidth: 60, textAlign: 'center' },
});
