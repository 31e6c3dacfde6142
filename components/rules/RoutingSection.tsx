import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section, Stepper, SwitchRow } from '@/components/ui';
import { DEFAULT_REMINDER } from '@/lib/routing/defaults';
import { REMINDER_LIMITS, type RoutingRule } from '@/lib/routing/schema';
import type { Context } from '@/lib/schedule/schema';
import { URGENCIES } from '@/lib/urgency/urgency';
import { ChoiceSheetRow } from './ChoiceSheetRow';
import { RevertRow } from './ContextInheritance';
import { useChangeRoutingRule } from './useRuleChanges';

interface RoutingSectionProps {
  routingRule: RoutingRule;
  context: Context;
  isInherited: boolean;
}

/** The settings of one context that are not part of the signature. */
export function RoutingSection({
  routingRule,
  context,
  isInherited,
}: RoutingSectionProps): ReactNode {
  const { t } = useTranslation();
  const changeRule = useChangeRoutingRule(routingRule.id);
  const { minUrgency, reminder } = routingRule;
  const minutes = reminder?.intervalMinutes ?? 0;
  const times = t('rules.reminder.times', { count: reminder?.maxCount ?? 0 });

  return (
    <Section title={t('rules.whenSection')}>
      <Card>
        <ChoiceSheetRow
          icon="speedometer"
          title={t('rules.minUrgency.title')}
          subtitle={t(`rules.minUrgency.value.${minUrgency}`)}
          explanation={t('rules.minUrgency.explanation')}
          choices={URGENCIES.map((value) => ({
            value,
            title: t(`alerts.urgency.${value}`),
            subtitle: t(`rules.minUrgency.${value}`),
          }))}
          value={minUrgency}
          isDisabled={isInherited}
          onChange={(value) => changeRule({ minUrgency: value })}
        />
        <SwitchRow
          icon="repeat"
          title={t('rules.reminder.title')}
          subtitle={reminder ? t('rules.reminder.on', { minutes, times }) : t('rules.reminder.off')}
          isOn={reminder !== null}
          isDisabled={isInherited}
          onChange={(isOn) => changeRule({ reminder: isOn ? DEFAULT_REMINDER : null })}
        />
        {reminder && !isInherited && (
          <ListRow
            title={t('rules.reminder.interval')}
            actions={
              <Stepper
                label={t('rules.reminder.intervalLabel')}
                value={minutes}
                valueText={t('rules.reminder.minutes', { minutes })}
                range={REMINDER_LIMITS.intervalMinutes}
                onChange={(value) =>
                  changeRule({ reminder: { ...reminder, intervalMinutes: value } })
                }
              />
            }
          />
        )}
        {reminder && !isInherited && (
          <ListRow
            title={t('rules.reminder.limit')}
            actions={
              <Stepper
                label={t('rules.reminder.limitLabel')}
                value={reminder.maxCount}
                valueText={times}
                range={REMINDER_LIMITS.maxCount}
                onChange={(value) => changeRule({ reminder: { ...reminder, maxCount: value } })}
              />
            }
          />
        )}
        {!context.isDefault && !isInherited && (
          <RevertRow routingRule={routingRule} context={context} />
        )}
      </Card>
    </Section>
  );
}
