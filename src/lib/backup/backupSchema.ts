import { colord } from 'colord';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { isSupportedCountry } from '@/lib/countries/countries';
import { clampToSupportedDates, isSupportedDate } from '@/lib/dates/isoDate';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  truncateGraphemes,
} from '@/lib/model/textLimits';
import { CALENDAR_SYSTEMS, REMINDER_OFFSETS_MIN, REPEAT_RULES } from '@/lib/model/types';
import { MAX_INTERVAL_COUNT } from '@/lib/recurrence/recurrence';
import { FONT_IDS } from '@/lib/settings/fontCoverage';
import { matchLanguage } from '@/lib/settings/languages';
import { THEME_SETTINGS } from '@/lib/settings/settings';

import { SCHEMA_VERSION } from './backupFormat';

const OFFSET_WITHOUT_COLON = /([+-]\d\d)(\d\d)$/;
/** An appended record takes the next `sortOrder`, which must remain a safe integer. */
const MAX_SORT_ORDER = 2 ** 52;
const LOWERED_SORT_ORDER = 2 ** 51;

/** Many JSON encoders omit a null field. */
function createNullable<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

function createTruncatedText(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1)
    .overwrite((text) => truncateGraphemes(text, maxLength).trimEnd());
}

/** A missing or unknown value becomes undefined, which stands for the default on this device. */
function createSetting<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

const id = z.string().min(1);
/** `seriesId@date` identifies a computed occurrence, so no stored task may have such an id. */
const taskId = id.overwrite((text) => text.replaceAll('@', '_'));
const sortOrder = z
  .int()
  .overwrite((value) => (value > MAX_SORT_ORDER ? LOWERED_SORT_ORDER : value));
const localeCode = z.string().normalize('NFKC').trim();
const date = z.iso.date().refine(isSupportedDate, 'Date is outside the supported years');
/** Also accepts RFC 3339's space in place of `T`, and ISO 8601's `+0900`. */
const convertedTimestamp = z
  .string()
  .overwrite((text) => text.replace(' ', 'T').replace(OFFSET_WITHOUT_COLON, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString())
  // An offset can move the year outside 0000 to 9999, which would make every later backup unreadable.
  .pipe(z.iso.datetime());
/** Conversion doubles the time to validate a task, so the app's own format skips it. */
const timestamp = z.union([
  z.iso.datetime({ precision: z.TimePrecision.Millisecond }),
  convertedTimestamp,
]);

const contentFields = {
  title: createTruncatedText(MAX_TITLE_LENGTH),
  // Never truncated: the free edition has no limit on notes.
  note: createNullable(z.string()).transform((note) => note ?? ''),
  time: createNullable(z.iso.time({ precision: z.TimePrecision.Minute })),
  categoryId: createNullable(z.string()),
  reminderOffsetMin: createNullable(z.literal(REMINDER_OFFSETS_MIN)),
};

const task = z.object({
  id: taskId,
  ...contentFields,
  date,
  done: z.boolean(),
  doneAt: createNullable(timestamp),
  seriesId: createNullable(z.string()),
  sortOrder,
  createdAt: timestamp,
  updatedAt: timestamp,
});

const series = z.object({
  id,
  ...contentFields,
  rule: z.enum(REPEAT_RULES),
  intervalCount: z.int().min(1).max(MAX_INTERVAL_COUNT).default(1),
  weekdays: z
    .array(z.literal([0, 1, 2, 3, 4, 5, 6]))
    .overwrite((weekdays) => uniq(weekdays))
    .default([]),
  calendarSystem: z.enum(CALENDAR_SYSTEMS).default('gregorian'),
  anchorDate: date,
  until: createNullable(z.iso.date().transform(clampToSupportedDates)),
  exceptions: z
    .array(z.iso.date())
    .overwrite((dates) => uniq(dates).filter(isSupportedDate).sort())
    .default([]),
});

const category = z.object({
  id,
  name: createTruncatedText(MAX_CATEGORY_NAME_LENGTH),
  colour: z
    .string()
    .regex(/^#?([0-9a-f]{3}){1,2}$/i)
    .transform((hex) => colord(hex.replace(/^#?/, '#')).toHex().toUpperCase()),
  sortOrder,
});

const dday = z.object({
  id,
  title: createTruncatedText(MAX_TITLE_LENGTH),
  startDate: date,
  createdAt: timestamp,
});

const settings = z.object({
  country: createSetting(
    localeCode.toUpperCase().refine((code) => code === '' || isSupportedCountry(code)),
  ),
  holidaysOn: createSetting(z.boolean()),
  fontId: createSetting(z.literal(FONT_IDS)),
  handwritingOn: createSetting(z.boolean()),
  theme: createSetting(z.enum(THEME_SETTINGS)),
  language: createSetting(localeCode.transform(matchLanguage)),
  weekStart: createSetting(z.literal([0, 1])),
  badgeOn: createSetting(z.boolean()),
});

/** Strips every field that it does not list, passcode fields included. */
export const backupSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  createdAt: timestamp,
  tasks: z.array(task),
  series: z.array(series),
  categories: z.array(category),
  ddays: z.array(dday),
  settings,
});

export type BackupFile = z.output<typeof backupSchema>;
