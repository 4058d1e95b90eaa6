import { listBundledHolidays } from '@/lib/holidays/holidays';
import { countCachedHolidays, writeCachedHolidays } from '@/storage/holidayCache';

import type { AppContext } from './appContext';

/**
 * Copies the bundled rows of `country` and `year` to the cache, unless they are already there.
 * It never rejects: the calendar draws the bundled rows, and the next call repeats a failed copy.
 */
export async function cacheHolidays(
  { store, services }: AppContext,
  country: string,
  year: number,
): Promise<'cached' | 'skipped' | 'failed'> {
  // Storage must stay unmodified until it has been read completely.
  if (store.getState().loadStatus !== 'ready') return 'skipped';
  const holidays = listBundledHolidays(country, year);
  if (holidays.length === 0) return 'skipped';

  const { clock, keyValueStore } = services;
  try {
    const cachedCount = await countCachedHolidays(keyValueStore, country, year);
    if (cachedCount !== holidays.length) {
      const fetchedAt = clock.getNow().toISOString();
      const rows = holidays.map((holiday) => ({ ...holiday, fetchedAt }));
      await writeCachedHolidays(keyValueStore, country, year, rows);
    }
    return 'cached';
  } catch {
    return 'failed';
  }
}
