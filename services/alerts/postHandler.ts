import { isCallInProgress, isRingingPost } from '@/lib/notifications/classifyPost';
import { filterPost, seedKeyState, type FilterInput } from '@/lib/notifications/filterPost';
import { isRingingState, toRemovedKeyState } from '@/lib/notifications/keyState';
import type { PostedNotification } from '@/lib/notifications/postedNotification';
import type { AppRule } from '@/lib/routing/schema';
import type { Playback } from '@/services/playback/playback';
import type { ServiceDependencies } from '@/services/service';
import { postIgnored } from '@/store/appActivity';
import type { KeyAddress, KeyStateStore } from './keyStateStore';
import type { PendingAlerts } from './pendingAlerts';
import type { Reminders } from './reminders';
import { createRouter, type AlertSchedule } from './router';

/** A post from an app that has a rule. */
export interface RulePost extends KeyAddress {
  post: PostedNotification;
  appRule: AppRule;
  hasFallbackPlayed: boolean;
}

/** Applies one post or removal to its key's state, playback and reminder. */
export interface PostHandler {
  handlePost(rulePost: RulePost): void;
  handleRemoval(address: KeyAddress, isByUser: boolean): void;
  /** Records a replayed post that was handled earlier or predates its rule, without alerting. */
  seedPost(rulePost: RulePost): void;
}

interface Collaborators {
  playback: Playback;
  schedule: AlertSchedule;
  keyStates: KeyStateStore;
  reminders: Reminders;
  pendingAlerts: PendingAlerts;
}

export function createPostHandler(
  dependencies: ServiceDependencies,
  { playback, schedule, keyStates, reminders, pendingAlerts }: Collaborators,
): PostHandler {
  const { store } = dependencies;
  const { clock } = dependencies.ports;
  const router = createRouter(dependencies, playback, schedule);

  function createFilterInput(rulePost: RulePost): FilterInput {
    const { post, appRule } = rulePost;
    return {
      post,
      previous: keyStates.getState(rulePost),
      keywordLists: appRule,
      hasShowingChild: post.isGroupSummary && keyStates.hasShowingChild(appRule.id, post.groupKey),
      now: clock.getTime(),
    };
  }

  function endRinging(keyHash: string): void {
    playback.removeAlerts(({ app }) => app?.keyHash === keyHash && app.isRinging);
  }

  function handlePost(rulePost: RulePost): void {
    const { post, appRuleId, keyHash } = rulePost;
    const input = createFilterInput(rulePost);
    const { ignoreReason, matches, hasNewReply, state } = filterPost(input);
    const hasStoppedRinging = isRingingState(input.previous) && !isRingingPost(post);
    if (hasStoppedRinging) endRinging(keyHash);

    const event = ignoreReason === null ? router.routeEvent({ ...rulePost, matches }) : null;
    keyStates.setState(rulePost, state);

    const isInCall = isCallInProgress(post);
    if (event || !isInCall) reminders.inheritReminder(rulePost, event !== null);
    if (hasNewReply || (hasStoppedRinging && isInCall)) reminders.endReminder(keyHash);
    if (event?.action === 'fired') {
      const { contextId, urgency } = event;
      pendingAlerts.trackAlert(rulePost, urgency);
      const isAllowedByDnd = store.getState().device.isDndOn && !post.isBlockedByDnd;
      reminders.startReminder(keyHash, { appRuleId, contextId, urgency, isAllowedByDnd });
    }
    if (ignoreReason !== null) {
      store.dispatch(postIgnored({ appRuleId, at: input.now, reason: ignoreReason }));
    }
  }

  function handleRemoval(address: KeyAddress, isByUser: boolean): void {
    const { keyHash } = address;
    if (isByUser) {
      playback.removeAlerts(({ app }) => app?.keyHash === keyHash);
      reminders.endReminder(keyHash);
    } else {
      // Apps cancel and repost, so a one-shot pattern plays on.
      endRinging(keyHash);
      reminders.releaseReminder(keyHash);
    }
    const state = keyStates.getState(address);
    if (state?.post) keyStates.setState(address, toRemovedKeyState(state, clock.getTime()));
  }

  function seedPost(rulePost: RulePost): void {
    const input = createFilterInput(rulePost);
    const state = seedKeyState(input);
    if (state !== input.previous) keyStates.setState(rulePost, state);
  }

  return { handlePost, handleRemoval, seedPost };
}
