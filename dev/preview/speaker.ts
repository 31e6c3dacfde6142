import type { SimulatedPhone } from '@/dev/simulatedPhone';

/** Tones are rendered at full scale, to wake a sleeper from a phone's speaker. */
const OUTPUT_GAIN = 0.2;

let audioContext: AudioContext | undefined;

/** Returns the function that stops the sound. */
function playWav(wavBytes: Uint8Array, isLooping: boolean): () => void {
  const context = (audioContext ??= new AudioContext());
  const output = new GainNode(context, { gain: OUTPUT_GAIN });
  const source = new AudioBufferSourceNode(context, { loop: isLooping });
  source.connect(output).connect(context.destination);
  source.start();
  // A context that was created before the first click starts suspended.
  void context.resume();
  // Decoding detaches the buffer, so it gets a copy.
  void context.decodeAudioData(wavBytes.slice().buffer).then((buffer) => {
    source.buffer = buffer;
  });
  return () => source.stop();
}

/** Keeps one sound in step with `getSource`, whose identity changes with each new playback. */
function followSource<Source>(
  phone: SimulatedPhone,
  getSource: () => Source | null,
  playSource: (source: Source) => (() => void) | undefined,
): void {
  let currentSource: Source | null = null;
  let stopSound: (() => void) | undefined;
  phone.addChangeListener(() => {
    const source = getSource();
    if (source === currentSource) return;
    currentSource = source;
    stopSound?.();
    stopSound = source === null ? undefined : playSource(source);
  });
}

/** Plays the phone's alert tones and previews through the browser. */
export function connectSpeaker(phone: SimulatedPhone): void {
  followSource(
    phone,
    () => phone.getPlayback('sound'),
    ({ pattern }) => {
      const wavBytes = phone.state.tones.get(pattern.toneKey ?? '');
      return wavBytes && playWav(wavBytes, true);
    },
  );
  followSource(phone, phone.getPreviewWav, (wavBytes) =>
    phone.state.config.isMediaVolumeMuted ? undefined : playWav(wavBytes, false),
  );
}
