import { attempt } from 'es-toolkit';

import type { Timestamp } from '@/lib/dates/wallClock';
import { HOLIDAY_DATA_VERSION } from '@/lib/holidays/holidayFiles.generated';
import type { Holiday } from '@/lib/holidays/holidays';
import type { KeyValueStore } from '@/services/keyValueStore';

interface CachedHoliday extends Holiday {
  readonly fetchedAt: Timestamp;
}

const KEY_PREFIX = 'holidays/';
const CURRENT_VERSION_PREFIX = `${KEY_PREFIX}${HOLIDAY_DATA_VERSION}/`;

function getCacheKey(country: string, year: number): string {
  return `${CURRENT_VERSION_PREFIX}${country}/${year}`;
}

async function removeEntries(
  keyValueStore: KeyValueStore,
  shouldRemove: (key: string) => boolean,
): Promise<void> {
  const allKeys = await keyValueStore.listKeys();
  const keys = allKeys.filter((key) => key.startsWith(KEY_PREFIX) && shouldRemove(key));
  if (keys.length > 0) await keyValueStore.removeValues(keys);
}

/** Resolves with 0 when the entry is missing or is not a JSON array. */
export async function countCachedHolidays(
  keyValueStore: KeyValueStore,
  country: string,
  year: number,
): Promise<number> {
  const [json] = await keyValueStore.getValues([getCacheKey(country, year)]);
  if (!json) return 0;
  const [, rows] = attempt((): unknown => JSON.parse(json));
  return Array.isArray(rows) ? rows.length : 0;
}

/** Also removes the entries of other data versions. */
export async function writeCachedHolidays(
  keyValueStore: KeyValueStore,
  country: string,
  year: number,
  holidays: readonly CachedHoliday[],
): Promise<void> {
  await keyValueStore.setValues([[getCacheKey(country, year), JSON.stringify(holidays)]]);
  await removeEntries(keyValueStore, (key) => !key.startsWith(CURRENT_VERSION_PREFIX));
}

export function clearHolidayCache(keyValueStore: KeyValueStore): Promise<void> {
  return removeEntries(keyValueStore, () => true);
}
