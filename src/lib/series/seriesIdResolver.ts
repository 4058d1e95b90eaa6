import type { Series, Task } from '@/lib/model/types';
import { isOccurrenceDate } from '@/lib/recurrence/occurrenceDates';
import { getItemKey } from '@/lib/tasks/checklist';

/**
 * Returns a function to call once per task. It gives the task's `seriesId` if that series produces
 * its date and no earlier task stores the same occurrence, otherwise null.
 */
export function createSeriesIdResolver(seriesList: readonly Series[]) {
  const seriesById = new Map<string | null, Series>(
    seriesList.map((series) => [series.id, series]),
  );
  const usedKeys = new Set<string>();

  return (task: Task): string | null => {
    const series = seriesById.get(task.seriesId);
    if (!series || !isOccurrenceDate(series, task.date)) return null;
    const key = getItemKey(task);
    if (usedKeys.has(key)) return null;
    usedKeys.add(key);
    return series.id;
  };
}
