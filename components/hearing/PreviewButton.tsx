import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import type { AudioPreviewControls } from './useAudioPreview';

interface PreviewButtonProps {
  preview: AudioPreviewControls;
  /** Labels the button, and identifies it among those that share `preview`. */
  name: string;
  variant?: 'plain' | 'tinted' | 'filled';
  renderWav(): Uint8Array;
}

export function PreviewButton({
  preview,
  name,
  variant,
  renderWav,
}: PreviewButtonProps): ReactNode {
  const { t } = useTranslation();
  const isPlaying = preview.playingName === name;
  return (
    <IconButton
      tone="sound"
      variant={variant}
      icon={isPlaying ? 'stop' : 'play'}
      accessibilityLabel={t(isPlaying ? 'hearing.preview.stop' : 'hearing.preview.play', { name })}
      onPress={() => (isPlaying ? preview.stopPreview() : preview.playPreview(name, renderWav()))}
    />
  );
}
