import type { AppData, EditContext, Recurrence, Series, Task } from '@/lib/model/types';
import { diffContent, pickContent } from '@/lib/tasks/taskContent';
import { changeTasks, moveTasks } from '@/lib/tasks/taskEdits';

import { moveItemToDate, putItem, toStoredTask, type SeriesScope } from './itemEdits';
import {
  endSeriesBefore,
  findItemSeries,
  listStoredOccurrences,
  replaceSeries,
} from './seriesList';
import { shiftAnchor } from './shiftAnchor';
import { toSeries, type TaskDraft } from './taskDraft';

export interface DraftEdit {
  item: Task;
  draft: TaskDraft;
  /** One of `listEditScopes`. */
  scope: SeriesScope;
}

/** Saves a valid Task Detail draft. docs/repeats.md lists the result of each edit and scope. */
export function applyDraft(data: AppData, edit: DraftEdit, context: EditContext): AppData {
  const series = findItemSeries(data, edit.item);
  const { recurrence } = edit.draft;
  if (!series) {
    return recurrence ? addRepeat(data, recurrence, edit, context) : editItem(data, edit, context);
  }
  if (!recurrence) return removeRepeat(data, series, edit, context);

  switch (edit.scope) {
    case 'occurrence':
      return setUntil(editItem(data, edit, context), edit.item, recurrence);
    case 'following':
      return splitSeries(data, series, recurrence, edit, context);
    case 'all':
      return setUntil(editSeries(data, series, edit, context), edit.item, recurrence);
  }
}

function editItem(data: AppData, { item, draft }: DraftEdit, context: EditContext): AppData {
  const editedItem = { ...item, ...pickContent(draft) };
  return draft.date === item.date
    ? putItem(data, editedItem, context)
    : moveItemToDate(data, editedItem, draft.date, context);
}

/** The end date belongs to the series, whatever the scope of the rest of the edit. */
function setUntil(data: AppData, item: Task, { until }: Recurrence): AppData {
  const series = findItemSeries(data, item);
  return series && series.until !== until ? replaceSeries(data, { ...series, until }) : data;
}

function addRepeat(
  data: AppData,
  recurrence: Recurrence,
  edit: DraftEdit,
  context: EditContext,
): AppData {
  const series = toSeries(edit.draft, recurrence, context.createId());
  return applyEditToSeries(
    { ...data, series: [...data.series, series] },
    series,
    [],
    edit,
    context,
  );
}

function removeRepeat(
  data: AppData,
  series: Series,
  { item, draft }: DraftEdit,
  context: EditContext,
): AppData {
  const task = toStoredTask({ ...item, ...pickContent(draft) }, context);
  const dataWithPlainTask = moveTasks(data, [task], draft.date, context);
  return replaceSeries(dataWithPlainTask, endSeriesBefore(series, item.date));
}

/** Leaves the series without an end, so that the edited occurrence exists until `setUntil` runs. */
function editSeries(data: AppData, series: Series, edit: DraftEdit, context: EditContext): AppData {
  const { item, draft } = edit;
  const datedSeries =
    draft.date === item.date ? series : shiftAnchor(series, item.date, draft.date);
  const editedSeries = { ...datedSeries, ...diffContent(item, draft), until: null };
  return applyEditToSeries(data, editedSeries, listStoredOccurrences(data, series), edit, context);
}

function splitSeries(
  data: AppData,
  series: Series,
  recurrence: Recurrence,
  edit: DraftEdit,
  context: EditContext,
): AppData {
  const { item, draft } = edit;
  const nextSeries: Series = {
    ...toSeries(draft, recurrence, context.createId()),
    // An earlier edit of this occurrence alone does not spread to the following ones.
    ...pickContent(series),
    ...diffContent(item, draft),
    exceptions: series.exceptions.filter((date) => date > item.date && date > draft.date),
  };
  const laterTasks = listStoredOccurrences(data, series).filter((task) => task.date >= item.date);
  const seriesList = data.series.flatMap((other) =>
    other === series ? [series, nextSeries] : other,
  );
  const splitData = applyEditToSeries(
    { ...data, series: seriesList },
    nextSeries,
    laterTasks,
    edit,
    context,
  );
  return replaceSeries(splitData, endSeriesBefore(series, item.date));
}

/**
 * Stores `series`, assigns `storedOccurrences` to it with the changed fields, and makes the edited
 * item its occurrence on the date of the draft.
 */
function applyEditToSeries(
  data: AppData,
  series: Series,
  storedOccurrences: readonly Task[],
  { item, draft }: DraftEdit,
  context: EditContext,
): AppData {
  const changes = { ...diffContent(item, draft), updatedAt: context.now };
  const otherTasks = storedOccurrences
    .filter((task) => task.id !== item.id)
    .map((task) => ({
      ...task,
      ...changes,
      seriesId: task.date === draft.date ? null : series.id,
    }));
  const nextData = replaceSeries(changeTasks(data, { remove: [item], put: otherTasks }), series);
  const task = {
    ...toStoredTask(item, context),
    ...changes,
    date: draft.date,
    seriesId: series.id,
  };
  return putItem(nextData, task, context);
}
