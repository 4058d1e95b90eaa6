import type { IsoDate } from '@/lib/dates/isoDate';
import type { KeyValueStore } from '@/services/keyValueStore';

/** Holds the day to open after a reload of the runtime. */
const RELOAD_DATE_KEY = 'reloadDate';

export function writeReloadDate(keyValueStore: KeyValueStore, date: IsoDate): Promise<void> {
  return keyValueStore.setValues([[RELOAD_DATE_KEY, date]]);
}

export function removeReloadDate(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.removeValues([RELOAD_DATE_KEY]);
}

/** Reads and removes the date, so that it applies to one launch. */
export async function consumeReloadDate(keyValueStore: KeyValueStore): Promise<IsoDate | null> {
  const [date = null] = await keyValueStore.getValues([RELOAD_DATE_KEY]);
  if (date !== null) await removeReloadDate(keyValueStore);
  return date;
}
