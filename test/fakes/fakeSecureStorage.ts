import type { SecureStorage } from '@/services/secureStorage';

type Operation = keyof SecureStorage;

export function createFakeSecureStorage() {
  const values = new Map<string, string>();
  let failingOperations: readonly Operation[] = [];

  function throwIfFailing(operation: Operation, key: string): void {
    if (failingOperations.includes(operation)) {
      throw new Error(`Secure storage failed: operation=${operation} key=${key}`);
    }
  }

  return {
    values,
    async getValue(key: string) {
      throwIfFailing('getValue', key);
      return values.get(key) ?? null;
    },
    async setValue(key: string, value: string) {
      throwIfFailing('setValue', key);
      values.set(key, value);
    },
    async removeValue(key: string) {
      throwIfFailing('removeValue', key);
      values.delete(key);
    },
    /** Makes `operations` reject until the next call. */
    setFailingOperations(operations: readonly Operation[]) {
      failingOperations = operations;
    },
  };
}
