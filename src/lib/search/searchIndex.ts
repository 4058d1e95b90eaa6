import { memoizeByReference } from '@/lib/memoizeByReference';
import type { MonthPartition, Series, Task, TaskContent } from '@/lib/model/types';
import type { ChecklistData } from '@/lib/tasks/checklist';

import { normalizeSearchText } from './normalizeSearchText';

/** No term contains whitespace, so none can match across the newline. */
export function toSearchText({ title, note }: Pick<TaskContent, 'title' | 'note'>): string {
  return normalizeSearchText(note === '' ? title : `${title}\n${note}`);
}

export const getSeriesSearchText = memoizeByReference((series: Series) => toSearchText(series));

/** The arrays are parallel, because reading an object per task adds half to the time of a search. */
export interface PartitionIndex {
  /** By descending date, then in checklist order. Omits occurrences with their series' text. */
  tasks: Task[];
  fullTexts: string[];
  /** For an occurrence, only the fields that differ from its series; otherwise the full text. */
  ownTexts: string[];
}

function getEditedText({ title, note }: Task, series: Series): string {
  return toSearchText({
    title: title === series.title ? '' : title,
    note: note === series.note ? '' : note,
  });
}

function indexPartition(
  partition: MonthPartition,
  seriesById: ReadonlyMap<string | null, Series>,
): PartitionIndex {
  const index: PartitionIndex = { tasks: [], fullTexts: [], ownTexts: [] };
  const dates = Object.keys(partition).sort().reverse();
  for (const task of dates.flatMap((date) => partition[date] ?? [])) {
    const series = seriesById.get(task.seriesId);
    const ownText = series ? getEditedText(task, series) : toSearchText(task);
    if (ownText === '') continue;
    index.tasks.push(task);
    index.fullTexts.push(series ? toSearchText(task) : ownText);
    index.ownTexts.push(ownText);
  }
  return index;
}

/** Caches by series list, then by partition. */
export const getPartitionIndexer = memoizeByReference((seriesList: readonly Series[]) => {
  const seriesById = new Map(seriesList.map((series) => [series.id, series]));
  return memoizeByReference((partition: MonthPartition) => indexPartition(partition, seriesById));
});

/** Fills the cache ahead of the first query. Yields after each partition. */
export function* buildSearchIndex({ tasks, series }: ChecklistData): Generator<void, void> {
  const getPartitionIndex = getPartitionIndexer(series);
  for (const partition of Object.values(tasks)) {
    getPartitionIndex(partition);
    yield;
  }
}
