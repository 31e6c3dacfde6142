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
 * A rule ignores the notifications posted before its `createdAt`, so a rule that is new to this
 * phone dates from `time`. One that the phone already has keeps its date.
 */
export function dateImportedRules(imported: Settings, current: Settings, time: number): Settings {
  const currentRules = new Map(current.appRules.map((rule) => [rule.id, rule]));
  const appRules = imported.appRules.map((rule) => {
    const currentRule = currentRules.get(rule.id);
    const isKnown = currentRule?.packageName === rule.packageName;
    return { ...rule, createdAt: isKnown ? currentRule.createdAt : time };
  });
  return { ...imported, appRules };
}
