import type { Channel } from '@/lib/patterns/channelPattern';
import { createAppRule, createDefaultRoutingRule } from '@/lib/routing/defaults';
import { PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import type { AppRule, RoutingRule } from '@/lib/routing/schema';
import { DEFAULT_CONTEXT_ID, type Context, type QuietHours } from '@/lib/schedule/schema';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/schema';
import { findSampleApp } from './sample/apps';

export type RoutingFields = Partial<RoutingRule> & { channels?: Channel[] };

export type AppFields = Pick<AppRule, 'packageName'> &
  Partial<AppRule> & {
    /** The channels that are on in the Default context. */
    channels?: Channel[];
    routing?: RoutingFields;
    /** By context id. Each starts from the Default context's routing rule. */
    contextRouting?: Record<string, RoutingFields>;
  };

export type ContextFields = Pick<Context, 'name'> & Partial<Context>;

export interface SettingsFields extends Partial<
  Omit<Settings, 'appRules' | 'routingRules' | 'contexts' | 'quietHours'>
> {
  apps?: AppFields[];
  /** The contexts beside Default. */
  contexts?: ContextFields[];
  /** The enabled rows. */
  quietHours?: Omit<QuietHours, 'enabled'>[];
}

/** The id that a package name or a context name gets: "Night shift" becomes "night-shift". */
export function toId(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]+/g, '-');
}

export function getRoutingRuleId(
  appRuleId: string,
  contextId: string = DEFAULT_CONTEXT_ID,
): string {
  return `${appRuleId}-${contextId}`;
}

export function buildDailyQuietHours(start: string, end: string): Omit<QuietHours, 'enabled'>[] {
  return DEFAULT_SETTINGS.quietHours.map(({ weekday }) => ({ weekday, start, end }));
}

function getDefaultLabel(packageName: string): string {
  if (packageName === PHONE_CALLS_PACKAGE) return 'Phone calls';
  return findSampleApp(packageName)?.label ?? packageName;
}

function applyRouting(rule: RoutingRule, { channels, ...fields }: RoutingFields): RoutingRule {
  const switches = channels && {
    flashOn: channels.includes('flash'),
    vibrateOn: channels.includes('vibration'),
    soundOn: channels.includes('sound'),
  };
  return { ...rule, ...switches, ...fields };
}

function buildRules(fields: AppFields): { appRule: AppRule; routingRules: RoutingRule[] } {
  const { channels, routing, contextRouting = {}, ...ruleFields } = fields;
  const { packageName, id = toId(packageName) } = ruleFields;
  const label = getDefaultLabel(packageName);
  const defaultRule = applyRouting(createDefaultRoutingRule(getRoutingRuleId(id), id), {
    channels,
    ...routing,
  });
  const contextRules = Object.entries(contextRouting).map(([contextId, contextFields]) =>
    applyRouting({ ...defaultRule, id: getRoutingRuleId(id, contextId), contextId }, contextFields),
  );
  return {
    appRule: { ...createAppRule({ id, packageName, label, createdAt: 0 }), ...ruleFields },
    routingRules: [defaultRule, ...contextRules],
  };
}

export function buildContext(fields: ContextFields): Context {
  return {
    id: toId(fields.name),
    colour: 'teal',
    isDefault: false,
    timeTriggers: [],
    calendarKeywords: [],
    quietHoursMode: 'inherit',
    ...fields,
  };
}

/** Complete settings from the fields that differ from the app's defaults. */
export function buildSettings(fields: SettingsFields = {}): Settings {
  const { apps = [], contexts = [], quietHours = [], ...otherFields } = fields;
  const rules = apps.map(buildRules);
  return {
    ...DEFAULT_SETTINGS,
    ...otherFields,
    appRules: rules.map(({ appRule }) => appRule),
    routingRules: rules.flatMap(({ routingRules }) => routingRules),
    contexts: [...DEFAULT_SETTINGS.contexts, ...contexts.map(buildContext)],
    quietHours: DEFAULT_SETTINGS.quietHours.map((row) => {
      const enabledRow = quietHours.find(({ weekday }) => weekday === row.weekday);
      return enabledRow ? { ...enabledRow, enabled: true } : row;
    }),
  };
}
