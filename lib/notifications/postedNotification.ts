/** Limits that the listener applies before a notification reaches JavaScript. */
export const MAX_TEXT_LENGTH = 5120;
export const MAX_LINE_LENGTH = 1024;
export const MAX_LINE_COUNT = 25;

export type CallType = 'incoming' | 'ongoing' | 'screening';

export interface NotificationMessage {
  /** Epoch milliseconds, or 0 when the app gave none. */
  timestamp: number;
  text: string;
  isFromUser: boolean;
}

/** One post of an Android notification. Absent text is the empty string. Never stored. */
export interface PostedNotification {
  key: string;
  packageName: string;
  /** Epoch milliseconds at which Android accepted this post. */
  postTime: number;
  /** Android's `Notification.when`: the time of the event, as the app states it. */
  whenTime: number;
  category: string | null;
  /** Android's importance, 0 to 5. */
  importance: number;
  groupKey: string | null;
  callType: CallType | null;
  isOngoing: boolean;
  isForegroundService: boolean;
  isInsistent: boolean;
  isOnlyAlertOnce: boolean;
  isGroupSummary: boolean;
  hasFullScreenIntent: boolean;
  hasChronometer: boolean;
  hasProgress: boolean;
  hasMediaSession: boolean;
  /** Do Not Disturb is on and none of the user's exceptions lets this notification through. */
  isBlockedByDnd: boolean;
  /** At most MAX_LINE_LENGTH characters. */
  title: string;
  /** At most MAX_TEXT_LENGTH characters, as is bigText. */
  text: string;
  bigText: string;
  /** The last MAX_LINE_COUNT lines, each cut to MAX_LINE_LENGTH. */
  textLines: string[];
  /** The last MAX_LINE_COUNT messages in the app's order, each cut to MAX_LINE_LENGTH. */
  messages: NotificationMessage[];
}
