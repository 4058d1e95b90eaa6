import { chunk } from 'es-toolkit';

import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonth,
  getMonthRange,
  getStartOfWeek,
  isSupportedDate,
  listConsecutiveDates,
  listWeekDates,
  type IsoDate,
  type IsoMonth,
} from '@/lib/dates/isoDate';
import type { WeekStart } from '@/lib/settings/settings';

export const MAX_ROW_COUNT = 6;

/** Seven cells. Null is a blank cell. */
export type GridRow = readonly (IsoDate | null)[];

/** Returns the index of the row that contains `date` in the grid of its month. */
export function getRowIndex(date: IsoDate, weekStart: WeekStart): number {
  const gridStart = getStartOfWeek(getMonthRange(getMonth(date)).start, weekStart);
  return Math.floor(countDaysBetween(gridStart, date) / DAYS_PER_WEEK);
}

export function countMonthRows(month: IsoMonth, weekStart: WeekStart): number {
  return getRowIndex(getMonthRange(month).end, weekStart) + 1;
}

/** Days of the adjacent months are blank. */
export function listMonthRows(month: IsoMonth, weekStart: WeekStart): GridRow[] {
  const gridStart = getStartOfWeek(getMonthRange(month).start, weekStart);
  const dates = listConsecutiveDates(gridStart, countMonthRows(month, weekStart) * DAYS_PER_WEEK);
  return chunk(
    dates.map((date) => (getMonth(date) === month ? date : null)),
    DAYS_PER_WEEK,
  );
}

export function getWeekRow(date: IsoDate, weekStart: WeekStart): GridRow {
  const dates = listWeekDates(date, weekStart);
  return dates.map((cellDate) => (isSupportedDate(cellDate) ? cellDate : null));
}
