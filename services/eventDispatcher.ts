import type { DeviceEvent } from '@/ports/deviceEvent';
import { deviceStatusRead } from '@/store/device';
import { isAlarmEvent } from './alarm';
import type { Service, ServiceDependencies } from './service';

export interface EventDispatcher {
  /** Calls `callback` for each service. One that throws is reported and does not stop the rest. */
  callServices(callback: (service: Service) => void): void;
  startDispatching(): void;
  dispatchPendingEvents(): void;
}

const STATUS_EVENT_TYPES = new Set<DeviceEvent['type']>([
  'dndChanged',
  'listenerConnected',
  'listenerDisconnected',
  'serviceConfirmed',
  'serviceStopped',
]);

/** Hands each event of the native queue to every service, then acknowledges it. */
export function createEventDispatcher(
  { ports: { device }, store, alarm }: ServiceDependencies,
  services: Service[],
  onError: (error: unknown) => void,
): EventDispatcher {
  let isDispatching = false;

  function reportErrors(callback: () => void): void {
    try {
      callback();
    } catch (error) {
      onError(error);
    }
  }

  function callServices(callback: (service: Service) => void): void {
    for (const service of services) reportErrors(() => callback(service));
  }

  function dispatchEvent(event: DeviceEvent): void {
    if (STATUS_EVENT_TYPES.has(event.type) || isAlarmEvent(event)) {
      reportErrors(() => store.dispatch(deviceStatusRead(device.getStatus())));
    }
    callServices((service) => service.handleEvent?.(event));
    alarm.rearmAfter(event);
    device.acknowledgeEvent(event.id);
  }

  function dispatchPendingEvents(): void {
    if (isDispatching) return;
    isDispatching = true;
    try {
      let events = device.getPendingEvents();
      while (events.length > 0) {
        events.forEach(dispatchEvent);
        events = device.getPendingEvents();
      }
    } finally {
      isDispatching = false;
    }
  }

  return {
    callServices,
    dispatchPendingEvents,
    startDispatching() {
      device.addEventsQueuedListener(dispatchPendingEvents);
      dispatchPendingEvents();
    },
  };
}
