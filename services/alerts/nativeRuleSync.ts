import { buildSignature } from '@/lib/patterns/signature';
import { hasChannelOn } from '@/lib/routing/decideAction';
import type { FallbackPlan } from '@/ports/alertDevice';
import { observeStore } from '@/services/observeStore';
import type { ServiceDependencies } from '@/services/service';
import type { RootState } from '@/store';
import { selectAppRulesBySourcePackage, selectEffectiveRoutingRule } from '@/store/ruleSelectors';

function listFallbackPlans(state: RootState): FallbackPlan[] {
  return [...selectAppRulesBySourcePackage(state)].flatMap(([packageName, appRule]) => {
    if (!appRule.isCritical) return [];
    const routingRule = selectEffectiveRoutingRule(
      state,
      appRule.id,
      state.currentSchedule.contextId,
    );
    if (!routingRule || !hasChannelOn(routingRule)) return [];
    return [{ packageName, patterns: buildSignature(routingRule, state.settings) }];
  });
}

/** Keeps the listener's package allowlist and the fallback plans in step with the rules. */
export function startNativeRuleSync({ ports: { device }, store }: ServiceDependencies): void {
  let sentAllowlistJson: string | null = null;
  let sentPlansJson: string | null = null;

  function syncAllowlist(state: RootState): void {
    const rulesBySource = selectAppRulesBySourcePackage(state);
    const allowlistJson = JSON.stringify([...rulesBySource].map(([name, { id }]) => [name, id]));
    if (allowlistJson === sentAllowlistJson) return;
    device.setAllowedPackages([...rulesBySource.keys()]);
    sentAllowlistJson = allowlistJson;
    // What a new rule's app is already showing must be known, or its next repost would alert.
    if (rulesBySource.size > 0) device.replayNotifications();
  }

  function syncFallbackPlans(state: RootState): void {
    const plans = listFallbackPlans(state);
    const plansJson = JSON.stringify(plans);
    if (plansJson === sentPlansJson) return;
    device.setFallbackPlans(plans);
    sentPlansJson = plansJson;
  }

  function syncRules(): void {
    syncAllowlist(store.getState());
    syncFallbackPlans(store.getState());
  }

  observeStore(
    store,
    (state) => [state.settings, state.currentSchedule.contextId, state.device.defaultDialerPackage],
    syncRules,
  );
  syncRules();
}
