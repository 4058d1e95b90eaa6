import { compact, groupBy, partition, union } from 'es-toolkit';

import { getMonth, type IsoDate } from '@/lib/dates/isoDate';
import type { Task } from '@/lib/model/types';
import type { ChecklistData } from '@/lib/tasks/checklist';

import { getPartitionIndexer, type PartitionIndex } from './searchIndex';
import { containsAllTerms, containsAnyTerm, type SearchTerms } from './searchTerms';
import { findMatchingOccurrence } from './seriesSearch';

/** Keeps the order within a date. On Hermes, grouping is faster than a sort. */
function orderByDate(items: readonly Task[], direction: 'ascending' | 'descending'): Task[] {
  const itemsByDate = groupBy(items, (item) => item.date);
  const dates = Object.keys(itemsByDate).sort();
  if (direction === 'descending') dates.reverse();
  return dates.flatMap((date) => itemsByDate[date] ?? []);
}

/** A task matches when it contains every term, and at least one of them in its own text. */
function searchPartition(
  { tasks, fullTexts, ownTexts }: PartitionIndex,
  terms: SearchTerms,
): Task[] {
  // The first term is tested inline: on Hermes, a call per task adds half to the time of a search.
  const [firstTerm = '', ...otherTerms] = terms;
  if (otherTerms.length === 0)
    return tasks.filter((_, index) => ownTexts[index]?.includes(firstTerm));
  return tasks.filter((_, index) => {
    const fullText = fullTexts[index] ?? '';
    return (
      fullText.includes(firstTerm) &&
      containsAllTerms(fullText, otherTerms) &&
      containsAnyTerm(ownTexts[index] ?? '', terms)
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
  const getPartitionIndex = getPartitionIndexer(data.series);

  const months = union(Object.keys(data.tasks), Object.keys(seriesItemsByMonth)).sort().reverse();
  const monthMatches: Task[][] = [];
  for (const month of months) {
    const storedMatches = searchPartition(getPartitionIndex(data.tasks[month] ?? {}), terms);
    const seriesMatches = seriesItemsByMonth[month];
    monthMatches.push(
      seriesMatches
        ? orderByDate(union(seriesMatches, storedMatches), 'descending')
        : storedMatches,
    );
    yield;
  }

  // Past months are in order already, and can hold tens of thousands of matches.
  const recentMonthCount = months.filter((month) => month >= getMonth(today)).length;
  const recentMatches = monthMatches.slice(0, recentMonthCount).flat();
  const [upcomingMatches, pastMatches] = partition(recentMatches, (item) => item.date >= today);
  return orderByDate(upcomingMatches, 'ascending').concat(
    pastMatches,
    ...monthMatches.slice(recentMonthCount),
  );
}
