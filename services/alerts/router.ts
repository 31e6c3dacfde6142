import { nanoid } from '@reduxjs/toolkit';
import type { NotificationEvent } from '@/lib/activity/schema';
import { getScoredCategory, isRingingPost } from '@/lib/notifications/classifyPost';
import { hashText } from '@/lib/notifications/hashText';
import { MAX_RINGING_MS } from '@/lib/notifications/keyState';
import { isMutedByKeywords, listKeywords, type KeywordLists } from '@/lib/notifications/keywords';
import type { PostedNotification } from '@/lib/notifications/postedNotification';
import { decideAction, getHoldReason, type HoldReason } from '@/lib/routing/decideAction';
import type { AppRule } from '@/lib/routing/schema';
import { getLocalTime } from '@/lib/schedule/localTime';
import { getHourBucket, scoreUrgency, type UrgencyFeatures } from '@/lib/urgency/score';
import type { Urgency } from '@/lib/urgency/urgency';
import type { Playback } from '@/services/playback/playback';
import type { ServiceDependencies } from '@/services/service';
import { alertFired, lowImportancePostSilenced } from '@/store/appActivity';
import { selectEffectiveRoutingRule, selectWeightsByKey } from '@/store/ruleSelectors';
import { createAppAlert } from './appAlert';
import { describeEvent } from './describeEvent';

const DEFAULT_IMPORTANCE = 3;

/** The part of the scheduler that alerts use. */
export interface AlertSchedule {
  getCurrentSchedule(): { contextId: string; quietReason: HoldReason | null };
  holdAlert(event: NotificationEvent): void;
}

/** A post that the filter has accepted as a new event. */
export interface AcceptedPost {
  post: PostedNotification;
  appRule: AppRule;
  keyHash: string;
  matches: KeywordLists;
  /** Kotlin has already played the app's fallback plan for this post. */
  hasFallbackPlayed: boolean;
}

/** Scores an event, decides its action, starts its playback and only then records it. */
export interface Router {
  routeEvent(accepted: AcceptedPost): NotificationEvent | null;
}

export function createRouter(
  { ports: { clock }, store, t, log }: ServiceDependencies,
  playback: Playback,
  schedule: AlertSchedule,
): Router {
  const lastAlertsByApp = new Map<string, { monotonicTime: number; urgency: Urgency }>();

  function getCooldownUrgency({ id, cooldownMs }: AppRule): Urgency | null {
    const lastAlert = lastAlertsByApp.get(id);
    if (!lastAlert || clock.getMonotonicTime() - lastAlert.monotonicTime >= cooldownMs) return null;
    return lastAlert.urgency;
  }

  function recordEvent(event: NotificationEvent, accepted: AcceptedPost, date: string): void {
    const { appRule, matches } = accepted;
    const keyword = matches.criticalKeywords[0] ?? event.matchedKeywords[0];
    log.append({
      type: 'alert',
      appPackage: appRule.packageName,
      appLabel: appRule.label,
      message: describeEvent(t, event, keyword),
      event,
    });
    if (event.action === 'fired') {
      store.dispatch(alertFired({ appRuleId: appRule.id, at: event.receivedAt, date }));
    } else if (event.action === 'held') {
      schedule.holdAlert(event);
    } else if (event.reason === 'belowMinUrgency' && event.importance < DEFAULT_IMPORTANCE) {
      store.dispatch(lowImportancePostSilenced(appRule.id));
    }
  }

  function routeEvent(accepted: AcceptedPost): NotificationEvent | null {
    const { post, appRule, keyHash, matches, hasFallbackPlayed } = accepted;
    const state = store.getState();
    const { settings } = state;
    const { contextId, quietReason } = schedule.getCurrentSchedule();
    const routingRule = selectEffectiveRoutingRule(state, appRule.id, contextId);
    if (!routingRule) return null;

    const receivedAt = clock.getTime();
    const localTime = getLocalTime(receivedAt, clock.getTimeZone());
    const isRinging = isRingingPost(post);
    const features: UrgencyFeatures = {
      packageName: appRule.packageName,
      category: getScoredCategory(post),
      importance: post.importance,
      hourBucket: getHourBucket(localTime.hour),
      isRinging,
      isCriticalApp: appRule.isCritical,
      keywords: matches.keywords,
      hasCriticalKeyword: matches.criticalKeywords.length > 0,
    };
    const { urgency, parts } = scoreUrgency(features, selectWeightsByKey(state));
    const dnd = { respectsDnd: settings.respectsDnd, isBlockedByDnd: post.isBlockedByDnd };
    const decision = decideAction({
      urgency,
      isRinging,
      routingRule,
      isCriticalApp: appRule.isCritical,
      isMutedByKeyword: isMutedByKeywords(matches),
      holdReason: getHoldReason(quietReason, dnd),
      cooldownUrgency: getCooldownUrgency(appRule),
    });

    let channels: NotificationEvent['channels'] = [];
    if (decision.action === 'fired') {
      const monotonicTime = clock.getMonotonicTime();
      const ringsUntil = isRinging ? monotonicTime + MAX_RINGING_MS : undefined;
      const alert = createAppAlert({
        appRule,
        routingRule,
        settings,
        keyHash,
        urgency,
        ringsUntil,
      });
      if (!hasFallbackPlayed || alert.repeatsUntil !== undefined) playback.playAlert(alert);
      if (!isRinging) lastAlertsByApp.set(appRule.id, { monotonicTime, urgency });
      channels = alert.patterns.map(({ channel }) => channel);
    }

    const event: NotificationEvent = {
      id: nanoid(12),
      packageName: appRule.packageName,
      receivedAt,
      keyHash,
      titleHash: hashText(state.installation.salt, post.title),
      category: features.category,
      importance: features.importance,
      hourBucket: features.hourBucket,
      isRinging,
      matchedKeywords: listKeywords(matches),
      hasCriticalKeyword: features.hasCriticalKeyword,
      scoreParts: parts,
      urgency,
      ...decision,
      channels,
      contextId,
    };
    recordEvent(event, accepted, localTime.date);
    return event;
  }

  return { routeEvent };
}
