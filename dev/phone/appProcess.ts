import type { EntitlementResult } from '@/ports/billingGateway';
import type { CancelTimer } from '@/ports/clock';
import type { DeviceEvent } from '@/ports/deviceEvent';
import type { NoticeKind } from '@/ports/notifier';
import { createEmitter, type Emitter } from './emitter';

/** What exists only while one process of the app lives. */
export interface AppProcess {
  isAlive: boolean;
  isForeground: boolean;
  isTaskRunning: boolean;
  /** An event was queued since the last headless task began. */
  needsTask: boolean;
  pendingEvents: Map<number, DeviceEvent>;
  /** A tap that no listener has received yet. */
  tappedNotice: NoticeKind | null;
  timers: Set<CancelTimer>;
  eventsQueued: Emitter;
  foregroundChanged: Emitter<boolean>;
  noticeOpened: Emitter<NoticeKind>;
  purchaseCompleted: Emitter<EntitlementResult>;
  runHeadlessTask: () => Promise<void>;
}

export function createAppProcess(): AppProcess {
  return {
    isAlive: true,
    isForeground: false,
    isTaskRunning: false,
    needsTask: false,
    pendingEvents: new Map(),
    tappedNotice: null,
    timers: new Set(),
    eventsQueued: createEmitter(),
    foregroundChanged: createEmitter(),
    noticeOpened: createEmitter(),
    purchaseCompleted: createEmitter(),
    runHeadlessTask: () => Promise.resolve(),
  };
}
