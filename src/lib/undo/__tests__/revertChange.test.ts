import { range } from 'es-toolkit';

import { appendCategory, removeCategory } from '@/lib/categories/categoryEdits';
import type { AppData } from '@/lib/model/types';
import { buildGymData, getFirstItem, listRows } from '@/lib/series/__tests__/seriesFixtures';
import {
  applyDoneState,
  moveItemToDate,
  removeItem,
  type SeriesScope,
} from '@/lib/series/itemEdits';
import { appendTasks } from '@/lib/tasks/taskEdits';
import {
  buildCategory,
  buildData,
  buildDDay,
  buildEditContext,
  buildSeries,
  buildTask,
  TODAY,
} from '@test/builders';

import { revertChange } from '../revertChange';

type Edit = (data: AppData) => AppData;

const context = buildEditContext();
const addTitles =
  (...titles: string[]): Edit =>
  (data) =>
    appendTasks(data, { titles, date: TODAY, categoryId: null }, context);
const checkFirstItem =
  (date: string): Edit =>
  (data) =>
    applyDoneState(data, getFirstItem(data, date), true, context);
const moveFirstItem =
  (fromDate: string, toDate: string): Edit =>
  (data) =>
    moveItemToDate(data, getFirstItem(data, fromDate), toDate, context);
const deleteFirstItem =
  (date: string, scope: SeriesScope = 'occurrence'): Edit =>
  (data) =>
    removeItem(data, getFirstItem(data, date), scope);

/** Applies `change`, then `laterEdit`, then reverts `change`. */
function undoChange(before: AppData, change: Edit, laterEdit: Edit = (data) => data) {
  const after = change(before);
  return revertChange({ before, after, current: laterEdit(after) });
}

describe('tasks', () => {
  const data = buildData({ tasks: [buildTask({ title: 'Milk' }), buildTask({ title: 'Eggs' })] });

  it.each([
    ['delete', deleteFirstItem(TODAY)],
    ['move', moveFirstItem(TODAY, '2027-02-01')],
    ['paste', addTitles('Tea', 'Rice')],
  ])('restores the previous data after a %s', (_, change) => {
    expect(undoChange(data, change)).toEqual(data);
  });

  it('keeps a task added since a delete', () => {
    expect(listRows(undoChange(data, deleteFirstItem(TODAY), addTitles('Tea')))).toEqual([
      '01-11 Milk (plain)',
      '01-11 Eggs (plain)',
      '01-11 Tea (plain)',
    ]);
  });

  it('keeps the check made on a task since it moved', () => {
    const result = undoChange(
      data,
      moveFirstItem(TODAY, '2027-01-12'),
      checkFirstItem('2027-01-12'),
    );

    expect(listRows(result)).toEqual(['01-11 Milk (done) (plain)', '01-11 Eggs (plain)']);
  });

  it('does not restore a task deleted since it moved', () => {
    const result = undoChange(
      data,
      moveFirstItem(TODAY, '2027-01-12'),
      deleteFirstItem('2027-01-12'),
    );

    expect(listRows(result)).toEqual(['01-11 Eggs (plain)']);
  });

  it('keeps a pasted task that was edited since', () => {
    const result = undoChange(buildData(), addTitles('Tea', 'Rice'), checkFirstItem(TODAY));

    expect(listRows(result)).toEqual(['01-11 Tea (done) (plain)']);
  });

  it.each(['series', 'categories', 'ddays'] as const)('keeps the identity of %s', (key) => {
    expect(undoChange(data, deleteFirstItem(TODAY))[key]).toBe(data[key]);
  });
});

