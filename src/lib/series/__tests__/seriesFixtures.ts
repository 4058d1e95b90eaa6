import { countDaysBetween, listConsecutiveDates } from '@/lib/dates/isoDate';
import type { AppData, Series, Task } from '@/lib/model/types';
import { listChecklistItems } from '@/lib/tasks/checklist';
import { buildData, buildSeries, buildTask } from '@test/builders';

/** Builds a series "Gym" on Mondays from 2027-01-04, with the given stored occurrences. */
export function buildGymData(overrides: Partial<Series> = {}, stored: Partial<Task>[] = []) {
  return buildData({
    series: [buildSeries({ id: 'gym', title: 'Gym', anchorDate: '2027-01-04', ...overrides })],
    tasks: stored.map((fields) => buildTask({ title: 'Gym', seriesId: 'gym', ...fields })),
  });
}

export function getFirstItem(data: AppData, date: string): Task {
  return listChecklistItems(data, date)[0];
}

/** Formats each checklist row in a range. Example: `01-11 Gym (done) (plain)`. */
export function listRows(data: AppData, start = '2027-01-01', end = '2027-01-31'): string[] {
  return listConsecutiveDates(start, countDaysBetween(start, end) + 1)
    .flatMap((date) => listChecklistItems(data, date))
    .map(
      ({ date, title, done, seriesId }) =>
        `${date.slice(5)} ${title}${done ? ' (done)' : ''}${seriesId ? '' : ' (plain)'}`,
    );
}
