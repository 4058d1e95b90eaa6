import { difference } from 'es-toolkit';

import type { Task, TaskIndex } from '@/lib/model/types';
import { listTasksOnDate } from '@/lib/tasks/taskIndex';

import { indexById } from './revertRecords';

/** Tasks by id. An edited or moved task is in both maps. */
interface TaskDiff {
  removed: Map<string, Task>;
  added: Map<string, Task>;
}

/** Skips every partition and day list that the two indexes share. */
export function diffTaskIndexes(previous: TaskIndex, next: TaskIndex): TaskDiff {
  return {
    removed: indexById(subtractTasks(previous, next)),
    added: indexById(subtractTasks(next, previous)),
  };
}

function subtractTasks(index: TaskIndex, excluded: TaskIndex): Task[] {
  return Object.entries(index)
    .filter(([month, partition]) => partition !== excluded[month])
    .flatMap(([, partition]) => Object.entries(partition))
    .flatMap(([date, tasks]) => {
      const excludedTasks = listTasksOnDate(excluded, date);
      return tasks === excludedTasks ? [] : difference(tasks, excludedTasks);
    });
}
