import { groupBy, memoize, partition, sortBy, sumBy } from 'es-toolkit';

import { getMonth, getMonthRange, type IsoDate, type IsoMonth } from '@/lib/dates/isoDate';
import { memoizeByReference } from '@/lib/memoizeByReference';
import type { AppData, Series, Task, TaskContent } from '@/lib/model/types';
import { listOccurrenceDates } from '@/lib/recurrence/occurrenceDates';

import { listTasksOnDate } from './taskIndex';

export type ChecklistData = Pick<AppData, 'tasks' | 'series'>;

const NO_OCCURRENCES: readonly Task[] = [];
/** A computed occurrence gets real timestamps when it is stored. */
const UNSTORED_TIMESTAMP = '1970-01-01T00:00:00.000Z';

/** Identifies a checklist item. An occurrence has the same key whether computed or stored. */
export function getItemKey({ id, seriesId, date }: Pick<Task, 'id' | 'seriesId' | 'date'>): string {
  return seriesId === null ? id : getOccurrenceKey(seriesId, date);
}

function getOccurrenceKey(seriesId: string, date: IsoDate): string {
  return `${seriesId}@${date}`;
}

export function isComputedOccurrence(item: Task): boolean {
  return item.seriesId !== null && item.id === getItemKey(item);
}

export function countOpenTasks(items: readonly Task[]): number {
  return sumBy(items, (item) => (item.done ? 0 : 1));
}

/** It runs thousands of times for one month, so it copies fields without an object spread. */
export function createComputedOccurrence(series: Series, date: IsoDate): Task {
  return {
    id: getOccurrenceKey(series.id, date),
    title: series.title,
    note: series.note,
    time: series.time,
    categoryId: series.categoryId,
    reminderOffsetMin: series.reminderOffsetMin,
    date,
    done: false,
    doneAt: null,
    seriesId: series.id,
    sortOrder: 0,
    createdAt: UNSTORED_TIMESTAMP,
    updatedAt: UNSTORED_TIMESTAMP,
  };
}

/** Cached per series, so an edit of one series keeps the identity of the others' occurrences. */
const getSeriesExpander = memoizeByReference((series: Series) =>
  memoize((month: IsoMonth) =>
    listOccurrenceDates(series, getMonthRange(month)).map((date) =>
      createComputedOccurrence(series, date),
    ),
  ),
);

/** Caches by series list, then by date, then by the stored tasks of that date. */
const getChecklistQuery = memoizeByReference((seriesList: readonly Series[]) => {
  const seriesIndexes = new Map<string | null, number>(
    seriesList.map((series, index) => [series.id, index]),
  );
  const seriesByTime = sortBy(seriesList, [getTimeSortKey]);
  const getOccurrencesByDate = memoize((month: IsoMonth) =>
    groupBy(
      seriesByTime.flatMap((series) => getSeriesExpander(series)(month)),
      (occurrence) => occurrence.date,
    ),
  );
  const getDayMerger = memoize((date: IsoDate) => {
    const computed = getOccurrencesByDate(getMonth(date))[date] ?? NO_OCCURRENCES;
    return memoizeByReference((stored: readonly Task[]) =>
      mergeDayItems(stored, computed, seriesIndexes),
    );
  });
  return (date: IsoDate, stored: readonly Task[]) => getDayMerger(date)(stored);
});

function getTimeSortKey({ time }: TaskContent): string {
  return time ?? '';
}

/** `computed` is already in checklist order. */
function mergeDayItems(
  stored: readonly Task[],
  computed: readonly Task[],
  seriesIndexes: ReadonlyMap<string | null, number>,
): readonly Task[] {
  const [plainTasks, storedOccurrences] = partition(stored, (task) => task.seriesId === null);
  if (storedOccurrences.length === 0) return computed.length > 0 ? computed.concat(stored) : stored;

  const storedSeriesIds = new Set(storedOccurrences.map((task) => task.seriesId));
  const occurrences = computed
    .filter((occurrence) => !storedSeriesIds.has(occurrence.seriesId))
    .concat(storedOccurrences);
  // The series index breaks ties, so that a row stays in position when checking it stores it.
  return sortBy(occurrences, [
    getTimeSortKey,
    (occurrence) => seriesIndexes.get(occurrence.seriesId),
  ]).concat(plainTasks);
}

/**
 * Lists the occurrences on `date` (all-day first, then by time), then its plain tasks by
 * `sortOrder`. Returns the same array until the series or the stored tasks of `date` change.
 */
export function listChecklistItems(data: ChecklistData, date: IsoDate): readonly Task[] {
  return getChecklistQuery(data.series)(date, listTasksOnDate(data.tasks, date));
}

export function findChecklistItem(
  data: ChecklistData,
  date: IsoDate,
  itemKey: string,
): Task | null {
  return listChecklistItems(data, date).find((item) => getItemKey(item) === itemKey) ?? null;
}
