import { getHoldReason, isCriticalAlert } from '@/lib/routing/decideAction';
import type { AppRule } from '@/lib/routing/schema';
import type { Urgency } from '@/lib/urgency/urgency';
import type { RootState } from '@/store';
import type { AlertSchedule } from './router';

interface FiredAlert {
  appRule: AppRule;
  urgency: Urgency;
  isBlockedByDnd: boolean;
}

/** Whether an alert that fired earlier would be held if it arrived now. */
export function isHeldNow(
  { appRule, urgency, isBlockedByDnd }: FiredAlert,
  { settings }: RootState,
  schedule: AlertSchedule,
): boolean {
  if (isCriticalAlert({ urgency, isCriticalApp: appRule.isCritical })) return false;
  const { quietReason } = schedule.getCurrentSchedule();
  return getHoldReason(quietReason, { respectsDnd: settings.respectsDnd, isBlockedByDnd }) !== null;
}
