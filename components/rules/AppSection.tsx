import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Footnote, Icon, ListRow, Section, showToast, SwitchRow } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import { getInstalledPackage, PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import type { AppRule } from '@/lib/routing/schema';
import { KeywordList } from './KeywordList';
import { NeverMissRow } from './NeverMiss';
import { useChangeAppRule } from './useRuleChanges';

function SourceSettingsRow({ appRule }: { appRule: AppRule }): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime().ports;
  const packageName = useAppSelector((state) =>
    getInstalledPackage(appRule.packageName, state.device.defaultDialerPackage),
  );

  function openSettings(): void {
    if (packageName !== null && device.openAppNotificationSettings(packageName)) return;
    showToast({ message: t('rules.source.openFailed'), tone: 'danger' });
  }

  return (
    <ListRow
      icon="notifications"
      title={t('rules.source.title')}
      subtitle={t('rules.source.advice')}
      trailing={<Icon name="open-outline" size={18} />}
      onPress={openSettings}
    />
  );
}

/** The settings that hold in every context. */
export function AppSection({ appRule }: { appRule: AppRule }): ReactNode {
  const { t } = useTranslation();
  const changeRule = useChangeAppRule(appRule.id);
  const hasOwnContexts = useAppSelector((state) => state.settings.contexts.length > 1);
  const advisesBackup = appRule.isCritical && appRule.packageName !== PHONE_CALLS_PACKAGE;
  return (
    <Section title={t(hasOwnContexts ? 'rules.everyContextSection' : 'rules.prioritySection')}>
      <Card>
        <SwitchRow
          icon="shield-checkmark"
          title={t('common.critical')}
          subtitle={t('rules.criticalSummary')}
          isOn={appRule.isCritical}
          onChange={(isCritical) => changeRule({ isCritical })}
        />
        <NeverMissRow appRule={appRule} />
        <KeywordList appRule={appRule} />
      </Card>
      <Card>
        <SourceSettingsRow appRule={appRule} />
      </Card>
      {advisesBackup && <Footnote icon="medkit-outline" message={t('rules.source.backup')} />}
    </Section>
  );
}
