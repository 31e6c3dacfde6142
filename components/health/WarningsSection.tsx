import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PERMISSION_ICONS } from '@/components/onboarding/permissionIcons';
import { Card, CHANNEL_ICONS, ListRow, PillButton, Section, type IconName } from '@/components/ui';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import type { Permission } from '@/lib/health/deviceStatus';
import type { HealthWarning } from '@/lib/health/warnings';
import type { Channel } from '@/lib/patterns/channelPattern';
import { SELF_TEST_PATTERNS } from '@/lib/patterns/noticePatterns';
import type { SettingsPage } from '@/ports/alertDevice';
import { selectHealthWarnings } from '@/store/health';

interface WarningFix {
  icon: IconName;
  onPress(): void;
}

function useWarningFixes(): Record<HealthWarning, WarningFix> {
  const { playback } = useRuntime().services;
  const { requestPermission, openSettingsPage } = useDeviceSettings();

  function createTestFix(channel: Channel): WarningFix {
    const patterns = SELF_TEST_PATTERNS.filter((pattern) => pattern.channel === channel);
    const onPress = (): void => playback.playTest(`health-${channel}`, patterns);
    return { icon: CHANNEL_ICONS[channel], onPress };
  }

  function createPermissionFix(permission: Permission): WarningFix {
    return {
      icon: PERMISSION_ICONS[permission],
      onPress: () => void requestPermission(permission),
    };
  }

  function createSettingsFix(icon: IconName, page: SettingsPage): WarningFix {
    return { icon, onPress: () => openSettingsPage(page) };
  }

  return {
    vibratorFailed: createTestFix('vibration'),
    torchFailed: createTestFix('flash'),
    dndBlocksAlarms: createSettingsFix('moon', 'dndSettings'),
    backgroundRestricted: createSettingsFix('battery-dead', 'appDetails'),
    alarmVolumeMuted: createSettingsFix('volume-mute', 'soundSettings'),
    postNotifications: createPermissionFix('postNotifications'),
    exactAlarms: createPermissionFix('exactAlarms'),
    batteryExemption: createPermissionFix('batteryExemption'),
    dndAccess: createPermissionFix('dndAccess'),
    calendar: createPermissionFix('calendar'),
  };
}

export function WarningsSection(): ReactNode {
  const { t } = useTranslation();
  const warnings = useAppSelector(selectHealthWarnings);
  const fixes = useWarningFixes();

  function renderWarning(warning: HealthWarning): ReactNode {
    const title = t(`health.warnings.${warning}.title`);
    const action = t(`health.warnings.${warning}.action`);
    return (
      <ListRow
        key={warning}
        icon={fixes[warning].icon}
        tone="warning"
        title={title}
        subtitle={t(`health.warnings.${warning}.message`)}
        actions={
          <PillButton
            label={action}
            accessibilityLabel={t('health.warnings.fixLabel', { action, warning: title })}
            onPress={fixes[warning].onPress}
          />
        }
      />
    );
  }

  if (warnings.length === 0) return null;
  return (
    <Section title={t('health.warnings.title')}>
      <Card>{warnings.map(renderWarning)}</Card>
    </Section>
  );
}
