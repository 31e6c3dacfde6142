import type { CalendarEvent } from '@/lib/schedule/calendarEvent';
import type { CalendarReader } from '@/ports/calendarReader';
import type { AppProcess } from './phone/appProcess';
import { bindAsyncCalls } from './phone/bindCalls';
import type { PhoneSystem } from './phone/phoneSystem';

export function createFakeCalendar(system: PhoneSystem, process: AppProcess): CalendarReader {
  const { state } = system;

  async function listEvents(startTime: number, endTime: number): Promise<CalendarEvent[]> {
    if (!state.permissions.calendar) return [];
    return state.config.calendarEvents.filter(
      ({ start, end }) => start < endTime && end > startTime,
    );
  }

  return bindAsyncCalls<CalendarReader>(system, process, 'calendar', {
    listEvents,
    currentEvents: (now) => listEvents(now, now + 1),
  });
}
