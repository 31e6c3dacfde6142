import type { NotificationFields } from '@/dev/phone/notification';
import type { SimulatedApp } from '@/dev/simulatedApp';
import type { NotificationEvent } from '@/lib/activity/schema';
import { hashText } from '@/lib/notifications/hashText';

export interface GeneratedEvent {
  fields: NotificationFields & { key: string };
  isCritical: boolean;
  playCount: number;
  /** Its app played while it was showing. One playback stands for all that wait together. */
  isCovered: boolean;
  /** It was removed while Beckon could not see it. */
  isUnobservable: boolean;
  /** A storage fault was in force when it played, so the record of that may be lost. */
  mayRepeat: boolean;
}

export interface SoakReport {
  eventCount: number;
  criticalEventCount: number;
  heldCount: number;
  summarizedCount: number;
  missedCriticalKeys: string[];
  repeatedKeys: string[];
  unexpectedErrors: string[];
  isTorchOn: boolean;
}

/** The generated events and what the phone did for each, kept apart from the app's own records. */
export interface Ledger {
  showingEvents: Set<GeneratedEvent>;
  postEvent(fields: NotificationFields, isCritical: boolean): GeneratedEvent;
  removeEvent(event: GeneratedEvent, isByUser: boolean): void;
  /** Copies the log and the summaries before retention drops them. Call at least daily. */
  collectRecords(): Promise<void>;
  createReport(): SoakReport;
}

export function createLedger(app: SimulatedApp, hasStorageFault: () => boolean): Ledger {
  const { phone } = app;
  const { salt } = app.getState().installation;
  const eventsByHash = new Map<string, GeneratedEvent>();
  const showingEvents = new Set<GeneratedEvent>();
  const decisionsById = new Map<string, NotificationEvent>();
  const summaries = new Set<{ heldCount: number }>();
  const unexpectedErrors = new Set<string>();

  phone.addPlaybackListener(({ pattern: { channel } }) => {
    const keyHash = app.runtime.services.playback.getPlayingAlert(channel)?.app?.keyHash;
    const event = eventsByHash.get(keyHash ?? '');
    if (!event) return;
    // Every rule of the soak vibrates, so this channel shows each playback once.
    if (channel === 'vibration') event.playCount += 1;
    for (const other of showingEvents) {
      if (other.fields.packageName === event.fields.packageName) other.isCovered = true;
    }
    event.mayRepeat ||= hasStorageFault();
  });

  function listRepeatedKeys(): string[] {
    const decidedHashes = new Set<string>();
    const repeatedHashes = new Set<string>();
    for (const { keyHash, action } of decisionsById.values()) {
      if (action !== 'fired') continue;
      if (decidedHashes.has(keyHash)) repeatedHashes.add(keyHash);
      decidedHashes.add(keyHash);
    }
    return [...eventsByHash]
      .filter(([keyHash, { fields, isCritical, playCount, mayRepeat }]) => {
        // A call repeats its pattern, and a pre-empted alert is played again from its start.
        const maxPlayCount = fields.callType ? Infinity : isCritical ? 1 : 2;
        return !mayRepeat && (repeatedHashes.has(keyHash) || playCount > maxPlayCount);
      })
      .map(([, { fields }]) => fields.key);
  }

  return {
    showingEvents,

    postEvent(fields, isCritical) {
      const key = `event-${eventsByHash.size}`;
      const event: GeneratedEvent = {
        fields: { ...fields, key, whenTime: phone.state.time },
        isCritical,
        playCount: 0,
        isCovered: false,
        isUnobservable: false,
        mayRepeat: false,
      };
      eventsByHash.set(hashText(salt, key), event);
      showingEvents.add(event);
      phone.postNotification(event.fields);
      return event;
    },

    removeEvent(event, isByUser) {
      if (!showingEvents.delete(event)) return;
      event.isUnobservable = !phone.state.isListenerConnected;
      phone.removeNotification(event.fields.key, { isByUser });
    },

    async collectRecords() {
      for (const { event, message } of await app.readLog()) {
        if (event) decisionsById.set(event.id, event);
        if (message.startsWith('Something went wrong')) unexpectedErrors.add(message);
      }
      for (const notice of phone.noticeHistory) {
        if (notice.kind === 'summary') summaries.add(notice);
      }
    },

    createReport() {
      const criticalEvents = [...eventsByHash.values()].filter(({ isCritical }) => isCritical);
      return {
        eventCount: eventsByHash.size,
        criticalEventCount: criticalEvents.length,
        heldCount: [...decisionsById.values()].filter(({ action }) => action === 'held').length,
        summarizedCount: [...summaries].reduce((sum, { heldCount }) => sum + heldCount, 0),
        missedCriticalKeys: criticalEvents
          .filter(({ isCovered, isUnobservable }) => !isCovered && !isUnobservable)
          .map(({ fields }) => fields.key),
        repeatedKeys: listRepeatedKeys(),
        unexpectedErrors: [...unexpectedErrors],
        isTorchOn: phone.getPlayback('flash') !== null,
      };
    },
  };
}
