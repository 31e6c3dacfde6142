import * as Calendar from 'expo-calendar';
import { DateTime, Duration } from 'luxon';
import { PermissionsAndroid } from 'react-native';
import type { CalendarEvent } from '@/lib/schedule/calendarEvent';
import type { CalendarReader } from '@/ports/calendarReader';
import type { Clock } from '@/ports/clock';

const ALL_VISIBLE_CALENDARS: string[] = [];
// Android stores an all-day event as UTC days, which are less than a day away from the local ones.
const QUERY_MARGIN_MS = Duration.fromObject({ days: 1 }).toMillis();
const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;
// A script's ten digits are consecutive, and start at a code point that ends in hexadecimal 0. In
// the Indic scripts from Devanagari to Sinhala, they start at one that ends in 6.
const INDIC_PATTERN = /[\u0900-\u0dff]/;

/** expo-calendar writes its ISO dates in the digits of the phone's locale, such as Persian ones. */
function normalizeDigits(isoDate: string): string {
  return isoDate.replace(NON_ASCII_PATTERN, (digit) =>
    String((digit.charCodeAt(0) % 16) - (INDIC_PATTERN.test(digit) ? 6 : 0)),
  );
}

function convertBoundary(boundary: string | Date, isAllDay: boolean, zone: string): number {
  const date = typeof boundary === 'string' ? new Date(normalizeDigits(boundary)) : boundary;
  const utcTime = DateTime.fromJSDate(date, { zone: 'utc' });
  return (isAllDay ? utcTime.setZone(zone, { keepLocalTime: true }) : utcTime).toMillis();
}

export function createCalendarReader(clock: Clock): CalendarReader {
  async function listEvents(startTime: number, endTime: number): Promise<CalendarEvent[]> {
    // expo-calendar's own permission check also demands WRITE_CALENDAR, which Beckon does not hold.
    if (!(await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.READ_CALENDAR))) return [];

    const events = await Calendar.listEvents(
      ALL_VISIBLE_CALENDARS,
      new Date(startTime - QUERY_MARGIN_MS),
      new Date(endTime + QUERY_MARGIN_MS),
    );
    const zone = clock.getTimeZone();
    return events
      .filter((event) => event.status !== Calendar.EventStatus.CANCELED)
      .map((event) => ({
        // An untitled event has a null title on Android, although the library's type says otherwise.
        title: event.title ?? '',
        start: convertBoundary(event.startDate, event.allDay, zone),
        end: convertBoundary(event.endDate, event.allDay, zone),
      }))
      .filter((event) => event.start < endTime && event.end > startTime);
  }

  return { listEvents, currentEvents: (now) => listEvents(now, now + 1) };
}
