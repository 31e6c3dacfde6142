import { createSelector } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenAppPicker } from '@/components/picker/useOpenAppPicker';
import { NowCard } from '@/components/schedule/NowCard';
import { StorageWarning } from '@/components/settings/StorageWarning';
import { PillButton, ScreenList, SectionLabel, TabScreen } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { sortByLabel } from '@/lib/format/sortByLabel';
import { PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import type { AppRule } from '@/lib/routing/schema';
import type { RootState } from '@/store';
import { AllowanceCard } from './AllowanceCard';
import { NoApps } from './NoApps';
import { RuleRow } from './RuleRow';

function getSortGroup(appRule: AppRule): number {
  if (appRule.packageName === PHONE_CALLS_PACKAGE) return 0;
  return appRule.isCritical ? 1 : 2;
}

const selectSortedAppRules = createSelector(
  [(state: RootState) => state.settings.appRules],
  (appRules) => sortByLabel(appRules).sort((a, b) => getSortGroup(a) - getSortGroup(b)),
);

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const appRules = useAppSelector(selectSortedAppRules);
  const openAppPicker = useOpenAppPicker();
  // With no rules, adding the first one leads the screen, so that a small phone shows it.
  const hasRules = appRules.length > 0;
  const now = useNow();
  const { zone } = useTimeFormat();

  return (
    <TabScreen isScrollable={false}>
      <ScreenList
        data={appRules}
        renderItem={({ item, index }) => (
          <RuleRow
            appRule={item}
            now={now}
            zone={zone}
            isFirst={index === 0}
            isLast={index === appRules.length - 1}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <StorageWarning />
            {hasRules && <NowCard />}
            <SectionLabel
              title={t('home.yourApps')}
              action={
                <PillButton icon="add" label={t('common.tabs.addApp')} onPress={openAppPicker} />
              }
            />
          </View>
        }
        ListEmptyComponent={<NoApps onAddApp={openAppPicker} />}
        ListFooterComponent={hasRules ? <AllowanceCard /> : <NowCard />}
        ListFooterComponentStyle={styles.footer}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.md },
  header: { gap: SPACING.md },
});
