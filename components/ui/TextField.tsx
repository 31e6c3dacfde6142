import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactNode {
  const { foreground } = useTheme().colors.tones.danger;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon isInline name="alert-circle" size={18} color={foreground} />
      <Text variant="secondary" color={foreground} style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** An input in a frame whose colour shows focus and error. */
export function FramedInput({
  hasError,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps & { hasError: boolean }): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = hasError ? colors.tones.danger.foreground : validColor;
  return (
    <Input
      {...inputProps}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, { borderColor, backgroundColor: colors.card }, style]}
    />
  );
}

interface TextFieldProps extends InputProps {
  label: string;
  error?: string | null;
  hint?: string;
}

export function TextField({ label, error, hint, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <FramedInput accessibilityLabel={label} hasError={Boolean(error)} {...inputProps} />
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: SIZES.button,
    paddingHorizontal: SIZES.rowPadding,
    borderWidth: 1.5,
    borderRadius: RADIUS.md,
  },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
});
