import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import {
  getPresentation,
  INITIAL_CALIBRATION,
  recordAnswer,
  renderPresentationWav,
  type Calibration,
} from '@/lib/hearing/calibration';

/** Separates a tone from the tap before it, and absorbs a double tap. */
const LEAD_IN_MS = 400;

export type CheckPhase = 'waiting' | 'playing' | 'answering' | 'paused' | 'failed' | 'muted';

interface ListeningCheck {
  calibration: Calibration;
  phase: CheckPhase;
  submitAnswer(isHeard: boolean): void;
  undoAnswer(): void;
  /** Also resumes after an interruption or a failure. */
  replayTone(): void;
}

/** Plays each presentation of a calibration. A tone sounds only while the phase is `playing`. */
export function useListeningCheck(onFinish: (calibration: Calibration) => void): ListeningCheck {
  const { ports, store } = useRuntime();
  const [history, setHistory] = useState<Calibration[]>([]);
  const [phase, setPhase] = useState<CheckPhase>('waiting');
  const calibration = history.at(-1) ?? INITIAL_CALIBRATION;

  useEffect(() => {
    if (phase !== 'waiting') return undefined;
    function getNextPhase(): CheckPhase {
      // Under an alert or with the volume off, a tone would be recorded as not heard.
      if (store.getState().playback.isActive) return 'paused';
      return ports.device.getStatus().isMediaVolumeMuted ? 'muted' : 'playing';
    }
    return ports.clock.startTimer(() => setPhase(getNextPhase()), LEAD_IN_MS);
  }, [phase, ports, store]);

  useEffect(() => {
    const presentation = getPresentation(calibration);
    if (phase !== 'playing' || !presentation) return undefined;
    let isCurrent = true;
    ports.audioPreview.playWav(renderPresentationWav(presentation)).then(
      () => isCurrent && setPhase((latest) => (latest === 'playing' ? 'answering' : latest)),
      () => isCurrent && setPhase('failed'),
    );
    return () => {
      isCurrent = false;
      ports.audioPreview.stopPlayback();
    };
  }, [phase, calibration, ports]);

  useEffect(
    () => ports.lifecycle.addChangeListener((isForeground) => !isForeground && setPhase('paused')),
    [ports],
  );

  useFocusEffect(useCallback(() => () => setPhase('paused'), []));

  // An alert's sound or vibration would mask the tone.
  useEffect(
    () => store.subscribe(() => store.getState().playback.isActive && setPhase('paused')),
    [store],
  );

  return {
    calibration,
    phase,
    submitAnswer(isHeard) {
      const nextCalibration = recordAnswer(calibration, isHeard);
      setHistory([...history, nextCalibration]);
      setPhase('waiting');
      if (!getPresentation(nextCalibration)) onFinish(nextCalibration);
    },
    undoAnswer() {
      setHistory(history.slice(0, -1));
      setPhase('waiting');
    },
    replayTone: () => setPhase('waiting'),
  };
}
