import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '@/services/secureStorage';

/** A key may contain only letters, digits, `.`, `-` and `_`. */
export function createSecureStorage(): SecureStorage {
  return {
    getValue: (key) => SecureStore.getItemAsync(key),

    // The default, `WHEN_UNLOCKED`, is unreadable in a background launch on a locked device. The
    // Keychain keeps the accessibility of a key's first write.
    setValue: (key, value, { isDeviceOnly = false } = {}) =>
      SecureStore.setItemAsync(key, value, {
        keychainAccessible: isDeviceOnly
          ? SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
          : SecureStore.AFTER_FIRST_UNLOCK,
      }),

    removeValue: (key) => SecureStore.deleteItemAsync(key),
  };
}
