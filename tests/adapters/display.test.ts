import { getCalendars, type Calendar } from 'expo-localization';
import { Appearance } from 'react-native';
import { createDisplay } from '@/adapters/display';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  Weekday: { SUNDAY: 1, MONDAY: 2 },
}));

test('converts the first weekday so that Sunday is 0', () => {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ firstWeekday: 1, uses24hourClock: false } as Calendar]);

  expect(createDisplay().getLocalePreferences()).toEqual({
    firstWeekday: 0,
    uses24HourClock: false,
  });
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the %s appearance sets the %s colour scheme', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createDisplay().setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
