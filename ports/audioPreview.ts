/** Plays calibration tones and band previews at media volume, with a screen open. */
export interface AudioPreview {
  /** Replaces what is playing. Resolves when the sound ends or is stopped; rejects if it cannot play. */
  playWav(wavBytes: Uint8Array): Promise<void>;
  stopPlayback(): void;
}
