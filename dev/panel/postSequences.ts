import type { NotificationFields } from '@/dev/phone/notification';
import type { SimulatedPhone } from '@/dev/simulatedPhone';

const BURST_LENGTH = 8;
const BURST_INTERVAL_MS = 250;

/** One chat that is updated with each new message, as messengers do. */
export function postBurst(phone: SimulatedPhone, message: NotificationFields): void {
  const key = `${message.packageName}-burst`;
  for (let index = 0; index < BURST_LENGTH; index += 1) {
    setTimeout(() => {
      const earlierMessages = phone.state.showingNotifications.get(key)?.messages ?? [];
      const text = `${message.text} (${index + 1})`;
      const messages = [
        ...earlierMessages,
        { timestamp: phone.state.time, text, isFromUser: false },
      ];
      phone.postNotification({ ...message, key, text, messages });
    }, index * BURST_INTERVAL_MS);
  }
}

/** A summary and its child, which together are one event. */
export function postGroup(phone: SimulatedPhone, message: NotificationFields): void {
  const groupKey = `${message.packageName}-group`;
  phone.postNotification({
    ...message,
    key: groupKey,
    groupKey,
    isGroupSummary: true,
    text: 'New messages',
  });
  phone.postNotification({ ...message, groupKey });
}
