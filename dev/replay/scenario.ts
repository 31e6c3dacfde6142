import { z } from 'zod';
import { CHANNELS } from '@/lib/patterns/channelPattern';
import { blinkPatternSchema } from '@/lib/patterns/schema';
import { contextSchema, quietHoursSchema } from '@/lib/schedule/schema';
import { urgencySchema } from '@/lib/urgency/urgency';

const channelsSchema = z.array(z.enum(CHANNELS));
const stringsSchema = z.array(z.string()).default([]);

const appSchema = z.object({
  packageName: z.string(),
  channels: channelsSchema.optional(),
  isCritical: z.boolean().default(false),
  minUrgency: urgencySchema.optional(),
  keywords: stringsSchema,
  criticalKeywords: stringsSchema,
  muteKeywords: stringsSchema,
  blinkPattern: blinkPatternSchema.omit({ id: true, name: true }).optional(),
  contextChannels: z.record(z.string(), channelsSchema).default({}),
});

const settingsSchema = z.object({
  apps: z.array(appSchema).default([]),
  quietHours: z.array(quietHoursSchema.omit({ enabled: true })).default([]),
  respectsDnd: z.boolean().default(true),
  contexts: z
    .array(
      z.object({
        name: z.string(),
        timeTriggers: contextSchema.shape.timeTriggers.default([]),
        calendarKeywords: stringsSchema,
      }),
    )
    .default([]),
  calendarEvents: z
    .array(z.object({ title: z.string(), startOffsetMs: z.number(), endOffsetMs: z.number() }))
    .default([]),
});
export type ScenarioSettings = z.infer<typeof settingsSchema>;

const notificationSchema = z.object({
  key: z.string(),
  packageName: z.string(),
  category: z.string().nullish(),
  importance: z.int().min(0).max(5).optional(),
  flags: z
    .array(z.enum(['ongoing', 'foregroundService', 'insistent', 'onlyAlertOnce', 'groupSummary']))
    .default([]),
  groupKey: z.string().nullish(),
  callType: z.enum(['incoming', 'ongoing', 'screening']).nullish(),
  hasFullScreenIntent: z.boolean().optional(),
  hasChronometer: z.boolean().optional(),
  hasProgress: z.boolean().optional(),
  hasMediaSession: z.boolean().optional(),
  isAllowedByDnd: z.boolean().optional(),
  whenOffsetMs: z.number().optional(),
  title: z.string().optional(),
  text: z.string().optional(),
  bigText: z.string().optional(),
  textLines: stringsSchema,
  messages: z
    .array(
      z.object({
        offsetMs: z.number(),
        text: z.string().default(''),
        isFromUser: z.boolean().default(false),
      }),
    )
    .default([]),
});
export type ScenarioNotification = z.infer<typeof notificationSchema>;

const stepSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('postNotification'), notification: notificationSchema }),
    z.object({
      type: z.literal('removeNotification'),
      key: z.string(),
      isByUser: z.boolean().default(false),
    }),
    z.object({ type: z.literal('setDnd'), isEnabled: z.boolean() }),
    z.object({ type: z.literal('setTimeZone'), timeZone: z.string() }),
    z.object({ type: z.literal('selectContext'), name: z.string() }),
    z.object({ type: z.literal('correctUrgency'), decisionIndex: z.int(), urgency: urgencySchema }),
    z.object({
      type: z.enum([
        'disconnectListener',
        'connectListener',
        'restartProcess',
        'samplePlayback',
        'advanceClock',
      ]),
    }),
  ])
  .and(z.object({ offsetMs: z.number().nonnegative() }));
export type ScenarioStep = z.infer<typeof stepSchema>;

const scenarioSchema = z.object({
  name: z.string(),
  timeZone: z.string().default('Europe/Berlin'),
  startsAt: z.iso.datetime({ offset: true }).default('2027-03-01T12:00:00+01:00'),
  settings: settingsSchema.prefault({}),
  steps: z.array(stepSchema),
  expected: z.record(z.string(), z.unknown()).default({}),
});
export type Scenario = z.infer<typeof scenarioSchema>;

/** Throws an error that names each invalid field. docs/scenarios.md describes the format. */
export function parseScenarios(json: string): Scenario[] {
  const result = z.array(scenarioSchema).safeParse(JSON.parse(json));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
