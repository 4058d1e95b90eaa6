import { sortBy } from 'es-toolkit';

import { memoizeByReference } from '@/lib/memoizeByReference';
import type { MonthPartition, Series, TaskContent, TaskIndex } from '@/lib/model/types';

import { normalizeSearchText } from './normalizeSearchText';

/** No term contains whitespace, so none can match across the newline. */
export function toSearchText({ title, note }: Pick<TaskContent, 'title' | 'note'>): string {
  return normalizeSearchText(note === '' ? title : `${title}\n${note}`);
}

/** Lists the days in ascending order. `searchTexts` is parallel to `tasks`. */
export const listIndexedDays = memoizeByReference((partition: MonthPartition) => {
  const days = Object.entries(partition).map(([date, tasks]) => ({
    date,
    tasks,
    searchTexts: tasks.map(toSearchText),
  }));
  return sortBy(days, ['date']);
});

export const getSeriesSearchText = memoizeByReference((series: Series) => toSearchText(series));

/** Fills the cache ahead of the first query. Yields after each partition. */
export function* buildSearchIndex(tasks: TaskIndex): Generator<void, void> {
  for (const partition of Object.values(tasks)) {
    listIndexedDays(partition);
    yield;
  }
}
