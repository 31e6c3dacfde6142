import { createSelector } from '@reduxjs/toolkit';
import { listCallPackages, PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import type { AppRule, RoutingRule } from '@/lib/routing/schema';
import { DEFAULT_CONTEXT_ID } from '@/lib/schedule/schema';
import { indexWeights } from '@/lib/urgency/weights';
import type { RootState } from './index';

const selectAppRules = (state: RootState): AppRule[] => state.settings.appRules;

export const selectAppRulesById = createSelector(
  [selectAppRules],
  (appRules) => new Map(appRules.map((rule) => [rule.id, rule])),
);

/** By the rule's own package name, which is "phone-calls" for the dialer. */
export const selectAppRulesByPackage = createSelector(
  [selectAppRules],
  (appRules) => new Map(appRules.map((rule) => [rule.packageName, rule])),
);

/** By the package that posts a notification: the phone calls rule stands under each call package. */
export const selectAppRulesBySourcePackage = createSelector(
  [selectAppRulesByPackage, (state: RootState) => state.device.defaultDialerPackage],
  (rulesByPackage, defaultDialerPackage) => {
    const rulesBySource = new Map(rulesByPackage);
    const phoneCallsRule = rulesByPackage.get(PHONE_CALLS_PACKAGE);
    if (!phoneCallsRule) return rulesBySource;
    rulesBySource.delete(PHONE_CALLS_PACKAGE);
    for (const packageName of listCallPackages(defaultDialerPackage)) {
      if (!rulesBySource.has(packageName)) rulesBySource.set(packageName, phoneCallsRule);
    }
    return rulesBySource;
  },
);

/** By app rule id, then by context id. */
export const selectRoutingRuleIndex = createSelector(
  [(state: RootState) => state.settings.routingRules],
  (routingRules) => {
    const index = new Map<string, Map<string, RoutingRule>>();
    for (const rule of routingRules) {
      const rulesByContext = index.get(rule.appRuleId) ?? new Map<string, RoutingRule>();
      index.set(rule.appRuleId, rulesByContext.set(rule.contextId, rule));
    }
    return index;
  },
);

/** The context's own routing rule, or else the Default context's. Undefined for a deleted app. */
export function selectEffectiveRoutingRule(
  state: RootState,
  appRuleId: string,
  contextId: string,
): RoutingRule | undefined {
  const rulesByContext = selectRoutingRuleIndex(state).get(appRuleId);
  return rulesByContext?.get(contextId) ?? rulesByContext?.get(DEFAULT_CONTEXT_ID);
}

export const selectWeightsByKey = createSelector(
  [(state: RootState) => state.settings.classifierWeights],
  indexWeights,
);
