import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/ui';
import type { Settings } from '@/lib/settings/schema';

/** What a file holds, in one row per kind of setting. */
export function SettingsSummary({ settings }: { settings: Settings }): ReactNode {
  const { t } = useTranslation();
  const { appRules, blinkPatterns, vibrationPatterns, contexts, hearingProfile } = settings;
  const quietDayCount = settings.quietHours.filter(({ enabled }) => enabled).length;
  const formatCount = (count: number): string =>
    count === 0 ? t('backup.contents.none') : String(count);

  return (
    <Card>
      <ListRow icon="apps" title={t('backup.contents.apps')} value={formatCount(appRules.length)} />
      <ListRow
        icon="pulse"
        title={t('backup.contents.patterns')}
        value={formatCount(blinkPatterns.length + vibrationPatterns.length)}
      />
      <ListRow
        icon="layers"
        title={t('backup.contents.contexts')}
        value={contexts.length > 1 ? String(contexts.length) : t('backup.contents.defaultOnly')}
      />
      <ListRow
        icon="moon"
        title={t('backup.contents.quietHours')}
        value={
          quietDayCount > 0
            ? t('backup.contents.dayCount', { count: quietDayCount })
            : t('common.off')
        }
      />
      <ListRow
        icon="ear"
        title={t('backup.contents.hearingProfile')}
        value={t(`backup.contents.${hearingProfile?.source ?? 'none'}`)}
      />
    </Card>
  );
}
