import { cloneDeep, isPlainObject, range } from 'es-toolkit';
import fc from 'fast-check';

import backupSchema1 from '@test/fixtures/backupSchema1.json';
import backupSpecFieldsOnly from '@test/fixtures/backupSpecFieldsOnly.json';

import { defineCommand, selectElement } from './command';

type JsonObject = Record<string, unknown>;

const IDS = ['t1', 's1', 's2', 'c1', 's1@2027-01-04', 's1@2027-01-11', '__proto__', 'constructor'];
const TEXTS = [' ', 'Work', 'a\nb', '\ud83e', '{{count}} $t(common.today)', 'a'.repeat(10_001)];
const DATES = [
  ...['2027-01-04', '2027-01-11', '2024-02-29', '1900-01-01', '2100-12-31'],
  ...['2027-02-29', '1899-12-31', '0001-01-01', '9999-12-31'],
];
const TIMESTAMPS = ['0000-01-01T00:00:00+09:00', '9999-12-31T23:59:59-05:00', '2027-01-11'];
const NUMBERS = [0, -1, 1.5, 2, 99, 2880, Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER];
const WRONG_TYPES = [undefined, null, true, 0, '', [], [null], {}];

/** Boundary values of each field's own type, which are the ones that can pass validation. */
const VALUES_BY_FIELD: Record<string, unknown[]> = {
  id: IDS,
  seriesId: IDS,
  categoryId: IDS,
  title: TEXTS,
  name: TEXTS,
  note: TEXTS,
  date: DATES,
  anchorDate: DATES,
  startDate: DATES,
  until: DATES,
  exceptions: DATES.map((date) => [date, date]),
  createdAt: TIMESTAMPS,
  doneAt: TIMESTAMPS,
  schemaVersion: NUMBERS,
  sortOrder: NUMBERS,
  intervalCount: NUMBERS,
  reminderOffsetMin: NUMBERS,
  fontId: NUMBERS,
  done: [true, false],
  time: ['00:00', '23:59', '24:00', '9:00'],
  rule: ['daily', 'weekly', 'monthly', 'yearly', 'hourly'],
  weekdays: [[0], [6, 6, 0], [7]],
  calendarSystem: ['korean', 'chinese', 'julian'],
  colour: ['#fff', 'red', '#12345678'],
  country: ['', 'kr', 'ZZ', 'constructor'],
  language: ['th', 'zh_TW', 'system', 'constructor'],
};

function listObjects(value: unknown): JsonObject[] {
  if (Array.isArray(value)) return value.flatMap(listObjects);
  return isPlainObject(value) ? [value, ...Object.values(value).flatMap(listObjects)] : [];
}

function setField(backup: JsonObject, field: string, index: number, value: unknown): void {
  const owners = listObjects(backup).filter((object) => field in object);
  const owner = selectElement(owners, index);
  if (owner) owner[field] = cloneDeep(value);
}

const index = fc.nat(19);

const setBoundaryValue = defineCommand(
  'setBoundaryValue',
  {
    index,
    entry: fc.constantFrom(
      ...Object.entries(VALUES_BY_FIELD).flatMap(([field, values]) =>
        values.map((value) => ({ field, value })),
      ),
    ),
  },
  (backup: JsonObject, { index, entry }) => setField(backup, entry.field, index, entry.value),
);

const setWrongType = defineCommand(
  'setWrongType',
  {
    index,
    field: fc.constantFrom(...listObjects(backupSchema1).flatMap(Object.keys)),
    value: fc.constantFrom(...WRONG_TYPES),
  },
  (backup: JsonObject, { index, field, value }) => setField(backup, field, index, value),
);

const duplicateRecord = defineCommand(
  'duplicateRecord',
  { index, listName: fc.constantFrom('tasks', 'series', 'categories', 'ddays') },
  (backup: JsonObject, { index, listName }) => {
    const records = backup[listName];
    if (Array.isArray(records)) records.push(cloneDeep(selectElement(records, index)));
  },
);

const exceedCategoryLimit = defineCommand('exceedCategoryLimit', {}, (backup: JsonObject) => {
  const categories = range(200).map((categoryIndex) => ({
    id: `added-${categoryIndex}`,
    name: 'Added',
    colour: '#000',
    sortOrder: -1,
  }));
  backup.categories = [categories, backup.categories].flat();
});

/** Another app may well derive the id of a stored occurrence from its series and date. */
const deriveOccurrenceIds = defineCommand('deriveOccurrenceIds', {}, (backup: JsonObject) => {
  for (const task of listObjects(backup.tasks)) {
    if (task.seriesId) task.id = `${task.seriesId}@${task.date}`;
  }
});

/** Replaces `length` characters of the text. With a long enough `length`, it truncates. */
const textEdit = fc.record({
  start: fc.noBias(fc.nat(2000)),
  length: fc.constantFrom(0, 1, 20, Infinity),
  replacement: fc.constantFrom('', '0', '9', '-', '"', '\\', ',', '}', '\u0000'),
});

export const backupMutation = fc.record({
  fixtureName: fc.constantFrom('backupSchema1', 'backupSpecFieldsOnly'),
  jsonEdits: fc.array(
    fc.oneof(
      { arbitrary: setBoundaryValue, weight: 20 },
      { arbitrary: setWrongType, weight: 4 },
      duplicateRecord,
      exceedCategoryLimit,
      deriveOccurrenceIds,
    ),
    { maxLength: 4 },
  ),
  textEdit: fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, textEdit),
});

type BackupMutation = typeof backupMutation extends fc.Arbitrary<infer Value> ? Value : never;

export function buildMutatedBackup({ fixtureName, jsonEdits, textEdit }: BackupMutation): string {
  const backup = cloneDeep({ backupSchema1, backupSpecFieldsOnly }[fixtureName]);
  for (const jsonEdit of jsonEdits) jsonEdit.run(backup);
  const text = JSON.stringify(backup);
  if (!textEdit) return text;
  const start = textEdit.start % text.length;
  return text.slice(0, start) + textEdit.replacement + text.slice(start + textEdit.length);
}
