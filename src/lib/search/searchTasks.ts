import { compact, groupBy, keyBy, partition, sortBy, union } from 'es-toolkit';

import { getMonth, type IsoDate } from '@/lib/dates/isoDate';
import type { MonthPartition, Task } from '@/lib/model/types';
import type { ChecklistData } from '@/lib/tasks/checklist';

import { listIndexedDays } from './searchIndex';
import { containsAllTerms, type SearchTerms } from './searchTerms';
import { findMatchingOccurrence, matchesEditedText } from './seriesSearch';

export interface SearchResultGroup {
  date: IsoDate;
  items: Task[];
}

function searchPartition(
  monthPartition: MonthPartition,
  terms: SearchTerms,
  shouldListOccurrence: (occurrence: Task, seriesId: string) => boolean,
): SearchResultGroup[] {
  const groups: SearchResultGroup[] = [];
  for (const { date, tasks, searchTexts } of listIndexedDays(monthPartition)) {
    const items = tasks.filter(
      (task, index) =>
        containsAllTerms(searchTexts[index] ?? '', terms) &&
        (task.seriesId === null || shouldListOccurrence(task, task.seriesId)),
    );
    if (items.length > 0) groups.push({ date, items });
  }
  return groups;
}

/** Puts each of `seriesItems` first in the group of its date, and keeps the groups in order. */
function mergeSeriesItems(groups: SearchResultGroup[], seriesItems: Task[]): SearchResultGroup[] {
  if (seriesItems.length === 0) return groups;
  const allItems = seriesItems.concat(groups.flatMap((group) => group.items));
  const itemsByDate = groupBy(allItems, (item) => item.date);
  const mergedGroups = Object.entries(itemsByDate).map(([date, items]) => ({ date, items }));
  return sortBy(mergedGroups, ['date']);
}

/**
 * Finds the items whose title and note contain every term. Groups from `today` on come first, in
 * ascending order, then past groups in descending order.
 *
 * Yields after each month, so that the caller can pause or cancel the search.
 */
export function* searchTasks(
  data: ChecklistData,
  terms: SearchTerms,
  today: IsoDate,
): Generator<void, SearchResultGroup[]> {
  if (terms.length === 0) return [];

  const seriesItems = compact(
    data.series.map((series) => findMatchingOccurrence(series, data.tasks, terms, today)),
  );
  const seriesItemsByMonth = groupBy(seriesItems, (item) => getMonth(item.date));
  const seriesById = keyBy(data.series, (series) => series.id);
  const shouldListOccurrence = (occurrence: Task, seriesId: string) =>
    matchesEditedText(occurrence, seriesById[seriesId], terms) && !seriesItems.includes(occurrence);

  const groups: SearchResultGroup[] = [];
  for (const month of union(Object.keys(data.tasks), Object.keys(seriesItemsByMonth)).sort()) {
    const storedGroups = searchPartition(data.tasks[month] ?? {}, terms, shouldListOccurrence);
    groups.push(...mergeSeriesItems(storedGroups, seriesItemsByMonth[month] ?? []));
    yield;
  }

  const [upcomingGroups, pastGroups] = partition(groups, (group) => group.date >= today);
  return upcomingGroups.concat(pastGroups.reverse());
}
