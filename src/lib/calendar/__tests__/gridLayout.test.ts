import { getWeekRow, listMonthRows } from '../gridLayout';

it('lays out January 2027 in six rows from Sunday', () => {
  const rows = listMonthRows('2027-01', 0);

  expect(rows).toHaveLength(6);
  expect(rows[5]).toEqual(['2027-01-31', null, null, null, null, null, null]);
});

it('lays out January 2027 in five rows from Monday', () => {
  const rows = listMonthRows('2027-01', 1);

  expect(rows).toHaveLength(5);
  expect(rows[4][6]).toBe('2027-01-31');
});

it('includes the days of the adjacent month in a week row', () => {
  expect(getWeekRow('2027-01-31', 0).slice(0, 2)).toEqual(['2027-01-31', '2027-02-01']);
});

it('leaves a day before 1900 blank', () => {
  expect(getWeekRow('1900-01-01', 0).slice(0, 2)).toEqual([null, '1900-01-01']);
});
