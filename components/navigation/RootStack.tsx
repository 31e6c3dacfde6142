import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider, usePathname } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import type { NoticeKind } from '@/ports/notifier';

const ONBOARDING_PATH = '/onboarding';

const NOTICE_PATHS: Record<NoticeKind, string> = {
  summary: '/missed',
  storageFailure: '/activity',
  outage: '/health',
  hardwareFailure: '/health',
};

/** Covers the inner screens, which Stack.Protected would have to list one by one. */
function useOnboardingRedirect(hasCompletedOnboarding: boolean): void {
  const mustRedirect = usePathname() !== ONBOARDING_PATH && !hasCompletedOnboarding;
  useEffect(() => {
    if (!mustRedirect) return;
    if (router.canDismiss()) router.dismissAll();
    router.replace(ONBOARDING_PATH);
  }, [mustRedirect]);
}

function useNoticeNavigation(hasCompletedOnboarding: boolean): void {
  const { notifier } = useRuntime().ports;
  useEffect(() => {
    if (!hasCompletedOnboarding) return undefined;
    return notifier.addOpenListener((kind) => router.navigate(NOTICE_PATHS[kind]));
  }, [notifier, hasCompletedOnboarding]);
}

export function RootStack(): ReactNode {
  const { colors, isDark } = useTheme();
  const hasCompletedOnboarding = useAppSelector(
    (state) => state.installation.hasCompletedOnboarding,
  );
  useOnboardingRedirect(hasCompletedOnboarding);
  useNoticeNavigation(hasCompletedOnboarding);

  // The navigator's own background shows during transitions.
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasCompletedOnboarding}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasCompletedOnboarding}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
