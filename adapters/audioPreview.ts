import { createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import type { AppLifecycle } from '@/ports/appLifecycle';
import type { AudioPreview } from '@/ports/audioPreview';

export function createAudioPreview(lifecycle: AppLifecycle): AudioPreview {
  let stopCurrentPlayer: (() => void) | null = null;

  function stopPlayback(): void {
    stopCurrentPlayer?.();
  }

  function playFile(uri: string): Promise<void> {
    return new Promise((resolve, reject) => {
      const player = createAudioPlayer({ uri });
      let hasStarted = false;

      // expo-audio pauses a player in the background or on losing audio focus, and resumes it
      // later. A test tone must never resume by itself, so either case ends it.
      const removeLifecycleListener = lifecycle.addChangeListener((isForeground) => {
        if (!isForeground) stopPlayer();
      });
      const statusSubscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.error !== null) {
          reject(new Error(`The audio preview could not be played: ${status.error}`));
          stopPlayer();
        } else if (status.didJustFinish || (hasStarted && !status.playing)) {
          stopPlayer();
        }
        hasStarted ||= status.playing && !status.isBuffering;
      });

      function stopPlayer(): void {
        stopCurrentPlayer = null;
        removeLifecycleListener();
        statusSubscription.remove();
        player.pause();
        player.remove();
        player.release();
        resolve();
      }

      stopCurrentPlayer = stopPlayer;
      player.play();
    });
  }

  return {
    stopPlayback,

    async playWav(wavBytes) {
      stopPlayback();
      const file = new File(Paths.cache, 'preview.wav');
      file.write(wavBytes);
      await playFile(file.uri);
    },
  };
}
