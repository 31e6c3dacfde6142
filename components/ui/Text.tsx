import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import type { TextVariant } from '@/constants/typography';
import { useTextStyle, useTheme } from '@/hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  children: ReactNode;
}

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'caption', 'section'];
const HEADING_VARIANTS: TextVariant[] = ['title', 'section'];

export function Text({ variant = 'body', color, style, ...textProps }: TextProps): ReactNode {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant, textProps.maxFontSizeMultiplier ?? undefined);
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
  return (
    <PaperText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      {...textProps}
      style={[textStyle, { color: color ?? defaultColor }, style]}
    />
  );
}
