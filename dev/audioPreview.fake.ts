import type { AudioPreview } from '@/ports/audioPreview';
import type { AppProcess } from './phone/appProcess';
import { bindAsyncCalls, bindCommands } from './phone/bindCalls';
import type { PhoneSystem } from './phone/phoneSystem';

const WAV_HEADER_LENGTH = 44;
const WAV_BYTE_RATE_OFFSET = 28;

export interface FakeAudioPreview {
  getPlayingWav(): Uint8Array | null;
  createPort(process: AppProcess): AudioPreview;
}

function getWavDurationMs(wavBytes: Uint8Array): number {
  const header = new DataView(wavBytes.buffer, wavBytes.byteOffset, WAV_HEADER_LENGTH);
  const byteRate = header.getUint32(WAV_BYTE_RATE_OFFSET, true);
  return ((wavBytes.length - WAV_HEADER_LENGTH) / byteRate) * 1000;
}

export function createFakeAudioPreview(system: PhoneSystem): FakeAudioPreview {
  let playing: { wavBytes: Uint8Array; finish: () => void } | null = null;

  function stopPlayback(): void {
    playing?.finish();
    playing = null;
  }

  function playWav(wavBytes: Uint8Array): Promise<void> {
    stopPlayback();
    return new Promise((resolve) => {
      const cancelTimer = system.clock.startTimer(stopPlayback, getWavDurationMs(wavBytes));
      playing = {
        wavBytes,
        finish() {
          cancelTimer();
          resolve();
        },
      };
      system.changed.emit();
    });
  }

  system.processes.exited.addListener(stopPlayback);

  return {
    getPlayingWav: () => playing?.wavBytes ?? null,
    createPort: (process) => ({
      ...bindAsyncCalls(system, process, 'audioPreview', { playWav }),
      ...bindCommands(system, process, { stopPlayback }),
    }),
  };
}
