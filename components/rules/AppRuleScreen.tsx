import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, goBack, Screen } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { selectAppRulesById } from '@/store/ruleSelectors';
import { AppSection } from './AppSection';
import { ContextRouting } from './ContextRouting';
import { DeleteRuleButton } from './DeleteRuleButton';
import { MoreSection } from './MoreSection';

export function AppRuleScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const appRule = useAppSelector((state) => selectAppRulesById(state).get(id));
  const [deletedLabel, setDeletedLabel] = useState<string | null>(null);

  function closeDeletedRule(label: string): void {
    setDeletedLabel(label);
    goBack();
  }

  // The screen is still visible during the back transition, after its rule has been deleted.
  if (deletedLabel !== null) return <Screen title={deletedLabel}>{null}</Screen>;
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
      <DeleteRuleButton appRule={appRule} onDelete={() => closeDeletedRule(appRule.label)} />
    </Screen>
  );
}
