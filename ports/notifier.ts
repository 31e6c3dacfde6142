import type { Unsubscribe } from './unsubscribe';

/** A notification replaces the earlier one of its kind. */
export type NoticeKind = 'summary' | 'outage' | 'hardwareFailure' | 'storageFailure';

export type Notice = { title: string; body: string } & (
  { kind: 'summary'; heldCount: number } | { kind: Exclude<NoticeKind, 'summary'> }
);

export interface NoticeChannelNames {
  summary: string;
  /** The channel of every kind but `summary`. It bypasses Do Not Disturb once access is granted. */
  error: string;
}

/** Beckon's own summary and error notifications. */
export interface Notifier {
  /** Call again after Do Not Disturb access is granted, so that the bypass takes effect. */
  createChannels(names: NoticeChannelNames): Promise<void>;
  postNotice(notice: Notice): Promise<void>;
  dismissNotice(kind: NoticeKind): Promise<void>;
  dismissAllNotices(): Promise<void>;
  /** Reports each tap once, including the tap that started the app. */
  addOpenListener(listener: (kind: NoticeKind) => void): Unsubscribe;
}
