import { memoize, sumBy } from 'es-toolkit';

import { getMonth, type IsoDate } from '@/lib/dates/isoDate';
import { memoizeByReference } from '@/lib/memoizeByReference';
import type { MonthPartition, Task, TaskIndex } from '@/lib/model/types';

const getPartitionQuery = memoizeByReference((partition: MonthPartition) =>
  memoize((today: IsoDate) =>
    Object.keys(partition)
      .filter((date) => date < today)
      .sort()
      .flatMap((date) => partition[date] ?? [])
      .filter((task) => !task.done && task.seriesId === null),
  ),
);

function listOverdueTasksByMonth(index: TaskIndex, today: IsoDate): Task[][] {
  const currentMonth = getMonth(today);
  return Object.entries(index)
    .filter(([month]) => month <= currentMonth)
    .sort(([firstMonth], [secondMonth]) => (firstMonth < secondMonth ? -1 : 1))
    .map(([, partition]) => getPartitionQuery(partition)(today));
}

const getIndexQuery = memoizeByReference((index: TaskIndex) =>
  memoize((today: IsoDate) => listOverdueTasksByMonth(index, today).flat()),
);

/**
 * Lists the open plain tasks dated before `today`, oldest date first. Returns the same array for
 * the same arguments, so it is safe in a store selector.
 */
export function listOverdueTasks(index: TaskIndex, today: IsoDate): readonly Task[] {
  return getIndexQuery(index)(today);
}

/** Reads only the partitions that changed since the previous call. */
export function countOverdueTasks(index: TaskIndex, today: IsoDate): number {
  return sumBy(listOverdueTasksByMonth(index, today), (tasks) => tasks.length);
}
