import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ChoiceRow, Sheet, Text } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { scheduleActions } from '@/store/schedule';
import { ContextIcon } from './ContextIcon';
import { CreateContextRow } from './CreateContextRow';

export function SwitchContextSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scheduler } = useRuntime().services;
  const contexts = useAppSelector((state) => state.settings.contexts);
  const manualOverride = useAppSelector((state) => state.schedule.overrides.manualOverride);
  const activeContextId = useAppSelector((state) => state.currentSchedule.contextId);
  const hasChoice = contexts.length > 1;

  function followSchedule(): void {
    dispatch(scheduleActions.manualOverrideEnded());
    onClose();
  }

  function selectContext(contextId: string): void {
    scheduler.selectContext(contextId);
    onClose();
  }

  return (
    <Sheet
      title={t('schedule.switchSheet.title')}
      subtitle={hasChoice ? t('schedule.switchSheet.subtitle') : undefined}
      onClose={onClose}
    >
      {hasChoice ? (
        <Card role="radiogroup" accessibilityLabel={t('schedule.contexts.title')}>
          <ChoiceRow
            icon="sync"
            title={t('schedule.switchSheet.automatic')}
            subtitle={t('schedule.switchSheet.automaticHint')}
            isSelected={manualOverride === null}
            onPress={followSchedule}
          />
          {contexts.map((context) => (
            <ChoiceRow
              key={context.id}
              leading={<ContextIcon context={context} />}
              title={context.name}
              badge={
                context.id === activeContextId && (
                  <Badge tone="success" label={t('schedule.contexts.active')} />
                )
              }
              isSelected={manualOverride?.contextId === context.id}
              onPress={() => selectContext(context.id)}
            />
          ))}
        </Card>
      ) : (
        <Text>{t('schedule.contexts.intro')}</Text>
      )}
      <Card>
        <CreateContextRow onNavigate={onClose} />
      </Card>
    </Sheet>
  );
}
