import {
  MAX_LINE_COUNT,
  MAX_LINE_LENGTH,
  MAX_TEXT_LENGTH,
  type PostedNotification,
} from '@/lib/notifications/postedNotification';

export type ShowingNotification = Omit<PostedNotification, 'isBlockedByDnd'> & {
  /** One of the user's Do Not Disturb exceptions covers this notification. */
  isAllowedByDnd: boolean;
};

export type NotificationFields = Pick<ShowingNotification, 'packageName'> &
  Partial<ShowingNotification>;

/** Fills in the defaults, and applies the text limits of the listener. */
export function buildNotification(
  fields: NotificationFields,
  defaultKey: string,
  time: number,
): ShowingNotification {
  return {
    key: fields.key ?? defaultKey,
    packageName: fields.packageName,
    postTime: fields.postTime ?? time,
    whenTime: fields.whenTime ?? time,
    category: fields.category ?? null,
    importance: fields.importance ?? 3,
    groupKey: fields.groupKey ?? null,
    callType: fields.callType ?? null,
    isOngoing: fields.isOngoing ?? false,
    isForegroundService: fields.isForegroundService ?? false,
    isInsistent: fields.isInsistent ?? false,
    isOnlyAlertOnce: fields.isOnlyAlertOnce ?? false,
    isGroupSummary: fields.isGroupSummary ?? false,
    hasFullScreenIntent: fields.hasFullScreenIntent ?? false,
    hasChronometer: fields.hasChronometer ?? false,
    hasProgress: fields.hasProgress ?? false,
    hasMediaSession: fields.hasMediaSession ?? false,
    isAllowedByDnd: fields.isAllowedByDnd ?? false,
    title: (fields.title ?? '').slice(0, MAX_LINE_LENGTH),
    text: (fields.text ?? '').slice(0, MAX_TEXT_LENGTH),
    bigText: (fields.bigText ?? '').slice(0, MAX_TEXT_LENGTH),
    textLines: (fields.textLines ?? [])
      .slice(-MAX_LINE_COUNT)
      .map((line) => line.slice(0, MAX_LINE_LENGTH)),
    messages: (fields.messages ?? [])
      .slice(-MAX_LINE_COUNT)
      .map((message) => ({ ...message, text: message.text.slice(0, MAX_LINE_LENGTH) })),
  };
}

export function toPostedNotification(
  { isAllowedByDnd, ...fields }: ShowingNotification,
  isDndOn: boolean,
): PostedNotification {
  return { ...fields, isBlockedByDnd: isDndOn && !isAllowedByDnd };
}
