import type { CalendarEvent } from '@/lib/schedule/calendarEvent';

/**
 * Returns nothing without the calendar permission. Cancelled events are left out, and an all-day
 * event spans local days.
 */
export interface CalendarReader {
  currentEvents(now: number): Promise<CalendarEvent[]>;
  listEvents(startTime: number, endTime: number): Promise<CalendarEvent[]>;
}
