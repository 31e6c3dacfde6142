import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { createAudioPreview } from '@/adapters/audioPreview';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn(() => ({ uri: 'file:///cache/preview.wav', write: jest.fn() })),
}));

const WAV_BYTES = new Uint8Array(44);

function mockNextPlayer() {
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn((_event: string, _listener: (status: object) => void) => ({
      remove: jest.fn(),
    })),
    emitStatus(status: Partial<AudioStatus>) {
      player.addListener.mock.lastCall![1]({ error: null, playing: false, ...status });
    },
  };
  jest.mocked(createAudioPlayer).mockReturnValueOnce(player as unknown as AudioPlayer);
  return player;
}

function startPreview() {
  const addChangeListener = jest.fn((_listener: (isForeground: boolean) => void) => jest.fn());
  const preview = createAudioPreview({ isForeground: () => true, addChangeListener });
  const player = mockNextPlayer();
  const playback = preview.playWav(WAV_BYTES);
  const enterBackground = () => addChangeListener.mock.lastCall![0](false);
  return { preview, player, playback, enterBackground };
}

test('keeps the player while the sound loads', () => {
  const { player } = startPreview();

  player.emitStatus({ playing: false, isBuffering: true });

  expect(player.release).not.toHaveBeenCalled();
});

test('resolves and releases the player when the sound ends', async () => {
  const { player, playback } = startPreview();

  player.emitStatus({ didJustFinish: true });

  await playback;
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('releases the player once when stopped twice', async () => {
  const { preview, player, playback } = startPreview();

  preview.stopPlayback();
  preview.stopPlayback();

  await playback;
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('stops the previous sound when another starts', async () => {
  const { preview, player, playback } = startPreview();
  mockNextPlayer();

  void preview.playWav(WAV_BYTES);

  await playback;
  expect(player.pause).toHaveBeenCalled();
});

test('ends the sound when the app enters the background', async () => {
  const { player, playback, enterBackground } = startPreview();

  enterBackground();

  await playback;
  expect(player.release).toHaveBeenCalled();
});

test('ends the sound when the system pauses it', async () => {
  const { player, playback } = startPreview();
  player.emitStatus({ playing: true });

  player.emitStatus({ playing: false });

  await playback;
  expect(player.release).toHaveBeenCalled();
});

test('rejects with the cause when the sound cannot be played', async () => {
  const { player, playback } = startPreview();

  player.emitStatus({ error: 'Source error' });

  await expect(playback).rejects.toThrow('Source error');
});
