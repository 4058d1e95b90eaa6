import { addDays, parseIsoDate, toIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import type { AppData, Category, Series, Task } from '@/lib/model/types';
import type { Settings } from '@/lib/settings/settings';
import { createTaskIndex } from '@/lib/tasks/taskIndex';

import { createSeries, createTask } from './records';

/** A leap year, so that every month and day is a valid anchor. */
const BIRTH_YEAR = 1960;

const CATEGORIES: Category[] = [
  { id: 'work', name: 'Work', colour: '#1976D2', sortOrder: 0 },
  { id: 'home', name: 'Home', colour: '#43A047', sortOrder: 1 },
  { id: 'health', name: 'Health', colour: '#F57C00', sortOrder: 2 },
  { id: 'family', name: 'Family', colour: '#E91E63', sortOrder: 3 },
  { id: 'study', name: 'Study', colour: '#8E24AA', sortOrder: 4 },
];

const MORNING_RUN_ID = 'morning-run';
const MORNING_RUN = { title: 'Morning run', time: '07:00', categoryId: 'health' };

/** `dayOffset` is the number of days from today. */
const TASKS: (Partial<Task> & { dayOffset: number; title: string })[] = [
  { dayOffset: -15, title: 'Submit expenses', categoryId: 'work', done: true },
  { dayOffset: -13, title: 'Book the dentist', categoryId: 'health', done: true },
  { dayOffset: -13, title: 'Water the plants', categoryId: 'home', done: true },
  { dayOffset: -9, title: 'Spanish homework', categoryId: 'study', done: true },
  {
    dayOffset: -7,
    title: 'Café with Inés',
    note: 'Go through the budget figures together.',
    categoryId: 'work',
    done: true,
  },
  { dayOffset: -2, title: 'Renew passport', categoryId: 'home' },
  { dayOffset: -1, title: 'Book flights', note: 'Lisbon, two adults.', categoryId: 'family' },
  { dayOffset: -1, title: 'Stand-up notes', categoryId: 'work', done: true },
  { dayOffset: 0, ...MORNING_RUN, seriesId: MORNING_RUN_ID, done: true },
  {
    dayOffset: 0,
    title: 'Send the budget draft',
    time: '10:00',
    categoryId: 'work',
    reminderOffsetMin: 10,
  },
  {
    dayOffset: 0,
    title: 'Dentist',
    note: 'Bring the insurance card.\nSecond floor, room 4.',
    time: '15:30',
    categoryId: 'health',
    reminderOffsetMin: 30,
  },
  { dayOffset: 0, title: 'Oat milk and eggs', categoryId: 'home' },
  { dayOffset: 0, title: 'Return library books' },
  { dayOffset: 1, title: 'Design review', time: '14:00', categoryId: 'work', reminderOffsetMin: 5 },
  { dayOffset: 1, title: 'Spanish class', time: '19:00', categoryId: 'study' },
  { dayOffset: 5, title: 'Quarter plan', note: 'Hiring, roadmap and budget.', categoryId: 'work' },
  { dayOffset: 5, title: 'Boiler service', time: '08:30', categoryId: 'home' },
  { dayOffset: 5, title: 'Call the bank', categoryId: 'home' },
  { dayOffset: 8, title: 'Bake the pie', categoryId: 'family' },
  { dayOffset: 8, title: 'Set the table', categoryId: 'home' },
];

const DDAYS = [
  { id: 'together', title: 'Together', dayOffset: -276 },
  { id: 'learning-spanish', title: 'Learning Spanish', dayOffset: -58 },
  { id: 'smoke-free', title: 'Smoke-free', dayOffset: -1050 },
  { id: 'trip-to-lisbon', title: 'Trip to Lisbon', dayOffset: 31 },
];

function createDemoSeries(today: IsoDate): Series[] {
  return [
    createSeries({ id: MORNING_RUN_ID, ...MORNING_RUN, rule: 'weekly', anchorDate: today }),
    createSeries({
      id: 'birthday',
      title: 'Mum’s birthday',
      note: 'She would like a book about gardens.',
      categoryId: 'family',
      reminderOffsetMin: 1440,
      rule: 'yearly',
      anchorDate: toIsoDate({ ...parseIsoDate(addDays(today, 3)), year: BIRTH_YEAR }),
    }),
    createSeries({
      id: 'rent',
      title: 'Pay rent',
      categoryId: 'home',
      rule: 'monthly',
      anchorDate: addDays(today, 13),
    }),
  ];
}

/** Creates a few weeks of sample data, dated relative to `today`. */
export function createDemoData(today: IsoDate, settings: Settings): AppData {
  const createdAt = `${addDays(today, -20)}T09:00:00.000Z`;
  const tasks = TASKS.map(({ dayOffset, ...fields }, index) =>
    createTask({
      id: `task-${index}`,
      date: addDays(today, dayOffset),
      sortOrder: index,
      createdAt,
      ...fields,
    }),
  );
  return {
    tasks: createTaskIndex(tasks),
    series: createDemoSeries(today),
    categories: CATEGORIES,
    ddays: DDAYS.map(({ dayOffset, ...fields }) => ({
      ...fields,
      startDate: addDays(today, dayOffset),
      createdAt,
    })),
    settings,
  };
}
