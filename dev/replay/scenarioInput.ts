import { buildSettings, type AppFields } from '@/dev/buildSettings';
import type { NotificationFields } from '@/dev/phone/notification';
import type { SimulatedAppOptions } from '@/dev/simulatedApp';
import { DAY_MS } from '@/lib/schedule/interval';
import { DEFAULT_CONTEXT_ID } from '@/lib/schedule/schema';
import type { Scenario, ScenarioNotification, ScenarioSettings } from './scenario';

export function getContextId({ contexts }: ScenarioSettings, name: string): string {
  if (name === 'Default') return DEFAULT_CONTEXT_ID;
  const index = contexts.findIndex((context) => context.name === name);
  if (index === -1) throw new Error(`settings.contexts has no context named "${name}"`);
  return `context-${index}`;
}

function listAppFields(settings: ScenarioSettings, startTime: number): AppFields[] {
  return settings.apps.map(({ minUrgency, blinkPattern, contextChannels, ...fields }, index) => ({
    ...fields,
    id: `app-${index}`,
    createdAt: startTime - DAY_MS,
    routing: {
      ...(minUrgency && { minUrgency }),
      ...(blinkPattern && { blinkPatternId: `pattern-${index}` }),
    },
    contextRouting: Object.fromEntries(
      Object.entries(contextChannels).map(([name, channels]) => [
        getContextId(settings, name),
        { channels },
      ]),
    ),
  }));
}

export function toAppOptions({ settings, startsAt, timeZone }: Scenario): SimulatedAppOptions {
  const startTime = Date.parse(startsAt);
  return {
    startsAt: startTime,
    timeZone,
    settings: buildSettings({
      apps: listAppFields(settings, startTime),
      quietHours: settings.quietHours,
      respectsDnd: settings.respectsDnd,
      contexts: settings.contexts.map((context) => ({
        ...context,
        id: getContextId(settings, context.name),
      })),
      blinkPatterns: settings.apps.flatMap(({ blinkPattern }, index) =>
        blinkPattern ? [{ ...blinkPattern, id: `pattern-${index}`, name: `Pattern ${index}` }] : [],
      ),
    }),
    config: {
      calendarEvents: settings.calendarEvents.map(({ title, startOffsetMs, endOffsetMs }) => ({
        title,
        start: startTime + startOffsetMs,
        end: startTime + endOffsetMs,
      })),
    },
  };
}

export function toNotificationFields(
  { flags, whenOffsetMs, messages, ...fields }: ScenarioNotification,
  startTime: number,
): NotificationFields {
  return {
    ...fields,
    whenTime: whenOffsetMs === undefined ? undefined : startTime + whenOffsetMs,
    isOngoing: flags.includes('ongoing'),
    isForegroundService: flags.includes('foregroundService'),
    isInsistent: flags.includes('insistent'),
    isOnlyAlertOnce: flags.includes('onlyAlertOnce'),
    isGroupSummary: flags.includes('groupSummary'),
    messages: messages.map(({ offsetMs, ...message }) => ({
      ...message,
      timestamp: startTime + offsetMs,
    })),
  };
}
