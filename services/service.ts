import type { TFunction } from 'i18next';
import type { Ports } from '@/ports';
import type { DeviceEvent } from '@/ports/deviceEvent';
import type { AppStore } from '@/store';
import type { Alarm } from './alarm';
import type { ActivityLog } from './storage/activityLog';
import type { RecordStore } from './storage/recordStore';
import type { TaskTracker } from './taskTracker';

/** What every service is created from. Creating a service has no side effect. */
export interface ServiceDependencies {
  ports: Ports;
  store: AppStore;
  t: TFunction;
  tasks: TaskTracker;
  alarm: Alarm;
  records: RecordStore;
  log: ActivityLog;
}

/** The hooks that the runtime calls on each service. */
export interface Service {
  /** Reads what the service needs before the first event. A rejection fails the start-up. */
  load?(): Promise<void>;
  /** Runs once, after the stored state is restored and before the first event. */
  start?(): void;
  handleEvent?(event: DeviceEvent): void;
  /** Drops the service's own state, after "Delete all data" has reset the store. */
  reset?(): void;
}
