import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import { useAppSelector } from '@/hooks/useStore';

export function AlarmVolumeNotice(): ReactNode {
  const { t } = useTranslation();
  const { openSettingsPage } = useDeviceSettings();
  const isMuted = useAppSelector((state) => state.device.isAlarmVolumeMuted);
  if (!isMuted) return null;

  return (
    <Notice
      tone="warning"
      icon="volume-mute"
      title={t('patterns.signature.mutedTitle')}
      message={t('patterns.signature.mutedMessage')}
      action={{
        label: t('patterns.signature.soundSettings'),
        onPress: () => openSettingsPage('soundSettings'),
      }}
    />
  );
}
