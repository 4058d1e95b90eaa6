import { range } from 'es-toolkit';

import { CATEGORY_PALETTE } from '@/lib/categories/palette';
import { addDays, type IsoDate } from '@/lib/dates/isoDate';
import { toClockTime } from '@/lib/dates/wallClock';
import {
  REMINDER_OFFSETS_MIN,
  type AppData,
  type Category,
  type RepeatRule,
  type Series,
  type Task,
  type TaskContent,
} from '@/lib/model/types';
import type { Settings } from '@/lib/settings/settings';
import { createTaskIndex } from '@/lib/tasks/taskIndex';

import { CATEGORY_NAMES, generateTitle, generateYearlyTitle, NOTES } from './generatedText';
import { createRandom, type Random } from './random';
import { createSeries, createTask } from './records';

const TASKS_PER_DAY = 10;
const FUTURE_DAY_COUNT = 21;
/** Every older task is done, so the overdue count does not depend on `taskCount`. */
const MAX_OVERDUE_AGE_DAYS = 14;
const MAX_ANCHOR_AGE_DAYS = 30 * 365;

export interface GeneratedDataOptions {
  seed: number;
  today: IsoDate;
  taskCount: number;
  seriesCount: number;
  categoryCount: number;
  /** Open tasks on `today`, in addition to `taskCount`. */
  todayTaskCount?: number;
  /** Open tasks before `today`, in addition to `taskCount`. */
  overdueTaskCount?: number;
  settings: Settings;
}

interface GeneratorContext {
  random: Random;
  today: IsoDate;
  categories: readonly Category[];
}

/** Ids have the length of a UUID, so that the serialized size is realistic. */
export function generateId(random: Random): string {
  const generateHex = (digitCount: number) =>
    random
      .getInteger(16 ** digitCount)
      .toString(16)
      .padStart(digitCount, '0');
  return [8, 4, 4, 4, 12].map(generateHex).join('-');
}

function generateCategory(random: Random, index: number): Category {
  return {
    id: generateId(random),
    name: CATEGORY_NAMES[index] ?? `Project ${index - CATEGORY_NAMES.length + 1}`,
    colour: random.getElement(CATEGORY_PALETTE),
    sortOrder: index,
  };
}

function generateContent({ random, categories }: GeneratorContext): TaskContent {
  const hasTime = random.getBoolean(0.3);
  const hasCategory = categories.length > 0 && random.getBoolean(0.8);
  const hasReminder = random.getBoolean(hasTime ? 0.5 : 0.05);
  return {
    title: generateTitle(random),
    note: random.getBoolean(0.15) ? random.getElement(NOTES) : '',
    time: hasTime ? toClockTime(7 + random.getInteger(14), 15 * random.getInteger(4)) : null,
    categoryId: hasCategory ? random.getElement(categories).id : null,
    reminderOffsetMin: hasReminder ? random.getElement(REMINDER_OFFSETS_MIN) : null,
  };
}

function generateRule(random: Random): RepeatRule {
  const percentile = random.getInteger(100);
  if (percentile < 2) return 'daily';
  if (percentile < 20) return 'weekly';
  return percentile < 50 ? 'monthly' : 'yearly';
}

function generateSeries(context: GeneratorContext): Series {
  const { random, today } = context;
  const rule = generateRule(random);
  const content = generateContent(context);
  const anchorAgeDays = random.getInteger(MAX_ANCHOR_AGE_DAYS);
  return createSeries({
    id: generateId(random),
    ...content,
    title: rule === 'yearly' ? generateYearlyTitle(random) : content.title,
    rule,
    intervalCount: rule !== 'yearly' && random.getBoolean(0.2) ? 2 : 1,
    anchorDate: addDays(today, -anchorAgeDays),
    until: random.getBoolean(0.1) ? addDays(today, -random.getInteger(anchorAgeDays)) : null,
  });
}

function generateTask(
  context: GeneratorContext,
  { ageDays, done, sortOrder }: { ageDays: number; done: boolean; sortOrder: number },
): Task {
  const { random, today } = context;
  const date = addDays(today, -ageDays);
  return createTask({
    id: generateId(random),
    ...generateContent(context),
    date,
    done,
    sortOrder,
    createdAt: `${ageDays > 0 ? date : today}T00:00:00.000Z`,
  });
}

function generateDailyTask(context: GeneratorContext, index: number): Task {
  const ageDays = Math.floor(index / TASKS_PER_DAY) - FUTURE_DAY_COUNT;
  const done = ageDays > MAX_OVERDUE_AGE_DAYS || (ageDays > 0 && context.random.getBoolean(0.95));
  return generateTask(context, { ageDays, done, sortOrder: index % TASKS_PER_DAY });
}

function generateOpenTask(context: GeneratorContext, index: number, ageDays: number): Task {
  return generateTask(context, { ageDays, done: false, sortOrder: TASKS_PER_DAY + index });
}

/**
 * Generates 10 tasks a day, from three weeks after `today` backwards. Tasks are generated last and
 * newest first, so for one `seed` a larger `taskCount` only adds older tasks.
 */
export function createGeneratedData(options: GeneratedDataOptions): AppData {
  const { seed, today, taskCount, seriesCount, categoryCount, settings } = options;
  const { todayTaskCount = 0, overdueTaskCount = 0 } = options;
  const random = createRandom(seed);
  const categories = range(categoryCount).map((index) => generateCategory(random, index));
  const context = { random, today, categories };
  const series = range(seriesCount).map(() => generateSeries(context));
  const tasks = [
    ...range(taskCount).map((index) => generateDailyTask(context, index)),
    ...range(todayTaskCount).map((index) => generateOpenTask(context, index, 0)),
    ...range(overdueTaskCount).map((index) =>
      generateOpenTask(context, index, 1 + Math.floor(index / TASKS_PER_DAY)),
    ),
  ];
  return { tasks: createTaskIndex(tasks), series, categories, ddays: [], settings };
}
