import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from './index';

export const FREE_APP_RULE_LIMIT = 3;

export const PREMIUM_FEATURES = ['appRule', 'context', 'audiogram', 'calendarTrigger'] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

export interface Allowance {
  /** Null with premium. */
  appRuleLimit: number | null;
  /** Only adding is limited: what exists keeps working when premium is lost. */
  canAdd: Record<PremiumFeature, boolean>;
}

export const selectAllowance = createSelector(
  [
    (state: RootState) => state.entitlement.premium,
    (state: RootState) => state.settings.appRules.length,
  ],
  (isPremium, appRuleCount): Allowance => ({
    appRuleLimit: isPremium ? null : FREE_APP_RULE_LIMIT,
    canAdd: {
      appRule: isPremium || appRuleCount < FREE_APP_RULE_LIMIT,
      context: isPremium,
      audiogram: isPremium,
      calendarTrigger: isPremium,
    },
  }),
);
