import { PERMISSIONS, type Permission, type PermissionStates } from './deviceStatus';

export const REQUIRED_PERMISSIONS = ['notificationAccess', 'postNotifications'] as const;

type OptionalPermission = Exclude<Permission, (typeof REQUIRED_PERMISSIONS)[number]>;

export const OPTIONAL_PERMISSIONS = PERMISSIONS.filter(
  (permission): permission is OptionalPermission =>
    !REQUIRED_PERMISSIONS.some((required) => required === permission),
);

export function hasRequiredPermissions(permissions: PermissionStates): boolean {
  return REQUIRED_PERMISSIONS.every((permission) => permissions[permission]);
}
