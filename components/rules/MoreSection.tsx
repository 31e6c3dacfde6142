import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CollapsibleSection, ListRow, PillButton, SwitchRow } from '@/components/ui';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { AppRule } from '@/lib/routing/schema';
import { MINUTE_MS } from '@/lib/schedule/interval';
import { isFeatureOfPackage } from '@/lib/urgency/featureKey';
import { ChoiceSheetRow } from './ChoiceSheetRow';
import { useChangeAppRule } from './useRuleChanges';

const COOLDOWN_CHOICES_MS = [0, 3000, 10_000, 30_000, MINUTE_MS, 2 * MINUTE_MS, 5 * MINUTE_MS];

function describeCooldown(t: TFunction, cooldownMs: number): string {
  if (cooldownMs === 0) return t('rules.cooldown.none');
  return cooldownMs % MINUTE_MS === 0
    ? t('rules.cooldown.minutes', { count: cooldownMs / MINUTE_MS })
    : t('rules.cooldown.seconds', { count: cooldownMs / 1000 });
}

function LearningRow({ appRule }: { appRule: AppRule }): ReactNode {
  const { t } = useTranslation();
  const { corrections } = useRuntime().services;
  const requestConfirmation = useConfirmation();
  const hasLearned = useAppSelector(({ settings }) =>
    settings.classifierWeights.some(({ featureKey }) =>
      isFeatureOfPackage(featureKey, appRule.packageName),
    ),
  );

  async function resetLearning(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('rules.learning.resetTitle'),
      message: t('rules.learning.resetMessage', { app: appRule.label }),
      confirmLabel: t('rules.learning.reset'),
      isDestructive: true,
    });
    if (isConfirmed) corrections.resetLearning(appRule);
  }

  return (
    <ListRow
      icon="school"
      title={t('rules.learning.title')}
      subtitle={t(hasLearned ? 'rules.learning.some' : 'rules.learning.none')}
      actions={
        hasLearned && (
          <PillButton
            label={t('rules.learning.reset')}
            accessibilityLabel={t('rules.learning.resetLabel')}
            onPress={resetLearning}
          />
        )
      }
    />
  );
}

function LastIgnoredRow({ appRule }: { appRule: AppRule }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { formatDayAndTime } = useTimeFormat();
  const lastIgnored = useAppSelector((state) => state.appActivity[appRule.id]?.lastIgnored);
  const subtitle = lastIgnored
    ? t('rules.ignored.summary', {
        time: formatDayAndTime(lastIgnored.at, now),
        reason: t(`rules.ignored.reason.${lastIgnored.reason}`),
      })
    : t('rules.ignored.none');
  return <ListRow icon="eye-off" title={t('rules.ignored.title')} subtitle={subtitle} />;
}

/** The rarely used settings. */
export function MoreSection({ appRule }: { appRule: AppRule }): ReactNode {
  const { t } = useTranslation();
  const changeRule = useChangeAppRule(appRule.id);
  return (
    <CollapsibleSection title={t('rules.moreSection')}>
      <Card>
        <SwitchRow
          icon="call"
          title={t('rules.ringing.title')}
          subtitle={t(appRule.repeatsWhileRinging ? 'rules.ringing.on' : 'rules.ringing.off')}
          isOn={appRule.repeatsWhileRinging}
          onChange={(repeatsWhileRinging) => changeRule({ repeatsWhileRinging })}
        />
        <ChoiceSheetRow
          icon="hourglass"
          title={t('rules.cooldown.title')}
          subtitle={describeCooldown(t, appRule.cooldownMs)}
          explanation={t('rules.cooldown.explanation')}
          choices={COOLDOWN_CHOICES_MS.map((value) => ({
            value,
            title: describeCooldown(t, value),
          }))}
          value={appRule.cooldownMs}
          onChange={(cooldownMs) => changeRule({ cooldownMs })}
        />
        <LearningRow appRule={appRule} />
        <LastIgnoredRow appRule={appRule} />
      </Card>
    </CollapsibleSection>
  );
}
