import type { KeyValueStore } from '@/services/keyValueStore';

/** In UTF-16 code units. */
const FLUSH_THRESHOLD = 1024 * 1024;

export interface WriteBuffer {
  /** Every key added so far, whether or not its write succeeded. */
  readonly keys: readonly string[];
  addValue(key: string, value: string): Promise<void>;
  flushValues(): Promise<void>;
}

/** Groups writes: an edit takes one native call, and a restore takes many short ones. */
export function createWriteBuffer(keyValueStore: KeyValueStore): WriteBuffer {
  const keys: string[] = [];
  let pendingEntries: [string, string][] = [];
  let pendingLength = 0;

  async function flushValues(): Promise<void> {
    await keyValueStore.setValues(pendingEntries);
    pendingEntries = [];
    pendingLength = 0;
  }

  async function addValue(key: string, value: string): Promise<void> {
    if (pendingLength >= FLUSH_THRESHOLD) await flushValues();
    keys.push(key);
    pendingEntries.push([key, value]);
    pendingLength += value.length;
  }

  return { keys, addValue, flushValues };
}
