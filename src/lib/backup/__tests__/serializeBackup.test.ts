import fc from 'fast-check';

import { CATEGORY_PALETTE } from '@/lib/categories/palette';
import { fromEpochDay, MAX_DATE, MIN_DATE, toEpochDay } from '@/lib/dates/isoDate';
import { toClockTime } from '@/lib/dates/wallClock';
import { CALENDAR_SYSTEMS, REMINDER_OFFSETS_MIN } from '@/lib/model/types';
import { findNextOccurrenceDate } from '@/lib/recurrence/occurrenceDates';
import { normalizeRecurrence } from '@/lib/recurrence/recurrence';
import { FONT_IDS } from '@/lib/settings/fontCoverage';
import { LANGUAGES } from '@/lib/settings/languages';
import { THEME_SETTINGS } from '@/lib/settings/settings';
import {
  buildCategory,
  buildData,
  buildDDay,
  buildDeviceLocale,
  buildSeries,
  buildTask,
} from '@test/builders';

import { parseBackup } from '../parseBackup';
import { serializeBackup } from '../serializeBackup';

const CREATED_AT = '2027-01-11T08:00:00.000Z';
const CATEGORIES = CATEGORY_PALETTE.map((colour) => buildCategory({ colour }));

const date = fc.integer({ min: toEpochDay(MIN_DATE), max: toEpochDay(MAX_DATE) }).map(fromEpochDay);
const timestamp = fc.integer({ min: 0, max: 4e12 }).map((ms) => new Date(ms).toISOString());
const title = fc.string({ unit: 'grapheme' }).map((text) => `"${text}\\`);
const content = {
  title,
  note: fc.string({ unit: 'binary' }),
  time: fc.option(fc.tuple(fc.nat(23), fc.nat(59)).map((parts) => toClockTime(...parts))),
  categoryId: fc.constantFrom(null, ...CATEGORIES.map((category) => category.id)),
  reminderOffsetMin: fc.constantFrom(null, ...REMINDER_OFFSETS_MIN),
};
const task = fc
  .record({
    ...content,
    date,
    doneAt: fc.option(timestamp),
    sortOrder: fc.integer(),
    createdAt: timestamp,
    updatedAt: timestamp,
  })
  .map((fields) => buildTask({ ...fields, done: fields.doneAt !== null }));
const rule = fc.oneof(
  fc.record({ rule: fc.constantFrom('daily', 'monthly') }),
  fc.record({ rule: fc.constant('weekly'), weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6] as const) }),
  fc.record({ rule: fc.constant('yearly'), calendarSystem: fc.constantFrom(...CALENDAR_SYSTEMS) }),
);
const seriesFields = fc.record({
  ...content,
  intervalCount: fc.integer({ min: 1, max: 99 }),
  anchorDate: date,
  until: fc.option(date),
  exceptions: fc.uniqueArray(date).map((dates) => dates.sort()),
});
const series = fc
  .tuple(seriesFields, rule)
  .map(([fields, ruleFields]) => buildSeries({ ...fields, ...ruleFields }))
  .map((built) => ({ ...built, ...normalizeRecurrence(built, built.anchorDate) }));
const settings = fc.record({
  country: fc.constantFrom('', 'US', 'KR'),
  holidaysOn: fc.boolean(),
  fontId: fc.constantFrom(...FONT_IDS),
  handwritingOn: fc.boolean(),
  theme: fc.constantFrom(...THEME_SETTINGS),
  language: fc.constantFrom('system', ...LANGUAGES),
  weekStart: fc.constantFrom(0, 1),
  badgeOn: fc.boolean(),
});
const dday = fc.record({ title, startDate: date, createdAt: timestamp }).map(buildDDay);
const appData = fc
  .record({ tasks: fc.array(task), series: fc.array(series), ddays: fc.array(dday), settings })
  .map((fields) => {
    const storedOccurrences = fields.series.flatMap((parent) => {
      const firstDate = findNextOccurrenceDate(parent, MIN_DATE);
      return firstDate ? [buildTask({ seriesId: parent.id, date: firstDate, done: true })] : [];
    });
    return buildData({
      ...fields,
      tasks: [...fields.tasks, ...storedOccurrences],
      categories: CATEGORIES,
    });
  });

const buildDataWithTasks = (taskCount: number, note = '') =>
  buildData({ tasks: Array.from({ length: taskCount }, () => buildTask({ note })) });

describe('serializeBackup', () => {
  it('round-trips arbitrary data, reminders included', async () => {
    const property = fc.asyncProperty(appData, async (data) => {
      const json = await serializeBackup(data, CREATED_AT);

      expect((await parseBackup(json, buildDeviceLocale())).data).toEqual(data);
    });

    await fc.assert(property, { seed: 20270111, numRuns: 200 });
  });

  it('round-trips more tasks than one batch holds', async () => {
    const data = buildDataWithTasks(2500);

    const json = await serializeBackup(data, CREATED_AT);

    expect((await parseBackup(json, buildDeviceLocale())).data).toEqual(data);
  });

  it('reports progress and yields to the event loop between batches', async () => {
    const events: (number | string)[] = [];
    setTimeout(() => events.push('timer'), 0);

    await serializeBackup(buildDataWithTasks(2000), CREATED_AT, (fraction) =>
      events.push(fraction),
    );

    expect(events).toEqual([0.5, 'timer', 1]);
  });

  it('rejects data whose backup would be too large to restore', async () => {
    const data = buildDataWithTasks(7000, 'a'.repeat(10_000));

    await expect(serializeBackup(data, CREATED_AT)).rejects.toMatchObject({
      refusal: 'dataTooLarge',
    });
  });
});
