import { uniq } from 'es-toolkit';

import {
  countDaysInMonth,
  DAYS_PER_WEEK,
  fromEpochDay,
  getStartOfWeek,
  getWeekday,
  MONTHS_PER_YEAR,
  parseIsoDate,
  toEpochDay,
  toIsoDate,
  toMonthIndex,
  type IsoDate,
  type Weekday,
} from '@/lib/dates/isoDate';
import type { Series } from '@/lib/model/types';

import { fromLunarDate, toLunarDate, type LunarSystem } from './lunarDate';

/**
 * A rule divided into periods of `intervalCount` days, weeks, months or years. Period 0 holds the
 * anchor. Both functions take constant time and ignore the start, `until` and the exceptions.
 */
interface Schedule {
  getPeriodIndex: (date: IsoDate) => number;
  /** In ascending order. Only a rule with chosen weekdays has more than one. */
  listPeriodDates: (periodIndex: number) => IsoDate[];
}

/** Monday, the default of RFC 5545. It is fixed so that the week start setting moves nothing. */
const PERIOD_WEEK_START: Weekday = 1;

export function createSchedule(series: Series): Schedule {
  const { anchorDate, intervalCount, weekdays, calendarSystem } = series;
  switch (series.rule) {
    case 'daily':
      return createDaySchedule(anchorDate, intervalCount, [0]);
    case 'weekly':
      return createWeekSchedule(anchorDate, intervalCount, weekdays);
    case 'monthly':
      return createMonthSchedule(anchorDate, intervalCount);
    case 'yearly':
      return calendarSystem === 'gregorian'
        ? createMonthSchedule(anchorDate, intervalCount * MONTHS_PER_YEAR)
        : createLunarSchedule(anchorDate, intervalCount, calendarSystem);
  }
}

function createDaySchedule(start: IsoDate, daysPerPeriod: number, dayOffsets: number[]): Schedule {
  const firstEpochDay = toEpochDay(start);
  return {
    getPeriodIndex: (date) => Math.floor((toEpochDay(date) - firstEpochDay) / daysPerPeriod),
    listPeriodDates: (periodIndex) =>
      dayOffsets.map((offset) =>
        fromEpochDay(firstEpochDay + periodIndex * daysPerPeriod + offset),
      ),
  };
}

function createWeekSchedule(
  anchorDate: IsoDate,
  weeksPerPeriod: number,
  weekdays: readonly Weekday[],
): Schedule {
  const dayOffsets = (weekdays.length > 0 ? uniq(weekdays) : [getWeekday(anchorDate)])
    .map((weekday) => (weekday - PERIOD_WEEK_START + DAYS_PER_WEEK) % DAYS_PER_WEEK)
    .sort((first, second) => first - second);
  const start = getStartOfWeek(anchorDate, PERIOD_WEEK_START);
  return createDaySchedule(start, weeksPerPeriod * DAYS_PER_WEEK, dayOffsets);
}

function createMonthSchedule(anchorDate: IsoDate, monthsPerPeriod: number): Schedule {
  const anchorMonthIndex = toMonthIndex(anchorDate);
  const anchorDay = parseIsoDate(anchorDate).day;
  return {
    getPeriodIndex: (date) => Math.floor((toMonthIndex(date) - anchorMonthIndex) / monthsPerPeriod),
    listPeriodDates(periodIndex) {
      const monthIndex = anchorMonthIndex + periodIndex * monthsPerPeriod;
      const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
      const month = (monthIndex % MONTHS_PER_YEAR) + 1;
      return [toIsoDate({ year, month, day: Math.min(anchorDay, countDaysInMonth(year, month)) })];
    },
  };
}

function createLunarSchedule(
  anchorDate: IsoDate,
  yearsPerPeriod: number,
  system: LunarSystem,
): Schedule {
  const anchor = toLunarDate(anchorDate, system);
  return {
    getPeriodIndex: (date) =>
      Math.floor((toLunarDate(date, system).year - anchor.year) / yearsPerPeriod),
    listPeriodDates: (periodIndex) => [
      fromLunarDate({ ...anchor, year: anchor.year + periodIndex * yearsPerPeriod }, system),
    ],
  };
}
