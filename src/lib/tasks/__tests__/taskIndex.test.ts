import { buildTask } from '@test/builders';

import { applyTaskChanges, createTaskIndex, listTasksOnDate } from '../taskIndex';

it('orders the tasks of a date by sortOrder', () => {
  const index = createTaskIndex([
    buildTask({ title: 'Second', sortOrder: 2 }),
    buildTask({ title: 'First', sortOrder: 1 }),
  ]);

  expect(listTasksOnDate(index, '2027-01-11').map((task) => task.title)).toEqual([
    'First',
    'Second',
  ]);
});

it('keeps the position of an edited task among tasks with the same sortOrder', () => {
  const first = buildTask({ id: 'a', sortOrder: 0 });
  const index = createTaskIndex([first, buildTask({ id: 'b', sortOrder: 0 })]);

  const nextIndex = applyTaskChanges(index, { put: [{ ...first, done: true }] });

  expect(listTasksOnDate(nextIndex, '2027-01-11').map((task) => task.id)).toEqual(['a', 'b']);
});

it('shares untouched partitions with the previous index', () => {
  const index = createTaskIndex([buildTask({ date: '2027-01-11' })]);

  const nextIndex = applyTaskChanges(index, { put: [buildTask({ date: '2027-02-01' })] });

  expect(nextIndex['2027-01']).toBe(index['2027-01']);
});

it('removes a partition with its last task', () => {
  const task = buildTask();

  expect(applyTaskChanges(createTaskIndex([task]), { remove: [task] })).toEqual({});
});
