import { createRecurrence } from '@/lib/recurrence/recurrence';
import { findItemSeries } from '@/lib/series/seriesList';
import { createTaskDraft, type TaskDraft } from '@/lib/series/taskDraft';
import { listChecklistItems } from '@/lib/tasks/checklist';
import { buildSeries, buildTask, TODAY, type DataOverrides } from '@test/builders';
import { launchRuntime } from '@test/launchRuntime';

import {
  addTasks,
  deleteItem,
  moveItem,
  moveOverdueTasks,
  reorderTasks,
  setItemDone,
  undoLastChange,
} from '../taskActions';
import { saveTaskDraft } from '../taskDraftActions';

const YESTERDAY = '2027-01-10';
const TOMORROW = '2027-01-12';
const PAST_NOTICE = 'The reminder time has passed, so you won’t be reminded.';

async function launchWithData(data: DataOverrides = {}) {
  const { app, getState } = await launchRuntime({ data });
  const listItems = (date: string) => listChecklistItems(getState().data, date);
  return {
    app,
    listItems,
    listTitles: (date: string) => listItems(date).map((item) => item.title),
    getToast: () => getState().toast,
    saveFirstItem(date: string, changes: Partial<TaskDraft>) {
      const [item] = listItems(date);
      const draft = createTaskDraft({ item, series: findItemSeries(getState().data, item) });
      saveTaskDraft(app, { item, draft: { ...draft, ...changes }, scope: 'occurrence' });
    },
  };
}

describe('addTasks', () => {
  it('adds tasks last, in order, with duplicates', async () => {
    const { app, listTitles } = await launchWithData({ tasks: [buildTask({ title: 'Tea' })] });

    addTasks(app, { titles: ['Milk', 'Eggs', 'Milk'], date: TODAY, categoryId: null });

    expect(listTitles(TODAY)).toEqual(['Tea', 'Milk', 'Eggs', 'Milk']);
  });

  it('shows no toast for one task', async () => {
    const { app, getToast } = await launchWithData();

    addTasks(app, { titles: ['Milk'], date: TODAY, categoryId: null });

    expect(getToast()).toBeNull();
  });

  it('offers an undo of several tasks that keeps a task added since', async () => {
    const { app, listTitles } = await launchWithData();
    addTasks(app, { titles: ['Milk', 'Eggs'], date: TODAY, categoryId: null });
    addTasks(app, { titles: ['Bread'], date: TODAY, categoryId: null });

    undoLastChange(app);

    expect(listTitles(TODAY)).toEqual(['Bread']);
  });
});

describe('setItemDone', () => {
  it('stores one occurrence when it is called twice with the computed item', async () => {
    const { app, listItems } = await launchWithData({ series: [buildSeries()] });
    const [occurrence] = listItems(TODAY);

    setItemDone(app, occurrence, true);
    setItemDone(app, occurrence, true);

    expect(listItems(TODAY)).toMatchObject([{ done: true }]);
  });

  it('does not restore a deleted task', async () => {
    const task = buildTask();
    const { app, listItems } = await launchWithData({ tasks: [task] });
    deleteItem(app, task);

    setItemDone(app, task, true);

    expect(listItems(TODAY)).toEqual([]);
  });
});

describe('moveItem', () => {
  it.each([
    [TODAY, 'Moved “Water the plants” to today'],
    [TOMORROW, 'Moved “Water the plants” to tomorrow'],
    ['2027-01-20', 'Moved “Water the plants” to Wed, Jan 20'],
  ])('names the destination %s', async (date, expected) => {
    const task = buildTask({ title: 'Water the plants', date: YESTERDAY });
    const { app, getToast } = await launchWithData({ tasks: [task] });

    moveItem(app, task, date);

    expect(getToast()?.message).toBe(expected);
  });

  it('shows a notice when the reminder is in the past on the new date', async () => {
    const task = buildTask({ date: TOMORROW, time: '08:00', reminderOffsetMin: 0 });
    const { app, getToast } = await launchWithData({ tasks: [task] });

    moveItem(app, task, TODAY);

    expect(getToast()?.detail).toBe(PAST_NOTICE);
  });
});

describe('moveOverdueTasks', () => {
  const tasks = ['06:00', '07:00', '18:00'].map((time) =>
    buildTask({ date: YESTERDAY, time, reminderOffsetMin: 10 }),
  );

  it('keeps the order, times and reminder offsets', async () => {
    const { app, listItems } = await launchWithData({ tasks });

    moveOverdueTasks(app, TODAY);

    expect(listItems(TODAY)).toMatchObject([
      { time: '06:00', reminderOffsetMin: 10 },
      { time: '07:00', reminderOffsetMin: 10 },
      { time: '18:00', reminderOffsetMin: 10 },
    ]);
  });

  it('shows one notice for all reminders in the past', async () => {
    const { app, getToast } = await launchWithData({ tasks });

    moveOverdueTasks(app, TODAY);

    expect(getToast()).toMatchObject({
      message: 'Moved 3 tasks to today',
      detail: '2 reminders are in the past and won’t go off.',
    });
  });

  it('leaves an occurrence with a note on yesterday', async () => {
    const series = [buildSeries({ anchorDate: YESTERDAY })];
    const { app, listItems, saveFirstItem } = await launchWithData({ series });
    saveFirstItem(YESTERDAY, { note: 'Legs' });

    moveOverdueTasks(app, TODAY);

    expect(listItems(YESTERDAY)).toMatchObject([{ note: 'Legs' }]);
  });
});

describe('reorderTasks', () => {
  it('puts a task that the order omits last', async () => {
    const tasks = ['a', 'b', 'c'].map((id) => buildTask({ id, title: id }));
    const { app, listTitles } = await launchWithData({ tasks });

    reorderTasks(app, TODAY, ['c', 'deleted', 'b']);

    expect(listTitles(TODAY)).toEqual(['c', 'b', 'a']);
  });
});

describe('deleteItem', () => {
  it('shortens a long title in the toast', async () => {
    const task = buildTask({ title: 'a'.repeat(200) });
    const { app, getToast } = await launchWithData({ tasks: [task] });

    deleteItem(app, task);

    expect(getToast()?.message).toBe(`Deleted “${'a'.repeat(32)}…”`);
  });
});

describe('saveTaskDraft', () => {
  it('shows a notice when the save puts the reminder in the past', async () => {
    const { saveFirstItem, getToast } = await launchWithData({ tasks: [buildTask()] });

    saveFirstItem(TODAY, { reminderOffsetMin: 1440 });

    expect(getToast()?.detail).toBe(PAST_NOTICE);
  });

  it('shows no notice for a past reminder that the save leaves alone', async () => {
    const tasks = [buildTask({ reminderOffsetMin: 1440 })];
    const { saveFirstItem, getToast } = await launchWithData({ tasks });

    saveFirstItem(TODAY, { note: 'Room 4' });

    expect(getToast()).toBeNull();
  });

  it('names the next date of a birthday in the past, in place of the past notice', async () => {
    const { saveFirstItem, getToast } = await launchWithData({ tasks: [buildTask()] });

    saveFirstItem(TODAY, {
      date: '1961-03-14',
      recurrence: createRecurrence('yearly'),
      reminderOffsetMin: 0,
    });

    expect(getToast()?.detail).toBe('It next comes up on Sun, Mar 14.');
  });
});
