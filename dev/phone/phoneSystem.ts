import { createEmitter, type Emitter } from './emitter';
import type { CallName } from './phoneConfig';
import type { PhoneState } from './phoneState';
import { createProcessManager, type ProcessManager } from './processManager';
import { createVirtualClock, type VirtualClock } from './virtualClock';

/** What the fakes of one phone share. */
export interface PhoneSystem {
  state: PhoneState;
  clock: VirtualClock;
  processes: ProcessManager;
  /** Emits after a change to anything but the time. */
  changed: Emitter;
  callCounts: Map<CallName, number>;
}

export function createPhoneSystem(state: PhoneState): PhoneSystem {
  const changed = createEmitter();
  return {
    state,
    changed,
    clock: createVirtualClock(state),
    processes: createProcessManager(state, changed),
    callCounts: new Map(),
  };
}
