import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, showToast } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import type { PickedBackup } from '@/services/backup';
import { ImportPreview } from './ImportPreview';
import { RefusalView } from './RefusalView';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { backup } = useRuntime().services;
  const [pickedBackup, setPickedBackup] = useState<PickedBackup | null>(null);
  const [pickCount, setPickCount] = useState(0);
  const [isPicking, setIsPicking] = useState(false);

  async function handlePick(): Promise<void> {
    setIsPicking(true);
    const result = await backup
      .pickBackup()
      .catch(() => showToast({ message: t('backup.import.pickerFailed'), tone: 'danger' }));
    setIsPicking(false);
    if (!result) return;
    setPickedBackup(result);
    setPickCount((count) => count + 1);
  }

  if (pickedBackup && 'backup' in pickedBackup) {
    // The key discards the apps that were chosen from an earlier file.
    return <ImportPreview key={pickCount} {...pickedBackup} onChooseAnother={handlePick} />;
  }
  return (
    <Screen
      title={t('backup.import.title')}
      footer={
        <Button
          icon="folder-open"
          label={t(pickedBackup ? 'backup.import.chooseAnother' : 'backup.import.chooseFile')}
          isBusy={isPicking}
          onPress={handlePick}
        />
      }
    >
      {pickedBackup ? (
        <RefusalView {...pickedBackup} />
      ) : (
        <EmptyState
          icon="download"
          title={t('backup.import.heading')}
          message={t('backup.import.message')}
        />
      )}
    </Screen>
  );
}
