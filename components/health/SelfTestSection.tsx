import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Panel, Section, Text } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import { REQUIRED_PERMISSIONS } from '@/lib/health/permissions';
import type { SelfTestResult } from '@/services/health/selfTest';
import { useDeviceSettings } from './useDeviceSettings';

function PassedNotice({ delayMs }: { delayMs: number }): ReactNode {
  const { t } = useTranslation();
  const hasFailed = useAppSelector(({ health }) => !health.torchOk || !health.vibratorOk);
  if (hasFailed) return <Notice tone="warning" message={t('health.selfTest.hardwareFailed')} />;
  return (
    <Notice
      tone="success"
      title={t('health.selfTest.passed.title', { delayMs })}
      message={t('health.selfTest.passed.message')}
    />
  );
}

function TimeoutNotice({ onFix }: { onFix(): void }): ReactNode {
  const { t } = useTranslation();
  const { requestPermission, openSettingsPage } = useDeviceSettings();
  const missingPermission = useAppSelector(({ device }) =>
    REQUIRED_PERMISSIONS.find((permission) => !device.permissions[permission]),
  );

  function handleFix(): void {
    onFix();
    if (missingPermission) void requestPermission(missingPermission);
    else openSettingsPage('notificationAccess');
  }

  const label = missingPermission
    ? t('health.selfTest.timedOut.grant')
    : t('health.problems.listenerDisconnected.action');
  return (
    <Notice
      tone="danger"
      title={t('health.selfTest.timedOut.title')}
      message={t(`health.selfTest.timedOut.${missingPermission ?? 'listener'}`)}
      action={{ label, onPress: handleFix }}
    />
  );
}

export function SelfTestSection(): ReactNode {
  const { t } = useTranslation();
  const { health } = useRuntime().services;
  const [test, setTest] = useState<SelfTestResult | { status: 'idle' | 'running' }>({
    status: 'idle',
  });

  function handleRun(): void {
    setTest({ status: 'running' });
    health.runSelfTest().then(setTest, () => setTest({ status: 'timedOut' }));
  }

  const isRunning = test.status === 'running';
  return (
    <Section title={t('health.selfTest.title')}>
      <Panel>
        <Text variant="secondary">{t('health.selfTest.description')}</Text>
        {test.status === 'passed' && <PassedNotice delayMs={test.delayMs} />}
        {test.status === 'timedOut' && <TimeoutNotice onFix={() => setTest({ status: 'idle' })} />}
        <Button
          variant="outline"
          icon="play"
          label={t(isRunning ? 'health.selfTest.running' : 'health.selfTest.run')}
          isBusy={isRunning}
          onPress={handleRun}
        />
      </Panel>
    </Section>
  );
}
