import { buildContext } from '@/dev/buildSettings';
import { NO_OVERRIDES } from '@/lib/schedule/overrides';
import type { Context, QuietHours, TimeTrigger } from '@/lib/schedule/schema';
import type { ScheduleInput } from '@/lib/schedule/timeline';
import { DEFAULT_SETTINGS } from '@/lib/settings/schema';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Parses a time of the week from Monday 1 March 2027 in Berlin, such as "Mon 22:00". */
export function parseWeekTime(text: string) {
  const dayIndex = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].indexOf(text.slice(0, 3));
  return Date.parse(`2027-03-0${dayIndex + 1}T${text.slice(4)}:00+01:00`);
}

export function createTrigger(weekdays: number[], start: string, end: string): TimeTrigger {
  return { weekdays, start, end };
}

export function createQuietHours(...spans: TimeTrigger[]): QuietHours[] {
  return DEFAULT_SETTINGS.quietHours.map((day) => {
    const span = spans.find(({ weekdays }) => weekdays.includes(day.weekday));
    return span ? { ...day, enabled: true, start: span.start, end: span.end } : day;
  });
}

export function createContext(name: string, fields: Partial<Context> = {}): Context {
  return buildContext({ name, ...fields });
}

/** `fields.contexts` are added to the Default context. */
export function createScheduleInput(fields: Partial<ScheduleInput> = {}): ScheduleInput {
  return {
    quietHours: DEFAULT_SETTINGS.quietHours,
    calendarIntervals: [],
    overrides: NO_OVERRIDES,
    ...fields,
    contexts: [...DEFAULT_SETTINGS.contexts, ...(fields.contexts ?? [])],
  };
}
