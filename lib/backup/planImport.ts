import { repairSettings } from '@/lib/settings/repairSettings';
import type { Settings } from '@/lib/settings/schema';

/** What the user's tier may add. */
export interface ImportAllowance {
  appRuleLimit: number | null;
  canAdd: Record<'context' | 'audiogram' | 'calendarTrigger', boolean>;
}

interface ImportRequest {
  imported: Settings;
  current: Settings;
  chosenAppRuleIds: ReadonlySet<string>;
  allowance: ImportAllowance;
}

export interface ImportPlan {
  /** What replaces the current settings. */
  settings: Settings;
  /** What the file holds and the allowance excludes, app rules aside. */
  omitted: { contextNames: string[]; hasCalendarTriggers: boolean; hasAudiogram: boolean };
}

export function planImport({
  imported,
  current,
  chosenAppRuleIds,
  allowance: { appRuleLimit, canAdd },
}: ImportRequest): ImportPlan {
  const appRules = imported.appRules
    .filter(({ id }) => chosenAppRuleIds.has(id))
    .slice(0, appRuleLimit ?? Infinity);
  const omittedContexts = canAdd.context
    ? []
    : imported.contexts.filter(({ isDefault }) => !isDefault);
  const contexts = imported.contexts
    .filter(({ isDefault }) => isDefault || canAdd.context)
    .map((context) => (canAdd.calendarTrigger ? context : { ...context, calendarKeywords: [] }));
  const omitsAudiogram = imported.hearingProfile?.source === 'audiogram' && !canAdd.audiogram;
  const hearingProfile = omitsAudiogram ? current.hearingProfile : imported.hearingProfile;

  return {
    settings: repairSettings({ ...imported, appRules, contexts, hearingProfile }).settings,
    omitted: {
      contextNames: omittedContexts.map(({ name }) => name),
      hasCalendarTriggers:
        !canAdd.calendarTrigger &&
        imported.contexts.some(({ calendarKeywords }) => calendarKeywords.length > 0),
      hasAudiogram: omitsAudiogram,
    },
  };
}

/**
 * An app that already has a rule keeps its id and date, so that its ringing and reminders go on. A
 * rule ignores what was posted before its `createdAt`, so one that is new here dates from `time`.
 */
export function mergeRuleIdentities(imported: Settings, current: Settings, time: number): Settings {
  const currentRules = new Map(current.appRules.map((rule) => [rule.packageName, rule]));
  const importedIds = new Set(imported.appRules.map(({ id }) => id));
  const mergedIds = new Map<string, string>();
  const appRules = imported.appRules.map((rule) => {
    const currentRule = currentRules.get(rule.packageName);
    const isIdTaken = currentRule && currentRule.id !== rule.id && importedIds.has(currentRule.id);
    if (!currentRule || isIdTaken) return { ...rule, createdAt: time };
    mergedIds.set(rule.id, currentRule.id);
    return { ...rule, id: currentRule.id, createdAt: currentRule.createdAt };
  });
  const routingRules = imported.routingRules.map((rule) => ({
    ...rule,
    appRuleId: mergedIds.get(rule.appRuleId) ?? rule.appRuleId,
  }));
  return { ...imported, appRules, routingRules };
}
