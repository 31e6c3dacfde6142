import * as Notifications from 'expo-notifications';
import type { NoticeChannelNames, NoticeKind, Notifier } from '@/ports/notifier';

const CHANNEL_BY_KIND: Record<NoticeKind, keyof NoticeChannelNames> = {
  summary: 'summary',
  outage: 'error',
  hardwareFailure: 'error',
  storageFailure: 'error',
};

function isNoticeKind(identifier: string): identifier is NoticeKind {
  return identifier in CHANNEL_BY_KIND;
}

export function createNotifier(): Notifier {
  let lastOpenedNoticeDate: number | null = null;

  // Without a handler, expo-notifications drops a notification posted while a screen is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // False would also suppress the banner. The channel decides what is audible.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async createChannels(names) {
      // Beckon plays the summary's vibration itself, so its channel is silent.
      await Notifications.setNotificationChannelAsync('summary', {
        name: names.summary,
        importance: Notifications.AndroidImportance.DEFAULT,
        sound: null,
        enableVibrate: false,
      });
      await Notifications.setNotificationChannelAsync('error', {
        name: names.error,
        importance: Notifications.AndroidImportance.HIGH,
        bypassDnd: true,
        enableVibrate: true,
      });
    },

    async postNotice({ kind, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: kind,
        content: { title, body },
        trigger: { channelId: CHANNEL_BY_KIND[kind] },
      });
    },

    dismissNotice: (kind) => Notifications.dismissNotificationAsync(kind),
    dismissAllNotices: () => Notifications.dismissAllNotificationsAsync(),

    addOpenListener(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // A tap during start-up can arrive both as the last response and as an event.
        if (notification.date === lastOpenedNoticeDate) return;
        lastOpenedNoticeDate = notification.date;
        const { identifier } = notification.request;
        if (isNoticeKind(identifier)) listener(identifier);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
