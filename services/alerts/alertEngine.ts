import { needsChildWait } from '@/lib/notifications/filterPost';
import { hashText } from '@/lib/notifications/hashText';
import { isLaterRinging, isExpiredKeyState, withPostChanges } from '@/lib/notifications/keyState';
import type { PostedNotification } from '@/lib/notifications/postedNotification';
import type { CancelTimer } from '@/ports/clock';
import type { DeviceEvent } from '@/ports/deviceEvent';
import { isAlarmEvent } from '@/services/alarm';
import { observeStore } from '@/services/observeStore';
import type { Playback } from '@/services/playback/playback';
import type { Service, ServiceDependencies } from '@/services/service';
import { selectAppRulesById, selectAppRulesBySourcePackage } from '@/store/ruleSelectors';
import { createKeyStateStore, type KeyAddress } from './keyStateStore';
import { startNativeRuleSync } from './nativeRuleSync';
import { createPendingAlerts } from './pendingAlerts';
import { createPostHandler, type RulePost } from './postHandler';
import { createReminders } from './reminders';
import type { AlertSchedule } from './router';

const CHILD_WAIT_MS = 300;

/** Turns the listener's events into alerts. */
export interface AlertEngine extends Service {
  /** Stop: ends all playback, ringing and reminders. */
  stopAlerts(): void;
}

export function createAlertEngine(
  dependencies: ServiceDependencies,
  playback: Playback,
  schedule: AlertSchedule,
): AlertEngine {
  const { ports, store, t, log, tasks } = dependencies;
  const keyStates = createKeyStateStore(dependencies);
  const reminders = createReminders(dependencies, playback, schedule);
  const pendingAlerts = createPendingAlerts(dependencies, playback, schedule, keyStates);
  const posts = createPostHandler(dependencies, {
    playback,
    schedule,
    keyStates,
    reminders,
    pendingAlerts,
  });
  const waitingSummaries = new Map<string, { rulePost: RulePost; cancelTimer: CancelTimer }>();

  function hashKey(key: string): string {
    return hashText(store.getState().installation.salt, key);
  }

  function toRulePost(post: PostedNotification, hasFallbackPlayed: boolean): RulePost | null {
    const appRule = selectAppRulesBySourcePackage(store.getState()).get(post.packageName);
    if (!appRule) return null;
    return { post, appRule, appRuleId: appRule.id, keyHash: hashKey(post.key), hasFallbackPlayed };
  }

  function takeWaitingSummary(keyHash: string): RulePost | undefined {
    const waitingSummary = waitingSummaries.get(keyHash);
    waitingSummaries.delete(keyHash);
    waitingSummary?.cancelTimer();
    return waitingSummary?.rulePost;
  }

  function waitForChildren(rulePost: RulePost): void {
    const { keyHash } = rulePost;
    const waitingSummary = waitingSummaries.get(keyHash);
    if (waitingSummary) {
      // The first timer keeps running, so that a stream of updates cannot postpone the alert.
      const hasFallbackPlayed =
        rulePost.hasFallbackPlayed || waitingSummary.rulePost.hasFallbackPlayed;
      waitingSummary.rulePost = { ...rulePost, hasFallbackPlayed };
      return;
    }
    const cancelTimer = tasks.startTimer(() => {
      const latestPost = takeWaitingSummary(keyHash);
      if (latestPost) posts.handlePost(latestPost);
    }, CHILD_WAIT_MS);
    waitingSummaries.set(keyHash, { rulePost, cancelTimer });
  }

  function receivePost(rulePost: RulePost): void {
    if (needsChildWait(rulePost.post)) return waitForChildren(rulePost);
    takeWaitingSummary(rulePost.keyHash);
    posts.handlePost(rulePost);
  }

  function receiveRemoval(address: KeyAddress, isByUser: boolean): void {
    takeWaitingSummary(address.keyHash);
    posts.handleRemoval(address, isByUser);
  }

  function receiveReplayedPost(rulePost: RulePost): void {
    const { post, appRule } = rulePost;
    const state = keyStates.getState(rulePost);
    if (state?.post?.postTime === post.postTime || post.postTime < appRule.createdAt) {
      posts.seedPost(rulePost);
    } else {
      if (state?.post && isLaterRinging(state.post, post.whenTime, ports.clock.getTime())) {
        const changes = { ringingSince: null, pendingUrgency: null };
        keyStates.setState(rulePost, withPostChanges(state, changes));
      }
      receivePost(rulePost);
    }
    pendingAlerts.resumeAlert(rulePost, appRule, post.isBlockedByDnd);
  }

  function receiveReplay(notifications: PostedNotification[]): void {
    const rulePosts = notifications.flatMap((post) => toRulePost(post, false) ?? []);
    const showingKeys = new Set(rulePosts.map(({ keyHash }) => keyHash));
    for (const [address, state] of keyStates.listStates()) {
      if (state.post && !showingKeys.has(address.keyHash)) receiveRemoval(address, false);
    }
    rulePosts.sort((first, second) => first.post.postTime - second.post.postTime);
    rulePosts.forEach(receiveReplayedPost);
  }

  function dropObsoleteState(): void {
    const appRules = selectAppRulesById(store.getState());
    const now = ports.clock.getTime();
    for (const [address, state] of keyStates.listStates()) {
      const isObsolete = !appRules.has(address.appRuleId) || isExpiredKeyState(state, now);
      if (isObsolete) keyStates.setState(address, null);
    }
    for (const [keyHash, { rulePost }] of waitingSummaries) {
      if (!appRules.has(rulePost.appRuleId)) takeWaitingSummary(keyHash);
    }
    playback.removeAlerts(({ app }) => app !== undefined && !appRules.has(app.rule.id));
    reminders.updateReminders();
  }

  function stopAlerts(): void {
    playback.removeAlerts(() => true);
    reminders.endAllReminders();
    pendingAlerts.clearMarks();
  }

  function handleEvent(event: DeviceEvent): void {
    if (event.type === 'notificationPosted') {
      const rulePost = toRulePost(event.notification, event.hasFallbackPlayed);
      if (rulePost) receivePost(rulePost);
    } else if (event.type === 'notificationRemoved') {
      const appRule = selectAppRulesBySourcePackage(store.getState()).get(event.packageName);
      if (!appRule) return;
      receiveRemoval({ appRuleId: appRule.id, keyHash: hashKey(event.key) }, event.isByUser);
    } else if (event.type === 'notificationsReplayed') {
      receiveReplay(event.notifications);
    } else if (event.type === 'stopRequested') {
      stopAlerts();
    } else if (event.type === 'queueOverflowed') {
      const message = t('alerts.queueOverflowed', { count: event.droppedCount });
      log.append({ type: 'error', message });
    } else if (isAlarmEvent(event)) {
      dropObsoleteState();
    }
  }

  return {
    stopAlerts,
    handleEvent,

    async load() {
      await Promise.all([keyStates.load(), reminders.load()]);
    },

    start() {
      startNativeRuleSync(dependencies);
      observeStore(
        store,
        ({ settings }) => [settings.appRules, settings.routingRules],
        dropObsoleteState,
      );
      reminders.publishReminders();
    },
  };
}
