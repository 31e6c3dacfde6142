import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, showToast } from '@/components/ui';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useAppDispatch } from '@/hooks/useStore';
import type { AppRule } from '@/lib/routing/schema';
import { settingsActions } from '@/store/settings';

interface DeleteRuleButtonProps {
  appRule: AppRule;
  onDelete(): void;
}

export function DeleteRuleButton({ appRule, onDelete }: DeleteRuleButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { id, packageName, label: app } = appRule;

  async function deleteRule(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('rules.delete.title'),
      message: t('rules.delete.message', { app }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDelete();
    dispatch(settingsActions.appRuleDeleted({ id, packageName }));
    showToast({ message: t('rules.delete.done', { app }) });
  }

  return (
    <Button variant="danger" icon="trash" label={t('rules.delete.action')} onPress={deleteRule} />
  );
}
