import { FRESH_INSTALL_PERMISSIONS } from '@/dev/phone/phoneState';
import type { Scene } from '@/dev/screenshots/scene';
import { FRESH_INSTALL } from '@/dev/simulatedApp';

export const scenes: Scene[] = [
  { name: 'fresh', route: '/onboarding', options: FRESH_INSTALL },
  {
    name: 'ready',
    route: '/onboarding',
    options: {
      ...FRESH_INSTALL,
      permissions: {
        ...FRESH_INSTALL_PERMISSIONS,
        notificationAccess: true,
        postNotifications: true,
      },
    },
    isFullHeight: true,
  },
  {
    name: 'sideloaded',
    route: '/onboarding',
    options: { ...FRESH_INSTALL, config: { hasRestrictedSettings: true } },
  },
  { name: 'permissions', route: '/permissions', options: { permissions: { calendar: false } } },
];
