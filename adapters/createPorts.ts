import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion } from 'expo-application';
import type { Ports } from '@/ports';
import { alertDevice } from './alertDevice';
import { appLifecycle } from './appLifecycle';
import { createAudioPreview } from './audioPreview';
import { billingGateway } from './billingGateway';
import { createCalendarReader } from './calendarReader';
import { createClock } from './clock';
import { createDisplay } from './display';
import { createNotifier } from './notifier';
import { createPermissionRequester } from './permissionRequester';
import { purchaseTokenStore } from './purchaseTokenStore';
import { settingsFiles } from './settingsFiles';
import { timePicker } from './timePicker';

export function createPorts(): Ports {
  const clock = createClock();
  return {
    appVersion: nativeApplicationVersion ?? '',
    audioPreview: createAudioPreview(appLifecycle),
    billing: billingGateway,
    calendar: createCalendarReader(clock),
    clock,
    device: alertDevice,
    display: createDisplay(),
    lifecycle: appLifecycle,
    notifier: createNotifier(),
    permissions: createPermissionRequester(alertDevice),
    purchaseTokens: purchaseTokenStore,
    settingsFiles,
    storage: AsyncStorage,
    timePicker,
  };
}
