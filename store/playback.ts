import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface PlayingTest {
  /** The caller's name for the test, so that only its own button and timeline react. */
  testId: string;
  /** Monotonic time at which the pattern starts; in the future during "Test in 10 seconds". */
  startsAt: number;
  durationMs: number;
}

export interface PlaybackActivity {
  /** Anything is playing, queued or ringing, Beckon's own patterns and tests included. */
  isActive: boolean;
  /** The labels of the apps whose alerts are playing, queued or ringing. */
  appLabels: string[];
  test: PlayingTest | null;
}

interface PlaybackState extends PlaybackActivity {
  /** The labels of the apps that have a "repeat until seen" reminder pending. */
  reminderLabels: string[];
  /** Why a channel of a test last failed to play. A new object for each failure. */
  testFailure: { message: string } | null;
}

const initialState: PlaybackState = {
  isActive: false,
  appLabels: [],
  test: null,
  reminderLabels: [],
  testFailure: null,
};

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    playbackActivityChanged(playback, { payload }: PayloadAction<PlaybackActivity>) {
      Object.assign(playback, payload);
    },
    testSkipped(playback, { payload: message }: PayloadAction<string>) {
      playback.testFailure = { message };
    },
    remindersChanged(playback, { payload }: PayloadAction<string[]>) {
      playback.reminderLabels = payload;
    },
  },
});

export const { playbackActivityChanged, remindersChanged, testSkipped } = playbackSlice.actions;