describe('series', () => {
  it.each(['occurrence', 'following', 'all'] as const)(
    'reverts a delete with scope %s',
    (scope) => {
      const data = buildGymData({ exceptions: ['2027-01-25'] }, [
        { date: '2027-01-18', done: true },
      ]);

      expect(undoChange(data, deleteFirstItem(TODAY, scope))).toEqual(data);
    },
  );

  it('keeps an exception added since', () => {
    const result = undoChange(
      buildGymData(),
      deleteFirstItem(TODAY),
      deleteFirstItem('2027-01-18'),
    );

    expect(listRows(result)).toEqual(['01-04 Gym', '01-11 Gym', '01-25 Gym']);
  });

  it('restores an occurrence as a plain task when its series was deleted since', () => {
    const data = buildGymData({}, [{ date: TODAY, done: true }]);

    const result = undoChange(data, deleteFirstItem(TODAY), deleteFirstItem('2027-01-18', 'all'));

    expect(listRows(result)).toEqual(['01-11 Gym (done) (plain)']);
  });

  it('keeps an occurrence checked since as a plain task when the undo removes its series', () => {
    const addSeries: Edit = (data) => ({ ...data, series: [buildSeries({ title: 'Gym' })] });

    const result = undoChange(buildData(), addSeries, checkFirstItem(TODAY));

    expect(listRows(result)).toEqual(['01-11 Gym (done) (plain)']);
  });

  it('never stores a series twice on one date', () => {
    const data = buildGymData({}, [{ date: TODAY, title: 'Swim' }]);
    const extendAndCheck: Edit = (ended) =>
      checkFirstItem(TODAY)({ ...ended, series: data.series });

    const result = undoChange(data, deleteFirstItem(TODAY, 'following'), extendAndCheck);

    expect(listRows(result, TODAY, TODAY)).toEqual(['01-11 Gym (done)', '01-11 Swim (plain)']);
  });
});

describe('categories', () => {
  const data = buildData({
    categories: [buildCategory({ id: 'work', name: 'Work' }), buildCategory({ id: 'home' })],
    tasks: [buildTask({ categoryId: 'work' })],
    series: [buildSeries({ categoryId: 'work', anchorDate: '2027-01-12' })],
  });
  const deleteWork: Edit = (current) => removeCategory(current, 'work', context);
  const addCategory =
    (name: string): Edit =>
    (current) =>
      appendCategory(current, 'new', { name, colour: '#1976D2' });

  it('restores a category to its tasks and series', () => {
    expect(undoChange(data, deleteWork)).toEqual(data);
  });

  it('restores a category to its index among others with the same sortOrder', () => {
    const categories = data.categories.map((category) => ({ ...category, sortOrder: 0 }));
    const result = undoChange({ ...data, categories }, deleteWork);
    expect(result.categories.map(({ id }) => id)).toEqual(['work', 'home']);
  });

  it('merges a restored category into one that took its name since', () => {
    const result = undoChange(data, deleteWork, addCategory('WORK'));

    expect(result.categories.map(({ id }) => id)).toEqual(['home', 'new']);
    expect(getFirstItem(result, TODAY).categoryId).toBe('new');
    expect(result.series[0].categoryId).toBe('new');
  });

  describe('with 202 categories from a backup', () => {
    const categories = [
      ...range(200).map(() => buildCategory({ sortOrder: 0 })),
      ...data.categories,
    ];

    it.each([
      ['task', deleteFirstItem(TODAY)],
      ['category', deleteWork],
    ])('restores the previous data after a %s is deleted', (_, change) => {
      expect(undoChange({ ...data, categories }, change)).toEqual({ ...data, categories });
    });
  });

  it('does not restore a 201st category', () => {
    const categories = [...data.categories, ...range(198).map(() => buildCategory())];

    const result = undoChange({ ...data, categories }, deleteWork, addCategory('Travel'));

    expect(result.categories).toHaveLength(200);
    expect(getFirstItem(result, TODAY).categoryId).toBeNull();
  });
});

it('restores a counter to its index and keeps one added since', () => {
  const [first, second, third] = [buildDDay(), buildDDay(), buildDDay()];

  const result = revertChange({
    before: buildData({ ddays: [first, second] }),
    after: buildData({ ddays: [second] }),
    current: buildData({ ddays: [second, third] }),
  });

  expect(result.ddays).toEqual([first, second, third]);
});
