import { getPageDate, getPageIndex } from '../pagination';

it('pages from December to January of the next year', () => {
  expect(getPageDate('month', getPageIndex('month', '2027-12-31', 0) + 1, 0)).toBe('2028-01-01');
});

it.each([
  [0, '2027-01-17'],
  [1, '2027-01-11'],
])(
  'pages from Sunday 2027-01-10 with weekStart %d to the week of %s',
  (weekStart, expectedDate) => {
    const pageIndex = getPageIndex('week', '2027-01-10', weekStart);

    expect(getPageDate('week', pageIndex + 1, weekStart)).toBe(expectedDate);
  },
);
