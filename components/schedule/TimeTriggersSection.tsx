import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  FieldError,
  Footnote,
  IconButton,
  ListRow,
  Panel,
  Section,
  Text,
} from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { NEW_TIME_TRIGGER } from '@/lib/schedule/contextDraft';
import { MAX_TIME_TRIGGER_COUNT, type TimeTrigger } from '@/lib/schedule/schema';
import { SpanFields } from './SpanFields';
import { useSpanFormat } from './useSpanFormat';
import { WeekdayPicker } from './WeekdayPicker';

interface TriggerPanelProps {
  trigger: TimeTrigger;
  number: number;
  hasError: boolean;
  onChange(changes: Partial<TimeTrigger>): void;
  onRemove(): void;
}

function TriggerPanel({
  trigger,
  number,
  hasError,
  onChange,
  onRemove,
}: TriggerPanelProps): ReactNode {
  const { t } = useTranslation();
  const { weekdays } = useTimeFormat();
  const { formatWeekdays } = useSpanFormat();
  return (
    <Panel tone="plain">
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.title}>
          {formatWeekdays(trigger.weekdays) || t('schedule.editor.noDaysTitle')}
        </Text>
        <IconButton
          icon="trash-outline"
          accessibilityLabel={t('schedule.editor.removeTime', { number })}
          onPress={onRemove}
        />
      </View>
      <WeekdayPicker
        accessibilityLabel={t('schedule.editor.triggerDays', { number })}
        weekdays={weekdays}
        selectedWeekdays={trigger.weekdays}
        onChange={(selectedWeekdays) => onChange({ weekdays: selectedWeekdays })}
      />
      {hasError && <FieldError message={t('schedule.editor.noDays')} />}
      <SpanFields span={trigger} onChange={onChange} />
    </Panel>
  );
}

interface TimeTriggersSectionProps {
  triggers: TimeTrigger[];
  invalidIndexes: number[];
  onChange(triggers: TimeTrigger[]): void;
}

export function TimeTriggersSection({
  triggers,
  invalidIndexes,
  onChange,
}: TimeTriggersSectionProps): ReactNode {
  const { t } = useTranslation();

  function changeTrigger(changedIndex: number, changes: Partial<TimeTrigger>): void {
    onChange(
      triggers.map((trigger, index) =>
        index === changedIndex ? { ...trigger, ...changes } : trigger,
      ),
    );
  }

  return (
    <Section title={t('schedule.editor.timesTitle')}>
      {triggers.map((trigger, index) => (
        <TriggerPanel
          key={index}
          trigger={trigger}
          number={index + 1}
          hasError={invalidIndexes.includes(index)}
          onChange={(changes) => changeTrigger(index, changes)}
          onRemove={() => onChange(triggers.filter((_, otherIndex) => otherIndex !== index))}
        />
      ))}
      {triggers.length < MAX_TIME_TRIGGER_COUNT ? (
        <Card>
          <ListRow
            icon="add"
            title={t('schedule.editor.addTime')}
            subtitle={triggers.length === 0 ? t('schedule.editor.addTimeHint') : undefined}
            hasChevron={false}
            onPress={() => onChange([...triggers, NEW_TIME_TRIGGER])}
          />
        </Card>
      ) : (
        <Footnote message={t('schedule.editor.timeLimit', { maxCount: MAX_TIME_TRIGGER_COUNT })} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -10,
    marginRight: -SPACING.sm,
  },
  title: { flex: 1 },
});
