import { buildCategory, buildTask } from '@test/builders';

import { summarizeDay } from '../daySummary';

const categoriesById = new Map(
  ['a', 'b', 'c', 'd'].map((id) => [id, buildCategory({ id, colour: `#${id.repeat(6)}` })]),
);

it('shows one dot per category, up to three', () => {
  const items = ['a', 'a', 'b', 'c', 'd'].map((categoryId) => buildTask({ categoryId }));

  expect(summarizeDay(items, categoriesById, 0).dotColors).toEqual([
    '#aaaaaa',
    '#bbbbbb',
    '#cccccc',
  ]);
});

it('omits done items while any item is open', () => {
  const items = [
    buildTask({ categoryId: 'a', done: true }),
    buildTask({ title: 'Open', categoryId: 'b' }),
  ];

  expect(summarizeDay(items, categoriesById, 3)).toEqual({
    openCount: 1,
    dotColors: ['#bbbbbb'],
    openTitles: [{ title: 'Open', color: '#bbbbbb' }],
  });
});

it('keeps the dots of a day on which everything is done', () => {
  const items = [buildTask({ categoryId: 'a', done: true })];

  expect(summarizeDay(items, categoriesById, 3)).toEqual({
    openCount: 0,
    dotColors: ['#aaaaaa'],
    openTitles: [],
  });
});
