import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import type { Permission } from '@/lib/health/deviceStatus';
import type { SettingsPage } from '@/ports/alertDevice';
import { deviceStatusRead } from '@/store/device';
import { useRuntime } from './useRuntime';
import { useAppDispatch } from './useStore';

interface DeviceSettings {
  requestPermission(permission: Permission): Promise<void>;
  openSettingsPage(page: SettingsPage): void;
}

/** Opens Android's dialogs and settings pages, and tells the user when one does not open. */
export function useDeviceSettings(): DeviceSettings {
  const { t } = useTranslation();
  const { device, permissions } = useRuntime().ports;
  const dispatch = useAppDispatch();

  function showOpenFailure(): void {
    showToast({ message: t('health.openFailed'), tone: 'danger' });
  }

  return {
    async requestPermission(permission) {
      const hasOpened = await permissions.requestPermission(permission).catch(() => false);
      if (!hasOpened) showOpenFailure();
      dispatch(deviceStatusRead(device.getStatus()));
    },

    openSettingsPage(page) {
      if (!device.openSettingsPage(page)) showOpenFailure();
    },
  };
}
