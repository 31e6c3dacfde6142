import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu, showToast } from '@/components/ui';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useAppDispatch } from '@/hooks/useStore';
import { settingsActions } from '@/store/settings';

export function DeleteResultsMenu(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();

  async function deleteProfile(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('hearing.result.deleteTitle'),
      message: t('hearing.result.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(settingsActions.hearingProfileDeleted());
    showToast({ message: t('hearing.result.deleted') });
  }

  const label = t('hearing.result.delete');
  return (
    <OverflowMenu
      items={[{ label, icon: 'trash-outline', isDestructive: true, onPress: deleteProfile }]}
    />
  );
}
