import { nanoid } from '@reduxjs/toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, goBack, Screen } from '@/components/ui';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useAppSelector } from '@/hooks/useStore';
import { createContextDraft } from '@/lib/schedule/contextDraft';
import { ContextEditor } from './ContextEditor';

function ContextLoader({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { isLocked, openPremium } = usePremiumGate('context');
  const contexts = useAppSelector((state) => state.settings.contexts);
  const isNew = id === 'new';
  // Read once, so that the editor stays on screen while it slides out after a deletion.
  const [initialContext] = useState(() =>
    isNew ? createContextDraft(nanoid(), contexts) : contexts.find((context) => context.id === id),
  );

  if (!initialContext) {
    return (
      <Screen title={t('schedule.editor.editTitle')}>
        <EmptyState
          icon="layers"
          title={t('schedule.editor.notFoundTitle')}
          message={t('schedule.editor.notFoundMessage')}
          action={{ label: t('schedule.editor.goBack'), onPress: goBack }}
        />
      </Screen>
    );
  }
  if (isNew && isLocked) {
    return (
      <Screen title={t('schedule.editor.newTitle')}>
        <EmptyState
          icon="lock-closed"
          title={t('schedule.editor.lockedTitle')}
          message={t('schedule.contexts.intro')}
          action={{ label: t('schedule.editor.seePremium'), onPress: openPremium }}
        />
      </Screen>
    );
  }
  return <ContextEditor initialContext={initialContext} isNew={isNew} />;
}

export function ContextScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContextLoader key={id} id={id} />;
}
