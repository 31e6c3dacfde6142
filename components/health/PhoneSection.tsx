import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ChannelIcon, Footnote, ListRow, Section, SuccessMark } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';

interface HardwareRowProps {
  channel: 'flash' | 'vibration';
  isPresent: boolean;
  isWorking: boolean;
}

function HardwareRow({ channel, isPresent, isWorking }: HardwareRowProps): ReactNode {
  const { t } = useTranslation();

  function describeState(): { subtitle: string; trailing: ReactNode } {
    if (!isPresent) {
      const trailing = <Badge label={t('health.phone.none')} />;
      return { subtitle: t(`health.phone.noHardware.${channel}`), trailing };
    }
    if (!isWorking) {
      const trailing = <Badge label={t('health.phone.failed')} tone="danger" />;
      return { subtitle: t('health.phone.failedLastTime'), trailing };
    }
    const trailing = <SuccessMark label={t('health.checks.state.confirmed')} />;
    return { subtitle: t('health.phone.available'), trailing };
  }

  const title = t(`common.channels.${channel}`);
  const { subtitle, trailing } = describeState();
  return (
    <ListRow
      leading={<ChannelIcon channel={channel} />}
      title={title}
      subtitle={subtitle}
      trailing={trailing}
      accessibilityLabel={[title, subtitle].join(', ')}
    />
  );
}

export function PhoneSection(): ReactNode {
  const { t } = useTranslation();
  const { ports } = useRuntime();
  const now = useNow();
  const { formatDayAndTime } = useTimeFormat();
  const { hasTorch, hasVibrator } = useAppSelector((state) => state.device);
  const { torchOk, vibratorOk } = useAppSelector((state) => state.health);
  const [bootedAt] = useState(() => ports.device.getProcessInfo().bootedAt);
  return (
    <Section title={t('health.phone.title')}>
      <Card>
        <HardwareRow channel="flash" isPresent={hasTorch} isWorking={torchOk} />
        <HardwareRow channel="vibration" isPresent={hasVibrator} isWorking={vibratorOk} />
        <ListRow
          icon="phone-portrait"
          title={t('health.phone.lastBoot')}
          subtitle={formatDayAndTime(bootedAt, now)}
        />
      </Card>
      <Footnote icon="lock-open-outline" message={t('onboarding.firstUnlock')} />
    </Section>
  );
}
