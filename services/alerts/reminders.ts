import { z } from 'zod';
import { hasChannelOn } from '@/lib/routing/decideAction';
import type { ReminderSettings } from '@/lib/routing/schema';
import { MINUTE_MS } from '@/lib/schedule/interval';
import { idSchema } from '@/lib/settings/fieldSchemas';
import { isLessUrgent, urgencySchema } from '@/lib/urgency/urgency';
import type { Playback } from '@/services/playback/playback';
import type { ServiceDependencies } from '@/services/service';
import { remindersChanged } from '@/store/playback';
import { selectAppRulesById, selectEffectiveRoutingRule } from '@/store/ruleSelectors';
import { createAppAlert } from './appAlert';
import { isHeldNow } from './isHeldNow';
import type { KeyAddress } from './keyStateStore';
import type { AlertSchedule } from './router';

const KEY_PREFIX = 'reminder/';
/** A post this soon after the app removed another is its repost, or the missed call. */
const INHERITANCE_WINDOW_MS = 3000;

const reminderSchema = z.object({
  appRuleId: idSchema,
  /** The context of the first alert, whose routing rule sets the interval and the limit. */
  contextId: idSchema,
  urgency: urgencySchema,
  isAllowedByDnd: z.boolean(),
  playedCount: z.int(),
  dueAt: z.number(),
});
type Reminder = z.infer<typeof reminderSchema>;
type NewReminder = Omit<Reminder, 'playedCount' | 'dueAt'>;

/** "Repeat until seen": at most one reminder per notification key. */
export interface Reminders {
  load(): Promise<void>;
  /** Does nothing when the routing rule has "repeat until seen" off. */
  startReminder(keyHash: string, reminder: NewReminder): void;
  endReminder(keyHash: string): void;
  endAllReminders(): void;
  /** Ends the reminder of a post that its app removed, unless the app's next post inherits it. */
  releaseReminder(keyHash: string): void;
  /** A post under the same key always inherits; one under another key only if it is an event. */
  inheritReminder(address: KeyAddress, isEvent: boolean): void;
  /** Plays what is due, and drops the reminders that the settings no longer ask for. */
  updateReminders(): void;
  /** Sets the alarm's deadline and the labels that Stop shows. */
  publishReminders(): void;
}

