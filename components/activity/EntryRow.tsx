import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIcon, Badge, CardSlice, IconTile, ListRow, Text, type IconName } from '@/components/ui';
import { SIZES } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { LogEntry, LogEntryType } from '@/lib/activity/schema';

const TYPE_ICONS: Record<LogEntryType, IconName> = {
  alert: 'notifications',
  restart: 'refresh',
  error: 'alert-circle',
  classification: 'create',
  contextSwitch: 'swap-horizontal',
};

interface EntryRowProps {
  entry: LogEntry;
  isFirst: boolean;
  isLast: boolean;
  onOpen(entry: LogEntry): void;
}

function EntryIcon({ entry: { type, appPackage } }: Pick<EntryRowProps, 'entry'>): ReactNode {
  if (type === 'alert' && appPackage !== undefined) return <AppIcon packageName={appPackage} />;
  const tone = type === 'error' ? 'danger' : 'primary';
  return <IconTile icon={TYPE_ICONS[type]} tone={tone} size={SIZES.appIcon} />;
}

export const EntryRow = memo(function EntryRow({
  entry,
  isFirst,
  isLast,
  onOpen,
}: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const { event } = entry;
  const isCorrected = useAppSelector(
    ({ corrections }) =>
      event !== undefined && corrections.some(({ eventId }) => eventId === event.id),
  );
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<EntryIcon entry={entry} />}
        title={entry.appLabel ?? t(`activity.entryTitles.${entry.type}`)}
        titleLineCount={1}
        badge={
          <>
            {isCorrected && <Badge label={t('activity.corrected')} />}
            <Text variant="secondary" style={styles.time}>
              {formatTime(entry.at)}
            </Text>
          </>
        }
        subtitle={entry.message}
        hasChevron={false}
        accessibilityHint={event && t('activity.entryHint')}
        onPress={event && (() => onOpen(entry))}
      />
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  time: { marginLeft: 'auto' },
});
