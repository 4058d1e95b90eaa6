import { range, uniq } from 'es-toolkit';

import type { AppData } from '@/lib/model/types';
import { isOccurrenceDate } from '@/lib/recurrence/occurrenceDates';
import { getItemKey, listChecklistItems } from '@/lib/tasks/checklist';
import { createTaskIndex } from '@/lib/tasks/taskIndex';
import type { FakeServices } from '@test/fakes/fakeServices';
import type { LaunchedRuntime } from '@test/launchRuntime';

import { addDays, listReminders, listRows, listStoredTasks, type Row } from './referenceQueries';

export function expectUnique(values: string[]): void {
  expect(values).toEqual(uniq(values));
}

export function expectConsistentData(data: AppData): void {
  const tasks = listStoredTasks(data);
  expectUnique(tasks.map(({ id }) => id));
  expectUnique(tasks.map(getItemKey));
  expectUnique(data.series.map(({ id }) => id));
  expectUnique(data.categories.map(({ name }) => name.toLowerCase()));
  expect(data.tasks).toEqual(createTaskIndex(tasks));
  expect(tasks.filter(({ done, doneAt }) => done !== (doneAt !== null))).toEqual([]);

  const recordsWithUnknownCategory = [...tasks, ...data.series].filter(
    ({ categoryId }) => categoryId !== null && !data.categories.some(({ id }) => id === categoryId),
  );
  expect(recordsWithUnknownCategory).toEqual([]);

  const invalidOccurrences = tasks.filter(
    ({ seriesId, date }) =>
      seriesId !== null &&
      !data.series.some((series) => series.id === seriesId && isOccurrenceDate(series, date)),
  );
  expect(invalidOccurrences).toEqual([]);
}

interface Reference {
  rows: Row[];
  today: string;
  areTitlesHidden: boolean;
}

function listOpenRows({ rows }: Reference, date: string): Row[] {
  return rows.filter((row) => row.date === date && !row.done);
}

function expectChecklists(data: AppData, { rows, today }: Reference): void {
  const formatRow = ({ date, key, title, done }: Row) => `${date} ${key} ${title} done=${done}`;
  const dates = range(-7, 14).map((dayOffset) => addDays(today, dayOffset));
  const items = dates.flatMap((date) => listChecklistItems(data, date));
  expect(items.map((item) => formatRow({ ...item, key: getItemKey(item) }))).toEqual(
    dates.flatMap((date) => rows.filter((row) => row.date === date)).map(formatRow),
  );
}

function expectReminders({ notifier, clock }: FakeServices, reference: Reference): void {
  const { pending } = notifier;
  const reminders = listReminders(reference.rows, clock.getNow());
  expect(pending.map(({ fireAt }) => fireAt.getTime())).toEqual(
    reminders.slice(0, 60).map(({ fireAtMs }) => fireAtMs),
  );

  // Several reminders can tie for the 60th instant, so the contents are compared by item.
  const remindersByKey = new Map(reminders.map((reminder) => [reminder.row.key, reminder]));
  const mismatches = pending.filter(({ target, fireAt, title }) => {
    const expected = remindersByKey.get(target.itemKey);
    const expectedTitle = reference.areTitlesHidden ? 'Task reminder' : expected?.row.title;
    return fireAt.getTime() !== expected?.fireAtMs || title !== expectedTitle;
  });
  expect(mismatches).toEqual([]);
}

function expectNoDeliveredTitles({ notifier }: FakeServices): void {
  expect(notifier.delivered.filter(({ title }) => title !== 'Task reminder')).toEqual([]);
}

function expectWidgetSnapshot({ widgetPublisher }: FakeServices, reference: Reference): void {
  const expectedDays = range(14).map((dayOffset) => {
    const date = addDays(reference.today, dayOffset);
    const openRows = listOpenRows(reference, date);
    const visibleRows = reference.areTitlesHidden ? [] : openRows.slice(0, 6);
    return [date, openRows.length, ...visibleRows.map(({ title }) => title)].join();
  });
  const days = widgetPublisher.snapshot?.days.map(({ date, openCount, items }) =>
    [date, openCount, ...items.map(({ title }) => title)].join(),
  );
  expect(days).toEqual(expectedDays);
}

/** Compares the checklist, the badge, the reminders and the widgets with the reference queries. */
export function expectCurrentOutputs({ services, getState }: LaunchedRuntime): void {
  const { data } = getState();
  const { badgeOn, showTitlesWhenLocked } = data.settings;
  const today = services.clock.getNow().toISOString().slice(0, 10);
  const areTitlesHidden = services.secureStorage.values.has('passcode') && !showTitlesWhenLocked;
  const reference = { rows: listRows(data), today, areTitlesHidden };

  expectChecklists(data, reference);
  expect(services.notifier.badgeCount).toBe(badgeOn ? listOpenRows(reference, today).length : 0);
  expectReminders(services, reference);
  expectWidgetSnapshot(services, reference);
  if (areTitlesHidden) expectNoDeliveredTitles(services);
}
