import type { PostedNotification } from '@/lib/notifications/postedNotification';
import type { Channel } from '@/lib/patterns/channelPattern';

export type PlaybackOutcome =
  | 'completed'
  /** Ended by `stopPlayback`, or replaced by a later request on its channel. */
  | 'stopped'
  | 'cameraInUse'
  /** The user has the torch on, and it is left on. */
  | 'torchInUse'
  | 'noHardware'
  /** The alarm volume is zero, or Do Not Disturb blocks alarms. */
  | 'muted'
  | 'serviceStopped'
  | 'failed';

export type DeviceEventPayload =
  | { type: 'notificationPosted'; notification: PostedNotification; hasFallbackPlayed: boolean }
  | { type: 'notificationRemoved'; key: string; packageName: string; isByUser: boolean }
  /** Everything that the allowed packages are showing: after a connect, an overflow, or on request. */
  | { type: 'notificationsReplayed'; notifications: PostedNotification[] }
  | { type: 'listenerConnected' }
  | { type: 'listenerDisconnected' }
  | { type: 'dndChanged' }
  | { type: 'playbackFinished'; requestId: string; channel: Channel; outcome: PlaybackOutcome }
  /** The watchdog had to switch the torch off, or switching it off failed. */
  | { type: 'torchError' }
  /** The user pressed Stop on the service notification. */
  | { type: 'stopRequested' }
  | { type: 'serviceConfirmed' }
  | { type: 'serviceStopped' }
  | { type: 'alarmFired' }
  /** The clock or the time zone was changed. */
  | { type: 'timeChanged' }
  /** After a boot or an app update, or when exact alarms are granted: no alarm may be armed. */
  | { type: 'alarmsCleared' }
  /** The listener received the notification of `postProbeNotification`. */
  | { type: 'probeReceived' }
  | { type: 'queueOverflowed'; droppedCount: number };

export type DeviceEvent = DeviceEventPayload & { id: number };
