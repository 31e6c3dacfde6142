import { z } from 'zod';
import { idSchema, keywordListSchema, nameSchema } from '@/lib/settings/fieldSchemas';

export const DEFAULT_CONTEXT_ID = 'default';
export const CONTEXT_COLOURS = ['plum', 'coral', 'violet', 'teal', 'green', 'amber'] as const;
export type ContextColour = (typeof CONTEXT_COLOURS)[number];
export const QUIET_HOURS_MODES = ['inherit', 'always', 'never'] as const;
export type QuietHoursMode = (typeof QUIET_HOURS_MODES)[number];
export const MAX_TIME_TRIGGER_COUNT = 20;

/** 0 is Sunday. */
const weekdaySchema = z.int().min(0).max(6);
const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const quietHoursSchema = z.object({
  weekday: weekdaySchema,
  enabled: z.boolean(),
  start: clockTimeSchema,
  end: clockTimeSchema,
});
export type QuietHours = z.infer<typeof quietHoursSchema>;

const timeTriggerSchema = z.object({
  weekdays: z.array(weekdaySchema).min(1).max(7),
  start: clockTimeSchema,
  end: clockTimeSchema,
});
export type TimeTrigger = z.infer<typeof timeTriggerSchema>;

export const contextSchema = z.object({
  id: idSchema,
  name: nameSchema,
  colour: z.enum(CONTEXT_COLOURS),
  isDefault: z.boolean(),
  timeTriggers: z.array(timeTriggerSchema).max(MAX_TIME_TRIGGER_COUNT),
  calendarKeywords: keywordListSchema,
  quietHoursMode: z.enum(QUIET_HOURS_MODES),
});
export type Context = z.infer<typeof contextSchema>;
