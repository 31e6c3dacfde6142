import type { KeyValueStorage } from '@/ports/keyValueStorage';
import type { AppProcess } from './phone/appProcess';
import { bindAsyncCalls } from './phone/bindCalls';
import type { PhoneSystem } from './phone/phoneSystem';

/** `fail` rejects the write. The other two kill the process before or after it is committed. */
export type WriteFault = 'fail' | 'killBefore' | 'killAfter';

export interface StorageControls {
  /** Applies `fault` once, to write number `writeNumber` from now; 1 is the next write. */
  injectWriteFault(writeNumber: number, fault: WriteFault): void;
  /** Makes `multiSet` reject at the first row that takes the values past `byteCount` in total. */
  setCapacity(byteCount: number): void;
  /** Counts `multiSet`, `multiRemove` and `clear`. */
  getWriteCount(): number;
  /** UTF-8 bytes of the values under the keys that start with `keyPrefix`, which has no digit. */
  getBytesRead(keyPrefix?: string): number;
  getBytesWritten(keyPrefix?: string): number;
  resetCounters(): void;
}

export interface FakeStorage {
  controls: StorageControls;
  createPort(process: AppProcess): KeyValueStorage;
}

interface ByteCounter {
  addValue(key: string, value: string): void;
  getByteCount(keyPrefix?: string): number;
  reset(): void;
}

/** Android stores a larger row, and then fails every read that includes it. */
const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;

const encoder = new TextEncoder();

function countBytes(text = ''): number {
  return encoder.encode(text).length;
}

function assertRowsFit(
  storage: Map<string, string>,
  rows: [string, string][],
  capacity: number,
): void {
  let byteCount = countBytes([...storage.values()].join(''));
  for (const [key, value] of rows) {
    byteCount += countBytes(value) - countBytes(storage.get(key));
    if (byteCount > capacity)
      throw new Error(`Row ${key} exceeds the capacity of ${capacity} bytes`);
  }
}

function createByteCounter(): ByteCounter {
  const byteCounts = new Map<string, number>();
  return {
    addValue(key, value) {
      // A key counts up to its first digit, so numbered keys do not add a counter each.
      const counterKey = key.replace(/(\d).*/, '$1');
      byteCounts.set(counterKey, (byteCounts.get(counterKey) ?? 0) + countBytes(value));
    },
    getByteCount: (keyPrefix = '') =>
      [...byteCounts].reduce(
        (sum, [key, count]) => sum + (key.startsWith(keyPrefix) ? count : 0),
        0,
      ),
    reset: () => byteCounts.clear(),
  };
}

export function createFakeStorage(system: PhoneSystem): FakeStorage {
  const { state, processes } = system;
  const bytesRead = createByteCounter();
  const bytesWritten = createByteCounter();
  let writeCount = 0;
  let capacity: number | null = null;
  let pendingFault: { remainingWriteCount: number; fault: WriteFault } | null = null;

  function takeFault(): WriteFault | null {
    if (!pendingFault || --pendingFault.remainingWriteCount > 0) return null;
    const { fault } = pendingFault;
    pendingFault = null;
    return fault;
  }

  function createPort(process: AppProcess): KeyValueStorage {
    async function commitWrite(applyWrite: () => void): Promise<void> {
      // AsyncStorage commits on another thread, so a kill right after the call loses the write.
      await Promise.resolve();
      if (!process.isAlive) return;
      writeCount += 1;
      const fault = takeFault();
      if (fault === 'fail') throw new Error(`Injected failure of storage write ${writeCount}`);
      if (fault !== 'killBefore') applyWrite();
      if (fault !== null) processes.killProcess();
    }

    return bindAsyncCalls<KeyValueStorage>(system, process, 'storage', {
      async getAllKeys() {
        await Promise.resolve();
        return [...state.storage.keys()];
      },
      async multiGet(keys) {
        await Promise.resolve();
        return keys.map((key) => {
          const value = state.storage.get(key) ?? null;
          if (value === null) return [key, null] as const;
          if (countBytes(value) > MAX_READABLE_ROW_BYTES) {
            throw new Error(`Row ${key} exceeds ${MAX_READABLE_ROW_BYTES} bytes`);
          }
          bytesRead.addValue(key, value);
          return [key, value] as const;
        });
      },
      multiSet: (rows) =>
        commitWrite(() => {
          if (capacity !== null) assertRowsFit(state.storage, rows, capacity);
          for (const [key, value] of rows) {
            state.storage.set(key, value);
            bytesWritten.addValue(key, value);
          }
        }),
      multiRemove: (keys) => commitWrite(() => keys.forEach((key) => state.storage.delete(key))),
      clear: () => commitWrite(() => state.storage.clear()),
    });
  }

  const controls: StorageControls = {
    injectWriteFault(writeNumber, fault) {
      pendingFault = { remainingWriteCount: writeNumber, fault };
    },
    setCapacity(byteCount) {
      capacity = byteCount;
    },
    getWriteCount: () => writeCount,
    getBytesRead: bytesRead.getByteCount,
    getBytesWritten: bytesWritten.getByteCount,
    resetCounters() {
      writeCount = 0;
      bytesRead.reset();
      bytesWritten.reset();
    },
  };

  return { controls, createPort };
}
