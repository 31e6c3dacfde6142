import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { TextVariant } from '@/constants/typography';
import { useTextStyle, useTheme } from '@/hooks/useTheme';

export interface InputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed text input with no frame; the field around it draws the frame and the focus state. */
export function Input({ variant = 'body', style, ...inputProps }: InputProps): ReactNode {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = useTextStyle(variant);
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      selectionColor={colors.ripple}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
