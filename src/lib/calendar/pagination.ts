import {
  addDays,
  clampToSupportedDates,
  countDaysBetween,
  DAYS_PER_WEEK,
  fromMonthIndex,
  getMonth,
  getMonthRange,
  getStartOfWeek,
  MIN_DATE,
  toMonthIndex,
  type IsoDate,
} from '@/lib/dates/isoDate';
import type { WeekStart } from '@/lib/settings/settings';

export type PageUnit = 'month' | 'week';

/** Consecutive months, or weeks, have consecutive indexes. */
export function getPageIndex(unit: PageUnit, date: IsoDate, weekStart: WeekStart): number {
  if (unit === 'month') return toMonthIndex(getMonth(date));
  return Math.floor(countDaysBetween(getStartOfWeek(MIN_DATE, weekStart), date) / DAYS_PER_WEEK);
}

/** Returns the first supported date of the page. */
export function getPageDate(unit: PageUnit, pageIndex: number, weekStart: WeekStart): IsoDate {
  if (unit === 'month') return getMonthRange(fromMonthIndex(pageIndex)).start;
  const firstWeekStart = getStartOfWeek(MIN_DATE, weekStart);
  return clampToSupportedDates(addDays(firstWeekStart, pageIndex * DAYS_PER_WEEK));
}
