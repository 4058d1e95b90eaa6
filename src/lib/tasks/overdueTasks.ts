import { memoize } from 'es-toolkit';

import type { IsoDate } from '@/lib/dates/isoDate';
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

const getIndexQuery = memoizeByReference((index: TaskIndex) =>
  memoize((today: IsoDate) =>
    Object.entries(index)
      .filter(([, partition]) => getPartitionQuery(partition)(today).length > 0)
      .sort(([firstMonth], [secondMonth]) => (firstMonth < secondMonth ? -1 : 1))
      .flatMap(([, partition]) => getPartitionQuery(partition)(today)),
  ),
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
  return listOverdueTasks(index, today).length;
}
