import { groupBy } from 'es-toolkit';

import { getMonth, type IsoDate } from '@/lib/dates/isoDate';
import type { MonthPartition, Task, TaskIndex } from '@/lib/model/types';

const NO_TASKS: readonly Task[] = [];

/** Lists the stored tasks on `date`, without computed occurrences. */
export function listTasksOnDate(index: TaskIndex, date: IsoDate): readonly Task[] {
  return index[getMonth(date)]?.[date] ?? NO_TASKS;
}

export function listPartitionTasks(partition: MonthPartition): Task[] {
  return Object.values(partition).flat();
}

/** Linear in the number of tasks: not for paths that run on every edit. */
export function listAllTasks(index: TaskIndex): Task[] {
  return Object.values(index).flatMap(listPartitionTasks);
}

export interface TaskChanges {
  /** Matched by `date` and `id`. To move a task, remove it and put it with the new date. */
  remove?: readonly Task[];
  /** Inserted, or replacing the task with the same `date` and `id`. */
  put?: readonly Task[];
}

/** Returns a new index that shares every untouched partition and day list with `index`. */
export function applyTaskChanges(
  index: TaskIndex,
  { remove = [], put = [] }: TaskChanges,
): TaskIndex {
  const changedByDate = Object.entries(groupBy([...remove, ...put], (task) => task.date));
  if (changedByDate.length === 0) return index;
  const putByDate = groupBy(put, (task) => task.date);
  const nextIndex = { ...index };

  for (const [date, changedTasks] of changedByDate) {
    const changedIds = new Set(changedTasks.map((task) => task.id));
    const dayTasks = listTasksOnDate(index, date)
      .filter((task) => !changedIds.has(task.id))
      .concat(putByDate[date] ?? [])
      .sort(compareTaskOrder);

    const month = getMonth(date);
    const partition = { ...nextIndex[month], [date]: dayTasks };
    if (dayTasks.length === 0) delete partition[date];
    if (Object.keys(partition).length === 0) delete nextIndex[month];
    else nextIndex[month] = partition;
  }
  return nextIndex;
}

export function createTaskIndex(tasks: readonly Task[]): TaskIndex {
  return applyTaskChanges({}, { put: tasks });
}

/** `id` breaks ties, so an edit never reorders restored tasks that share a `sortOrder`. */
function compareTaskOrder(first: Task, second: Task): number {
  return first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1);
}
