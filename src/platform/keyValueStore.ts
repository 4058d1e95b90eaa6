import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/services/keyValueStore';

/** `multiSet` and `multiRemove` reject with an array of errors. */
function throwFirstError(reason: unknown): never {
  throw Array.isArray(reason) ? reason[0] : reason;
}

export function createKeyValueStore(): KeyValueStore {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),

    async getValues(keys) {
      const entries = await AsyncStorage.multiGet(keys);
      return entries.map(([, value]) => value ?? null);
    },

    async setValues(entries) {
      // `multiSet` throws for an empty array.
      if (entries.length > 0) await AsyncStorage.multiSet(entries).catch(throwFirstError);
    },

    removeValues: (keys) => AsyncStorage.multiRemove(keys).catch(throwFirstError),
  };
}
