import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow, Section, SuccessMark, type IconName } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useRecentTimeFormat } from '@/hooks/useRecentTimeFormat';
import { useAppSelector } from '@/hooks/useStore';
import { listComponentChecks, type ComponentCheck } from '@/lib/health/status';
import { MINUTE_MS } from '@/lib/schedule/interval';

const COMPONENT_ICONS: Record<ComponentCheck['component'], IconName> = {
  listener: 'notifications',
  service: 'sync',
  bootReceiver: 'power',
};

const STATE_TONES = { confirmed: 'primary', stale: 'warning', missing: 'danger' } as const;

export function ChecksSection(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const formatRecentTime = useRecentTimeFormat();
  const health = useAppSelector((state) => state.health);
  const device = useAppSelector((state) => state.device);

  function describeConfirmation({ state, confirmedAt }: ComponentCheck): string {
    if (confirmedAt === null) return t('health.checks.neverConfirmed');
    const isJustNow = state === 'confirmed' && now - confirmedAt < MINUTE_MS;
    if (isJustNow) return t('health.checks.confirmedJustNow');
    return t('health.checks.lastConfirmed', { time: formatRecentTime(confirmedAt) });
  }

  function renderCheck(check: ComponentCheck): ReactNode {
    const title = t(`health.checks.${check.component}`);
    const subtitle = describeConfirmation(check);
    const label = t(`health.checks.state.${check.state}`);
    const tone = STATE_TONES[check.state];
    return (
      <ListRow
        key={check.component}
        icon={COMPONENT_ICONS[check.component]}
        tone={tone}
        title={title}
        subtitle={subtitle}
        accessibilityLabel={[title, label, subtitle].join(', ')}
        trailing={
          check.state === 'confirmed' ? (
            <SuccessMark label={label} />
          ) : (
            <Badge label={label} tone={tone} />
          )
        }
      />
    );
  }

  return (
    <Section title={t('health.checks.title')}>
      <Card>{listComponentChecks(health, device, now).map(renderCheck)}</Card>
    </Section>
  );
}
