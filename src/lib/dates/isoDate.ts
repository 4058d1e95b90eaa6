/** `YYYY-MM-DD`, with no time zone. Lexicographic order is chronological order. */
export type IsoDate = string;
/** `YYYY-MM`. */
export type IsoMonth = string;
/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Both bounds are inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

/** `month` is 1 to 12. */
interface DateParts {
  year: number;
  month: number;
  day: number;
}

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;
export const MIN_DATE: IsoDate = `${MIN_YEAR}-01-01`;
export const MAX_DATE: IsoDate = `${MAX_YEAR}-12-31`;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

const MS_PER_DAY = 86_400_000;

export function padToTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function parseIsoDate(date: IsoDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function toIsoDate({ year, month, day }: DateParts): IsoDate {
  return `${year}-${padToTwoDigits(month)}-${padToTwoDigits(day)}`;
}

/** Returns the Unix time in milliseconds of midnight UTC on `date`. */
export function toUtcMs(date: IsoDate): number {
  const { year, month, day } = parseIsoDate(date);
  return Date.UTC(year, month - 1, day);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: IsoDate): number {
  return toUtcMs(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): IsoDate {
  const utcDate = new Date(epochDay * MS_PER_DAY);
  return toIsoDate({
    year: utcDate.getUTCFullYear(),
    month: utcDate.getUTCMonth() + 1,
    day: utcDate.getUTCDate(),
  });
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `end - start` in days; negative when `end` is earlier. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return toEpochDay(end) - toEpochDay(start);
}

export function getWeekday(date: IsoDate): Weekday {
  return new Date(toUtcMs(date)).getUTCDay() as Weekday;
}

export function getStartOfWeek(date: IsoDate, weekStart: Weekday): IsoDate {
  return addDays(date, -((getWeekday(date) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function listConsecutiveDates(start: IsoDate, dayCount: number): IsoDate[] {
  const firstEpochDay = toEpochDay(start);
  return Array.from({ length: dayCount }, (_, index) => fromEpochDay(firstEpochDay + index));
}

export function listWeekDates(date: IsoDate, weekStart: Weekday): IsoDate[] {
  return listConsecutiveDates(getStartOfWeek(date, weekStart), DAYS_PER_WEEK);
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

/** Returns the number of months from January of year 0 to `month`. */
export function toMonthIndex(month: IsoMonth): number {
  return Number(month.slice(0, 4)) * MONTHS_PER_YEAR + Number(month.slice(5, 7)) - 1;
}

export function fromMonthIndex(monthIndex: number): IsoMonth {
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  return `${year}-${padToTwoDigits((monthIndex % MONTHS_PER_YEAR) + 1)}`;
}

export function countDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / MS_PER_DAY;
}

export function getMonthRange(isoMonth: IsoMonth): DateRange {
  const start = `${isoMonth}-01`;
  const { year, month } = parseIsoDate(start);
  return { start, end: `${isoMonth}-${countDaysInMonth(year, month)}` };
}

export function isSameYear(first: IsoDate, second: IsoDate): boolean {
  return parseIsoDate(first).year === parseIsoDate(second).year;
}

export function isSupportedDate(date: IsoDate): boolean {
  return date >= MIN_DATE && date <= MAX_DATE;
}

export function clampToSupportedDates(date: IsoDate): IsoDate {
  if (date < MIN_DATE) return MIN_DATE;
  return date > MAX_DATE ? MAX_DATE : date;
}
