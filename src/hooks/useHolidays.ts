import { useEffect } from 'react';

import { getHolidayNamesByDate, type HolidayNamesByDate } from '@/lib/holidays/holidays';
import type { AppState } from '@/store/appState';
import { cacheHolidays } from '@/store/holidayActions';
import { selectLocalization } from '@/store/selectors';

import { useApp, useAppState } from './useApp';

function selectHolidayCountry({ data }: AppState): string {
  return data.settings.holidaysOn ? data.settings.country : '';
}

/** Returns the holiday names of `years` in the app's language, and caches those years. */
export function useHolidays(years: readonly number[]): HolidayNamesByDate {
  const app = useApp();
  const country = useAppState(selectHolidayCountry);
  const language = useAppState((state) => selectLocalization(state).language);

  // The effect depends on this string because `years` may be a new array on every render.
  const yearsKey = years.join();
  useEffect(() => {
    for (const year of yearsKey.split(',')) void cacheHolidays(app, country, Number(year));
  }, [app, country, yearsKey]);

  return getHolidayNamesByDate({ country, years, language });
}
