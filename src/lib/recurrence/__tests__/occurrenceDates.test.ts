import type { Series } from '@/lib/model/types';
import { buildSeries } from '@test/builders';

import {
  findLastOccurrenceDate,
  findNextOccurrenceDate,
  listOccurrenceDates,
} from '../occurrenceDates';

function listDates(overrides: Partial<Series>, start: string, end: string) {
  return listOccurrenceDates(buildSeries(overrides), { start, end });
}

describe('listOccurrenceDates', () => {
  it('returns 02-28 and 03-30 for a monthly series anchored on 01-30', () => {
    const dates = listDates(
      { rule: 'monthly', anchorDate: '2027-01-30' },
      '2027-02-01',
      '2027-03-31',
    );

    expect(dates).toEqual(['2027-02-28', '2027-03-30']);
  });

  it('returns 03-28 for a monthly series anchored on 02-28', () => {
    const dates = listDates(
      { rule: 'monthly', anchorDate: '2027-02-28' },
      '2027-03-01',
      '2027-03-31',
    );

    expect(dates).toEqual(['2027-03-28']);
  });

  it('returns one date a year for a yearly series anchored on 2024-02-29', () => {
    const dates = listDates(
      { rule: 'yearly', anchorDate: '2024-02-29' },
      '2027-01-01',
      '2028-12-31',
    );

    expect(dates).toEqual(['2027-02-28', '2028-02-29']);
  });

  it('treats 2100 as a common year', () => {
    const dates = listDates(
      { rule: 'yearly', anchorDate: '2024-02-29' },
      '2100-01-01',
      '2100-12-31',
    );

    expect(dates).toEqual(['2100-02-28']);
  });

  it('returns nothing before the anchor', () => {
    expect(listDates({ rule: 'daily' }, '2027-01-01', '2027-01-10')).toEqual([]);
  });

  it('includes the until date', () => {
    const dates = listDates({ until: '2027-01-18' }, '2027-01-01', '2027-01-31');

    expect(dates).toEqual(['2027-01-11', '2027-01-18']);
  });

  it('omits exceptions', () => {
    const dates = listDates({ exceptions: ['2027-01-18'] }, '2027-01-01', '2027-01-31');

    expect(dates).toEqual(['2027-01-11', '2027-01-25']);
  });

  it('keeps Saturday and Sunday in the same week of a two-week rule', () => {
    const overrides = { anchorDate: '2027-01-09', intervalCount: 2, weekdays: [0, 6] } as const;

    expect(listDates(overrides, '2027-01-01', '2027-01-31')).toEqual([
      '2027-01-09',
      '2027-01-10',
      '2027-01-23',
      '2027-01-24',
    ]);
  });

  it('starts on the anchor when its weekday is not chosen', () => {
    const dates = listDates({ weekdays: [3] }, '2027-01-01', '2027-01-21');

    expect(dates).toEqual(['2027-01-11', '2027-01-13', '2027-01-20']);
  });

  it.each([
    ['korean', ['2027-02-07', '2028-01-27']],
    ['chinese', ['2027-02-06', '2028-01-26']],
  ] as const)('returns the %s new year for a series on lunar 1/1', (calendarSystem, expected) => {
    const overrides = { rule: 'yearly', calendarSystem, anchorDate: '2026-02-17' } as const;

    expect(listDates(overrides, '2027-01-01', '2028-12-31')).toEqual(expected);
  });

  it.each(['daily', 'weekly', 'monthly', 'yearly'] as const)(
    'does as much date arithmetic for a %s series from 1904 as for one from 2021',
    (rule) => {
      function countDateCalls(anchorDate: string) {
        const spy = jest.spyOn(Date, 'UTC');
        listDates({ rule, anchorDate }, '2027-01-01', '2027-01-31');
        const callCount = spy.mock.calls.length;
        spy.mockRestore();
        return callCount;
      }

      expect(countDateCalls('1904-01-11')).toBe(countDateCalls('2021-01-11'));
    },
  );
});

describe('findNextOccurrenceDate', () => {
  it('includes the given date', () => {
    expect(findNextOccurrenceDate(buildSeries(), '2027-01-18')).toBe('2027-01-18');
  });

  it('skips consecutive exceptions', () => {
    const series = buildSeries({ exceptions: ['2027-01-18', '2027-01-25'] });

    expect(findNextOccurrenceDate(series, '2027-01-12')).toBe('2027-02-01');
  });

  it('returns null after the until date', () => {
    expect(findNextOccurrenceDate(buildSeries({ until: '2027-01-24' }), '2027-01-19')).toBeNull();
  });

  it('returns null after the last supported year', () => {
    expect(findNextOccurrenceDate(buildSeries({ rule: 'yearly' }), '2100-01-12')).toBeNull();
  });
});

describe('findLastOccurrenceDate', () => {
  it('returns the last date of an ended series that is not an exception', () => {
    const series = buildSeries({ until: '2027-01-31', exceptions: ['2027-01-25'] });

    expect(findLastOccurrenceDate(series, '2030-01-01')).toBe('2027-01-18');
  });

  it('returns null before the anchor', () => {
    expect(findLastOccurrenceDate(buildSeries(), '2027-01-10')).toBeNull();
  });
});
