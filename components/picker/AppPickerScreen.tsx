import {
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import {
  EmptyState,
  ErrorState,
  Notice,
  Screen,
  ScreenList,
  SearchField,
  SectionLabel,
  SkeletonList,
} from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useAppSelector } from '@/hooks/useStore';
import { FREE_APP_RULE_LIMIT } from '@/store/allowance';
import { selectAppRulesByPackage } from '@/store/ruleSelectors';
import { indexApps, listPickerItems, type PickerItem } from './pickerItems';
import { PickerRow } from './PickerRow';
import { useChooseApp } from './useChooseApp';
import { useInstalledApps } from './useInstalledApps';

export function AppPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, apps, reload } = useInstalledApps();
  const { isLocked, openPremium } = usePremiumGate('appRule');
  const chooseApp = useChooseApp('replace');
  const rulesByPackage = useAppSelector(selectAppRulesByPackage);
  const defaultDialerPackage = useAppSelector((state) => state.device.defaultDialerPackage);
  const list = useRef<FlatList<PickerItem>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const indexedApps = useMemo(
    () => indexApps(apps, t('common.phoneCalls'), rulesByPackage, defaultDialerPackage),
    [apps, t, rulesByPackage, defaultDialerPackage],
  );
  const items = useMemo(
    () => listPickerItems(indexedApps, deferredQuery),
    [indexedApps, deferredQuery],
  );

  function handleQueryChange(text: string): void {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    if (item.type === 'heading') {
      return <SectionLabel title={t(`home.picker.${item.key}`)} style={styles.section} />;
    }
    const { app, isFirst, isLast } = item;
    return (
      <PickerRow
        app={app}
        isFirst={isFirst}
        isLast={isLast}
        isLocked={isLocked}
        onChoose={chooseApp}
      />
    );
  }

  function renderStatus(): ReactNode {
    if (status === 'loading') {
      return (
        <>
          <SectionLabel title={t('home.picker.all')} style={styles.section} />
          <SkeletonList rowCount={7} />
        </>
      );
    }
    if (status === 'failed') {
      return (
        <ErrorState
          title={t('home.picker.failedTitle')}
          message={t('home.picker.failedMessage')}
          onRetry={reload}
        />
      );
    }
    return items.length > 0 ? null : (
      <EmptyState
        icon="search"
        title={t('home.picker.noMatchTitle', { query: deferredQuery.trim() })}
        message={t('home.picker.noMatchMessage')}
      />
    );
  }

  const limitNotice = (
    <View style={styles.notice}>
      <Notice
        icon="lock-closed"
        title={t('home.picker.limitTitle', { limit: FREE_APP_RULE_LIMIT })}
        message={t('home.picker.limitMessage')}
        action={{ label: t('home.picker.seePremium'), onPress: openPremium }}
      />
    </View>
  );

  return (
    <Screen title={t('home.picker.title')} isScrollable={false}>
      <View style={styles.search}>
        <SearchField
          label={t('home.picker.search')}
          value={query}
          onChangeText={handleQueryChange}
        />
      </View>
      <ScreenList
        ref={list}
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={isLocked ? limitNotice : null}
        ListFooterComponent={<>{renderStatus()}</>}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  list: { paddingTop: SPACING.xs },
  section: { marginTop: SPACING.md },
  notice: { marginBottom: SPACING.md },
});
