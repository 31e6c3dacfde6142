import { createContext, use } from 'react';
import { PixelRatio, type TextStyle } from 'react-native';
import type { Colors } from '@/constants/colors';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The system's font size setting; 1 is the default size. */
  fontScale: number;
  /** Rows should stack their parts vertically. */
  isLargeText: boolean;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme was called outside ThemeProvider.');
  return theme;
}

/** The variant's style, scaled by the part of the font scale that the renderer does not apply. */
export function useTextStyle(variant: TextVariant, maxFontScale = Infinity): TextStyle {
  const { fontScale } = useTheme();
  const style = TEXT_STYLES[variant];
  const multiplier =
    Math.min(fontScale, maxFontScale) / Math.min(PixelRatio.getFontScale(), maxFontScale);
  return {
    ...style,
    fontSize: style.fontSize * multiplier,
    lineHeight: style.lineHeight * multiplier,
  };
}
