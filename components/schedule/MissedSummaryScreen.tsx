import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Screen, ScreenList, showToast, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';
import { countHeldAlerts } from '@/lib/schedule/heldApp';
import { HeldAppCard } from './HeldAppCard';
import { useHeldApps } from './useHeldApps';

export function MissedSummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const { scheduler } = useRuntime().services;
  const heldApps = useHeldApps();
  const now = useNow();

  function markReviewed(): void {
    scheduler.markReviewed();
    showToast({ message: t('schedule.missed.reviewed') });
  }

  if (heldApps.length === 0) {
    return (
      <Screen title={t('schedule.missed.title')}>
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('schedule.missed.emptyTitle')}
          message={t('schedule.missed.emptyMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('schedule.missed.title')}
      isScrollable={false}
      footer={
        <Button
          icon="checkmark-done"
          label={t('schedule.missed.markReviewed')}
          onPress={markReviewed}
        />
      }
    >
      <ScreenList
        data={heldApps}
        keyExtractor={({ packageName }) => packageName}
        renderItem={({ item }) => <HeldAppCard app={item} now={now} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <Text variant="title">
              {t('schedule.summary.title', { count: countHeldAlerts(heldApps) })}
            </Text>
            <Text variant="secondary">{t('schedule.missed.intro')}</Text>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  header: { gap: SPACING.xs },
});
