import { compact, groupBy, partition, union } from 'es-toolkit';

import { getMonth, type IsoDate } from '@/lib/dates/isoDate';
import type { MonthPartition, Series, Task } from '@/lib/model/types';
import type { ChecklistData } from '@/lib/tasks/checklist';

import { getPartitionIndex } from './searchIndex';
import { containsAllTerms, type SearchTerms } from './searchTerms';
import { findMatchingOccurrence, matchesEditedText } from './seriesSearch';

function compareDates(first: Task, second: Task): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

function searchPartition(
  monthPartition: MonthPartition,
  terms: SearchTerms,
  shouldListOccurrence: (occurrence: Task) => boolean,
): Task[] {
  const { tasks, searchTexts, seriesIds } = getPartitionIndex(monthPartition);
  // The first term is tested inline: on Hermes, a call per task adds half to the time of a search.
  const [firstTerm = '', ...otherTerms] = terms;
  return tasks.filter((task, index) => {
    const text = searchTexts[index] ?? '';
    return (
      text.includes(firstTerm) &&
      (otherTerms.length === 0 || containsAllTerms(text, otherTerms)) &&
      (seriesIds[index] === null || shouldListOccurrence(task))
    );
  });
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
  const seriesById = new Map<string | null, Series>(
    data.series.map((series) => [series.id, series]),
  );
  const shouldListOccurrence = (occurrence: Task) =>
    matchesEditedText(occurrence, seriesById.get(occurrence.seriesId), terms) &&
    !seriesItems.includes(occurrence);

  const months = union(Object.keys(data.tasks), Object.keys(seriesItemsByMonth)).sort().reverse();
  const monthMatches: Task[][] = [];
  for (const month of months) {
    const storedMatches = searchPartition(data.tasks[month] ?? {}, terms, shouldListOccurrence);
    const seriesMatches = seriesItemsByMonth[month];
    monthMatches.push(
      seriesMatches
        ? seriesMatches.concat(storedMatches).sort((first, second) => compareDates(second, first))
        : storedMatches,
    );
    yield;
  }

  // Past months are in order already, and can hold tens of thousands of matches.
  const recentMonthCount = months.filter((month) => month >= getMonth(today)).length;
  const recentMatches = monthMatches.slice(0, recentMonthCount).flat();
  const [upcomingMatches, pastMatches] = partition(recentMatches, (item) => item.date >= today);
  return upcomingMatches
    .sort(compareDates)
    .concat(pastMatches, ...monthMatches.slice(recentMonthCount));
}
