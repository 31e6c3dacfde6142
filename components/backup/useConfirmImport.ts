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
    const nextPackages = new Set(nextSettings.appRules.map(({ packageName }) => packageName));
    const removedRules = currentRules.filter(({ packageName }) => !nextPackages.has(packageName));
    const names = formatList(
      t,
      removedRules.slice(0, MAX_NAMED_APP_COUNT).map(({ label }) => label),
    );
    const paragraphs: string[] = [t('backup.import.confirmMessage')];
    if (removedRules.length > MAX_NAMED_APP_COUNT) {
      paragraphs.push(
        t('backup.import.confirmManyLostApps', { appCount: removedRules.length, names }),
      );
    } else if (removedRules.length > 0) {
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
