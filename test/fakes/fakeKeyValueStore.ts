import type { KeyValueStore } from '@/services/keyValueStore';

type StorageOperation = keyof KeyValueStore;

/** Which keys of a failing write or removal are applied before it rejects. */
export const FAULT_EFFECTS = ['none', 'evenKeys', 'oddKeys', 'allKeys'] as const;
type FaultEffect = (typeof FAULT_EFFECTS)[number];

export interface StorageFault {
  /** The call that rejects, counted from the injection: 0 is the next call. */
  callIndex: number;
  effect?: FaultEffect;
  /** Every later call also rejects, with no effect, until `clearFaults()`: a killed process. */
  isCrash?: boolean;
}

const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;
const LONE_SURROGATE = /\p{Surrogate}/gu;

function selectAppliedItems<Item>(items: readonly Item[], effect: FaultEffect): readonly Item[] {
  if (effect === 'none') return [];
  if (effect === 'allKeys') return items;
  return items.filter((_, index) => index % 2 === (effect === 'evenKeys' ? 0 : 1));
}

/** Like AsyncStorage, it cannot read a row above 2 MB and it corrupts a lone surrogate. */
export function createFakeKeyValueStore() {
  const values = new Map<string, string>();
  const calls: { operation: StorageOperation; keys: readonly string[] }[] = [];
  let failingOperations: StorageOperation[] = [];
  let fault: StorageFault | null = null;
  let callCountSinceInjection = 0;

  /** Returns null when the call succeeds. */
  function getFaultEffect(operation: StorageOperation, callIndex: number): FaultEffect | null {
    if (failingOperations.includes(operation)) return 'none';
    if (callIndex === fault?.callIndex) return fault.effect ?? 'none';
    return fault?.isCrash && callIndex > fault.callIndex ? 'none' : null;
  }

  function runCall(
    operation: StorageOperation,
    keys: readonly string[],
    applyEffect?: (effect: FaultEffect) => void,
  ): void {
    calls.push({ operation, keys: [...keys] });
    const faultEffect = getFaultEffect(operation, callCountSinceInjection);
    callCountSinceInjection += 1;
    applyEffect?.(faultEffect ?? 'allKeys');
    if (faultEffect) throw new Error(`Injected storage fault: operation=${operation}`);
  }

  function readValue(key: string): string | null {
    const value = values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_MAX_ROW_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
    }
    return value;
  }

  const keyValueStore: KeyValueStore = {
    async listKeys() {
      runCall('listKeys', []);
      return [...values.keys()];
    },
    async getValues(keys) {
      runCall('getValues', keys);
      return keys.map(readValue);
    },
    async setValues(entries) {
      const keys = entries.map(([key]) => key);
      runCall('setValues', keys, (effect) => {
        for (const [key, value] of selectAppliedItems(entries, effect)) {
          values.set(key, value.replace(LONE_SURROGATE, '\uFFFD'));
        }
      });
    },
    async removeValues(keys) {
      runCall('removeValues', keys, (effect) => {
        for (const key of selectAppliedItems(keys, effect)) values.delete(key);
      });
    },
  };

  return {
    ...keyValueStore,
    values,
    /** Every call so far, failed ones included. */
    calls,
    clearCalls() {
      calls.length = 0;
    },
    /** Makes every call of `operations` reject, with no effect, until `clearFaults()`. */
    failOperations(...operations: StorageOperation[]) {
      failingOperations = operations;
    },
    injectFault(nextFault: StorageFault) {
      fault = nextFault;
      callCountSinceInjection = 0;
    },
    clearFaults() {
      failingOperations = [];
      fault = null;
    },
  };
}

/** Lists every way to crash an operation that makes `callCount` storage calls. */
export function listCrashFaults(callCount: number): Required<StorageFault>[] {
  return Array.from({ length: callCount }, (_, callIndex) =>
    FAULT_EFFECTS.map((effect) => ({ callIndex, effect, isCrash: true })),
  ).flat();
}
