import fc from 'fast-check';

import { addDays, listConsecutiveDates } from '@/lib/dates/isoDate';
import { REMINDER_OFFSETS_MIN, REPEAT_RULES, type AppData } from '@/lib/model/types';
import { listChecklistItems } from '@/lib/tasks/checklist';
import { applyTaskChanges } from '@/lib/tasks/taskIndex';
import { buildData, buildSeries, buildTask, TODAY, type DataOverrides } from '@test/builders';
import { setProcessTimeZone } from '@test/timeZone';

import { listNearestReminders } from '../nearestReminders';
import { getReminderInstant } from '../reminderTime';

const NOW = `${TODAY}T08:00`;

function listItems(data: DataOverrides, now = NOW) {
  return listNearestReminders(buildData(data), new Date(now)).map(({ item }) => item);
}

const listTitles = (data: DataOverrides, now?: string) =>
  listItems(data, now).map(({ title }) => title);
const listDates = (data: DataOverrides) => listItems(data).map(({ date }) => date);

describe('listNearestReminders', () => {
  it('orders by reminder time, not by task date', () => {
    const tasks = [
      buildTask({ title: 'January', date: '2027-01-31', reminderOffsetMin: 0 }),
      buildTask({ title: 'February', date: '2027-02-01', reminderOffsetMin: 2880 }),
    ];
    expect(listTitles({ tasks })).toEqual(['February', 'January']);
  });

  it.each([
    ['a task with no reminder', { time: '10:00' }],
    ['a done task', { time: '10:00', reminderOffsetMin: 0, done: true }],
    ['a reminder in the past', { time: '08:20', reminderOffsetMin: 30 }],
    ['a reminder at the current instant', { time: '08:00', reminderOffsetMin: 0 }],
  ] as const)('omits %s', (_, fields) => {
    expect(listItems({ tasks: [buildTask(fields)] })).toEqual([]);
  });

  it('includes a birthday eleven months away', () => {
    const series = [
      buildSeries({ rule: 'yearly', anchorDate: '1990-12-11', reminderOffsetMin: 0 }),
    ];
    expect(listDates({ series })[0]).toBe('2027-12-11');
  });

  it('stops a daily series at 60 occurrences', () => {
    const dates = listDates({ series: [buildSeries({ rule: 'daily', reminderOffsetMin: 0 })] });
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([60, '2027-01-11', '2027-03-11']);
  });

  it('stops a lunar series at five occurrences', () => {
    const series = [
      buildSeries({ rule: 'yearly', calendarSystem: 'korean', reminderOffsetMin: 0 }),
    ];
    expect(listDates({ series })).toHaveLength(5);
  });

  describe('with a weekly series until 2027-01-25', () => {
    const weekly = buildSeries({ until: '2027-01-25', reminderOffsetMin: 0 });
    const occurrence = buildTask({ seriesId: weekly.id, date: '2027-01-18', reminderOffsetMin: 0 });

    it('omits an exception', () => {
      const series = [{ ...weekly, exceptions: ['2027-01-18'] }];
      expect(listDates({ series })).toEqual(['2027-01-11', '2027-01-25']);
    });

    it('omits a done occurrence', () => {
      const tasks = [{ ...occurrence, done: true }];
      expect(listDates({ series: [weekly], tasks })).toEqual(['2027-01-11', '2027-01-25']);
    });

    it('replaces a computed occurrence with the stored one', () => {
      const tasks = [{ ...occurrence, title: 'Edited' }];
      expect(listTitles({ series: [weekly], tasks })).toEqual(['Series', 'Edited', 'Series']);
    });
  });

  describe('across a daylight-saving change in New York', () => {
    beforeEach(() => setProcessTimeZone('America/New_York'));

    it('keeps a skipped 02:30 at 03:10', () => {
      const tasks = [buildTask({ date: '2027-03-14', time: '02:30', reminderOffsetMin: 0 })];
      expect(listItems({ tasks }, '2027-03-14T03:10-04:00')).toHaveLength(1);
    });

    it('omits a repeated 01:30 at the second 01:10', () => {
      const tasks = [buildTask({ date: '2027-11-07', time: '01:30', reminderOffsetMin: 0 })];
      expect(listItems({ tasks }, '2027-11-07T01:10-05:00')).toEqual([]);
    });
  });

  it('does not read the tasks of an unchanged month again', () => {
    const readOffset = jest.fn(() => null);
    const marchTask = Object.defineProperty(
      buildTask({ date: '2027-03-01' }),
      'reminderOffsetMin',
      {
        get: readOffset,
      },
    );
    const data = buildData({ tasks: [marchTask] });
    listNearestReminders(data, new Date(NOW));

    const tasks = applyTaskChanges(data.tasks, { put: [buildTask()] });
    listNearestReminders({ ...data, tasks }, new Date(NOW));

    expect(readOffset).toHaveBeenCalledTimes(1);
  });

  it('equals a scan of every checklist, for any tasks and series', () => {
    const dayCount = 70;
    const date = fc.integer({ min: -5, max: dayCount - 1 }).map((days) => addDays(TODAY, days));
    const content = {
      time: fc.constantFrom(null, '00:05', '08:00', '08:30', '23:59'),
      reminderOffsetMin: fc.constantFrom(null, ...REMINDER_OFFSETS_MIN),
    };
    const task = fc.record({ ...content, date, done: fc.boolean() }).map(buildTask);
    const series = fc
      .record({ ...content, rule: fc.constantFrom(...REPEAT_RULES), anchorDate: date, until: date })
      .map(buildSeries);
    const appData = fc
      .record({
        tasks: fc.array(task, { maxLength: 150, size: 'max' }),
        series: fc.array(series, { maxLength: 30, size: 'max' }),
      })
      .map(buildData);
    const now = new Date(NOW);

    const scanChecklists = (data: AppData) =>
      listConsecutiveDates(TODAY, dayCount)
        .flatMap((day) => listChecklistItems(data, day))
        .flatMap((item) =>
          item.done || item.reminderOffsetMin === null
            ? []
            : getReminderInstant(item.date, item.time, item.reminderOffsetMin),
        )
        .filter((fireAt) => fireAt > now)
        .sort((first, second) => first.getTime() - second.getTime())
        .slice(0, 60);

    fc.assert(
      fc.property(appData, (data) => {
        const fireTimes = listNearestReminders(data, now).map(({ fireAt }) => fireAt);
        expect(fireTimes).toEqual(scanChecklists(data));
      }),
      { seed: 1 },
    );
  });
});
