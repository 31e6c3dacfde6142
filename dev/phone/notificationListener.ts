import { buildNotification, toPostedNotification, type NotificationFields } from './notification';
import type { PhoneSystem } from './phoneSystem';

/** Android also limits what is showing. Beyond this count the oldest is dropped without an event. */
const MAX_SHOWING_COUNT = 1000;

export interface NotificationControls {
  /** Returns the key. Without `fields.key`, each post is a new notification. */
  postNotification(fields: NotificationFields, options?: { hasFallbackPlayed?: boolean }): string;
  removeNotification(key: string, options?: { isByUser?: boolean }): void;
  connectListener(): void;
  /** The next `runChecks` reconnects it, unless `isRecoveryFailing` is set. */
  disconnectListener(options?: { isRecoveryFailing?: boolean }): void;
}

export interface NotificationListener {
  controls: NotificationControls;
  connectIfPossible(): void;
  disconnectIfConnected(): void;
  replayNotifications(): void;
}

export function createNotificationListener(system: PhoneSystem): NotificationListener {
  const { state, processes, changed } = system;
  let postCount = 0;

  function replayNotifications(): void {
    if (!state.isListenerConnected) return;
    const notifications = [...state.showingNotifications.values()]
      .filter(({ packageName }) => state.allowedPackages.has(packageName))
      .map((notification) => toPostedNotification(notification, state.config.isDndOn));
    processes.queueEvent({ type: 'notificationsReplayed', notifications });
  }

  function canConnect(): boolean {
    const { permissions, config, isForceStopped } = state;
    return permissions.notificationAccess && config.canListenerConnect && !isForceStopped;
  }

  function connectIfPossible(): void {
    if (state.isListenerConnected || !canConnect()) return;
    state.isListenerConnected = true;
    processes.queueEvent({ type: 'listenerConnected' });
    replayNotifications();
    changed.emit();
  }

  function disconnectIfConnected(): void {
    if (!state.isListenerConnected) return;
    state.isListenerConnected = false;
    processes.queueEvent({ type: 'listenerDisconnected' });
    changed.emit();
  }

  processes.started.addListener(connectIfPossible);
  processes.exited.addListener(() => {
    state.isListenerConnected = false;
  });

  const controls: NotificationControls = {
    postNotification(fields, { hasFallbackPlayed = false } = {}) {
      postCount += 1;
      const showing = buildNotification(fields, `post-${state.time}-${postCount}`, state.time);
      const { showingNotifications } = state;
      showingNotifications.delete(showing.key);
      showingNotifications.set(showing.key, showing);
      if (showingNotifications.size > MAX_SHOWING_COUNT) {
        const [oldestKey = ''] = showingNotifications.keys();
        showingNotifications.delete(oldestKey);
      }

      const isAllowed = state.allowedPackages.has(showing.packageName);
      if (state.isListenerConnected) state.seenPackages.add(showing.packageName);
      if (isAllowed && state.isListenerConnected) {
        const notification = toPostedNotification(showing, state.config.isDndOn);
        processes.queueEvent({ type: 'notificationPosted', notification, hasFallbackPlayed });
      } else if (isAllowed && !processes.getProcess()) {
        // A dead process gets no post. Android binds its listener again, and the replay has it.
        connectIfPossible();
      }
      changed.emit();
      return showing.key;
    },

    removeNotification(key, { isByUser = false } = {}) {
      const packageName = state.showingNotifications.get(key)?.packageName;
      if (packageName === undefined) return;
      state.showingNotifications.delete(key);
      if (state.isListenerConnected && state.allowedPackages.has(packageName)) {
        processes.queueEvent({ type: 'notificationRemoved', key, packageName, isByUser });
      }
      changed.emit();
    },

    connectListener() {
      state.config.canListenerConnect = true;
      connectIfPossible();
    },

    disconnectListener({ isRecoveryFailing = false } = {}) {
      state.config.canListenerConnect = !isRecoveryFailing;
      disconnectIfConnected();
    },
  };

  return { controls, connectIfPossible, disconnectIfConnected, replayNotifications };
}
