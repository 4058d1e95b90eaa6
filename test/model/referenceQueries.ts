import { memoize, range, sortBy } from 'es-toolkit';

import type { AppData, Series, Task, TaskContent } from '@/lib/model/types';

// Naive versions of the app's queries, for Gregorian rules. They share no code with src/.

export interface Row extends TaskContent {
  key: string;
  date: string;
  done: boolean;
}

const MS_PER_DAY = 86_400_000;
const LAST_DATE = '2100-12-31';
/** Exceeds the 60 nearest reminders by more than any run can skip, check or delete. */
const PERIOD_COUNT = 200;

const formatUtcDate = (ms: number) => new Date(ms).toISOString().slice(0, 10);
const getWeekday = (date: string) => new Date(date).getUTCDay();

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

function addMonths(date: string, monthCount: number): string {
  const [year, month, day] = date.split('-').map(Number);
  const lastDayMs = Date.UTC(year, month + monthCount, 0);
  return formatUtcDate(Math.min(Date.UTC(year, month - 1 + monthCount, day), lastDayMs));
}

function listPeriodDates({ rule, anchorDate, weekdays }: Series, unitCount: number): string[] {
  if (rule === 'daily') return [addDays(anchorDate, unitCount)];
  if (rule === 'monthly') return [addMonths(anchorDate, unitCount)];
  if (rule === 'yearly') return [addMonths(anchorDate, unitCount * 12)];
  const date = addDays(anchorDate, unitCount * 7);
  if (weekdays.length === 0) return [date];
  const monday = addDays(date, -((getWeekday(date) + 6) % 7));
  return weekdays.map((weekday) => addDays(monday, (weekday + 6) % 7));
}

function listSeriesDates(series: Series): string[] {
  const laterDates = range(PERIOD_COUNT)
    .flatMap((index) => listPeriodDates(series, index * series.intervalCount))
    .filter((date) => date > series.anchorDate);
  return [series.anchorDate, ...laterDates].filter(
    (date) => date <= (series.until ?? LAST_DATE) && !series.exceptions.includes(date),
  );
}

const listCachedSeriesDates = memoize(listSeriesDates, {
  getCacheKey: (series) => JSON.stringify(series),
});

export function listStoredTasks({ tasks }: AppData): Task[] {
  return Object.values(tasks).flatMap((partition) => Object.values(partition).flat());
}

/** Lists the rows of every date. The rows of one date are in checklist order. */
export function listRows(data: AppData): Row[] {
  const tasks = listStoredTasks(data);
  const occurrences = data.series.flatMap((series) =>
    listCachedSeriesDates(series).map((date) => {
      const stored = tasks.find((task) => task.seriesId === series.id && task.date === date);
      return { ...(stored ?? series), key: `${series.id}@${date}`, date, done: !!stored?.done };
    }),
  );
  const plainTasks = tasks
    .filter((task) => task.seriesId === null)
    .map((task) => ({ ...task, key: task.id }));
  return [
    ...sortBy(occurrences, [(row) => row.time ?? '']),
    ...sortBy(plainTasks, ['sortOrder', 'id']),
  ];
}

/** Lists every future reminder, nearest first. The process time zone must be UTC. */
export function listReminders(rows: Row[], now: Date): { row: Row; fireAtMs: number }[] {
  const reminders = rows.flatMap((row) => {
    if (row.done || row.reminderOffsetMin === null) return [];
    const startMs = Date.parse(`${row.date}T${row.time ?? '09:00'}Z`);
    return { row, fireAtMs: startMs - row.reminderOffsetMin * 60_000 };
  });
  return sortBy(reminders, ['fireAtMs']).filter(({ fireAtMs }) => fireAtMs > now.getTime());
}
