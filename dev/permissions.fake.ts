import type { Permission } from '@/lib/health/deviceStatus';
import type { PermissionRequester } from '@/ports/permissionRequester';
import type { AppProcess } from './phone/appProcess';
import { bindAsyncCalls } from './phone/bindCalls';
import { appendToHistory } from './phone/history';
import type { NotificationListener } from './phone/notificationListener';
import type { PhoneSystem } from './phone/phoneSystem';

export interface PermissionControls {
  requestedPermissions: Permission[];
  grantPermission(permission: Permission): void;
  revokePermission(permission: Permission): void;
}

export interface FakePermissions {
  controls: PermissionControls;
  createPort(process: AppProcess): PermissionRequester;
}

export function createFakePermissions(
  system: PhoneSystem,
  listener: NotificationListener,
): FakePermissions {
  const { state, processes, changed } = system;

  const controls: PermissionControls = {
    requestedPermissions: [],
    grantPermission(permission) {
      if (state.permissions[permission]) return;
      state.permissions[permission] = true;
      if (permission === 'notificationAccess') listener.connectIfPossible();
      if (permission === 'exactAlarms') processes.queueEvent({ type: 'alarmsCleared' });
      changed.emit();
    },
    revokePermission(permission) {
      state.permissions[permission] = false;
      if (permission === 'notificationAccess') listener.disconnectIfConnected();
      changed.emit();
    },
  };

  function createPort(process: AppProcess): PermissionRequester {
    return bindAsyncCalls<PermissionRequester>(system, process, 'permissions', {
      async requestPermission(permission) {
        appendToHistory(controls.requestedPermissions, permission);
        if (!state.config.canOpenScreens) return false;
        // Android's dialog or settings page covers the app until the user has answered.
        const wasForeground = process.isForeground;
        processes.setForeground(false);
        if (state.config.permissionAnswer === 'grant') controls.grantPermission(permission);
        processes.setForeground(wasForeground);
        return true;
      },
    });
  }

  return { controls, createPort };
}
