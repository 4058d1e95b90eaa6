import { memoize } from 'es-toolkit';

import { addDays, getMonth, toEpochDay, type IsoDate } from '@/lib/dates/isoDate';
import { parseClockTime, type ClockTime } from '@/lib/dates/wallClock';
import { memoizeByReference } from '@/lib/memoizeByReference';
import type { MonthPartition, ReminderOffsetMin, Series, Task, TaskIndex } from '@/lib/model/types';
import { findNextOccurrenceDate } from '@/lib/recurrence/occurrenceDates';
import { createComputedOccurrence, type ChecklistData } from '@/lib/tasks/checklist';
import { listPartitionTasks, listTasksOnDate } from '@/lib/tasks/taskIndex';

import { ALL_DAY_REMINDER_TIME, MINUTES_PER_DAY } from './reminderTime';

/** Each lunar year needs an astronomical computation, and 60 of them would delay every launch. */
const MAX_LUNAR_OCCURRENCE_COUNT = 5;

/** An open checklist item that has a reminder, possibly in the past. */
export interface ReminderCandidate {
  item: Task;
  offsetMin: ReminderOffsetMin;
  /** The sort key. It needs no time zone, so it is cacheable and avoids slow local `Date` calls. */
  wallClockMinute: number;
}

/** Returns the number of minutes from 1970-01-01 00:00 to `date` at `time`, with no time zone. */
export function toWallClockMinute(date: IsoDate, time: ClockTime): number {
  const { hour, minute } = parseClockTime(time);
  return toEpochDay(date) * MINUTES_PER_DAY + hour * 60 + minute;
}

function createCandidate(item: Task, offsetMin: ReminderOffsetMin): ReminderCandidate {
  const itemMinute = toWallClockMinute(item.date, item.time ?? ALL_DAY_REMINDER_TIME);
  return { item, offsetMin, wallClockMinute: itemMinute - offsetMin };
}

const listPartitionCandidates = memoizeByReference((partition: MonthPartition) =>
  listPartitionTasks(partition)
    .flatMap((task) =>
      task.done || task.reminderOffsetMin === null
        ? []
        : createCandidate(task, task.reminderOffsetMin),
    )
    .sort((first, second) => first.wallClockMinute - second.wallClockMinute),
);

const getStoredSeriesIds = memoizeByReference(
  (dayTasks: readonly Task[]) => new Set(dayTasks.map((task) => task.seriesId)),
);

const getCandidateFinder = memoizeByReference((series: Series) =>
  memoize((onOrAfter: IsoDate) => {
    if (series.reminderOffsetMin === null) return null;
    const date = findNextOccurrenceDate(series, onOrAfter);
    if (date === null) return null;
    return createCandidate(createComputedOccurrence(series, date), series.reminderOffsetMin);
  }),
);

/** Skips stored occurrences: their month partition supplies them. */
function* generateSeriesCandidates(
  series: Series,
  tasks: TaskIndex,
  startDate: IsoDate,
): Generator<ReminderCandidate> {
  const findCandidate = getCandidateFinder(series);
  const isLunar = series.rule === 'yearly' && series.calendarSystem !== 'gregorian';
  let remainingCount = isLunar ? MAX_LUNAR_OCCURRENCE_COUNT : Infinity;
  let candidate = findCandidate(startDate);
  while (candidate !== null && remainingCount > 0) {
    const { date } = candidate.item;
    if (!getStoredSeriesIds(listTasksOnDate(tasks, date)).has(series.id)) {
      yield candidate;
      remainingCount -= 1;
    }
    candidate = findCandidate(addDays(date, 1));
  }
}

/**
 * Returns one iterator per month partition and per series, each in ascending `wallClockMinute`.
 * They skip the months and occurrences before `startDate`.
 */
export function createCandidateIterators(
  data: ChecklistData,
  startDate: IsoDate,
): Iterator<ReminderCandidate>[] {
  const startMonth = getMonth(startDate);
  return [
    ...Object.entries(data.tasks)
      .filter(([month]) => month >= startMonth)
      .map(([, partition]) => listPartitionCandidates(partition).values()),
    ...data.series.map((series) => generateSeriesCandidates(series, data.tasks, startDate)),
  ];
}
