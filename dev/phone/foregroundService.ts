import type { PhoneSystem } from './phoneSystem';
import type { Player } from './player';

export interface ForegroundService {
  startIfPossible(): void;
  stop(): void;
}

export function createForegroundService(system: PhoneSystem, player: Player): ForegroundService {
  const { state, processes, changed } = system;

  function startIfPossible(): void {
    if (state.isServiceRunning || !state.isServiceEnabled || !state.config.canServiceStart) return;
    state.isServiceRunning = true;
    processes.queueEvent({ type: 'serviceConfirmed' });
    changed.emit();
  }

  processes.started.addListener(startIfPossible);
  processes.exited.addListener(() => {
    state.isServiceRunning = false;
    state.serviceStatus = null;
  });

  return {
    startIfPossible,
    stop() {
      player.endAllPlayback('serviceStopped');
      if (!state.isServiceRunning) return;
      state.isServiceRunning = false;
      processes.queueEvent({ type: 'serviceStopped' });
      changed.emit();
    },
  };
}
