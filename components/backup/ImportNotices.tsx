import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import type { ImportPlan } from '@/lib/backup/planImport';
import { formatList } from '@/lib/format/text';
import { exceedsSafeFlashRate } from '@/lib/patterns/flashRate';
import type { BlinkPattern } from '@/lib/patterns/schema';

interface OmissionNoticeProps {
  omitted: ImportPlan['omitted'];
  /** How many of the file's apps exceed the free limit. */
  excessAppCount: number;
}

export function OmissionNotice({ omitted, excessAppCount }: OmissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { contextNames } = omitted;
  const lines = [
    excessAppCount > 0 && t('backup.import.omitted.apps', { count: excessAppCount }),
    contextNames.length > 0 &&
      t('backup.import.omitted.contexts', {
        count: contextNames.length,
        names: formatList(t, contextNames),
      }),
    omitted.hasCalendarTriggers && t('backup.import.omitted.calendarTriggers'),
    omitted.hasAudiogram && t('backup.import.omitted.audiogram'),
  ].filter(Boolean);
  if (lines.length === 0) return null;

  return (
    <Notice
      icon="lock-closed"
      title={t('backup.import.omitted.title')}
      message={lines.map((line) => `• ${line}`).join('\n')}
      action={{
        label: t('backup.import.omitted.action'),
        onPress: () => router.navigate('/premium'),
      }}
    />
  );
}

/** The editor asks before it saves such a pattern, and a file must not get around that. */
export function FastBlinkNotice({ patterns }: { patterns: BlinkPattern[] }): ReactNode {
  const { t } = useTranslation();
  const names = patterns.filter(exceedsSafeFlashRate).map(({ name }) => name);
  if (names.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('backup.import.fastBlinkTitle')}
      message={t('backup.import.fastBlinkMessage', { names: formatList(t, names) })}
    />
  );
}
