import { buildTask, TODAY } from '@test/builders';

import { countOverdueTasks, listOverdueTasks } from '../overdueTasks';
import { createTaskIndex } from '../taskIndex';

const index = createTaskIndex([
  buildTask({ title: 'Yesterday', date: '2027-01-10' }),
  buildTask({ title: 'Last week', date: '2027-01-04' }),
  buildTask({ title: 'Last year', date: '2026-03-01' }),
  buildTask({ title: 'Done', date: '2027-01-10', done: true }),
  buildTask({ title: 'Occurrence', date: '2027-01-10', seriesId: 'gym' }),
  buildTask({ title: 'Today', date: TODAY }),
]);

it('lists the open plain tasks before today, oldest first', () => {
  const titles = listOverdueTasks(index, TODAY).map((task) => task.title);

  expect(titles).toEqual(['Last year', 'Last week', 'Yesterday']);
});

it.each([
  [3, '2027-01-11'],
  [4, '2027-01-12'],
])('counts %i overdue tasks on %s', (expectedCount, today) => {
  expect(countOverdueTasks(index, today)).toBe(expectedCount);
});
