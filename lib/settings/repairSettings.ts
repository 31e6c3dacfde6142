import { nanoid } from '@reduxjs/toolkit';
import { createDefaultRoutingRule } from '@/lib/routing/defaults';
import type { AppRule, RoutingRule } from '@/lib/routing/schema';
import { DEFAULT_CONTEXT_ID } from '@/lib/schedule/schema';
import { getFeaturePackage } from '@/lib/urgency/featureKey';
import { collectIds, listPatternFields } from './patternFields';
import { DEFAULT_SETTINGS, type Settings } from './schema';

interface RepairResult {
  settings: Settings;
  /** The app rules in which a default has replaced a missing routing rule or pattern. */
  repairedAppRules: AppRule[];
}

/**
 * Restores the invariants of settings that have lost records, so that every app rule alerts. What
 * belonged to a missing app rule or context is dropped.
 */
export function repairSettings(settings: Settings): RepairResult {
  const contexts = settings.contexts.some(({ id }) => id === DEFAULT_CONTEXT_ID)
    ? settings.contexts
    : [...DEFAULT_SETTINGS.contexts, ...settings.contexts];
  const quietHours = DEFAULT_SETTINGS.quietHours.map(
    (defaultRow) =>
      settings.quietHours.find(({ weekday }) => weekday === defaultRow.weekday) ?? defaultRow,
  );

  const appRuleIds = collectIds(settings.appRules);
  const contextIds = collectIds(contexts);
  const patternFields = listPatternFields(settings);
  const idsWithoutDefaultRule = new Set(appRuleIds);
  const repairedIds = new Set<string>();
  const routingRules: RoutingRule[] = [];
  for (let rule of settings.routingRules) {
    if (!appRuleIds.has(rule.appRuleId) || !contextIds.has(rule.contextId)) continue;
    if (rule.contextId === DEFAULT_CONTEXT_ID) idsWithoutDefaultRule.delete(rule.appRuleId);
    for (const { field, validIds, defaultId } of patternFields) {
      if (validIds.has(rule[field])) continue;
      rule = { ...rule, [field]: defaultId };
      repairedIds.add(rule.appRuleId);
    }
    routingRules.push(rule);
  }
  for (const appRuleId of idsWithoutDefaultRule) {
    routingRules.push(createDefaultRoutingRule(nanoid(), appRuleId));
    repairedIds.add(appRuleId);
  }

  const packageNames = new Set(settings.appRules.map(({ packageName }) => packageName));
  const classifierWeights = settings.classifierWeights.filter(({ featureKey }) =>
    packageNames.has(getFeaturePackage(featureKey)),
  );

  return {
    settings: { ...settings, contexts, quietHours, routingRules, classifierWeights },
    repairedAppRules: settings.appRules.filter(({ id }) => repairedIds.has(id)),
  };
}
