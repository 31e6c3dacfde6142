import { nanoid } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useRuntime } from '@/hooks/useRuntime';
import { getRulePackage, PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import type { InstalledApp } from '@/ports/alertDevice';
import { selectAppRulesByPackage } from '@/store/ruleSelectors';
import { settingsActions } from '@/store/settings';

export type ChooseApp = (app: Pick<InstalledApp, 'packageName' | 'label'>) => void;

/** Opens the app's rule, and creates it first if it is missing and the free tier allows it. */
export function useChooseApp(navigation: 'navigate' | 'replace'): ChooseApp {
  const { t } = useTranslation();
  const { store, ports } = useRuntime();
  const { runIfAllowed } = usePremiumGate('appRule');

  return useCallback(
    (app) => {
      const state = store.getState();
      const packageName = getRulePackage(app.packageName, state.device.defaultDialerPackage);
      const existingRule = selectAppRulesByPackage(state).get(packageName);
      if (existingRule) {
        router[navigation](`/apps/${existingRule.id}`);
        return;
      }
      runIfAllowed(() => {
        const label = packageName === PHONE_CALLS_PACKAGE ? t('common.phoneCalls') : app.label;
        const appRule = { id: nanoid(), packageName, label, createdAt: ports.clock.getTime() };
        store.dispatch(settingsActions.appRuleAdded({ appRule, routingRuleId: nanoid() }));
        router[navigation](`/apps/${appRule.id}`);
      });
    },
    [navigation, ports, runIfAllowed, store, t],
  );
}
