import type { SecureStorage } from '@/services/secureStorage';

type Operation = keyof SecureStorage;

/** The keys that expo-secure-store accepts. */
const VALID_KEY = /^[\w.-]+$/;

export function createFakeSecureStorage() {
  const values = new Map<string, string>();
  let failingOperations: readonly Operation[] = [];

  function assertCallSucceeds(operation: Operation, key: string): void {
    if (!VALID_KEY.test(key)) throw new Error(`Secure storage key is invalid: key=${key}`);
    if (failingOperations.includes(operation)) {
      throw new Error(`Secure storage failed: operation=${operation} key=${key}`);
    }
  }

  return {
    values,
    async getValue(key: string) {
      assertCallSucceeds('getValue', key);
      return values.get(key) ?? null;
    },
    async setValue(key: string, value: string) {
      assertCallSucceeds('setValue', key);
      values.set(key, value);
    },
    async removeValue(key: string) {
      assertCallSucceeds('removeValue', key);
      values.delete(key);
    },
    /** Makes `operations` reject until the next call. */
    setFailingOperations(operations: readonly Operation[]) {
      failingOperations = operations;
    },
  };
}
