import { useAppDispatch } from '@/hooks/useStore';
import { settingsActions } from '@/store/settings';
import type { AppRuleChanges, RoutingRuleChanges } from '@/store/settings/ruleReducers';

export function useChangeAppRule(id: string): (changes: AppRuleChanges) => void {
  const dispatch = useAppDispatch();
  return (changes) => dispatch(settingsActions.appRuleChanged({ id, changes }));
}

export function useChangeRoutingRule(id: string): (changes: RoutingRuleChanges) => void {
  const dispatch = useAppDispatch();
  return (changes) => dispatch(settingsActions.routingRuleChanged({ id, changes }));
}
