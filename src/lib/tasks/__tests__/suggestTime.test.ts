import { suggestTime } from '../suggestTime';

it.each([
  ['2027-01-11', '14:20', '15:00'],
  ['2027-01-11', '23:20', '23:59'],
  ['2027-01-12', '14:20', '09:00'],
])('for a task on %s, at %s on 2027-01-11, returns %s', (date, currentTime, expected) => {
  expect(suggestTime(date, new Date(`2027-01-11T${currentTime}`))).toBe(expected);
});
