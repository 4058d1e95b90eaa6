import type { KeyValueStore } from '@/services/keyValueStore';
import type { SecureStorage } from '@/services/secureStorage';

type StringMap = {
  keys(): Iterable<string>;
  get(key: string): string | null | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
};

/** A view of the `localStorage` keys that start with `prefix`. */
export function createLocalStorageMap(prefix: string): StringMap {
  return {
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    get: (key) => localStorage.getItem(prefix + key),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
  };
}

/** Like a phone's storage, holds values as UTF-8 outside the JavaScript heap. */
export function createOffHeapMap(): StringMap {
  const bytesByKey = new Map<string, Uint8Array>();
  return {
    keys: () => bytesByKey.keys(),
    get: (key) => (bytesByKey.has(key) ? new TextDecoder().decode(bytesByKey.get(key)) : null),
    set: (key, value) => bytesByKey.set(key, new TextEncoder().encode(value)),
    delete: (key) => bytesByKey.delete(key),
  };
}

/** Turns an exception, such as an exceeded quota, into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export function createDevKeyValueStore(values: StringMap): KeyValueStore {
  return {
    listKeys: () => runAsync(() => [...values.keys()]),
    getValues: (keys) => runAsync(() => keys.map((key) => values.get(key) ?? null)),
    setValues: (entries) =>
      runAsync(() => entries.forEach(([key, value]) => values.set(key, value))),
    removeValues: (keys) => runAsync(() => keys.forEach((key) => values.delete(key))),
  };
}

export function injectStorageFailure(store: KeyValueStore, failure: 'read' | 'write'): void {
  store[failure === 'read' ? 'getValues' : 'setValues'] = () =>
    Promise.reject<never>(new Error(`Simulated failure: storageFailure=${failure}`));
}

export function createDevSecureStorage(values: StringMap): SecureStorage {
  return {
    getValue: (key) => runAsync(() => values.get(key) ?? null),
    setValue: (key, value) => runAsync(() => void values.set(key, value)),
    removeValue: (key) => runAsync(() => void values.delete(key)),
  };
}
