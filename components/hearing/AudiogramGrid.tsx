import type { TFunction } from 'i18next';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Card, FieldError, FramedInput, Text, Touchable } from '@/components/ui';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { NO_RESPONSE_TEXT, type AudiogramCell } from '@/lib/hearing/audiogramForm';
import { EARS, TEST_FREQUENCIES_HZ, THRESHOLD_RANGE } from '@/lib/hearing/schema';
import { EarLabel } from './EarMarker';

function describeCell(t: TFunction, { ear, hz }: AudiogramCell): string {
  return t('hearing.audiogram.cell', { ear: t(`hearing.ears.${ear}`), hz });
}

export function describeCellError(t: TFunction, cell: AudiogramCell): string {
  return t('hearing.audiogram.cellError', { cell: describeCell(t, cell), ...THRESHOLD_RANGE });
}

function NoResponseToggle({
  cell,
  onChange,
}: {
  cell: AudiogramCell;
  onChange(text: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isChecked = cell.text === NO_RESPONSE_TEXT;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={t('hearing.audiogram.noResponseToggle', { cell: describeCell(t, cell) })}
      hitSlop={SPACING.xs}
      onPress={() => onChange(isChecked ? '' : NO_RESPONSE_TEXT)}
      style={[styles.toggle, { backgroundColor: isChecked ? colors.primary : colors.inset }]}
    >
      <Text variant="captionStrong" color={isChecked ? colors.onPrimary : colors.textSecondary}>
        {NO_RESPONSE_TEXT}
      </Text>
    </Touchable>
  );
}

interface AudiogramGridProps {
  cells: AudiogramCell[];
  invalidCells: AudiogramCell[];
  onChange(cell: AudiogramCell, text: string): void;
}

/** A row per frequency and a column per ear. The keyboard's Next key goes down each column. */
export function AudiogramGrid({ cells, invalidCells, onChange }: AudiogramGridProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const inputs = useRef<(TextInput | null)[]>([]);

  function renderCell(cell: AudiogramCell): ReactNode {
    const index = cells.indexOf(cell);
    const isLast = index === cells.length - 1;
    return (
      <View key={cell.ear} style={[styles.cell, !isLargeText && styles.column]}>
        {isLargeText && <EarLabel ear={cell.ear} />}
        <View style={styles.controls}>
          <FramedInput
            ref={(input) => {
              inputs.current[index] = input;
            }}
            variant="bodyStrong"
            accessibilityLabel={describeCell(t, cell)}
            value={cell.text}
            hasError={invalidCells.includes(cell)}
            onChangeText={(text) => onChange(cell, text)}
            // Android's only keypad with both the minus sign and the decimal separator.
            keyboardType="numeric"
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={() => inputs.current[index + 1]?.focus()}
            selectTextOnFocus
            style={styles.input}
          />
          <NoResponseToggle cell={cell} onChange={(text) => onChange(cell, text)} />
        </View>
      </View>
    );
  }

  return (
    <Card>
      {!isLargeText && (
        <View style={[styles.row, styles.columns]}>
          <View style={styles.frequency} />
          {EARS.map((ear) => (
            <View key={ear} style={styles.column}>
              <EarLabel ear={ear} />
            </View>
          ))}
        </View>
      )}
      {TEST_FREQUENCIES_HZ.map((hz) => (
        <View key={hz} style={styles.row}>
          <View style={isLargeText ? styles.stack : styles.columns}>
            <Text variant="label" style={!isLargeText && styles.frequency}>
              {t('hearing.frequency', { hz })}
            </Text>
            {cells.filter((cell) => cell.hz === hz).map(renderCell)}
          </View>
          {invalidCells
            .filter((cell) => cell.hz === hz)
            .map((cell) => (
              <FieldError key={cell.ear} message={describeCellError(t, cell)} />
            ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SIZES.rowPadding, paddingVertical: SPACING.sm },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stack: { gap: SPACING.sm },
  frequency: { width: 58 },
  column: { flex: 1 },
  cell: { gap: SPACING.xs },
  controls: { flexDirection: 'row', gap: SPACING.xs },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
    textAlign: 'center',
  },
  toggle: {
    minWidth: SIZES.touchTarget - 2 * SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
