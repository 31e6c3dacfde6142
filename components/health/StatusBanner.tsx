import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import { useNow } from '@/hooks/useNow';
import { useRecentTimeFormat } from '@/hooks/useRecentTimeFormat';
import { useAppSelector } from '@/hooks/useStore';
import type { HealthProblem } from '@/lib/health/schema';
import { STATUS_TONES, useHealthSummary } from './useHealthSummary';

interface StatusBannerProps {
  onRunChecks(): void;
}

function ProblemBanner({
  problem,
  onRunChecks,
}: StatusBannerProps & { problem: HealthProblem }): ReactNode {
  const { t } = useTranslation();
  const { requestPermission, openSettingsPage } = useDeviceSettings();
  const formatRecentTime = useRecentTimeFormat();
  const now = useNow();
  const startedAt = useAppSelector(({ health }) => health.outage?.startedAt ?? now);
  const fixes: Record<HealthProblem, () => void> = {
    accessRevoked: () => void requestPermission('notificationAccess'),
    listenerDisconnected: () => openSettingsPage('notificationAccess'),
    serviceStopped: onRunChecks,
    bootReceiverDisabled: () => openSettingsPage('appDetails'),
  };
  return (
    <Banner
      tone={STATUS_TONES.red}
      title={t(`health.problems.${problem}.title`)}
      message={t(`health.problems.${problem}.description`, { time: formatRecentTime(startedAt) })}
      action={{ label: t(`health.problems.${problem}.action`), onPress: fixes[problem] }}
    />
  );
}

export function StatusBanner({ onRunChecks }: StatusBannerProps): ReactNode {
  const { t } = useTranslation();
  const { status, problem, warningCount } = useHealthSummary();
  if (problem !== null) return <ProblemBanner problem={problem} onRunChecks={onRunChecks} />;
  const variant = status === 'amber' ? 'amber' : warningCount > 0 ? 'warnings' : 'green';
  return (
    <Banner
      tone={STATUS_TONES[status]}
      title={t(`health.banner.${variant}.title`, { count: warningCount })}
      message={t(`health.banner.${variant}.message`)}
    />
  );
}
