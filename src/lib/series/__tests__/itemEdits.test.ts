import type { AppData } from '@/lib/model/types';
import { listAllTasks } from '@/lib/tasks/taskIndex';
import { buildEditContext } from '@test/builders';

import { applyDoneState, moveItemToDate, removeItem, type SeriesScope } from '../itemEdits';
import { buildGymData, getFirstItem, listRows } from './seriesFixtures';

const context = buildEditContext();
const setDone = (data: AppData, date: string, done: boolean) =>
  applyDoneState(data, getFirstItem(data, date), done, context);
const moveOccurrence = (data: AppData, fromDate: string, toDate: string) =>
  moveItemToDate(data, getFirstItem(data, fromDate), toDate, context);
const removeOccurrence = (data: AppData, date: string, scope: SeriesScope) =>
  removeItem(data, getFirstItem(data, date), scope);

describe('checking', () => {
  it('stores the occurrence as done', () => {
    const data = setDone(buildGymData(), '2027-01-11', true);

    expect(listAllTasks(data.tasks)).toMatchObject([
      { seriesId: 'gym', date: '2027-01-11', done: true, doneAt: '2027-01-11T08:00:00.000Z' },
    ]);
  });

  it('leaves the other occurrences open', () => {
    const data = setDone(buildGymData(), '2027-01-11', true);

    expect(listRows(data)).toEqual(['01-04 Gym', '01-11 Gym (done)', '01-18 Gym', '01-25 Gym']);
  });
});

describe('unchecking', () => {
  it('drops a stored occurrence that equals its series', () => {
    const data = buildGymData({}, [{ date: '2027-01-11', done: true }]);

    expect(setDone(data, '2027-01-11', false).tasks).toEqual({});
  });

  it('keeps an edited occurrence', () => {
    const data = buildGymData({}, [{ date: '2027-01-11', done: true, note: 'Legs' }]);

    expect(listAllTasks(setDone(data, '2027-01-11', false).tasks)).toMatchObject([
      { note: 'Legs', done: false, doneAt: null },
    ]);
  });

  it('keeps a restored occurrence on a date that its series does not produce', () => {
    const data = buildGymData({}, [{ date: '2027-01-12', done: true }]);

    expect(listRows(setDone(data, '2027-01-12', false))).toContain('01-12 Gym');
  });
});

describe('moving', () => {
  it('turns the occurrence into a plain task on the new date', () => {
    const data = moveOccurrence(buildGymData(), '2027-01-18', '2027-01-19');

    expect(listRows(data)).toEqual(['01-04 Gym', '01-11 Gym', '01-19 Gym (plain)', '01-25 Gym']);
  });

  it('keeps the done state', () => {
    const data = buildGymData({}, [{ date: '2027-01-18', done: true }]);

    const nextData = moveOccurrence(data, '2027-01-18', '2027-01-19');

    expect(listRows(nextData, '2027-01-18', '2027-01-19')).toEqual(['01-19 Gym (done) (plain)']);
  });
});

describe('deleting', () => {
  const data = buildGymData({}, [
    { date: '2027-01-04', done: true },
    { date: '2027-01-11', done: true },
    { date: '2027-01-25', done: true },
  ]);

  it('removes one stored occurrence without the computed one returning', () => {
    expect(listRows(removeOccurrence(data, '2027-01-11', 'occurrence'))).toEqual([
      '01-04 Gym (done)',
      '01-18 Gym',
      '01-25 Gym (done)',
    ]);
  });

  it('removes this and the following occurrences, and keeps the history', () => {
    expect(listRows(removeOccurrence(data, '2027-01-11', 'following'))).toEqual([
      '01-04 Gym (done)',
    ]);
  });

  it('removes the series and its stored occurrences', () => {
    const { series, tasks } = removeOccurrence(data, '2027-01-18', 'all');

    expect({ series, tasks }).toEqual({ series: [], tasks: {} });
  });

  it('removes a series that has no occurrence left', () => {
    expect(removeOccurrence(data, '2027-01-04', 'following').series).toEqual([]);
  });
});
