import type { z } from 'zod';
import { normalizeText } from '@/lib/notifications/normalizeText';
import { idSchema } from '@/lib/settings/fieldSchemas';
import type { CalendarEvent } from './calendarEvent';
import { intervalSchema } from './interval';
import type { Context } from './schema';

/** A calendar event that matches a context. It has no title, because it is stored. */
export const calendarIntervalSchema = intervalSchema.extend({ contextId: idSchema });
export type CalendarInterval = z.infer<typeof calendarIntervalSchema>;

export function hasCalendarKeywords(contexts: readonly Context[]): boolean {
  return contexts.some(({ calendarKeywords }) => calendarKeywords.length > 0);
}

/** A keyword matches anywhere in a title. The result is ordered by context, then by time. */
export function matchCalendarEvents(
  events: readonly CalendarEvent[],
  contexts: readonly Context[],
): CalendarInterval[] {
  const normalizedEvents = events
    .filter(({ start, end }) => start < end)
    .map((event) => ({ ...event, title: normalizeText(event.title) }))
    .sort((first, second) => first.start - second.start || first.end - second.end);
  return contexts.flatMap(({ id, calendarKeywords }) => {
    const keywords = calendarKeywords.map(normalizeText).filter((keyword) => keyword !== '');
    return normalizedEvents
      .filter(({ title }) => keywords.some((keyword) => title.includes(keyword)))
      .map(({ start, end }) => ({ contextId: id, start, end }));
  });
}
