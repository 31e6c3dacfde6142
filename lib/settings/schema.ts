import { z } from 'zod';
import { hearingProfileSchema } from '@/lib/hearing/schema';
import { blinkPatternSchema, toneSchema, vibrationPatternSchema } from '@/lib/patterns/schema';
import { appRuleSchema, routingRuleSchema } from '@/lib/routing/schema';
import { contextSchema, DEFAULT_CONTEXT_ID, quietHoursSchema } from '@/lib/schedule/schema';
import { classifierWeightSchema } from '@/lib/urgency/schema';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/**
 * Everything that the user configures, and all that an export holds. Pattern and tone lists hold
 * the user's own; presets are constants. Every app rule has a routing rule for the Default context.
 */
export const settingsSchema = z.object({
  appRules: z.array(appRuleSchema),
  routingRules: z.array(routingRuleSchema),
  blinkPatterns: z.array(blinkPatternSchema),
  vibrationPatterns: z.array(vibrationPatternSchema),
  tones: z.array(toneSchema),
  hearingProfile: hearingProfileSchema.nullable(),
  /** One row per weekday, in weekday order. */
  quietHours: z.array(quietHoursSchema).length(7),
  respectsDnd: z.boolean(),
  contexts: z.array(contextSchema),
  classifierWeights: z.array(classifierWeightSchema),
  appearance: z.enum(APPEARANCES),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  appRules: [],
  routingRules: [],
  blinkPatterns: [],
  vibrationPatterns: [],
  tones: [],
  hearingProfile: null,
  quietHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    enabled: false,
    start: '22:00',
    end: '07:00',
  })),
  respectsDnd: true,
  contexts: [
    {
      id: DEFAULT_CONTEXT_ID,
      name: 'Default',
      colour: 'plum',
      isDefault: true,
      timeTriggers: [],
      calendarKeywords: [],
      quietHoursMode: 'inherit',
    },
  ],
  classifierWeights: [],
  appearance: 'system',
};
