import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Footnote, ListRow, Notice } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { hasCalendarKeywords } from '@/lib/schedule/calendarIntervals';
import type { Context } from '@/lib/schedule/schema';
import { ContextIcon } from './ContextIcon';
import { CreateContextRow } from './CreateContextRow';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { PermissionNotice } from './PermissionNotice';
import { useSpanFormat } from './useSpanFormat';

const MAX_SUMMARY_ITEM_COUNT = 2;

function ContextRow({ context }: { context: Context }): ReactNode {
  const { t } = useTranslation();
  const { formatSpan, formatWeekdays } = useSpanFormat();
  const isActive = useAppSelector((state) => state.currentSchedule.contextId === context.id);
  const canReadCalendar = useAppSelector((state) => state.device.permissions.calendar);

  function summarizeItems(items: string[], separator: string): string {
    const shownItems = items.slice(0, MAX_SUMMARY_ITEM_COUNT).join(separator);
    const count = items.length - MAX_SUMMARY_ITEM_COUNT;
    return count > 0 ? t('schedule.contexts.moreItems', { items: shownItems, count }) : shownItems;
  }

  const lines: string[] = [];
  if (context.timeTriggers.length > 0) {
    const times = context.timeTriggers.map((trigger) =>
      t('schedule.contexts.timeSummary', {
        days: formatWeekdays(trigger.weekdays),
        span: formatSpan(trigger),
      }),
    );
    lines.push(summarizeItems(times, '\n'));
  }
  if (context.calendarKeywords.length > 0) {
    const summary = canReadCalendar ? 'calendarSummary' : 'calendarInactiveSummary';
    const keywords = summarizeItems(context.calendarKeywords, ', ');
    lines.push(t(`schedule.contexts.${summary}`, { keywords }));
  }
  if (lines.length === 0) {
    lines.push(t(`schedule.contexts.${context.isDefault ? 'defaultSummary' : 'manualOnly'}`));
  }
  if (context.quietHoursMode !== 'inherit') {
    lines.push(t(`schedule.editor.quietModes.${context.quietHoursMode}.title`));
  }

  return (
    <ListRow
      leading={<ContextIcon context={context} />}
      title={context.name}
      subtitle={lines.join('\n')}
      badge={isActive && <Badge tone="success" label={t('schedule.contexts.active')} />}
      onPress={() => router.navigate(`/contexts/${context.id}`)}
    />
  );
}

export function ContextsSection(): ReactNode {
  const { t } = useTranslation();
  const contexts = useAppSelector((state) => state.settings.contexts);

  return (
    <>
      {hasCalendarKeywords(contexts) && <PermissionNotice permission="calendar" />}
      <Card>
        {contexts.map((context) => (
          <ContextRow key={context.id} context={context} />
        ))}
        <CreateContextRow />
      </Card>
      <ExactAlarmNotice />
      {contexts.length > 1 ? (
        <Footnote message={t('schedule.contexts.priorityNote')} />
      ) : (
        <Notice
          icon="layers"
          title={t('schedule.contexts.introTitle')}
          message={t('schedule.contexts.intro')}
        />
      )}
    </>
  );
}
