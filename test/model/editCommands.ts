import fc from 'fast-check';

import { addDays, listConsecutiveDates } from '@/lib/dates/isoDate';
import { REMINDER_OFFSETS_MIN, REPEAT_RULES, type Task } from '@/lib/model/types';
import { normalizeRecurrence } from '@/lib/recurrence/recurrence';
import { SERIES_SCOPES } from '@/lib/series/itemEdits';
import { findItemSeries } from '@/lib/series/seriesList';
import {
  createTaskDraft,
  listEditScopes,
  validateDraft,
  type TaskDraft,
} from '@/lib/series/taskDraft';
import { getItemKey, listChecklistItems } from '@/lib/tasks/checklist';
import { pickContent } from '@/lib/tasks/taskContent';
import type { AppContext } from '@/store/appContext';
import { addCategory, deleteCategory } from '@/store/categoryActions';
import { updateSettings } from '@/store/dataActions';
import {
  addTasks,
  deleteItem,
  moveItem,
  moveOverdueTasks,
  reorderTasks,
  setItemDone,
  undoLastChange,
} from '@/store/taskActions';
import { saveTaskDraft } from '@/store/taskDraftActions';

import { defineCommand, selectElement } from './command';

// Each command calls the action that a screen would call, and checks its visible result.

const MIN_DAY_OFFSET = -7;
const MAX_DAY_OFFSET = 7;

const index = fc.nat(99);
const dayOffset = fc.integer({ min: MIN_DAY_OFFSET, max: MAX_DAY_OFFSET });
const title = fc.constantFrom('Milk', 'Eggs', 'Bread', '우유 🥛');

const getData = ({ store }: AppContext) => store.getState().data;
const getDate = ({ store }: AppContext, offset: number) => addDays(store.getState().today, offset);
const listItems = (app: AppContext, date: string) => listChecklistItems(getData(app), date);
const listKeys = (app: AppContext, date: string) => listItems(app, date).map(getItemKey);

function selectItem(app: AppContext, itemIndex: number): Task | undefined {
  const dayCount = MAX_DAY_OFFSET - MIN_DAY_OFFSET + 1;
  const dates = listConsecutiveDates(getDate(app, MIN_DAY_OFFSET), dayCount);
  const items = dates.flatMap((date) => listItems(app, date));
  return selectElement(items, itemIndex);
}

const add = defineCommand(
  'add',
  { titles: fc.array(title, { minLength: 1, maxLength: 4 }), dayOffset, categoryIndex: index },
  (app: AppContext, { titles, dayOffset, categoryIndex }) => {
    const date = getDate(app, dayOffset);
    const categoryId = selectElement(getData(app).categories, categoryIndex)?.id ?? null;
    const expectedItems = [...listItems(app, date), ...titles.map((title) => ({ title }))];
    addTasks(app, { titles, date, categoryId });
    expect(listItems(app, date)).toMatchObject(expectedItems);
  },
);

const toggle = defineCommand('toggle', { index }, (app: AppContext, { index }) => {
  const item = selectItem(app, index);
  if (!item) return;
  const expectedKeys = listKeys(app, item.date);
  setItemDone(app, item, !item.done);
  expect(listKeys(app, item.date)).toEqual(expectedKeys);
  expect(listItems(app, item.date)[expectedKeys.indexOf(getItemKey(item))].done).toBe(!item.done);
});

const move = defineCommand('move', { index, dayOffset }, (app: AppContext, values) => {
  const item = selectItem(app, values.index);
  const date = getDate(app, values.dayOffset);
  if (!item || item.date === date) return;
  const expectedItems = [...listItems(app, date), { ...pickContent(item), done: item.done }];
  moveItem(app, item, date);
  expect(listKeys(app, item.date)).not.toContain(getItemKey(item));
  expect(listItems(app, date)).toMatchObject(expectedItems);
});

const remove = defineCommand(
  'remove',
  { index, scope: fc.constantFrom(...SERIES_SCOPES) },
  (app: AppContext, { index, scope }) => {
    const item = selectItem(app, index);
    if (!item) return;
    const expectedItems = listItems(app, item.date).filter((other) => other !== item);
    deleteItem(app, item, scope);
    expect(listItems(app, item.date)).toEqual(expectedItems);
  },
);