export function createReminders(
  { ports: { clock }, store, t, log, records, alarm }: ServiceDependencies,
  playback: Playback,
  schedule: AlertSchedule,
): Reminders {
  let reminders = new Map<string, Reminder>();
  let released: { keyHash: string; reminder: Reminder; expiresAt: number }[] = [];

  function getSettings({ appRuleId, contextId }: NewReminder): ReminderSettings | null {
    return selectEffectiveRoutingRule(store.getState(), appRuleId, contextId)?.reminder ?? null;
  }

  function publishReminders(): void {
    const pending = [...reminders.values()];
    const dueTimes = pending.map(({ dueAt }) => dueAt);
    alarm.setDeadline('reminder', dueTimes.length > 0 ? Math.min(...dueTimes) : null);
    const state = store.getState();
    const appRules = selectAppRulesById(state);
    const labels = [
      ...new Set(pending.flatMap((item) => appRules.get(item.appRuleId)?.label ?? [])),
    ];
    if (labels.join('\n') === state.playback.reminderLabels.join('\n')) return;
    store.dispatch(remindersChanged(labels));
  }

  function saveReminder(keyHash: string, reminder: Reminder): void {
    reminders.set(keyHash, reminder);
    records.writeRecord(KEY_PREFIX + keyHash, reminder);
    publishReminders();
  }

  function endReminder(keyHash: string): void {
    if (!reminders.delete(keyHash)) return;
    records.removeRecord(KEY_PREFIX + keyHash);
    publishReminders();
  }

  /** Returns false when the repetition is skipped, and so not counted. */
  function playRepetition(keyHash: string, reminder: Reminder, total: number): boolean {
    const state = store.getState();
    const appRule = selectAppRulesById(state).get(reminder.appRuleId);
    const { contextId } = schedule.getCurrentSchedule();
    const routingRule = selectEffectiveRoutingRule(state, reminder.appRuleId, contextId);
    if (!appRule || !routingRule || !hasChannelOn(routingRule)) return false;
    const isStillPlaying = playback.listKeyAlerts(keyHash).length > 0;
    const { urgency, playedCount } = reminder;
    const isBlockedByDnd = state.device.isDndOn && !reminder.isAllowedByDnd;
    const isHeld = isHeldNow({ appRule, urgency, isBlockedByDnd }, state, schedule);
    if (isStillPlaying || isHeld) return false;
    const { settings } = state;
    playback.playAlert(createAppAlert({ appRule, routingRule, settings, keyHash, urgency }));
    const message = t('alerts.reminder', { number: playedCount + 1, total });
    log.append({
      type: 'alert',
      appPackage: appRule.packageName,
      appLabel: appRule.label,
      message,
    });
    return true;
  }

  function updateReminder(keyHash: string, reminder: Reminder): void {
    const settings = getSettings(reminder);
    if (!settings || reminder.playedCount >= settings.maxCount) return endReminder(keyHash);
    const now = clock.getTime();
    const nextDueAt = now + settings.intervalMinutes * MINUTE_MS;
    if (reminder.dueAt > now) {
      // The clock was set back, or the interval was shortened.
      if (reminder.dueAt > nextDueAt) saveReminder(keyHash, { ...reminder, dueAt: nextDueAt });
      return;
    }
    const hasPlayed = playRepetition(keyHash, reminder, settings.maxCount);
    const playedCount = reminder.playedCount + (hasPlayed ? 1 : 0);
    if (playedCount >= settings.maxCount) endReminder(keyHash);
    else saveReminder(keyHash, { ...reminder, playedCount, dueAt: nextDueAt });
  }

  function dropExpiredReleases(): void {
    const now = clock.getMonotonicTime();
    released = released.filter(({ expiresAt }) => expiresAt >= now);
  }

  return {
    endReminder,
    publishReminders,

    async load() {
      reminders = await records.readRecords(KEY_PREFIX, reminderSchema);
    },

    startReminder(keyHash, fields) {
      const settings = getSettings(fields);
      if (!settings) return;
      // The earlier, more urgent message is still unseen.
      const earlierUrgency = reminders.get(keyHash)?.urgency ?? fields.urgency;
      const urgency = isLessUrgent(fields.urgency, earlierUrgency)
        ? earlierUrgency
        : fields.urgency;
      const dueAt = clock.getTime() + settings.intervalMinutes * MINUTE_MS;
      saveReminder(keyHash, { ...fields, urgency, playedCount: 0, dueAt });
    },

    endAllReminders() {
      released = [];
      [...reminders.keys()].forEach(endReminder);
    },

    releaseReminder(keyHash) {
      const reminder = reminders.get(keyHash);
      if (!reminder) return;
      dropExpiredReleases();
      const expiresAt = clock.getMonotonicTime() + INHERITANCE_WINDOW_MS;
      released.push({ keyHash, reminder, expiresAt });
      endReminder(keyHash);
    },

    inheritReminder({ appRuleId, keyHash }, isEvent) {
      if (released.length === 0 || reminders.has(keyHash)) return;
      dropExpiredReleases();
      const inherited =
        released.find((item) => item.keyHash === keyHash) ??
        released.find((item) => isEvent && item.reminder.appRuleId === appRuleId);
      if (!inherited) return;
      // It stays available to its own key, whose repost may come after another chat's post.
      released = released.filter((item) => item.keyHash !== keyHash);
      saveReminder(keyHash, inherited.reminder);
    },

    updateReminders() {
      for (const [keyHash, reminder] of [...reminders]) updateReminder(keyHash, reminder);
      publishReminders();
    },
  };
}
