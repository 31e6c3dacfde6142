import { router } from 'expo-router';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';

/** Shown for as long as changes cannot be stored. */
export function StorageWarning(): ReactNode {
  const { t } = useTranslation();
  const { subscribe, getSnapshot } = useRuntime().services.backup.writeFailure;
  if (!useSyncExternalStore(subscribe, getSnapshot)) return null;
  return (
    <Notice
      tone="danger"
      title={t('settings.storage.writeFailed.title')}
      message={t('settings.storage.writeFailed.body')}
      action={{
        label: t('settings.storage.writeFailed.action'),
        onPress: () => router.navigate('/settings/export'),
      }}
    />
  );
}
