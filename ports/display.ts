import type { Appearance } from '@/lib/settings/schema';

export interface LocalePreferences {
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Display {
  getLocalePreferences(): LocalePreferences;
  /** The system's font size setting; 1 is the default size. */
  getFontScale(): number;
  /** Themes what Android draws for the app, such as the time picker and the text selection menu. */
  setAppearance(appearance: Appearance): void;
  hideSplashScreen(): void;
}
