import { memoizeByReference } from '@/lib/memoizeByReference';
import type { MonthPartition, Series, TaskContent, TaskIndex } from '@/lib/model/types';
import { listPartitionTasks } from '@/lib/tasks/taskIndex';

import { normalizeSearchText } from './normalizeSearchText';

/** No term contains whitespace, so none can match across the newline. */
export function toSearchText({ title, note }: Pick<TaskContent, 'title' | 'note'>): string {
  return normalizeSearchText(note === '' ? title : `${title}\n${note}`);
}

export const listPartitionEntries = memoizeByReference((partition: MonthPartition) =>
  listPartitionTasks(partition).map((task) => ({ task, searchText: toSearchText(task) })),
);

export const getSeriesSearchText = memoizeByReference((series: Series) => toSearchText(series));

/** Fills the cache ahead of the first query. Yields after each partition. */
export function* buildSearchIndex(tasks: TaskIndex): Generator<void, void> {
  for (const partition of Object.values(tasks)) {
    listPartitionEntries(partition);
    yield;
  }
}
