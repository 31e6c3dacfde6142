import { CHANNEL_ICONS, type IconName } from '@/components/ui';
import type { Permission } from '@/lib/health/deviceStatus';

export const PERMISSION_ICONS: Record<Permission, IconName> = {
  notificationAccess: 'eye',
  postNotifications: 'notifications',
  exactAlarms: 'alarm',
  batteryExemption: 'battery-charging',
  dndAccess: 'remove-circle',
  calendar: 'calendar',
  vibration: CHANNEL_ICONS.vibration,
};
