import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useAppSelector } from '@/hooks/useStore';
import { formatList } from '@/lib/format/text';
import type { Settings } from '@/lib/settings/schema';

const MAX_NAMED_APP_COUNT = 3;

/** Asks before the settings are replaced, and names the apps that would stop alerting. */
export function useConfirmImport(): (nextSettings: Settings) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const currentRules = useAppSelector((state) => state.settings.appRules);

  return (nextSettings) => {
    const keptPackages = new Set(nextSettings.appRules.map(({ packageName }) => packageName));
    const lostRules = currentRules.filter(({ packageName }) => !keptPackages.has(packageName));
    const names = formatList(
      t,
      lostRules.slice(0, MAX_NAMED_APP_COUNT).map(({ label }) => label),
    );
    const paragraphs: string[] = [t('backup.import.confirmMessage')];
    if (lostRules.length > MAX_NAMED_APP_COUNT) {
      paragraphs.push(t('backup.import.confirmManyLostApps', { total: lostRules.length, names }));
    } else if (lostRules.length > 0) {
      paragraphs.push(t('backup.import.confirmLostApps', { names }));
    }
    return requestConfirmation({
      title: t('backup.import.confirmTitle'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('backup.import.confirm'),
      isDestructive: true,
    });
  };
}
