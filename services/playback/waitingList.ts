import type { ChannelPattern } from '@/lib/patterns/channelPattern';
import type { Alert } from './alert';

export interface Entry {
  alert: Alert;
  pattern: ChannelPattern;
  wasPreempted: boolean;
  /** The source's next-best entry. It takes over if this one is removed before it has played. */
  standby?: Entry;
}

/** One channel's one-shot entries: by priority, then in order of arrival, and one per source. */
export interface WaitingList {
  add(entry: Entry): void;
  /** Puts a pre-empted entry back, ahead of its equals, unless it has been pre-empted before. */
  requeueOnce(entry: Entry): void;
  remove(predicate: (alert: Alert) => boolean): void;
  takeFirst(): Entry | undefined;
  /** -Infinity when the list is empty. */
  getTopPriority(): number;
  isEmpty(): boolean;
  listEntries(): readonly Entry[];
}

export function createWaitingList(): WaitingList {
  let entries: Entry[] = [];

  /** `isAhead` puts the entry before those of equal priority, in place of after them. */
  function insertEntry(entry: Entry, isAhead: boolean): void {
    const { priority } = entry.alert;
    const index = entries.findIndex(
      ({ alert }) => alert.priority < priority || (isAhead && alert.priority === priority),
    );
    entries.splice(index === -1 ? entries.length : index, 0, entry);
  }

  function addEntry(entry: Entry, isAhead: boolean): void {
    const existing = entries.find(({ alert }) => alert.sourceId === entry.alert.sourceId);
    if (!existing) return insertEntry(entry, isAhead);
    const difference = entry.alert.priority - existing.alert.priority;
    if (difference < 0 || (difference === 0 && isAhead)) {
      existing.standby = entry;
      return;
    }
    const replacement = { ...entry, standby: { ...existing, standby: undefined } };
    if (difference === 0) {
      entries[entries.indexOf(existing)] = replacement;
      return;
    }
    entries = entries.filter((other) => other !== existing);
    insertEntry(replacement, isAhead);
  }

  return {
    add: (entry) => addEntry(entry, false),

    requeueOnce({ alert, pattern, wasPreempted }) {
      if (!wasPreempted) addEntry({ alert, pattern, wasPreempted: true }, true);
    },

    remove(predicate) {
      const removedEntries = entries.filter(({ alert }) => predicate(alert));
      for (const entry of entries) {
        if (entry.standby && predicate(entry.standby.alert)) entry.standby = undefined;
      }
      entries = entries.filter((entry) => !removedEntries.includes(entry));
      for (const { standby } of removedEntries) {
        if (standby) insertEntry(standby, false);
      }
    },

    takeFirst: () => entries.shift(),
    getTopPriority: () => entries[0]?.alert.priority ?? -Infinity,
    isEmpty: () => entries.length === 0,
    listEntries: () => entries,
  };
}
