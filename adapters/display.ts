import { getCalendars, Weekday } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, PixelRatio } from 'react-native';
import type { Display } from '@/ports/display';

/** Keeps the splash screen visible until `hideSplashScreen`, so call it before the first render. */
export function createDisplay(): Display {
  void SplashScreen.preventAutoHideAsync();

  return {
    getLocalePreferences() {
      const [{ uses24hourClock, firstWeekday }] = getCalendars();
      return {
        uses24HourClock: uses24hourClock ?? true,
        firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      };
    },
    getFontScale: () => PixelRatio.getFontScale(),
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
