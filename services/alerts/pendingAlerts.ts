import { getRemainingRingingMs, withPostChanges } from '@/lib/notifications/keyState';
import { CHANNELS } from '@/lib/patterns/channelPattern';
import type { AppRule } from '@/lib/routing/schema';
import type { Urgency } from '@/lib/urgency/urgency';
import type { Playback } from '@/services/playback/playback';
import type { ServiceDependencies } from '@/services/service';
import { selectEffectiveRoutingRule } from '@/store/ruleSelectors';
import { createAppAlert } from './appAlert';
import { isHeldNow } from './isHeldNow';
import type { KeyAddress, KeyStateStore } from './keyStateStore';
import type { AlertSchedule } from './router';

/**
 * The playback queues live in memory. An alert that is ringing, or has not started on any channel,
 * is marked in its key's stored state, so that a process death does not lose it.
 */
export interface PendingAlerts {
  /** Call after the key's alert was handed to playback and its state was set. */
  trackAlert(address: KeyAddress, urgency: Urgency): void;
  /** Plays the key's marked alert, unless this process is already playing it. */
  resumeAlert(address: KeyAddress, appRule: AppRule, isBlockedByDnd: boolean): void;
  /** Also clears the marks of an earlier process that no replay has resumed yet. */
  clearMarks(): void;
}

export function createPendingAlerts(
  { store, t, log, ports: { clock } }: ServiceDependencies,
  playback: Playback,
  schedule: AlertSchedule,
  keyStates: KeyStateStore,
): PendingAlerts {
  const trackedAddresses = new Map<string, KeyAddress>();

  function isPending(keyHash: string): boolean {
    const playingAlerts = CHANNELS.map(playback.getPlayingAlert);
    return playback
      .listKeyAlerts(keyHash)
      .some((alert) => alert.repeatsUntil !== undefined || !playingAlerts.includes(alert));
  }

  function setMark(address: KeyAddress, pendingUrgency: Urgency | null): void {
    const { appRuleId, keyHash } = address;
    if (pendingUrgency) trackedAddresses.set(keyHash, { appRuleId, keyHash });
    else trackedAddresses.delete(keyHash);
    const state = keyStates.getState(address);
    if (!state?.post || state.post.pendingUrgency === pendingUrgency) return;
    keyStates.setState(address, withPostChanges(state, { pendingUrgency }));
  }

  function trackAlert(address: KeyAddress, urgency: Urgency): void {
    setMark(address, isPending(address.keyHash) ? urgency : null);
  }

  function resumeAlert(address: KeyAddress, appRule: AppRule, isBlockedByDnd: boolean): void {
    const { keyHash } = address;
    const post = keyStates.getState(address)?.post;
    if (!post?.pendingUrgency || trackedAddresses.has(keyHash)) return;
    const state = store.getState();
    const { contextId } = schedule.getCurrentSchedule();
    const routingRule = selectEffectiveRoutingRule(state, appRule.id, contextId);
    const isRinging = post.ringingSince !== null;
    const ringingMs = getRemainingRingingMs(post, clock.getTime());
    const urgency = post.pendingUrgency;
    if (!isRinging && isHeldNow({ appRule, urgency, isBlockedByDnd }, state, schedule)) {
      const { packageName: appPackage, label: appLabel } = appRule;
      log.append({ type: 'error', appPackage, appLabel, message: t('alerts.notResumed') });
    } else if (routingRule && (!isRinging || ringingMs > 0)) {
      const ringsUntil = isRinging ? clock.getMonotonicTime() + ringingMs : undefined;
      const { settings } = state;
      playback.playAlert(
        createAppAlert({ appRule, routingRule, settings, keyHash, urgency, ringsUntil }),
      );
    }
    trackAlert(address, urgency);
  }

  function clearMarks(): void {
    for (const [address] of keyStates.listStates()) setMark(address, null);
  }

  playback.addChangeListener(() => {
    for (const address of trackedAddresses.values()) {
      if (!isPending(address.keyHash)) setMark(address, null);
    }
  });

  return { trackAlert, resumeAlert, clearMarks };
}
