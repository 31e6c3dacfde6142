import type { PhoneState } from '@/dev/phone/phoneState';
import type { SimulatedAppOptions } from '@/dev/simulatedApp';

const DATABASE_NAME = 'beckon-preview';
const STORE_NAME = 'phone';
const RECORD_KEY = 'current';

/** The phone as it was left, or the options for the one that replaces it at the next load. */
export type SavedPhone = { state: PhoneState; savedAt: number } | { options: SimulatedAppOptions };

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

let database: Promise<IDBDatabase> | undefined;

// IndexedDB stores Maps and byte arrays as they are, and a full log exceeds localStorage's quota.
function openDatabase(): Promise<IDBDatabase> {
  if (!database) {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    database = waitForResult(request);
  }
  return database;
}

export async function readSavedPhone(): Promise<SavedPhone | undefined> {
  const store = (await openDatabase()).transaction(STORE_NAME).objectStore(STORE_NAME);
  return waitForResult<SavedPhone | undefined>(store.get(RECORD_KEY));
}

export async function writeSavedPhone(savedPhone: SavedPhone): Promise<void> {
  const transaction = (await openDatabase()).transaction(STORE_NAME, 'readwrite');
  transaction.objectStore(STORE_NAME).put(savedPhone, RECORD_KEY);
  await new Promise((resolve, reject) => {
    transaction.oncomplete = resolve;
    transaction.onabort = () => reject(transaction.error);
  });
}
