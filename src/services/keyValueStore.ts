export interface KeyValueStore {
  listKeys(): Promise<readonly string[]>;
  /** Resolves with one value per key, in order; null for a missing key. */
  getValues(keys: readonly string[]): Promise<(string | null)[]>;
  /** Not atomic: after a failure, any subset of `entries` may have been written. */
  setValues(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeValues(keys: readonly string[]): Promise<void>;
}
