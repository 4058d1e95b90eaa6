import { range } from 'es-toolkit';

import { fromLunarDate, toLunarDate } from '../lunarDate';
import {
  computeKoreanLunarMonths,
  LAST_TABULATED_KOREAN_YEAR,
  listKoreanLunarMonths,
} from '../lunarMonths';

describe.each(['korean', 'chinese'] as const)('the %s calendar', (system) => {
  it('reports a date in a leap month', () => {
    const expected = { year: 2025, month: 6, isLeapMonth: true, day: 1 };

    expect(toLunarDate('2025-07-25', system)).toEqual(expected);
  });

  it('uses the regular month in a year without the leap month', () => {
    const lunarDate = { year: 2026, month: 6, isLeapMonth: true, day: 1 };

    expect(fromLunarDate(lunarDate, system)).toBe('2026-07-14');
  });

  it('uses the 29th in a month without a 30th', () => {
    const lunarDate = { year: 2025, month: 12, isLeapMonth: false, day: 30 };

    expect(fromLunarDate(lunarDate, system)).toBe('2026-02-16');
  });

  it.each(['1900-01-01', '2050-01-22', '2050-12-31', '2051-01-01', '2100-12-31'])(
    'converts %s in both directions',
    (date) => {
      expect(fromLunarDate(toLunarDate(date, system), system)).toBe(date);
    },
  );
});

it('computes the Korean months of the official table for every year from 1912', () => {
  const years = range(1912, LAST_TABULATED_KOREAN_YEAR + 1);

  expect(years.map(computeKoreanLunarMonths)).toEqual(years.map(listKoreanLunarMonths));
});

it('computes the last date of the official Korean table', () => {
  const expected = { year: 2050, month: 11, isLeapMonth: false, day: 18 };

  expect(toLunarDate('2050-12-31', 'korean')).toEqual(expected);
});

it.each([
  ['korean', '2061-01-22'],
  ['chinese', '2061-01-21'],
] as const)('puts the %s new year of 2061 on %s', (system, expected) => {
  expect(fromLunarDate({ year: 2061, month: 1, isLeapMonth: false, day: 1 }, system)).toBe(
    expected,
  );
});
