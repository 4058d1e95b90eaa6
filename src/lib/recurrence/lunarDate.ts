import { memoize } from 'es-toolkit';

import { fromEpochDay, parseIsoDate, toEpochDay, type IsoDate } from '@/lib/dates/isoDate';
import type { CalendarSystem } from '@/lib/model/types';

import { listChineseLunarMonths, listKoreanLunarMonths } from './lunarMonths';

export type LunarSystem = Exclude<CalendarSystem, 'gregorian'>;

interface LunarDate {
  /** The Gregorian year in which the lunar year starts. */
  year: number;
  month: number;
  isLeapMonth: boolean;
  day: number;
}

const MONTH_SOURCES = {
  korean: memoize(listKoreanLunarMonths),
  chinese: memoize(listChineseLunarMonths),
};

export function toLunarDate(date: IsoDate, system: LunarSystem): LunarDate {
  const epochDay = toEpochDay(date);
  const gregorianYear = parseIsoDate(date).year;
  for (const year of [gregorianYear, gregorianYear - 1]) {
    const lunarMonth = MONTH_SOURCES[system](year).findLast(
      ({ firstEpochDay }) => firstEpochDay <= epochDay,
    );
    if (!lunarMonth) continue;
    const { month, isLeapMonth, firstEpochDay } = lunarMonth;
    return { year, month, isLeapMonth, day: epochDay - firstEpochDay + 1 };
  }
  throw new RangeError(`No lunar month contains the date: date=${date}, system=${system}`);
}

/** A missing leap month resolves to the regular month, and a missing 30th to the 29th. */
export function fromLunarDate(
  { year, month, isLeapMonth, day }: LunarDate,
  system: LunarSystem,
): IsoDate {
  const [regularMonth, leapMonth] = MONTH_SOURCES[system](year).filter(
    (candidate) => candidate.month === month,
  );
  const lunarMonth = isLeapMonth && leapMonth ? leapMonth : regularMonth;
  if (!lunarMonth) throw new RangeError(`Lunar month is out of range: month=${month}`);
  const epochDay = lunarMonth.firstEpochDay + day - 1;
  const hasDay = toLunarDate(fromEpochDay(epochDay), system).day === day;
  return fromEpochDay(hasDay ? epochDay : epochDay - 1);
}
