import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { formatWeekday } from '@/lib/format/time';
import { toggleWeekday } from '@/lib/schedule/weekLayout';

interface WeekdayPickerProps {
  accessibilityLabel: string;
  /** In display order. */
  weekdays: number[];
  selectedWeekdays: number[];
  onChange(selectedWeekdays: number[]): void;
}

export function WeekdayPicker({
  accessibilityLabel,
  weekdays,
  selectedWeekdays,
  onChange,
}: WeekdayPickerProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  return (
    <View
      role="group"
      accessibilityLabel={accessibilityLabel}
      style={[styles.days, isLargeText && styles.wrappedDays]}
    >
      {weekdays.map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        const surface = isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { borderColor: colors.border };
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            accessibilityLabel={formatWeekday(weekday, 'long')}
            hitSlop={SPACING.xs / 2}
            onPress={() => onChange(toggleWeekday(selectedWeekdays, weekday))}
            style={[styles.day, isLargeText ? styles.wrappedDay : styles.equalDay, surface]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? colors.onPrimary : colors.textSecondary}
            >
              {formatWeekday(weekday, 'short')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: SPACING.xs },
  wrappedDays: { flexWrap: 'wrap' },
  day: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  equalDay: { flex: 1 },
  wrappedDay: { minWidth: '23%', paddingHorizontal: SPACING.sm },
});
