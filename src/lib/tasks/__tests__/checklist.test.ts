import { buildData, buildSeries, buildTask, TODAY } from '@test/builders';

import { countOpenTasks, getItemKey, listChecklistItems, type ChecklistData } from '../checklist';
import { changeTasks } from '../taskEdits';

const listTitles = (data: ChecklistData) =>
  listChecklistItems(data, TODAY).map(({ title }) => title);

it('lists all-day occurrences, timed occurrences by time, then tasks by sortOrder', () => {
  const data = buildData({
    tasks: [buildTask({ title: 'Task 1', time: '23:00' }), buildTask({ title: 'Task 2' })],
    series: [
      buildSeries({ title: 'Evening', time: '18:00' }),
      buildSeries({ title: 'Morning', time: '07:00' }),
      buildSeries({ title: 'All-day' }),
    ],
  });

  expect(listTitles(data)).toEqual(['All-day', 'Morning', 'Evening', 'Task 1', 'Task 2']);
});

it('puts a stored occurrence in the position of the computed one', () => {
  const data = buildData({
    tasks: [buildTask({ title: 'Stored', seriesId: 'first' })],
    series: [buildSeries({ id: 'first', title: 'Computed' }), buildSeries({ title: 'Other' })],
  });

  expect(listTitles(data)).toEqual(['Stored', 'Other']);
});

it.each([
  ['computed', []],
  ['stored', [buildTask({ seriesId: 'gym' })]],
])('derives the key of a %s occurrence from its series and date', (_, tasks) => {
  const data = buildData({ tasks, series: [buildSeries({ id: 'gym' })] });

  expect(listChecklistItems(data, TODAY).map(getItemKey)).toEqual(['gym@2027-01-11']);
});

it('returns the same array after an edit on another date', () => {
  const data = buildData({ tasks: [buildTask()], series: [buildSeries()] });

  const nextData = changeTasks(data, { put: [buildTask({ date: '2027-01-12' })] });

  expect(listChecklistItems(nextData, TODAY)).toBe(listChecklistItems(data, TODAY));
});

it('keeps the identity of an occurrence when another series is added', () => {
  const data = buildData({ series: [buildSeries()] });

  const nextData = { ...data, series: [...data.series, buildSeries()] };

  expect(listChecklistItems(nextData, TODAY)[0]).toBe(listChecklistItems(data, TODAY)[0]);
});

it('counts open tasks and open occurrences', () => {
  const data = buildData({
    tasks: [buildTask(), buildTask({ done: true })],
    series: [buildSeries()],
  });

  expect(countOpenTasks(listChecklistItems(data, TODAY))).toBe(2);
});
