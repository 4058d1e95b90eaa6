import type { IsoDate } from '@/lib/dates/isoDate';
import type { AppData, EditContext, Task } from '@/lib/model/types';
import { isOccurrenceDate } from '@/lib/recurrence/occurrenceDates';
import { isComputedOccurrence } from '@/lib/tasks/checklist';
import { hasSameContent } from '@/lib/tasks/taskContent';
import { changeTasks, moveTasks } from '@/lib/tasks/taskEdits';

import {
  addException,
  endSeriesBefore,
  findItemSeries,
  listStoredOccurrences,
  replaceSeries,
} from './seriesList';

export const SERIES_SCOPES = ['occurrence', 'following', 'all'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

/** Sets `updatedAt`, and gives a computed occurrence an id of its own. */
export function toStoredTask(item: Task, { now, createId }: EditContext): Task {
  return isComputedOccurrence(item)
    ? { ...item, id: createId(), createdAt: now, updatedAt: now }
    : { ...item, updatedAt: now };
}

/** Stores `item` on its date. An open occurrence that equals its series is computed instead. */
export function putItem(data: AppData, item: Task, context: EditContext): AppData {
  const series = findItemSeries(data, item);
  const isComputable =
    series && !item.done && hasSameContent(item, series) && isOccurrenceDate(series, item.date);
  return changeTasks(
    data,
    isComputable ? { remove: [item] } : { put: [toStoredTask(item, context)] },
  );
}

export function applyDoneState(
  data: AppData,
  item: Task,
  done: boolean,
  context: EditContext,
): AppData {
  if (item.done === done) return data;
  return putItem(data, { ...item, done, doneAt: done ? context.now : null }, context);
}

/** An occurrence leaves an exception on its date and becomes a plain task. */
export function moveItemToDate(
  data: AppData,
  item: Task,
  date: IsoDate,
  context: EditContext,
): AppData {
  const task = toStoredTask(item, context);
  return moveTasks(removeItem(data, item, 'occurrence'), [task], date, context);
}

/** `scope` has no effect on a plain task. */
export function removeItem(data: AppData, item: Task, scope: SeriesScope): AppData {
  const series = findItemSeries(data, item);
  if (!series) return changeTasks(data, { remove: [item] });

  switch (scope) {
    case 'occurrence':
      return replaceSeries(changeTasks(data, { remove: [item] }), addException(series, item.date));
    case 'following': {
      const remove = listStoredOccurrences(data, series).filter((task) => task.date >= item.date);
      return replaceSeries(changeTasks(data, { remove }), endSeriesBefore(series, item.date));
    }
    case 'all':
      return {
        ...changeTasks(data, { remove: listStoredOccurrences(data, series) }),
        series: data.series.filter((candidate) => candidate !== series),
      };
  }
}
