export interface LocalePreferences {
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Display {
  getLocalePreferences(): LocalePreferences;
  /** The system's font size setting; 1 is the default size. */
  getFontScale(): number;
  hideSplashScreen(): void;
}
