import { MAX_DATE, MIN_DATE, type DateRange, type IsoDate } from '@/lib/dates/isoDate';
import { memoizeByReference } from '@/lib/memoizeByReference';
import type { Series } from '@/lib/model/types';

import { createSchedule } from './schedule';

const getSchedule = memoizeByReference(createSchedule);
const getExceptionSet = memoizeByReference((series: Series) => new Set(series.exceptions));

/** The periods of a series that overlap a date range. Both indexes are inclusive. */
interface PeriodRange {
  firstIndex: number;
  lastIndex: number;
  listDates: (periodIndex: number) => IsoDate[];
}

const EMPTY_PERIOD_RANGE: PeriodRange = { firstIndex: 0, lastIndex: -1, listDates: () => [] };

function getPeriodRange(series: Series, range: DateRange): PeriodRange {
  const { anchorDate } = series;
  const until = series.until ?? MAX_DATE;
  const start = range.start > anchorDate ? range.start : anchorDate;
  const end = range.end < until ? range.end : until;
  if (start > end) return EMPTY_PERIOD_RANGE;

  const { getPeriodIndex, listPeriodDates } = getSchedule(series);
  const exceptions = series.exceptions.length > 0 ? getExceptionSet(series) : null;
  return {
    firstIndex: getPeriodIndex(start),
    lastIndex: getPeriodIndex(end),
    listDates(periodIndex) {
      // As in RFC 5545, the anchor is the first occurrence even when its weekday is not chosen.
      const dates =
        periodIndex === 0
          ? [anchorDate, ...listPeriodDates(0).filter((date) => date > anchorDate)]
          : listPeriodDates(periodIndex);
      return dates.filter((date) => date >= start && date <= end && !exceptions?.has(date));
    },
  };
}

/** Lists the dates in ascending order. The cost depends on `range`, not on the age of the anchor. */
export function listOccurrenceDates(series: Series, range: DateRange): IsoDate[] {
  const { firstIndex, lastIndex, listDates } = getPeriodRange(series, range);
  const dates: IsoDate[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) dates.push(...listDates(index));
  return dates;
}

export function findNextOccurrenceDate(series: Series, onOrAfter: IsoDate): IsoDate | null {
  const periods = getPeriodRange(series, { start: onOrAfter, end: MAX_DATE });
  for (let index = periods.firstIndex; index <= periods.lastIndex; index += 1) {
    const date = periods.listDates(index).at(0);
    if (date) return date;
  }
  return null;
}

export function findLastOccurrenceDate(series: Series, onOrBefore: IsoDate): IsoDate | null {
  const periods = getPeriodRange(series, { start: MIN_DATE, end: onOrBefore });
  for (let index = periods.lastIndex; index >= periods.firstIndex; index -= 1) {
    const date = periods.listDates(index).at(-1);
    if (date) return date;
  }
  return null;
}

export function isOccurrenceDate(series: Series, date: IsoDate): boolean {
  return listOccurrenceDates(series, { start: date, end: date }).length > 0;
}
