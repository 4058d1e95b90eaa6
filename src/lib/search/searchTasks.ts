import { compact, groupBy, keyBy, takeWhile, union } from 'es-toolkit';

import { getMonth, type IsoDate } from '@/lib/dates/isoDate';
import type { Task } from '@/lib/model/types';
import type { ChecklistData } from '@/lib/tasks/checklist';

import { getPartitionIndex } from './searchIndex';
import { containsAllTerms, type SearchTerms } from './searchTerms';
import { findMatchingOccurrence, matchesEditedText } from './seriesSearch';

function compareDates(first: Task, second: Task): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

/**
 * Finds the items whose title and note contain every term. Dates from `today` on come first, in
 * ascending order, then past dates in descending order. Series come first within a date.
 *
 * Yields after each month, so that the caller can pause or cancel the search.
 */
export function* searchTasks(
  data: ChecklistData,
  terms: SearchTerms,
  today: IsoDate,
): Generator<void, Task[]> {
  if (terms.length === 0) return [];

  const seriesItems = compact(
    data.series.map((series) => findMatchingOccurrence(series, data.tasks, terms, today)),
  );
  const seriesItemsByMonth = groupBy(seriesItems, (item) => getMonth(item.date));
  const seriesById = keyBy(data.series, (series) => series.id);
  const shouldListOccurrence = (occurrence: Task, seriesId: string) =>
    matchesEditedText(occurrence, seriesById[seriesId], terms) && !seriesItems.includes(occurrence);

  const months = union(Object.keys(data.tasks), Object.keys(seriesItemsByMonth)).sort().reverse();
  const monthMatches: Task[][] = [];
  for (const month of months) {
    const { tasks, searchTexts } = getPartitionIndex(data.tasks[month] ?? {});
    const storedMatches = tasks.filter(
      (task, index) =>
        containsAllTerms(searchTexts[index] ?? '', terms) &&
        (task.seriesId === null || shouldListOccurrence(task, task.seriesId)),
    );
    const seriesMatches = seriesItemsByMonth[month];
    monthMatches.push(
      seriesMatches
        ? seriesMatches.concat(storedMatches).sort((first, second) => compareDates(second, first))
        : storedMatches,
    );
    yield;
  }

  const matches = ([] as Task[]).concat(...monthMatches);
  const upcomingMatches = takeWhile(matches, (item) => item.date >= today);
  return upcomingMatches.sort(compareDates).concat(matches.slice(upcomingMatches.length));
}
