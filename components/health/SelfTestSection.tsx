import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Panel, Section, Text } from '@/components/ui';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import { REQUIRED_PERMISSIONS } from '@/lib/health/permissions';
import type { SelfTestResult } from '@/services/health/selfTest';

type SelfTestState = SelfTestResult | { status: 'idle' | 'running' };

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
  const [testState, setTestState] = useState<SelfTestState>({ status: 'idle' });

  function handleRun(): void {
    setTestState({ status: 'running' });
    health.runSelfTest().then(setTestState, () => setTestState({ status: 'timedOut' }));
  }

  const isRunning = testState.status === 'running';
  return (
    <Section title={t('health.selfTest.title')}>
      <Panel>
        <Text variant="secondary">{t('health.selfTest.description')}</Text>
        {testState.status === 'passed' && <PassedNotice delayMs={testState.delayMs} />}
        {testState.status === 'timedOut' && (
          <TimeoutNotice onFix={() => setTestState({ status: 'idle' })} />
        )}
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
