import { memoizeByReference } from '@/lib/memoizeByReference';
import type { MonthPartition, Series, TaskContent, TaskIndex } from '@/lib/model/types';

import { normalizeSearchText } from './normalizeSearchText';

/** No term contains whitespace, so none can match across the newline. */
export function toSearchText({ title, note }: Pick<TaskContent, 'title' | 'note'>): string {
  return normalizeSearchText(note === '' ? title : `${title}\n${note}`);
}

/**
 * Lists the tasks by descending date, then in checklist order. The other two arrays are parallel to
 * `tasks`, because reading each task object adds half to the time of a broad search.
 */
export const getPartitionIndex = memoizeByReference((partition: MonthPartition) => {
  const dates = Object.keys(partition).sort().reverse();
  const tasks = dates.flatMap((date) => partition[date] ?? []);
  return {
    tasks,
    searchTexts: tasks.map(toSearchText),
    seriesIds: tasks.map((task) => task.seriesId),
  };
});

export const getSeriesSearchText = memoizeByReference((series: Series) => toSearchText(series));

/** Fills the cache ahead of the first query. Yields after each partition. */
export function* buildSearchIndex(tasks: TaskIndex): Generator<void, void> {
  for (const partition of Object.values(tasks)) {
    getPartitionIndex(partition);
    yield;
  }
}
