import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';

export interface AudioPreviewControls {
  playingName: string | null;
  playPreview(name: string, wavBytes: Uint8Array): Promise<void>;
  stopPreview(): void;
}

/** Plays one preview at a time, and stops it when the screen is left. */
export function useAudioPreview(): AudioPreviewControls {
  const { t } = useTranslation();
  const { audioPreview, device } = useRuntime().ports;
  const [playingName, setPlayingName] = useState<string | null>(null);
  useFocusEffect(useCallback(() => () => audioPreview.stopPlayback(), [audioPreview]));

  async function playPreview(name: string, wavBytes: Uint8Array): Promise<void> {
    // The volume keys raise no event, so the stored device status can be out of date.
    if (device.getStatus().isMediaVolumeMuted) {
      showToast({ message: t('hearing.preview.muted'), tone: 'warning' });
    }
    setPlayingName(name);
    try {
      await audioPreview.playWav(wavBytes);
    } catch {
      showToast({ message: t('hearing.preview.failed'), tone: 'danger' });
    }
    setPlayingName((currentName) => (currentName === name ? null : currentName));
  }

  return { playingName, playPreview, stopPreview: () => audioPreview.stopPlayback() };
}
