import { once, range } from 'es-toolkit';
import type KoreanLunarCalendar from 'korean-lunar-calendar';

import { MONTHS_PER_YEAR, toEpochDay, toIsoDate } from '@/lib/dates/isoDate';

interface LunarMonth {
  /** 1 to 12. A leap month repeats the number of the month before it. */
  month: number;
  isLeapMonth: boolean;
  firstEpochDay: number;
}

/** The table in korean-lunar-calendar ends in month 11 of the following year. */
export const LAST_TABULATED_KOREAN_YEAR = 2049;

const UNIX_EPOCH_JULIAN_DAY = 2_440_588;
const J2000_EPOCH_DAY = toEpochDay('2000-01-01') + 0.5;
const LUNATION_ZERO_EPOCH_DAY = toEpochDay('2000-01-07');
const MEAN_DAYS_PER_LUNATION = 29.530_589;
const KOREA_OFFSET_FROM_CHINA_DAYS = 1 / 24;
const WINTER_SOLSTICE_MONTH = 11;

const loadLunarLibrary = once(
  () => require('lunar-typescript') as typeof import('lunar-typescript'),
);

const loadKoreanConverter = once(() => {
  // The package exports the class itself from CommonJS and as `default` from its ES module.
  const library = require('korean-lunar-calendar') as
    typeof KoreanLunarCalendar | { default: typeof KoreanLunarCalendar };
  const Converter = 'default' in library ? library.default : library;
  return new Converter();
});

export function listChineseLunarMonths(year: number): LunarMonth[] {
  return loadLunarLibrary()
    .LunarYear.fromYear(year)
    .getMonthsInYear()
    .map((month) => ({
      month: Math.abs(month.getMonth()),
      isLeapMonth: month.isLeap(),
      firstEpochDay: month.getFirstJulianDay() - UNIX_EPOCH_JULIAN_DAY,
    }));
}

export function listKoreanLunarMonths(year: number): LunarMonth[] {
  if (year > LAST_TABULATED_KOREAN_YEAR) return computeKoreanLunarMonths(year);
  const converter = loadKoreanConverter();
  const months: LunarMonth[] = [];
  for (const month of range(1, MONTHS_PER_YEAR + 1)) {
    for (const isLeapMonth of [false, true]) {
      if (!converter.setLunarDate(year, month, 1, isLeapMonth)) continue;
      const firstEpochDay = toEpochDay(toIsoDate(converter.getSolarCalendar()));
      months.push({ month, isLeapMonth, firstEpochDay });
    }
  }
  return months;
}

/**
 * Applies the rules of the calendar to the ephemeris of lunar-typescript, at UTC+9. The result
 * equals the official table in every year from 1912, when Korea adopted that meridian.
 */
export function computeKoreanLunarMonths(year: number): LunarMonth[] {
  return [
    ...listMonthsFromSolstice(year - 1).filter(({ month }) => month < WINTER_SOLSTICE_MONTH),
    ...listMonthsFromSolstice(year).filter(({ month }) => month >= WINTER_SOLSTICE_MONTH),
  ];
}

/**
 * Lists the months from the one that holds the winter solstice of `year` up to the next such month.
 * When there are 13, the first one without a principal solar term is the leap month.
 */
function listMonthsFromSolstice(year: number): LunarMonth[] {
  const solsticeTermIndex = (year - 1999) * MONTHS_PER_YEAR + 9;
  const termLunations = range(MONTHS_PER_YEAR + 1).map((offset) =>
    findLunation(getPrincipalTermEpochDay(solsticeTermIndex + offset)),
  );
  const lunations = range(Math.min(...termLunations), Math.max(...termLunations));
  const leapLunation =
    lunations.length > MONTHS_PER_YEAR
      ? lunations.find((lunation) => !termLunations.includes(lunation))
      : undefined;

  let month = WINTER_SOLSTICE_MONTH - 1;
  return lunations.map((lunation) => {
    const isLeapMonth = lunation === leapLunation;
    if (!isLeapMonth) month = (month % MONTHS_PER_YEAR) + 1;
    return { month, isLeapMonth, firstEpochDay: getNewMoonEpochDay(lunation) };
  });
}

function findLunation(epochDay: number): number {
  const nearest = Math.round((epochDay - LUNATION_ZERO_EPOCH_DAY) / MEAN_DAYS_PER_LUNATION);
  return getNewMoonEpochDay(nearest) <= epochDay ? nearest : nearest - 1;
}

/** Lunation 0 starts with the first new moon of 2000. */
function getNewMoonEpochDay(lunation: number): number {
  return toKoreanEpochDay(loadLunarLibrary().ShouXingUtil.shuoHigh(lunation * 2 * Math.PI));
}

/** Principal terms are 30° of solar longitude apart. Index 0 is the March equinox of 1999. */
function getPrincipalTermEpochDay(termIndex: number): number {
  return toKoreanEpochDay(loadLunarLibrary().ShouXingUtil.qiHigh((termIndex * Math.PI) / 6));
}

/** The ephemeris counts days from 2000-01-01 12:00 at UTC+8. */
function toKoreanEpochDay(ephemerisDay: number): number {
  return Math.floor(J2000_EPOCH_DAY + ephemerisDay + KOREA_OFFSET_FROM_CHINA_DAYS);
}
