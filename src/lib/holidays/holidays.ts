import { memoize } from 'es-toolkit';

import type { IsoDate } from '@/lib/dates/isoDate';
import type { Language } from '@/lib/settings/languages';

import { HOLIDAY_FILE_LOADERS } from './holidayFiles.generated';

export interface Holiday {
  /** ISO 3166-1 alpha-2. */
  readonly country: string;
  readonly year: number;
  readonly date: IsoDate;
  /** English, or the local name where the source has no English one. */
  readonly name: string;
  readonly type: string;
  readonly localizedNames?: Readonly<Partial<Record<Language, string>>>;
}

export type HolidayNamesByDate = Readonly<Record<IsoDate, readonly string[]>>;

interface HolidayQuery {
  country: string;
  years: readonly number[];
  language: Language;
}

/** Returns an empty list when `country` or `year` is not bundled. */
export function listBundledHolidays(country: string, year: number): Holiday[] {
  const holidays = (HOLIDAY_FILE_LOADERS[country]?.() ?? []) as readonly Holiday[];
  return holidays.filter((holiday) => holiday.year === year);
}

function indexHolidayNames({ country, years, language }: HolidayQuery): HolidayNamesByDate {
  const namesByDate: Record<IsoDate, string[]> = {};
  for (const year of new Set(years)) {
    for (const { date, name, localizedNames } of listBundledHolidays(country, year)) {
      (namesByDate[date] ??= []).push(localizedNames?.[language] ?? name);
    }
  }
  return namesByDate;
}

/** Returns the same object for equal queries, so it is safe in a store selector. */
export const getHolidayNamesByDate = memoize(indexHolidayNames, {
  getCacheKey: ({ country, years, language }) => `${country}/${language}/${years.join()}`,
});
