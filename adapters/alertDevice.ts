import { alertDeviceModule } from '@/modules/alert-device';
import type { AlertDevice } from '@/ports/alertDevice';

export const alertDevice: AlertDevice = {
  getPendingEvents: alertDeviceModule.getPendingEvents,
  acknowledgeEvent: alertDeviceModule.acknowledgeEvent,
  addEventsQueuedListener(listener) {
    const subscription = alertDeviceModule.addListener('onEventsQueued', listener);
    return () => subscription.remove();
  },
  setAllowedPackages: alertDeviceModule.setAllowedPackages,
  setFallbackPlans: alertDeviceModule.setFallbackPlans,
  replayNotifications: alertDeviceModule.replayNotifications,
  startPlayback: alertDeviceModule.startPlayback,
  stopPlayback: alertDeviceModule.stopPlayback,
  saveTone: alertDeviceModule.saveTone,
  listToneKeys: alertDeviceModule.listToneKeys,
  deleteTone: alertDeviceModule.deleteTone,
  setAlarm: alertDeviceModule.setAlarm,
  setNativeTexts: alertDeviceModule.setNativeTexts,
  startService: alertDeviceModule.startService,
  setServiceStatus: alertDeviceModule.setServiceStatus,
  getStatus: alertDeviceModule.getStatus,
  runChecks: alertDeviceModule.runChecks,
  getProcessInfo: alertDeviceModule.getProcessInfo,
  postProbeNotification: alertDeviceModule.postProbeNotification,
  listInstalledApps: alertDeviceModule.listInstalledApps,
  getAppIconUri: alertDeviceModule.getAppIconUri,
  openApp: alertDeviceModule.openApp,
  openAppNotificationSettings: alertDeviceModule.openAppNotificationSettings,
  openSettingsPage: alertDeviceModule.openSettingsPage,
  createSalt: alertDeviceModule.createSalt,
  clearData: alertDeviceModule.clearData,
};
