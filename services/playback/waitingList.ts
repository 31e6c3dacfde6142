import type { ChannelPattern } from '@/lib/patterns/channelPattern';
import type { Alert } from './alert';

export interface Entry {
  alert: Alert;
  pattern: ChannelPattern;
  wasPreempted: boolean;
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

  function findSourceEntry({ alert }: Entry): Entry | undefined {
    return entries.find((entry) => entry.alert.sourceId === alert.sourceId);
  }

  function insertBefore(entry: Entry, predicate: (priority: number) => boolean): void {
    const index = entries.findIndex(({ alert }) => predicate(alert.priority));
    entries.splice(index === -1 ? entries.length : index, 0, entry);
  }

  return {
    add(entry) {
      const { priority } = entry.alert;
      const existing = findSourceEntry(entry);
      if (existing && existing.alert.priority > priority) return;
      if (existing?.alert.priority === priority) {
        entries[entries.indexOf(existing)] = entry;
        return;
      }
      entries = entries.filter((other) => other !== existing);
      insertBefore(entry, (other) => other < priority);
    },

    requeueOnce(entry) {
      const { priority } = entry.alert;
      const existing = findSourceEntry(entry);
      if (entry.wasPreempted || (existing && existing.alert.priority >= priority)) return;
      entries = entries.filter((other) => other !== existing);
      insertBefore({ ...entry, wasPreempted: true }, (other) => other <= priority);
    },

    remove(predicate) {
      entries = entries.filter(({ alert }) => !predicate(alert));
    },

    takeFirst: () => entries.shift(),
    getTopPriority: () => entries[0]?.alert.priority ?? -Infinity,
    isEmpty: () => entries.length === 0,
    listEntries: () => entries,
  };
}
