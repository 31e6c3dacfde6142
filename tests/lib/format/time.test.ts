import {
  formatClockTime,
  formatDay,
  formatRelativeTime,
  formatTime,
  formatWeekday,
  listWeekdays,
} from '@/lib/format/time';
import { createI18n } from '@/locales/createI18n';

const { t } = createI18n();
const ZONE = 'Europe/Berlin';

test.each([
  ['00:00', '12:00 am'],
  ['07:05', '7:05 am'],
  ['12:00', '12:00 pm'],
  ['23:59', '11:59 pm'],
])('formats %s as %s on a 12-hour clock', (clockTime, expected) => {
  expect(formatClockTime(clockTime, false)).toBe(expected);
});

test('formats a time in the given zone', () => {
  const time = Date.parse('2027-03-01T12:00Z');

  expect(formatTime(time, { zone: 'Asia/Kathmandu', uses24HourClock: true })).toBe('17:45');
});

test.each([
  ['2027-03-04T12:00:30+01:00', 'Just now'],
  ['2027-03-04T11:59:01+01:00', 'Just now'],
  ['2027-03-04T11:54+01:00', '6 min ago'],
  ['2027-03-04T08:30+01:00', '3 h ago'],
  ['2027-03-03T23:59+01:00', 'Yesterday'],
  ['2027-03-02T23:59+01:00', '2 March'],
  ['2026-12-31T12:00+01:00', '31 December 2026'],
])('at noon on 4 March 2027, describes %s as "%s"', (time, expected) => {
  const now = Date.parse('2027-03-04T12:00+01:00');

  expect(formatRelativeTime(t, Date.parse(time), now, ZONE)).toBe(expected);
});

test('counts a 23-hour day as one day', () => {
  const time = Date.parse('2027-03-28T00:10+01:00');
  const now = Date.parse('2027-03-29T00:05+02:00');

  expect(formatDay(t, time, now, ZONE)).toBe('Yesterday');
});

test('names weekday 0 Sunday', () => {
  expect(formatWeekday(0, 'long')).toBe('Sunday');
});

test('lists the weekdays from the first weekday', () => {
  expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});
