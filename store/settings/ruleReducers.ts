import type { PayloadAction } from '@reduxjs/toolkit';
import { listKeywords, validateKeyword, type KeywordKind } from '@/lib/notifications/keywords';
import { createAppRule, createDefaultRoutingRule, type NewAppRule } from '@/lib/routing/defaults';
import { NEVER_MISS_APP_FIELDS, toNeverMissRouting } from '@/lib/routing/neverMiss';
import type { AppRule, RoutingRule } from '@/lib/routing/schema';
import { DEFAULT_CONTEXT_ID } from '@/lib/schedule/schema';
import type { Settings } from '@/lib/settings/schema';
import { removeLearnedWeights } from './learningReducers';
import { removeUnusedTones } from './patternReducers';

export type AppRuleChanges = Partial<Omit<AppRule, keyof NewAppRule>>;
export type RoutingRuleChanges = Partial<Omit<RoutingRule, 'id' | 'appRuleId' | 'contextId'>>;
type RoutingRuleAddress = Pick<RoutingRule, 'appRuleId' | 'contextId'>;
type KeywordAddress = { appRuleId: string; kind: KeywordKind; keyword: string };

function findRoutingRule(settings: Settings, address: RoutingRuleAddress): RoutingRule | undefined {
  return settings.routingRules.find(
    (rule) => rule.appRuleId === address.appRuleId && rule.contextId === address.contextId,
  );
}

export const ruleReducers = {
  appRuleAdded(
    settings: Settings,
    { payload }: PayloadAction<{ appRule: NewAppRule; routingRuleId: string }>,
  ): void {
    if (settings.appRules.some((rule) => rule.packageName === payload.appRule.packageName)) return;
    settings.appRules.push(createAppRule(payload.appRule));
    settings.routingRules.push(createDefaultRoutingRule(payload.routingRuleId, payload.appRule.id));
  },

  appRuleChanged(
    settings: Settings,
    { payload }: PayloadAction<{ id: string; changes: AppRuleChanges }>,
  ): void {
    const appRule = settings.appRules.find((rule) => rule.id === payload.id);
    if (appRule) Object.assign(appRule, payload.changes);
  },

  appRuleDeleted(
    settings: Settings,
    { payload }: PayloadAction<Pick<AppRule, 'id' | 'packageName'>>,
  ): void {
    settings.appRules = settings.appRules.filter((rule) => rule.id !== payload.id);
    settings.routingRules = settings.routingRules.filter((rule) => rule.appRuleId !== payload.id);
    removeLearnedWeights(settings, payload.packageName);
    removeUnusedTones(settings);
  },

  routingRuleChanged(
    settings: Settings,
    { payload }: PayloadAction<{ id: string; changes: RoutingRuleChanges }>,
  ): void {
    const routingRule = settings.routingRules.find((rule) => rule.id === payload.id);
    if (routingRule) Object.assign(routingRule, payload.changes);
  },

  /** Gives a context its own routing rule, which starts as a copy of the Default context's. */
  routingRuleCustomized(
    settings: Settings,
    { payload }: PayloadAction<RoutingRuleAddress & { id: string }>,
  ): void {
    const defaultRule = findRoutingRule(settings, { ...payload, contextId: DEFAULT_CONTEXT_ID });
    if (!defaultRule || findRoutingRule(settings, payload)) return;
    settings.routingRules.push({ ...defaultRule, ...payload });
  },

  routingRuleReverted(settings: Settings, { payload: id }: PayloadAction<string>): void {
    settings.routingRules = settings.routingRules.filter(
      (rule) => rule.id !== id || rule.contextId === DEFAULT_CONTEXT_ID,
    );
    removeUnusedTones(settings);
  },

  neverMissApplied(
    settings: Settings,
    { payload }: PayloadAction<{ appRuleId: string; hasTorch: boolean }>,
  ): void {
    const appRule = settings.appRules.find((rule) => rule.id === payload.appRuleId);
    if (!appRule) return;
    Object.assign(appRule, NEVER_MISS_APP_FIELDS);
    settings.routingRules = settings.routingRules.map((rule) =>
      rule.appRuleId === appRule.id ? toNeverMissRouting(rule, payload.hasTorch) : rule,
    );
  },

  keywordAdded(settings: Settings, { payload }: PayloadAction<KeywordAddress>): void {
    const appRule = settings.appRules.find((rule) => rule.id === payload.appRuleId);
    if (!appRule) return;
    const result = validateKeyword(payload.keyword, listKeywords(appRule));
    if ('keyword' in result) appRule[payload.kind].push(result.keyword);
  },

  keywordRemoved(settings: Settings, { payload }: PayloadAction<KeywordAddress>): void {
    const appRule = settings.appRules.find((rule) => rule.id === payload.appRuleId);
    if (!appRule) return;
    appRule[payload.kind] = appRule[payload.kind].filter((keyword) => keyword !== payload.keyword);
  },
};
