import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  ErrorState,
  Footnote,
  ScreenList,
  SectionLabel,
  SkeletonList,
  TabScreen,
} from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { EMPTY_LOG_FILTER, filterEntries, listLoggedApps } from '@/lib/activity/filterEntries';
import { buildLogItems, type LogItem } from '@/lib/activity/logItems';
import type { LogEntry } from '@/lib/activity/schema';
import { ActivityHeader } from './ActivityHeader';
import { CorrectionSheet } from './CorrectionSheet';
import { EntryRow } from './EntryRow';
import { useActivityLog } from './useActivityLog';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, entries, reloadEntries } = useActivityLog();
  const { zone, formatDay } = useTimeFormat();
  const now = useNow();
  const [filter, setFilter] = useState(EMPTY_LOG_FILTER);
  const [openEntry, setOpenEntry] = useState<LogEntry | null>(null);
  // The search field shows a keystroke before the list is rendered for it.
  const appliedFilter = useDeferredValue(filter);
  const apps = useMemo(() => listLoggedApps(entries), [entries]);
  const items = useMemo(
    () => buildLogItems(filterEntries(entries, appliedFilter), zone),
    [entries, appliedFilter, zone],
  );

  function renderItem({ item }: { item: LogItem }): ReactElement {
    if (item.kind === 'day') return <SectionLabel title={formatDay(item.startTime, now)} />;
    const { entry, isFirst, isLast } = item;
    return <EntryRow entry={entry} isFirst={isFirst} isLast={isLast} onOpen={setOpenEntry} />;
  }

  function renderEmptyState(): ReactElement {
    if (status === 'failed') {
      return (
        <ErrorState
          title={t('activity.failed.title')}
          message={t('activity.failed.message')}
          onRetry={reloadEntries}
        />
      );
    }
    if (status !== 'ready') return <SkeletonList rowCount={6} />;
    if (entries.length === 0) {
      return (
        <EmptyState
          icon="list"
          title={t('activity.empty.title')}
          message={t('activity.empty.message')}
        />
      );
    }
    return (
      <EmptyState
        icon="search"
        title={t('activity.noMatch.title')}
        message={t('activity.noMatch.message')}
        action={{ label: t('activity.noMatch.action'), onPress: () => setFilter(EMPTY_LOG_FILTER) }}
      />
    );
  }

  return (
    <TabScreen isScrollable={false}>
      <ScreenList
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={
          <ActivityHeader
            hasEntries={entries.length > 0}
            apps={apps}
            filter={filter}
            onChange={setFilter}
          />
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          items.length > 0 ? (
            <Footnote icon="lock-closed-outline" message={t('activity.retention')} />
          ) : null
        }
        ListFooterComponentStyle={styles.footer}
      />
      {openEntry?.event && (
        <CorrectionSheet
          event={openEntry.event}
          appLabel={openEntry.appLabel ?? openEntry.event.packageName}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.lg },
});
