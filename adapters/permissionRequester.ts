import { PermissionsAndroid, type Permission as AndroidPermission } from 'react-native';
import type { AlertDevice, SettingsPage } from '@/ports/alertDevice';
import type { PermissionRequester } from '@/ports/permissionRequester';

export function createPermissionRequester(
  device: Pick<AlertDevice, 'openSettingsPage'>,
): PermissionRequester {
  async function requestRuntimePermission(
    permission: AndroidPermission,
    settingsPage: SettingsPage,
  ): Promise<boolean> {
    const result = await PermissionsAndroid.request(permission);
    // Android then shows no dialog. The same result comes for POST_NOTIFICATIONS before Android 13.
    if (result === PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN) {
      return device.openSettingsPage(settingsPage);
    }
    return true;
  }

  return {
    async requestPermission(permission) {
      const { POST_NOTIFICATIONS, READ_CALENDAR } = PermissionsAndroid.PERMISSIONS;
      switch (permission) {
        case 'postNotifications':
          return requestRuntimePermission(POST_NOTIFICATIONS, 'postNotifications');
        case 'calendar':
          return requestRuntimePermission(READ_CALENDAR, 'appDetails');
        case 'vibration':
          return device.openSettingsPage('appDetails');
        default:
          return device.openSettingsPage(permission);
      }
    },
  };
}
