import { memoize, range } from 'es-toolkit';
import fc from 'fast-check';
import KoreanLunarCalendar from 'korean-lunar-calendar';
import { Solar } from 'lunar-typescript';

import type { CalendarSystem, RepeatRule, Series } from '@/lib/model/types';
import { buildSeries } from '@test/builders';
import { setProcessTimeZone } from '@test/timeZone';

import {
  findLastOccurrenceDate,
  findNextOccurrenceDate,
  listOccurrenceDates,
} from '../occurrenceDates';

// The reference tests each day against the rule, and shares no code with the implementation.

const MS_PER_DAY = 86_400_000;
const MAX_RANGE_DAYS = 800;

const toDayNumber = (date: string) => Date.parse(date) / MS_PER_DAY;
const toUtcDate = (dayNumber: number) => new Date(dayNumber * MS_PER_DAY);
const formatDay = (dayNumber: number) => toUtcDate(dayNumber).toISOString().slice(0, 10);

function getGregorianFields(dayNumber: number) {
  const [year, month, day] = formatDay(dayNumber).split('-').map(Number);
  return { year, month, day, isLeap: false };
}

const koreanCalendar = new KoreanLunarCalendar();

const FIELD_READERS = {
  gregorian: getGregorianFields,
  korean: memoize((dayNumber: number) => {
    const solar = getGregorianFields(dayNumber);
    koreanCalendar.setSolarDate(solar.year, solar.month, solar.day);
    const { year, month, day, intercalation } = koreanCalendar.getLunarCalendar();
    return { year, month, day, isLeap: intercalation === true };
  }),
  chinese: memoize((dayNumber: number) => {
    const solar = getGregorianFields(dayNumber);
    const lunar = Solar.fromYmd(solar.year, solar.month, solar.day).getLunar();
    const month = lunar.getMonth();
    return {
      year: lunar.getYear(),
      month: Math.abs(month),
      day: lunar.getDay(),
      isLeap: month < 0,
    };
  }),
};

function matchesRule(series: Series, dayNumber: number): boolean {
  const anchorDayNumber = toDayNumber(series.anchorDate);
  const isOnInterval = (unitCount: number) => unitCount % series.intervalCount === 0;
  if (dayNumber <= anchorDayNumber) return dayNumber === anchorDayNumber;
  if (series.rule === 'daily') return isOnInterval(dayNumber - anchorDayNumber);

  if (series.rule === 'weekly') {
    // Day 4 is a Monday.
    const getWeekNumber = (day: number) => Math.floor((day - 4) / 7);
    const weekdays: readonly number[] =
      series.weekdays.length > 0 ? series.weekdays : [toUtcDate(anchorDayNumber).getUTCDay()];
    return (
      weekdays.includes(toUtcDate(dayNumber).getUTCDay()) &&
      isOnInterval(getWeekNumber(dayNumber) - getWeekNumber(anchorDayNumber))
    );
  }

  const getFields = FIELD_READERS[series.calendarSystem];
  const anchor = getFields(anchorDayNumber);
  const { year, month, day, isLeap } = getFields(dayNumber);
  const isLastDayOfMonth = getFields(dayNumber + 1).day === 1;
  if (day !== anchor.day && !(day < anchor.day && isLastDayOfMonth)) return false;
  if (series.rule === 'monthly')
    return isOnInterval((year - anchor.year) * 12 + month - anchor.month);

  const isBeforeLeapMonth = getFields(dayNumber - day + 31).isLeap;
  const matchesLeapFlag = anchor.isLeap ? !isBeforeLeapMonth : !isLeap;
  return month === anchor.month && matchesLeapFlag && isOnInterval(year - anchor.year);
}

function listReferenceDates(series: Series, start: string, end: string): string[] {
  return range(toDayNumber(start), toDayNumber(end) + 1)
    .filter((dayNumber) => matchesRule(series, dayNumber))
    .map(formatDay)
    .filter((date) => !series.exceptions.includes(date) && date <= (series.until ?? date));
}

function createCaseArbitrary(rule: RepeatRule, calendarSystem: CalendarSystem, maxDate: string) {
  const minDay = toDayNumber('1900-01-01');
  const dayOffset = fc.noBias(fc.nat(MAX_RANGE_DAYS));
  return fc
    .record({
      startDay: fc.noBias(fc.integer({ min: minDay, max: toDayNumber(maxDate) - MAX_RANGE_DAYS })),
      endOffset: dayOffset,
      anchorAge: fc.oneof(fc.integer({ min: -60, max: 400 }), fc.nat(40_000)),
      intervalCount: fc.constantFrom(1, 1, 1, 2, 3, 7),
      weekdays: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6] as const),
      untilOffset: fc.option(dayOffset, { freq: 2 }),
      exceptionIndexes: fc.array(fc.nat(8), { maxLength: 3 }),
    })
    .map(({ startDay, endOffset, anchorAge, untilOffset, exceptionIndexes, ...fields }) => {
      const [start, end] = [formatDay(startDay), formatDay(startDay + endOffset)];
      const anchorDate = formatDay(Math.max(minDay, startDay - anchorAge));
      const until = untilOffset === null ? null : formatDay(startDay + untilOffset);
      const series = buildSeries({ ...fields, rule, calendarSystem, anchorDate, until });
      const exceptions = listReferenceDates(series, start, end).filter((_, index) =>
        exceptionIndexes.includes(index),
      );
      return { series: { ...series, exceptions }, start, end };
    });
}

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])('in %s', (timeZone) => {
  it.each([
    ['daily', 'gregorian', '2100-12-31', 100],
    ['weekly', 'gregorian', '2100-12-31', 100],
    ['monthly', 'gregorian', '2100-12-31', 100],
    ['yearly', 'gregorian', '2100-12-31', 100],
    ['yearly', 'korean', '2050-11-30', 30],
    ['yearly', 'chinese', '2100-12-31', 30],
  ] as const)('a %s %s rule equals the day-by-day reference', (rule, system, maxDate, numRuns) => {
    setProcessTimeZone(timeZone);

    fc.assert(
      fc.property(createCaseArbitrary(rule, system, maxDate), ({ series, start, end }) => {
        const expected = listReferenceDates(series, start, end);

        expect(listOccurrenceDates(series, { start, end })).toEqual(expected);
        if (expected.length === 0) return;
        expect(findNextOccurrenceDate(series, start)).toBe(expected.at(0));
        expect(findLastOccurrenceDate(series, end)).toBe(expected.at(-1));
      }),
      { seed: 20270111, numRuns },
    );
  });
});
