import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, showToast } from '@/components/ui';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatList } from '@/lib/format/text';
import type { Context } from '@/lib/schedule/schema';
import { selectRoutingRuleIndex } from '@/store/ruleSelectors';
import { settingsActions } from '@/store/settings';

const MAX_NAMED_APP_COUNT = 3;

interface DeleteContextRowProps {
  context: Context;
  onDeleted(): void;
}

export function DeleteContextRow({ context, onDeleted }: DeleteContextRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const appRules = useAppSelector((state) => state.settings.appRules);
  const routingRuleIndex = useAppSelector(selectRoutingRuleIndex);

  function describeDeletion(): string {
    const labels = appRules
      .filter(({ id }) => routingRuleIndex.get(id)?.has(context.id))
      .map(({ label }) => label);
    if (labels.length === 0) return t('schedule.editor.deleteMessage');
    const apps =
      labels.length > MAX_NAMED_APP_COUNT
        ? t('schedule.editor.appCount', { count: labels.length })
        : formatList(t, labels);
    return t('schedule.editor.deleteMessageWithApps', { apps });
  }

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('schedule.editor.deleteTitle', { name: context.name }),
      message: describeDeletion(),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(settingsActions.contextDeleted(context.id));
    showToast({ message: t('schedule.editor.deleted', { name: context.name }) });
    onDeleted();
  }

  return (
    <Card>
      <ListRow
        isDestructive
        icon="trash"
        title={t('schedule.editor.delete')}
        hasChevron={false}
        onPress={handlePress}
      />
    </Card>
  );
}
