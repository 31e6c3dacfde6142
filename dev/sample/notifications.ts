import type { NotificationFields } from '@/dev/phone/notification';
import { SAMPLE_APPS } from './apps';

export function buildMessage(packageName: string, text: string): NotificationFields {
  return { packageName, category: 'msg', importance: 4, title: 'Sam', text };
}

export const INCOMING_CALL: NotificationFields & { key: string } = {
  key: 'call',
  packageName: SAMPLE_APPS.phone.packageName,
  category: 'call',
  callType: 'incoming',
  importance: 4,
  isOngoing: true,
  hasFullScreenIntent: true,
  title: 'Mum',
  text: 'Incoming call',
};

export const ANSWERED_CALL: NotificationFields = {
  ...INCOMING_CALL,
  callType: 'ongoing',
  hasFullScreenIntent: false,
  hasChronometer: true,
  text: 'Call in progress',
};

export const MISSED_CALL: NotificationFields = {
  packageName: SAMPLE_APPS.phone.packageName,
  category: 'missed_call',
  title: 'Mum',
  text: 'Missed call',
};
