import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ButtonRow, Text, Touchable } from '@/components/ui';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { getSpanKind } from '@/lib/schedule/weekLayout';
import type { ClockSpan } from '@/lib/schedule/weeklySpans';
import { useTimePicker } from './useTimePicker';

interface TimeFieldProps {
  label: string;
  clockTime: string;
  onChange(clockTime: string): void;
}

function TimeField({ label, clockTime, onChange }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pickTime = useTimePicker();
  const time = useTimeFormat().formatClockTime(clockTime);

  async function handlePress(): Promise<void> {
    const pickedTime = await pickTime(clockTime);
    if (pickedTime !== null) onChange(pickedTime);
  }

  return (
    <Touchable
      accessibilityLabel={t('schedule.span.fieldLabel', { label, time })}
      onPress={handlePress}
      style={[styles.field, { backgroundColor: colors.inset }]}
    >
      <Text variant="secondary">{label}</Text>
      <Text variant="heading" color={colors.primary}>
        {time}
      </Text>
    </Touchable>
  );
}

interface SpanFieldsProps {
  span: ClockSpan;
  onChange(changes: Partial<ClockSpan>): void;
}

export function SpanFields({ span, onChange }: SpanFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <TimeField
        label={t('schedule.span.start')}
        clockTime={span.start}
        onChange={(start) => onChange({ start })}
      />
      <TimeField
        label={t(
          getSpanKind(span) === 'sameDay' ? 'schedule.span.end' : 'schedule.span.endNextDay',
        )}
        clockTime={span.end}
        onChange={(end) => onChange({ end })}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: SIZES.rowPadding,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