const contentChanges = fc.record(
  {
    title,
    time: fc.constantFrom(null, '00:05', '08:30', '23:59'),
    reminderOffsetMin: fc.constantFrom(null, ...REMINDER_OFFSETS_MIN),
  },
  { requiredKeys: [] },
);

const ruleChanges = fc.record({
  rule: fc.constantFrom(...REPEAT_RULES),
  intervalCount: fc.constantFrom(1, 2),
  weekdays: fc.subarray([0, 1, 4] as const),
  calendarSystem: fc.constant('gregorian' as const),
});

/** In half of the runs the value is undefined, which leaves that field of the draft unchanged. */
function createOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

function saveDraft(app: AppContext, item: Task, draft: TaskDraft, scopeIndex: number): void {
  const source = { item, series: findItemSeries(getData(app), item) };
  if (Object.keys(validateDraft(source, draft)).length > 0) return;
  const scopes = listEditScopes(source, draft);
  saveTaskDraft(app, { item, draft, scope: scopes[scopeIndex % scopes.length] });

  const isPastEnd = draft.date > (draft.recurrence?.until ?? draft.date);
  if (isPastEnd) return;
  expect(listItems(app, draft.date)).toContainEqual(
    expect.objectContaining({ ...pickContent(draft), done: item.done }),
  );
}

const edit = defineCommand(
  'edit',
  {
    index,
    scopeIndex: fc.nat(5),
    content: contentChanges,
    dayOffset: createOptional(dayOffset),
    rule: createOptional(fc.option(ruleChanges)),
    untilOffset: createOptional(fc.option(dayOffset)),
  },
  (app: AppContext, { index, scopeIndex, content, dayOffset, rule, untilOffset }) => {
    const item = selectItem(app, index);
    if (!item) return;
    const draft = createTaskDraft({ item, series: findItemSeries(getData(app), item) });
    const date = dayOffset === undefined ? draft.date : getDate(app, dayOffset);
    let { recurrence } = draft;
    if (rule !== undefined)
      recurrence = rule && normalizeRecurrence({ ...rule, until: null }, date);
    if (recurrence && untilOffset !== undefined) {
      recurrence = {
        ...recurrence,
        until: untilOffset === null ? null : getDate(app, untilOffset),
      };
    }
    saveDraft(app, item, { ...draft, ...content, date, recurrence }, scopeIndex);
  },
);

const undo = defineCommand('undo', {}, (app: AppContext) => {
  const change = app.store.getState().toast?.undoableChange;
  const isLatestChange = change?.after === getData(app);
  undoLastChange(app);
  if (isLatestChange) expect(getData(app)).toEqual(change.before);
});

const otherEdits = fc.oneof(
  defineCommand('moveOverdue', { dayOffset: fc.nat(1) }, (app: AppContext, { dayOffset }) =>
    moveOverdueTasks(app, getDate(app, dayOffset)),
  ),
  defineCommand('reverseOrder', { index }, (app: AppContext, { index }) => {
    const date = selectItem(app, index)?.date;
    if (date) reorderTasks(app, date, listKeys(app, date).reverse());
  }),
  defineCommand(
    'addCategory',
    { name: fc.constantFrom('WORK', 'Study') },
    (app: AppContext, { name }) => addCategory(app, { name, colour: '#43A047' }),
  ),
  defineCommand('deleteCategory', { index }, (app: AppContext, { index }) => {
    const category = selectElement(getData(app).categories, index);
    if (category) deleteCategory(app, category);
  }),
  defineCommand(
    'updateSettings',
    { badgeOn: fc.boolean(), showTitlesWhenLocked: fc.boolean() },
    updateSettings,
  ),
);

/** A synchronous user action. */
export const editCommand = fc.oneof(
  add,
  move,
  remove,
  { arbitrary: toggle, weight: 2 },
  { arbitrary: undo, weight: 2 },
  { arbitrary: otherEdits, weight: 2 },
  { arbitrary: edit, weight: 3 },
);
