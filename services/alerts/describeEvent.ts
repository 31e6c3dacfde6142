import type { TFunction } from 'i18next';
import type { NotificationEvent } from '@/lib/activity/schema';
import type { Channel } from '@/lib/patterns/channelPattern';

/** "Flashed and vibrated". `channels` is not empty. */
export function describeChannels(t: TFunction, channels: Channel[]): string {
  const hasVibration = channels.includes('vibration');
  const hasSound = channels.includes('sound');
  if (channels.includes('flash')) {
    if (hasVibration)
      return t(`alerts.played.${hasSound ? 'flashVibrationSound' : 'flashVibration'}`);
    return t(`alerts.played.${hasSound ? 'flashSound' : 'flash'}`);
  }
  if (hasVibration) return t(`alerts.played.${hasSound ? 'vibrationSound' : 'vibration'}`);
  return t('alerts.played.sound');
}

function describeCause(t: TFunction, event: NotificationEvent, keyword?: string): string {
  if (keyword !== undefined) return t('alerts.cause.keyword', { keyword });
  if (event.reason === 'criticalBypass') return t('alerts.cause.criticalBypass');
  if (event.isRinging) return t(`alerts.cause.${event.category === 'call' ? 'call' : 'ringing'}`);
  return t(`alerts.cause.${event.urgency}`);
}

/** The log's sentence on what happened and why. `keyword` is the match that mattered most. */
export function describeEvent(t: TFunction, event: NotificationEvent, keyword?: string): string {
  if (event.reason !== 'routed' && event.reason !== 'criticalBypass') {
    return t(`alerts.notFired.${event.reason}`, { keyword: keyword ?? '' });
  }
  const played = describeChannels(t, event.channels);
  return t('alerts.fired', { played, cause: describeCause(t, event, keyword) });
}
