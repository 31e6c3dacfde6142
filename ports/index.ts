import type { AlertDevice } from './alertDevice';
import type { AppLifecycle } from './appLifecycle';
import type { AudioPreview } from './audioPreview';
import type { BillingGateway } from './billingGateway';
import type { CalendarReader } from './calendarReader';
import type { Clock } from './clock';
import type { Display } from './display';
import type { KeyValueStorage } from './keyValueStorage';
import type { Notifier } from './notifier';
import type { PermissionRequester } from './permissionRequester';
import type { PurchaseTokenStore } from './purchaseTokenStore';
import type { SettingsFiles } from './settingsFiles';
import type { TimePicker } from './timePicker';

/** Everything that the app needs from the phone. An entry point supplies it. */
export interface Ports {
  appVersion: string;
  audioPreview: AudioPreview;
  billing: BillingGateway;
  calendar: CalendarReader;
  clock: Clock;
  device: AlertDevice;
  display: Display;
  lifecycle: AppLifecycle;
  notifier: Notifier;
  permissions: PermissionRequester;
  purchaseTokens: PurchaseTokenStore;
  settingsFiles: SettingsFiles;
  storage: KeyValueStorage;
  timePicker: TimePicker;
}
