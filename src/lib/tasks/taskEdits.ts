import { sortBy } from 'es-toolkit';

import type { IsoDate } from '@/lib/dates/isoDate';
import type { AppData, EditContext, Task, TaskIndex } from '@/lib/model/types';

import { applyTaskChanges, listTasksOnDate, type TaskChanges } from './taskIndex';

export interface NewTasks {
  /** Trimmed, non-empty and within the length limit. */
  titles: readonly string[];
  date: IsoDate;
  categoryId: string | null;
}

export function changeTasks(data: AppData, changes: TaskChanges): AppData {
  const tasks = applyTaskChanges(data.tasks, changes);
  return tasks === data.tasks ? data : { ...data, tasks };
}

function getNextSortOrder(data: AppData, date: IsoDate): number {
  return (listTasksOnDate(data.tasks, date).at(-1)?.sortOrder ?? -1) + 1;
}

export function appendTasks(
  data: AppData,
  { titles, date, categoryId }: NewTasks,
  { now, createId }: EditContext,
): AppData {
  const firstSortOrder = getNextSortOrder(data, date);
  const tasks = titles.map((title, index): Task => ({
    id: createId(),
    title,
    note: '',
    time: null,
    categoryId,
    reminderOffsetMin: null,
    date,
    done: false,
    doneAt: null,
    seriesId: null,
    sortOrder: firstSortOrder + index,
    createdAt: now,
    updatedAt: now,
  }));
  return changeTasks(data, { put: tasks });
}

/** Stores `tasks` as the last plain tasks of `date`, and removes them from their own dates. */
export function moveTasks(
  data: AppData,
  tasks: readonly Task[],
  date: IsoDate,
  { now }: EditContext,
): AppData {
  const firstSortOrder = getNextSortOrder(data, date);
  const movedTasks = tasks.map((task, index) => ({
    ...task,
    date,
    seriesId: null,
    sortOrder: firstSortOrder + index,
    updatedAt: now,
  }));
  return changeTasks(data, { remove: tasks, put: movedTasks });
}

/** Occurrences are ordered by time, not by drag. */
export function listReorderableTasks(index: TaskIndex, date: IsoDate): Task[] {
  return listTasksOnDate(index, date).filter((task) => task.seriesId === null);
}

/** Ignores unknown ids. Plain tasks that `orderedTaskIds` omits go last, in their current order. */
export function setTaskOrder(
  data: AppData,
  date: IsoDate,
  orderedTaskIds: readonly string[],
  { now }: EditContext,
): AppData {
  const indexesById = new Map(orderedTaskIds.map((id, index) => [id, index]));
  const plainTasks = listReorderableTasks(data.tasks, date);
  const reorderedTasks = sortBy(plainTasks, [
    (task) => indexesById.get(task.id) ?? orderedTaskIds.length,
  ]).flatMap((task, sortOrder) =>
    task.sortOrder === sortOrder ? [] : [{ ...task, sortOrder, updatedAt: now }],
  );
  return changeTasks(data, { put: reorderedTasks });
}
