import { uniq } from 'es-toolkit';
import fc from 'fast-check';

import { listConsecutiveDates } from '@/lib/dates/isoDate';
import { REPEAT_RULES, type AppData, type Task } from '@/lib/model/types';
import { isOccurrenceDate } from '@/lib/recurrence/occurrenceDates';
import { createRecurrence } from '@/lib/recurrence/recurrence';
import { getItemKey, listChecklistItems } from '@/lib/tasks/checklist';
import { listAllTasks } from '@/lib/tasks/taskIndex';
import { revertChange } from '@/lib/undo/revertChange';
import { buildData, buildEditContext, buildSeries, buildTask, TODAY } from '@test/builders';

import { applyDraft } from '../applyDraft';
import { applyDoneState, removeItem, SERIES_SCOPES } from '../itemEdits';
import { findItemSeries } from '../seriesList';
import { createTaskDraft, listEditScopes, validateDraft, type TaskDraft } from '../taskDraft';

type Edit = (data: AppData) => AppData;
type ItemEdit = (data: AppData, item: Task) => AppData;

const PARAMETERS = { seed: 20270111, numRuns: 200 };
const DATES = listConsecutiveDates(TODAY, 10);
const context = buildEditContext();
const initialData = buildData({
  tasks: [buildTask()],
  series: [
    buildSeries({ rule: 'daily' }),
    buildSeries({ anchorDate: '2027-01-04', weekdays: [1] }),
  ],
});

const toggleItem: ItemEdit = (data, item) => applyDoneState(data, item, !item.done, context);

function createSaveEdit([changes, scopeIndex]: [Partial<TaskDraft>, number]): ItemEdit {
  return (data, item) => {
    const source = { item, series: findItemSeries(data, item) };
    const draft = { ...createTaskDraft(source), ...changes };
    if (validateDraft(source, draft).recurrence) return data;
    const scopes = listEditScopes(source, draft);
    return applyDraft(data, { item, draft, scope: scopes[scopeIndex % scopes.length] }, context);
  };
}

const dateArbitrary = fc.constantFrom(...DATES);
const recurrenceArbitrary = fc
  .tuple(fc.constantFrom(...REPEAT_RULES), fc.option(dateArbitrary, { freq: 2 }))
  .map(([rule, until]) => createRecurrence(rule, until));
const changesArbitrary = fc.record(
  {
    title: fc.constantFrom('A', 'B'),
    date: dateArbitrary,
    recurrence: fc.option(recurrenceArbitrary),
  },
  { requiredKeys: [] },
);
const itemEditArbitrary = fc.oneof(
  fc.constant(toggleItem),
  fc.constantFrom(...SERIES_SCOPES).map(
    (scope): ItemEdit =>
      (data, item) =>
        removeItem(data, item, scope),
  ),
  { arbitrary: fc.tuple(changesArbitrary, fc.nat(5)).map(createSaveEdit), weight: 2 },
);
const editArbitrary = fc
  .tuple(itemEditArbitrary, fc.nat(30))
  .map(([editItem, index]): Edit => (data) => {
    const items = DATES.flatMap((date) => listChecklistItems(data, date));
    return items.length > 0 ? editItem(data, items[index % items.length]) : data;
  });
const sequenceArbitrary = fc.array(editArbitrary, { maxLength: 6 }).map(
  (edits): Edit =>
    (data) =>
      edits.reduce((current, edit) => edit(current), data),
);

function expectConsistentData(data: AppData) {
  const tasks = listAllTasks(data.tasks);
  const invalidOccurrences = tasks.filter((task) => {
    const series = findItemSeries(data, task);
    return task.seriesId !== null && !(series && isOccurrenceDate(series, task.date));
  });
  expect(invalidOccurrences).toEqual([]);
  expect(uniq(tasks.map(({ id }) => id))).toHaveLength(tasks.length);
  expect(uniq(tasks.map(getItemKey))).toHaveLength(tasks.length);
}

it('keeps the data consistent through any sequence of edits', () => {
  fc.assert(
    fc.property(sequenceArbitrary, (applyEdits) => expectConsistentData(applyEdits(initialData))),
    PARAMETERS,
  );
});

it('restores the previous data when an undo directly follows its change', () => {
  fc.assert(
    fc.property(sequenceArbitrary, editArbitrary, (applyEdits, applyChange) => {
      const before = applyEdits(initialData);
      const after = applyChange(before);

      expect(revertChange({ before, after, current: after })).toEqual(before);
    }),
    PARAMETERS,
  );
});

it('keeps the data consistent when an undo follows later edits', () => {
  fc.assert(
    fc.property(
      sequenceArbitrary,
      editArbitrary,
      sequenceArbitrary,
      (applyEdits, applyChange, applyLaterEdits) => {
        const before = applyEdits(initialData);
        const after = applyChange(before);

        expectConsistentData(revertChange({ before, after, current: applyLaterEdits(after) }));
      },
    ),
    PARAMETERS,
  );
});
