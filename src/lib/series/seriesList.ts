import { union } from 'es-toolkit';

import { addDays, MIN_DATE, type IsoDate } from '@/lib/dates/isoDate';
import { memoizeByReference } from '@/lib/memoizeByReference';
import type { AppData, MonthPartition, Series, Task } from '@/lib/model/types';
import { findNextOccurrenceDate, isOccurrenceDate } from '@/lib/recurrence/occurrenceDates';
import { changeTasks } from '@/lib/tasks/taskEdits';
import { listPartitionTasks } from '@/lib/tasks/taskIndex';

const listPartitionOccurrences = memoizeByReference((partition: MonthPartition) =>
  listPartitionTasks(partition).filter((task) => task.seriesId !== null),
);

export function listStoredOccurrences(data: AppData, series: Series): Task[] {
  return Object.values(data.tasks).flatMap((partition) =>
    listPartitionOccurrences(partition).filter((task) => task.seriesId === series.id),
  );
}

/** Returns null for a plain task. */
export function findItemSeries(data: Pick<AppData, 'series'>, item: Task): Series | null {
  return data.series.find((series) => series.id === item.seriesId) ?? null;
}

/**
 * Replaces the series with the same id. A stored occurrence on a date that `series` does not
 * produce becomes a plain task, and a series that produces no date is removed.
 */
export function replaceSeries(data: AppData, series: Series): AppData {
  const detachedTasks = listStoredOccurrences(data, series)
    .filter((task) => !isOccurrenceDate(series, task.date))
    .map((task) => ({ ...task, seriesId: null }));
  const seriesList = findNextOccurrenceDate(series, MIN_DATE)
    ? data.series.map((candidate) => (candidate.id === series.id ? series : candidate))
    : data.series.filter((candidate) => candidate.id !== series.id);
  return { ...changeTasks(data, { put: detachedTasks }), series: seriesList };
}

export function addException(series: Series, date: IsoDate): Series {
  return { ...series, exceptions: union(series.exceptions, [date]).sort() };
}

export function endSeriesBefore(series: Series, date: IsoDate): Series {
  if (series.until !== null && series.until < date) return series;
  const exceptions = series.exceptions.filter((exception) => exception < date);
  return { ...series, until: addDays(date, -1), exceptions };
}
