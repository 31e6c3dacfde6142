import {
  isExpiredKeyState,
  storedKeyStateSchema,
  toStoredKeyState,
  type KeyState,
} from '@/lib/notifications/keyState';
import type { ServiceDependencies } from '@/services/service';

const KEY_PREFIX = 'notification/';
/**
 * An evicted key that is still showing would alert again in a replay, so this is far above the 50
 * notifications that Android shows per package and profile.
 */
export const MAX_KEYS_PER_APP = 1000;

export interface KeyAddress {
  appRuleId: string;
  keyHash: string;
}

/** The filter's state for each notification key: in memory, with one stored row per key. */
export interface KeyStateStore {
  load(): Promise<void>;
  getState(address: KeyAddress): KeyState | undefined;
  /** Null deletes the state. */
  setState(address: KeyAddress, state: KeyState | null): void;
  hasShowingChild(appRuleId: string, groupKey: string | null): boolean;
  listStates(): [KeyAddress, KeyState][];
}

export function createKeyStateStore({ records, ports }: ServiceDependencies): KeyStateStore {
  const statesByApp = new Map<string, Map<string, KeyState>>();

  function getAppStates(appRuleId: string): Map<string, KeyState> {
    const states = statesByApp.get(appRuleId) ?? new Map<string, KeyState>();
    statesByApp.set(appRuleId, states);
    return states;
  }

  function getRecordKey({ appRuleId, keyHash }: KeyAddress): string {
    return `${KEY_PREFIX}${appRuleId}/${keyHash}`;
  }

  /** The least recently updated key, preferring a removed one, and never a ringing one. */
  function findEvictableKey(states: Map<string, KeyState>): string | undefined {
    let oldestShowingKey: string | undefined;
    for (const [keyHash, { post }] of states) {
      if (post === null) return keyHash;
      if (post.ringingSince === null) oldestShowingKey ??= keyHash;
    }
    return oldestShowingKey ?? states.keys().next().value;
  }

  function setState(address: KeyAddress, state: KeyState | null): void {
    const states = getAppStates(address.appRuleId);
    // A Map keeps insertion order, so deleting first makes that the order of last update.
    const wasPresent = states.delete(address.keyHash);
    if (state === null) {
      if (wasPresent) records.removeRecord(getRecordKey(address));
      return;
    }
    const evictedKey = states.size >= MAX_KEYS_PER_APP ? findEvictableKey(states) : undefined;
    if (evictedKey !== undefined) setState({ ...address, keyHash: evictedKey }, null);
    states.set(address.keyHash, state);
    records.writeRecord(getRecordKey(address), toStoredKeyState(state));
  }

  return {
    setState,

    async load() {
      const rows = [...(await records.readRecords(KEY_PREFIX, storedKeyStateSchema))];
      rows.sort(([, first], [, second]) => first.updatedAt - second.updatedAt);
      for (const [name, state] of rows) {
        const [appRuleId = '', keyHash = ''] = name.split('/');
        getAppStates(appRuleId).set(keyHash, state);
      }
    },

    getState({ appRuleId, keyHash }) {
      const state = statesByApp.get(appRuleId)?.get(keyHash);
      return state && !isExpiredKeyState(state, ports.clock.getTime()) ? state : undefined;
    },

    hasShowingChild: (appRuleId, groupKey) =>
      [...getAppStates(appRuleId).values()].some((state) => state.parentGroupKey === groupKey),

    listStates: () =>
      [...statesByApp].flatMap(([appRuleId, states]) =>
        [...states].map(([keyHash, state]): [KeyAddress, KeyState] => [
          { appRuleId, keyHash },
          state,
        ]),
      ),
  };
}
