import { useLocalSearchParams } from 'expo-router';
import { useAppSelector } from '@/hooks/useStore';
import type { RoutingRule } from '@/lib/routing/schema';
import { selectAppRulesById } from '@/store/ruleSelectors';

export interface LabeledRoutingRule {
  routingRule: RoutingRule;
  appLabel: string;
}

/** The rule that the route's `routingRuleId` names, or null if it has been deleted. */
export function useRouteRoutingRule(): LabeledRoutingRule | null {
  const { routingRuleId } = useLocalSearchParams<{ routingRuleId: string }>();
  const routingRule = useAppSelector(({ settings }) =>
    settings.routingRules.find(({ id }) => id === routingRuleId),
  );
  const appRulesById = useAppSelector(selectAppRulesById);
  const appRule = routingRule && appRulesById.get(routingRule.appRuleId);
  return routingRule && appRule ? { routingRule, appLabel: appRule.label } : null;
}
