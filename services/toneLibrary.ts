import type { ChannelPattern } from '@/lib/patterns/channelPattern';
import { buildChannelPattern } from '@/lib/patterns/signature';
import { renderAlertWav } from '@/lib/patterns/synthesizer';
import { parseToneKey } from '@/lib/patterns/toneKey';
import type { Settings } from '@/lib/settings/schema';
import type { RootState } from '@/store';
import { isAlarmEvent } from './alarm';
import { observeStore } from './observeStore';
import type { Service, ServiceDependencies } from './service';

/** Keeps a WAV file on the device for every tone in use, so that no alert waits for one. */
export interface ToneLibrary extends Service {
  /** For a test, whose tone may belong to no rule. A failure is logged, not thrown. */
  saveMissingTones(patterns: ChannelPattern[]): void;
}

function selectToneInputs({ settings }: RootState): unknown[] {
  return [settings.routingRules, settings.tones, settings.blinkPatterns, settings.hearingProfile];
}

function collectToneKeys(patterns: ChannelPattern[]): Set<string> {
  return new Set(patterns.map(({ toneKey }) => toneKey).filter((toneKey) => toneKey !== null));
}

function collectRequiredToneKeys(settings: Settings): Set<string> {
  const soundRules = settings.routingRules.filter((rule) => rule.soundOn);
  return collectToneKeys(soundRules.map((rule) => buildChannelPattern('sound', rule, settings)));
}

export function createToneLibrary({
  ports: { device },
  store,
  t,
  tasks,
  log,
}: ServiceDependencies): ToneLibrary {
  let needsRetry = false;

  function logFailures(operation: () => void): void {
    try {
      operation();
    } catch {
      if (!needsRetry) log.append({ type: 'error', message: t('patterns.toneSaveFailed') });
      needsRetry = true;
    }
  }

  function saveTones(toneKeys: Set<string>): void {
    const savedKeys = new Set(device.listToneKeys());
    for (const toneKey of toneKeys) {
      if (!savedKeys.has(toneKey)) device.saveTone(toneKey, renderAlertWav(parseToneKey(toneKey)));
    }
  }

  function deleteOtherTones(requiredKeys: Set<string>): void {
    for (const toneKey of device.listToneKeys()) {
      if (!requiredKeys.has(toneKey)) device.deleteTone(toneKey);
    }
  }

  function synchronizeTones(): void {
    logFailures(() => {
      const { settings, playback } = store.getState();
      const requiredKeys = collectRequiredToneKeys(settings);
      // A queued, ringing or delayed playback may still need a file that no rule refers to.
      if (!playback.isActive) deleteOtherTones(requiredKeys);
      saveTones(requiredKeys);
      needsRetry = false;
    });
  }

  return {
    start() {
      observeStore(store, selectToneInputs, synchronizeTones);
      // The files survive a restart, so the event that started the process is handled first.
      tasks.trackPromise(Promise.resolve().then(synchronizeTones));
    },

    handleEvent(event) {
      if (needsRetry && isAlarmEvent(event)) synchronizeTones();
    },

    saveMissingTones(patterns) {
      logFailures(() => saveTones(collectToneKeys(patterns)));
    },
  };
}
