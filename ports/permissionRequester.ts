import type { Permission } from '@/lib/health/deviceStatus';

export interface PermissionRequester {
  /**
   * Shows Android's dialog for the permission, or else its settings page. Resolves to false when
   * neither could be opened. The new state is read from `AlertDevice.getStatus`.
   */
  requestPermission(permission: Permission): Promise<boolean>;
}
