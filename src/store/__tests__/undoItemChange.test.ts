import { createRecurrence } from '@/lib/recurrence/recurrence';
import { getFirstItem, listRows } from '@/lib/series/__tests__/seriesFixtures';
import { moveItemToDate, putItem, removeItem, type SeriesScope } from '@/lib/series/itemEdits';
import { findItemSeries } from '@/lib/series/seriesList';
import { createTaskDraft, type TaskDraft } from '@/lib/series/taskDraft';
import { listAllTasks } from '@/lib/tasks/taskIndex';
import { buildSeries, buildTask, TODAY, type DataOverrides } from '@test/builders';
import { launchRuntime } from '@test/launchRuntime';

import { updateData } from '../dataActions';
import { moveItem, setItemDone, undoLastChange } from '../taskActions';
import { saveTaskDraft } from '../taskDraftActions';

const TOMORROW = '2027-01-12';
const GYM = buildSeries({ id: 'gym', title: 'Gym', anchorDate: '2027-01-04' });

async function launchWithData(data: DataOverrides = { series: [GYM] }) {
  const { app, getState } = await launchRuntime({ data });
  const getItem = (date: string) => getFirstItem(getState().data, date);
  return {
    app,
    getState,
    getItem,
    listWeekRows: () => listRows(getState().data, TODAY, '2027-01-17'),
    saveTodayItem(changes: Partial<TaskDraft>, scope: SeriesScope) {
      const item = getItem(TODAY);
      const draft = createTaskDraft({ item, series: findItemSeries(getState().data, item) });
      saveTaskDraft(app, { item, draft: { ...draft, ...changes }, scope });
    },
  };
}

async function launchWithMovedOccurrence(data?: DataOverrides) {
  const runtime = await launchWithData(data);
  moveItem(runtime.app, runtime.getItem(TODAY), TOMORROW);
  return { ...runtime, movedTask: runtime.getItem(TOMORROW) };
}

describe('undoing the move of a computed occurrence', () => {
  it('returns it to its date with a check made since', async () => {
    const { app, movedTask, listWeekRows } = await launchWithMovedOccurrence();
    setItemDone(app, movedTask, true);

    undoLastChange(app);

    expect(listWeekRows()).toEqual(['01-11 Gym (done)']);
  });

  it('returns it to its date with a title changed since', async () => {
    const { app, movedTask, listWeekRows } = await launchWithMovedOccurrence();
    updateData(app, (data, context) => putItem(data, { ...movedTask, title: 'Swim' }, context));

    undoLastChange(app);

    expect(listWeekRows()).toEqual(['01-11 Swim']);
  });

  it('stores no task when it was checked and unchecked since', async () => {
    const { app, movedTask, getState } = await launchWithMovedOccurrence();
    setItemDone(app, movedTask, true);
    setItemDone(app, movedTask, false);

    undoLastChange(app);

    expect(listAllTasks(getState().data.tasks)).toEqual([]);
  });

  it('restores a series that had no other date', async () => {
    const series = [{ ...GYM, anchorDate: TODAY, until: TODAY }];
    const { app, movedTask, listWeekRows } = await launchWithMovedOccurrence({ series });
    setItemDone(app, movedTask, true);

    undoLastChange(app);

    expect(listWeekRows()).toEqual(['01-11 Gym (done)']);
  });

  it('leaves it on a date that it was moved to since', async () => {
    const { app, movedTask, listWeekRows } = await launchWithMovedOccurrence();
    updateData(app, (data, context) => moveItemToDate(data, movedTask, '2027-01-13', context));

    undoLastChange(app);

    expect(listWeekRows()).toEqual(['01-13 Gym (plain)']);
  });

  it('does not restore it when it was deleted since', async () => {
    const { app, movedTask, listWeekRows } = await launchWithMovedOccurrence();
    updateData(app, (data) => removeItem(data, movedTask, 'occurrence'));

    undoLastChange(app);

    expect(listWeekRows()).toEqual([]);
  });

  it('keeps the checked task when the series was deleted since', async () => {
    const { app, movedTask, getItem, listWeekRows } = await launchWithMovedOccurrence();
    setItemDone(app, movedTask, true);
    updateData(app, (data) => removeItem(data, getItem('2027-01-18'), 'all'));

    undoLastChange(app);

    expect(listWeekRows()).toEqual(['01-12 Gym (done) (plain)']);
  });
});

describe('undoing a Task Detail save keeps one item, with a check made since,', () => {
  it.each(['occurrence', 'following', 'all'] as const)(
    'after a date and title change with scope %s',
    async (scope) => {
      const { app, getItem, saveTodayItem, listWeekRows } = await launchWithData();
      saveTodayItem({ date: TOMORROW, title: 'Swim' }, scope);
      setItemDone(app, getItem(TOMORROW), true);

      undoLastChange(app);

      expect(listWeekRows()).toEqual(['01-11 Gym (done)']);
    },
  );

  it('after a title change with scope all', async () => {
    const { app, getItem, saveTodayItem, listWeekRows } = await launchWithData();
    saveTodayItem({ title: 'Swim' }, 'all');
    setItemDone(app, getItem(TODAY), true);

    undoLastChange(app);

    expect(listWeekRows()).toEqual(['01-11 Gym (done)']);
  });

  it.each([
    ['changed', createRecurrence('monthly', null)],
    ['removed', null],
  ])('after the repeat was %s', async (_, recurrence) => {
    const { app, getItem, saveTodayItem, listWeekRows } = await launchWithData();
    saveTodayItem({ recurrence }, 'following');
    setItemDone(app, getItem(TODAY), true);

    undoLastChange(app);

    expect(listWeekRows()).toEqual(['01-11 Gym (done)']);
  });

  it('after a plain task was moved and given a repeat', async () => {
    const tasks = [buildTask({ title: 'Milk' })];
    const { app, getItem, saveTodayItem, listWeekRows } = await launchWithData({ tasks });
    saveTodayItem({ date: TOMORROW, recurrence: createRecurrence('weekly', null) }, 'occurrence');
    setItemDone(app, getItem(TOMORROW), true);

    undoLastChange(app);

    expect(listWeekRows()).toEqual(['01-11 Milk (done) (plain)']);
  });
});

describe('undoing a Task Detail save of a done item that was unchecked since', () => {
  it('restores a plain task that was given a repeat', async () => {
    const tasks = [buildTask({ title: 'Milk', done: true })];
    const { app, getItem, saveTodayItem, listWeekRows } = await launchWithData({ tasks });
    saveTodayItem({ date: TOMORROW, recurrence: createRecurrence('weekly', null) }, 'occurrence');
    setItemDone(app, getItem(TOMORROW), false);

    undoLastChange(app);

    expect(listWeekRows()).toEqual(['01-11 Milk (plain)']);
  });

  it('restores the own title of an occurrence', async () => {
    const tasks = [buildTask({ title: 'Yoga', seriesId: GYM.id, done: true })];
    const { app, getItem, saveTodayItem, listWeekRows } = await launchWithData({
      series: [GYM],
      tasks,
    });
    saveTodayItem({ title: 'Swim' }, 'all');
    setItemDone(app, getItem(TODAY), false);

    undoLastChange(app);

    expect(listWeekRows()).toEqual(['01-11 Yoga']);
  });
});
