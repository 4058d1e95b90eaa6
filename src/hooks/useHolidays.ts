import { useEffect } from 'react';

import { getHolidayNamesByDate, type HolidayNamesByDate } from '@/lib/holidays/holidays';
import type { AppState } from '@/store/appState';
import { cacheHolidays } from '@/store/holidayActions';
import { selectLocalization } from '@/store/selectors';

import { useApp, useAppState } from './useApp';

function selectHolidayCountry({ data }: AppState): string {
  return data.settings.holidaysOn ? data.settings.country : '';
}

/** Returns the holiday names of `years` in the app's language. */
export function useHolidays(years: readonly number[]): HolidayNamesByDate {
  const country = useAppState(selectHolidayCountry);
  const language = useAppState((state) => selectLocalization(state).language);
  return getHolidayNamesByDate({ country, years, language });
}

/** Copies the holidays of `year` to the cache in storage. */
export function useHolidayCaching(year: number): void {
  const app = useApp();
  const country = useAppState(selectHolidayCountry);
  useEffect(() => {
    void cacheHolidays(app, country, year);
  }, [app, country, year]);
}
