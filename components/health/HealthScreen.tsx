import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RestrictedSettingsNotice } from '@/components/onboarding/RestrictedSettingsNotice';
import { Button, Screen, showToast } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { ChecksSection } from './ChecksSection';
import { ManufacturerSection } from './ManufacturerSection';
import { PhoneSection } from './PhoneSection';
import { SelfTestSection } from './SelfTestSection';
import { StatusBanner } from './StatusBanner';
import { useRecentExitTime } from './useRecentExitTime';
import { WarningsSection } from './WarningsSection';

export function HealthScreen(): ReactNode {
  const { t } = useTranslation();
  const { health } = useRuntime().services;
  const [isChecking, setIsChecking] = useState(false);
  const exitTime = useRecentExitTime();
  const manufacturerSection = <ManufacturerSection exitTime={exitTime} />;

  async function handleRunChecks(): Promise<void> {
    setIsChecking(true);
    try {
      await health.runChecks();
      showToast({ message: t('health.checksDone'), tone: 'primary' });
    } catch {
      showToast({ message: t('health.checksFailed'), tone: 'danger' });
    }
    setIsChecking(false);
  }

  return (
    <Screen
      title={t('health.title')}
      footer={
        <Button
          variant="secondary"
          label={t('health.runChecks')}
          isBusy={isChecking}
          onPress={handleRunChecks}
        />
      }
    >
      <StatusBanner onRunChecks={handleRunChecks} />
      <RestrictedSettingsNotice />
      <WarningsSection />
      {exitTime !== null && manufacturerSection}
      <ChecksSection />
      <PhoneSection />
      <SelfTestSection />
      {exitTime === null && manufacturerSection}
    </Screen>
  );
}
