import type { ToneCycle } from './toneKey';

/** A multiple of every frequency in use, so that one period is a whole number of samples. */
const SAMPLE_RATE_HZ = 48000;
const WAV_HEADER_LENGTH = 44;
const BYTES_PER_SAMPLE = 2;
/** 1 dB under full scale, which leaves room for the phone's resampler. */
const PEAK_SAMPLE = 29200;

interface Timbre {
  harmonics: number[];
  rampMs: number;
}

/** Small speakers reproduce odd harmonics, and they wake sleepers better than a pure tone. */
const ALERT_TIMBRE: Timbre = { harmonics: [1, 3, 5, 7], rampMs: 10 };
/** The slow ramp keeps a listener from hearing the onset in place of the frequency. */
const PURE_TIMBRE: Timbre = { harmonics: [1], rampMs: 30 };
const MAX_HARMONIC_HZ = 16000;

function countSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

function renderPeriod(frequencyHz: number, timbre: Timbre, peakSample: number): number[] {
  const sampleCount = SAMPLE_RATE_HZ / frequencyHz;
  if (!Number.isInteger(sampleCount)) {
    throw new RangeError(`frequencyHz ${frequencyHz} must divide ${SAMPLE_RATE_HZ}`);
  }
  const harmonics = timbre.harmonics.filter((order) => order * frequencyHz <= MAX_HARMONIC_HZ);
  return Array.from({ length: sampleCount }, (_, index) => {
    const phase = (2 * Math.PI * index) / sampleCount;
    // A partial sum of the square wave's series peaks at 1 or less, so it cannot clip.
    return peakSample * harmonics.reduce((sum, order) => sum + Math.sin(order * phase) / order, 0);
  });
}

/** A raised cosine from 0 to 1 at each end of a beep. */
function getEnvelope(index: number, beepLength: number, rampLength: number): number {
  const edgeDistance = Math.min(index, beepLength - 1 - index);
  if (edgeDistance >= rampLength) return 1;
  return (1 - Math.cos((Math.PI * edgeDistance) / rampLength)) / 2;
}

/** A mono 16-bit PCM file of silence. */
function createWav(sampleCount: number): DataView {
  const dataLength = sampleCount * BYTES_PER_SAMPLE;
  const wav = new DataView(new ArrayBuffer(WAV_HEADER_LENGTH + dataLength));
  const writeText = (offset: number, text: string): void =>
    [...text].forEach((character, index) => wav.setUint8(offset + index, character.charCodeAt(0)));
  const formatChunkLength = 16;
  const pcmFormat = 1;
  const channelCount = 1;

  writeText(0, 'RIFF');
  wav.setUint32(4, wav.byteLength - 8, true);
  writeText(8, 'WAVEfmt ');
  wav.setUint32(16, formatChunkLength, true);
  wav.setUint16(20, pcmFormat, true);
  wav.setUint16(22, channelCount, true);
  wav.setUint32(24, SAMPLE_RATE_HZ, true);
  wav.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  wav.setUint16(32, BYTES_PER_SAMPLE, true);
  wav.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeText(36, 'data');
  wav.setUint32(40, dataLength, true);
  return wav;
}

function renderWav(cycle: ToneCycle, cycleCount: number, timbre: Timbre, gain: number): Uint8Array {
  const period = renderPeriod(cycle.frequencyHz, timbre, PEAK_SAMPLE * gain);
  const beepLength = countSamples(cycle.onMs);
  const rampLength = countSamples(timbre.rampMs);
  const cycleLength = beepLength + countSamples(cycle.offMs);
  const wav = createWav(cycleLength * cycleCount);

  for (let index = 0; index < beepLength; index++) {
    const sample =
      (period[index % period.length] ?? 0) * getEnvelope(index, beepLength, rampLength);
    wav.setInt16(WAV_HEADER_LENGTH + index * BYTES_PER_SAMPLE, Math.round(sample), true);
  }
  const bytes = new Uint8Array(wav.buffer);
  const cycleByteLength = cycleLength * BYTES_PER_SAMPLE;
  for (let cycleIndex = 1; cycleIndex < cycleCount; cycleIndex++) {
    const offset = WAV_HEADER_LENGTH + cycleIndex * cycleByteLength;
    bytes.copyWithin(offset, WAV_HEADER_LENGTH, WAV_HEADER_LENGTH + cycleByteLength);
  }
  return bytes;
}

export function renderAlertWav(cycle: ToneCycle, cycleCount = 1): Uint8Array {
  return renderWav(cycle, cycleCount, ALERT_TIMBRE, 1);
}

/** A sine tone, `attenuationDb` under the loudest that the synthesiser renders. */
export function renderPureWav(
  cycle: ToneCycle,
  cycleCount: number,
  attenuationDb: number,
): Uint8Array {
  return renderWav(cycle, cycleCount, PURE_TIMBRE, 10 ** (-attenuationDb / 20));
}
