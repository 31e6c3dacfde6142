import { useEffect, useMemo, type ComponentProps, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { FONT_FAMILIES, LARGE_FONT_SCALE } from '@/constants/typography';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import { useSystemSetting } from '@/hooks/useSystemSetting';
import { ThemeContext, type Theme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

// Each weight is its own font family, so a font weight would make Android embolden it again.
const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
});

function createPaperTheme({ colors, isDark }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.inset,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.border,
      outlineVariant: colors.divider,
      error: colors.tones.danger.foreground,
      backdrop: colors.backdrop,
    },
  };
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { display } = useRuntime().ports;
  const appearance = useAppSelector((state) => state.settings.appearance);
  const systemScheme = useColorScheme();
  const fontScale = useSystemSetting(() => display.getFontScale());
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => display.setAppearance(appearance), [display, appearance]);

  const theme = useMemo(
    (): Theme => ({
      colors: isDark ? DARK_COLORS : LIGHT_COLORS,
      isDark,
      fontScale,
      isLargeText: fontScale >= LARGE_FONT_SCALE,
    }),
    [isDark, fontScale],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
