import { setProcessTimeZone } from '@test/timeZone';

import { getReminderInstant } from '../reminderTime';

describe('getReminderInstant', () => {
  it.each([
    [0, '2027-01-15T10:00'],
    [5, '2027-01-15T09:55'],
    [10, '2027-01-15T09:50'],
    [30, '2027-01-15T09:30'],
    [60, '2027-01-15T09:00'],
    [1440, '2027-01-14T10:00'],
    [2880, '2027-01-13T10:00'],
  ] as const)('subtracts %i minutes from 2027-01-15 at 10:00', (offsetMin, expected) => {
    expect(getReminderInstant('2027-01-15', '10:00', offsetMin)).toEqual(new Date(expected));
  });

  it('counts back from 09:00 for an all-day task', () => {
    expect(getReminderInstant('2027-01-15', null, 30)).toEqual(new Date('2027-01-15T08:30'));
  });

  it('crosses into the previous year', () => {
    expect(getReminderInstant('2027-01-01', '00:10', 30)).toEqual(new Date('2026-12-31T23:40'));
  });

  describe('in New York', () => {
    beforeEach(() => setProcessTimeZone('America/New_York'));

    it('keeps the wall-clock time of a day offset across a daylight-saving change', () => {
      expect(getReminderInstant('2027-03-14', '10:00', 1440)).toEqual(
        new Date('2027-03-13T10:00-05:00'),
      );
    });

    it('moves a skipped 02:30 to 03:30', () => {
      expect(getReminderInstant('2027-03-14', '02:30', 0)).toEqual(
        new Date('2027-03-14T03:30-04:00'),
      );
    });

    it('uses the first instant of a repeated 01:30', () => {
      expect(getReminderInstant('2027-11-07', '01:30', 0)).toEqual(
        new Date('2027-11-07T01:30-04:00'),
      );
    });
  });
});
