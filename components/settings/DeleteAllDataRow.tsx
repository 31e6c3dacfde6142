import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, showToast } from '@/components/ui';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useRuntime } from '@/hooks/useRuntime';

export function DeleteAllDataRow(): ReactNode {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const requestConfirmation = useConfirmation();
  const [isDeleting, setIsDeleting] = useState(false);

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAll.confirmTitle'),
      message: t('settings.deleteAll.confirmMessage'),
      confirmLabel: t('settings.deleteAll.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    await services.deleteAllData().then(
      () => showToast({ message: t('settings.deleteAll.done') }),
      () => showToast({ message: t('settings.deleteAll.failed'), tone: 'danger' }),
    );
    setIsDeleting(false);
  }

  return (
    <ListRow
      icon="trash"
      title={t('settings.deleteAll.title')}
      subtitle={t(isDeleting ? 'settings.deleteAll.busy' : 'settings.deleteAll.subtitle')}
      isDestructive
      isDisabled={isDeleting}
      hasChevron={false}
      onPress={handlePress}
    />
  );
}
