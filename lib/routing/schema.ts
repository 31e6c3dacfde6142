import { z } from 'zod';
import {
  createRangeSchema,
  idSchema,
  keywordListSchema,
  MAX_KEYWORD_COUNT,
  timestampSchema,
} from '@/lib/settings/fieldSchemas';
import { urgencySchema } from '@/lib/urgency/urgency';

export const MAX_LABEL_LENGTH = 200;
const COOLDOWN_RANGE_MS = { min: 0, max: 300000 } as const;
export const REMINDER_LIMITS = {
  intervalMinutes: { min: 1, max: 15 },
  maxCount: { min: 1, max: 30 },
} as const;

export const appRuleSchema = z
  .object({
    id: idSchema,
    packageName: z.string().regex(/^[\w.-]{1,255}$/),
    label: z.string().min(1).max(MAX_LABEL_LENGTH),
    isCritical: z.boolean(),
    /** Each match raises the urgency score. */
    keywords: keywordListSchema,
    /** A match makes the urgency critical. */
    criticalKeywords: keywordListSchema,
    /** A match silences the notification, unless a keyword of another kind matches too. */
    muteKeywords: keywordListSchema,
    cooldownMs: createRangeSchema(COOLDOWN_RANGE_MS),
    repeatsWhileRinging: z.boolean(),
    createdAt: timestampSchema,
  })
  .refine(
    (rule) =>
      rule.keywords.length + rule.criticalKeywords.length + rule.muteKeywords.length <=
      MAX_KEYWORD_COUNT,
    { path: ['keywords'], error: `A rule has at most ${MAX_KEYWORD_COUNT} keywords of all kinds` },
  );
export type AppRule = z.infer<typeof appRuleSchema>;

const reminderSettingsSchema = z.object({
  intervalMinutes: createRangeSchema(REMINDER_LIMITS.intervalMinutes),
  maxCount: createRangeSchema(REMINDER_LIMITS.maxCount),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const routingRuleSchema = z.object({
  id: idSchema,
  appRuleId: idSchema,
  contextId: idSchema,
  flashOn: z.boolean(),
  vibrateOn: z.boolean(),
  soundOn: z.boolean(),
  blinkPatternId: idSchema,
  vibrationPatternId: idSchema,
  toneId: idSchema,
  /** Vibration and sound play in the blink pattern's rhythm. */
  followsBlinkRhythm: z.boolean(),
  minUrgency: urgencySchema,
  /** "Repeat until seen", or null when it is off. */
  reminder: reminderSettingsSchema.nullable(),
});
export type RoutingRule = z.infer<typeof routingRuleSchema>;
