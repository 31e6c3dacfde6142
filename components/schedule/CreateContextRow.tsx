import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '@/components/ui';
import { usePremiumGate } from '@/hooks/usePremiumGate';

export function CreateContextRow({ onNavigate }: { onNavigate?(): void }): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runIfAllowed } = usePremiumGate('context');

  function handlePress(): void {
    onNavigate?.();
    runIfAllowed(() => router.navigate('/contexts/new'));
  }

  return (
    <ListRow
      icon="add"
      title={t('schedule.contexts.create')}
      badge={isLocked && <Badge icon="lock-closed" label={t('common.premium')} />}
      onPress={handlePress}
    />
  );
}
