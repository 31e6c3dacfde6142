import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, showToast } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';

export function AlarmVolumeNotice(): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime().ports;
  const isMuted = useAppSelector((state) => state.device.isAlarmVolumeMuted);
  if (!isMuted) return null;

  function openSoundSettings(): void {
    if (device.openSettingsPage('soundSettings')) return;
    showToast({ message: t('patterns.signature.noSoundSettings'), tone: 'warning' });
  }

  return (
    <Notice
      tone="warning"
      icon="volume-mute"
      title={t('patterns.signature.mutedTitle')}
      message={t('patterns.signature.mutedMessage')}
      action={{ label: t('patterns.signature.soundSettings'), onPress: openSoundSettings }}
    />
  );
}
