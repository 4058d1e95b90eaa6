import type { IsoDate } from '@/lib/dates/isoDate';
import { memoizeByReference } from '@/lib/memoizeByReference';
import type { MonthPartition, TaskContent } from '@/lib/model/types';
import { findNextOccurrenceDate } from '@/lib/recurrence/occurrenceDates';
import type { ChecklistData } from '@/lib/tasks/checklist';
import { listPartitionTasks } from '@/lib/tasks/taskIndex';

type CountsByCategoryId = Map<string | null, number>;

function countByCategory(items: readonly TaskContent[]): CountsByCategoryId {
  const counts: CountsByCategoryId = new Map();
  for (const { categoryId } of items) counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
  return counts;
}

const countPartitionOpenTasks = memoizeByReference((partition: MonthPartition) =>
  countByCategory(
    listPartitionTasks(partition).filter((task) => !task.done && task.seriesId === null),
  ),
);

/** Counts open plain tasks on any date, plus one for each series that has not ended. */
export function countOpenTasksByCategory(data: ChecklistData, today: IsoDate): CountsByCategoryId {
  const totals = countByCategory(
    data.series.filter((series) => findNextOccurrenceDate(series, today) !== null),
  );
  for (const partition of Object.values(data.tasks)) {
    for (const [categoryId, count] of countPartitionOpenTasks(partition)) {
      totals.set(categoryId, (totals.get(categoryId) ?? 0) + count);
    }
  }
  return totals;
}
