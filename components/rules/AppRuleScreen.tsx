import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, goBack, Screen, showToast } from '@/components/ui';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { AppRule } from '@/lib/routing/schema';
import { selectAppRulesById } from '@/store/ruleSelectors';
import { settingsActions } from '@/store/settings';
import { AppSection } from './AppSection';
import { ContextRouting } from './ContextRouting';
import { MoreSection } from './MoreSection';

function DeleteRuleButton({ appRule }: { appRule: AppRule }): ReactNode {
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
    goBack();
    dispatch(settingsActions.appRuleDeleted({ id, packageName }));
    showToast({ message: t('rules.delete.done', { app }) });
  }

  return (
    <Button variant="danger" icon="trash" label={t('rules.delete.action')} onPress={deleteRule} />
  );
}

export function AppRuleScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const appRule = useAppSelector((state) => selectAppRulesById(state).get(id));
  if (!appRule) {
    return (
      <Screen title={t('rules.missing.header')}>
        <EmptyState
          icon="apps"
          title={t('rules.missing.title')}
          message={t('rules.missing.message')}
          action={{ label: t('common.notFound.goHome'), onPress: () => router.dismissTo('/') }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={appRule.label}>
      <ContextRouting key={appRule.id} appRule={appRule} />
      <AppSection appRule={appRule} />
      <MoreSection appRule={appRule} />
      <DeleteRuleButton appRule={appRule} />
    </Screen>
  );
}
