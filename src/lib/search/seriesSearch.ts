import { addDays, type IsoDate } from '@/lib/dates/isoDate';
import type { Series, Task, TaskIndex } from '@/lib/model/types';
import { findLastOccurrenceDate, findNextOccurrenceDate } from '@/lib/recurrence/occurrenceDates';
import { createComputedOccurrence } from '@/lib/tasks/checklist';
import { listTasksOnDate } from '@/lib/tasks/taskIndex';

import { getSeriesSearchText, toSearchText } from './searchIndex';
import { containsAllTerms, type SearchTerms } from './searchTerms';

/** Yields the dates from `today` on in ascending order, then the earlier ones in descending order. */
function* iterateOccurrenceDates(series: Series, today: IsoDate): Generator<IsoDate> {
  let date = findNextOccurrenceDate(series, today);
  while (date) {
    yield date;
    date = findNextOccurrenceDate(series, addDays(date, 1));
  }
  date = findLastOccurrenceDate(series, addDays(today, -1));
  while (date) {
    yield date;
    date = findLastOccurrenceDate(series, addDays(date, -1));
  }
}

/**
 * Returns the one occurrence that represents a matching series: its next, or its last if it has
 * ended. An occurrence that was edited so that it no longer matches is skipped.
 */
export function findMatchingOccurrence(
  series: Series,
  tasks: TaskIndex,
  terms: SearchTerms,
  today: IsoDate,
): Task | null {
  if (!containsAllTerms(getSeriesSearchText(series), terms)) return null;
  for (const date of iterateOccurrenceDates(series, today)) {
    const stored = listTasksOnDate(tasks, date).find((task) => task.seriesId === series.id);
    if (!stored) return createComputedOccurrence(series, date);
    if (containsAllTerms(toSearchText(stored), terms)) return stored;
  }
  return null;
}
