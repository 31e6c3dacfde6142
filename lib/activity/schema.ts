import { z } from 'zod';
import { CHANNELS } from '@/lib/patterns/channelPattern';
import { idSchema, timestampSchema } from '@/lib/settings/fieldSchemas';
import { HOUR_BUCKETS, scorePartSchema } from '@/lib/urgency/schema';
import { urgencySchema } from '@/lib/urgency/urgency';

export const LOG_ENTRY_TYPES = [
  'alert',
  'restart',
  'error',
  'classification',
  'contextSwitch',
] as const;
export type LogEntryType = (typeof LOG_ENTRY_TYPES)[number];

const notificationEventSchema = z.object({
  id: idSchema,
  /** The package name of the app rule, so "phone-calls" for every dialer package. */
  packageName: z.string(),
  receivedAt: timestampSchema,
  /** Salted hashes. A notification key can contain a phone number or an address. */
  keyHash: z.string(),
  titleHash: z.string(),
  /** The category as scored: one of Android's, or null. */
  category: z.string().nullable(),
  importance: z.int(),
  hourBucket: z.enum(HOUR_BUCKETS),
  isRinging: z.boolean(),
  /** Keywords of all three kinds, as the user typed them. */
  matchedKeywords: z.array(z.string()),
  hasCriticalKeyword: z.boolean(),
  scoreParts: z.array(scorePartSchema),
  urgency: urgencySchema,
  action: z.enum(['fired', 'held', 'silenced']),
  reason: z.enum([
    'routed',
    'criticalBypass',
    'quietHours',
    'quietUntil',
    'quietContext',
    'doNotDisturb',
    'muteKeyword',
    'belowMinUrgency',
    'allChannelsOff',
    'cooldown',
  ]),
  /** Empty unless fired. */
  channels: z.array(z.enum(CHANNELS)),
  contextId: idSchema,
});
export type NotificationEvent = z.infer<typeof notificationEventSchema>;

export const logEntrySchema = z.object({
  id: idSchema,
  at: timestampSchema,
  type: z.enum(LOG_ENTRY_TYPES),
  appPackage: z.string().optional(),
  /** The app's label at the time, which outlives its rule. */
  appLabel: z.string().optional(),
  /** A sentence for the user. It never holds notification text. */
  message: z.string(),
  /** Set on the alert entry of a routing decision. */
  event: notificationEventSchema.optional(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;
