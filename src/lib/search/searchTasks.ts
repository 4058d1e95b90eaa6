import { compact, keyBy, partition } from 'es-toolkit';

import type { IsoDate } from '@/lib/dates/isoDate';
import type { Task } from '@/lib/model/types';
import type { ChecklistData } from '@/lib/tasks/checklist';

import { listPartitionEntries } from './searchIndex';
import { containsAllTerms, type SearchTerms } from './searchTerms';
import { findMatchingOccurrence, matchesEditedText } from './seriesSearch';

export interface SearchResultGroup {
  date: IsoDate;
  items: Task[];
}

/**
 * Finds the items whose title and note contain every term. Groups from `today` on come first, in
 * ascending order, then past groups in descending order.
 *
 * Yields after each month partition, so that the caller can pause or cancel the search.
 */
export function* searchTasks(
  data: ChecklistData,
  terms: SearchTerms,
  today: IsoDate,
): Generator<void, SearchResultGroup[]> {
  if (terms.length === 0) return [];

  const itemsByDate = new Map<IsoDate, Task[]>();
  function addItem(item: Task): void {
    const items = itemsByDate.get(item.date);
    if (items) items.push(item);
    else itemsByDate.set(item.date, [item]);
  }

  const seriesItems = new Set(
    compact(data.series.map((series) => findMatchingOccurrence(series, data.tasks, terms, today))),
  );
  seriesItems.forEach(addItem);

  const seriesById = keyBy(data.series, (series) => series.id);
  const isSeparateResult = (task: Task) =>
    task.seriesId === null ||
    (!seriesItems.has(task) && matchesEditedText(task, seriesById[task.seriesId], terms));

  for (const monthPartition of Object.values(data.tasks)) {
    listPartitionEntries(monthPartition).forEach(({ task, searchText }) => {
      if (containsAllTerms(searchText, terms) && isSeparateResult(task)) addItem(task);
    });
    yield;
  }

  const dates = Array.from(itemsByDate.keys()).sort();
  const [upcomingDates, pastDates] = partition(dates, (date) => date >= today);
  return upcomingDates
    .concat(pastDates.reverse())
    .map((date) => ({ date, items: itemsByDate.get(date) ?? [] }));
}
