import Slider from '@react-native-community/slider';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { parseNumber } from '@/lib/format/parseNumber';
import { formatQuantity } from '@/lib/format/text';
import type { Range } from '@/lib/settings/fieldSchemas';
import { Text } from './Text';
import { FieldError, FramedInput } from './TextField';

const INPUT_WIDTH = 92;
const THUMB_SIZE = 20;

interface SliderRowProps {
  label: string;
  value: number;
  range: Range;
  /** Of the slider only. A whole step also requires a typed value to be whole. */
  step?: number;
  unit?: string;
  /** Receives only valid values. */
  onChange(value: number): void;
  /** Receives false while the typed text is invalid, and true once it is valid or the row is gone. */
  onValidityChange?(isValid: boolean): void;
  accessibilityLabel?: string;
}

function findProblem(
  value: number | null,
  { min, max }: Range,
  step: number,
): 'outOfRange' | 'notWhole' | null {
  if (value === null || value < min || value > max) return 'outOfRange';
  return Number.isInteger(step) && !Number.isInteger(value) ? 'notWhole' : null;
}

export function SliderRow({
  label,
  value,
  range,
  step = 1,
  unit = '',
  onChange,
  onValidityChange,
  accessibilityLabel = label,
}: SliderRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, fontScale, isLargeText } = useTheme();
  const [typedText, setTypedText] = useState<string | null>(null);
  const problem =
    typedText === null ? null : findProblem(parseNumber(typedText, unit), range, step);
  const isValid = problem === null;

  const reportValidity = useEffectEvent((validity: boolean) => onValidityChange?.(validity));
  useEffect(() => {
    if (isValid) return undefined;
    reportValidity(false);
    return () => reportValidity(true);
  }, [isValid]);

  function handleChangeText(text: string): void {
    setTypedText(text);
    const typedValue = parseNumber(text, unit);
    if (typedValue !== null && !findProblem(typedValue, range, step)) onChange(typedValue);
  }

  function handleSlide(sliderValue: number): void {
    setTypedText(null);
    // The slider's steps are floats: three steps of 0.1 arrive as 0.30000001.
    onChange(Number(sliderValue.toFixed(3)));
  }

  return (
    <View style={styles.row}>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        {/* Android scrolls only the field above the keyboard, which would hide an error below. */}
        <View style={!isLargeText && styles.texts}>
          <Text variant="bodyStrong">{label}</Text>
          {problem && (
            <FieldError
              message={t(`common.number.${problem}`, {
                min: range.min,
                max: formatQuantity(range.max, unit),
              })}
            />
          )}
        </View>
        <FramedInput
          variant="label"
          accessibilityLabel={accessibilityLabel}
          hasError={!isValid}
          value={typedText ?? formatQuantity(value, unit)}
          onChangeText={handleChangeText}
          onBlur={() => isValid && setTypedText(null)}
          inputMode="decimal"
          selectTextOnFocus
          hitSlop={SPACING.xs}
          style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
        />
      </View>
      <Slider
        accessibilityLabel={t('common.slider', { label: accessibilityLabel })}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        aria-valuetext={formatQuantity(value, unit)}
        accessibilityValue={{ text: formatQuantity(value, unit) }}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        onValueChange={handleSlide}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        thumbSize={THUMB_SIZE}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SIZES.rowPadding, paddingTop: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedHeader: { gap: SPACING.xs },
  texts: { flex: 1 },
  input: {
    minHeight: 40,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    textAlign: 'center',
  },
  slider: { height: SIZES.touchTarget, marginTop: -SPACING.xs },
});
