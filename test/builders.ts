import type { AppData, Category, DDay, EditContext, Series, Task } from '@/lib/model/types';
import { createDefaultSettings, type DeviceLocale, type Settings } from '@/lib/settings/settings';
import { createTaskIndex } from '@/lib/tasks/taskIndex';

/** A Monday. The fake clock starts at 08:00 local time on this date. */
export const TODAY = '2027-01-11';

const CREATED_AT = '2027-01-01T00:00:00.000Z';
const EMPTY_CONTENT = { note: '', time: null, categoryId: null, reminderOffsetMin: null };

let sequenceNumber = 0;

/** Ids sort in creation order. */
function createId(prefix: string): string {
  sequenceNumber += 1;
  return `${prefix}-${String(sequenceNumber).padStart(6, '0')}`;
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: createId('task'),
    title: 'Task',
    ...EMPTY_CONTENT,
    date: TODAY,
    done: false,
    doneAt: overrides.done ? CREATED_AT : null,
    seriesId: null,
    sortOrder: sequenceNumber,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSeries(overrides: Partial<Series> = {}): Series {
  return {
    id: createId('series'),
    title: 'Series',
    ...EMPTY_CONTENT,
    rule: 'weekly',
    intervalCount: 1,
    weekdays: [],
    calendarSystem: 'gregorian',
    anchorDate: TODAY,
    until: null,
    exceptions: [],
    ...overrides,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  const id = createId('category');
  return { id, name: id, colour: '#1976D2', sortOrder: sequenceNumber, ...overrides };
}

export function buildDDay(overrides: Partial<DDay> = {}): DDay {
  const id = createId('dday');
  return { id, title: 'Counter', startDate: TODAY, createdAt: CREATED_AT, ...overrides };
}

export function buildDeviceLocale(overrides: Partial<DeviceLocale> = {}): DeviceLocale {
  return {
    languageTags: ['en-US'],
    regionCode: 'US',
    firstWeekday: 0,
    uses24HourClock: false,
    timeZone: 'UTC',
    ...overrides,
  };
}

export interface DataOverrides extends Partial<Omit<AppData, 'tasks' | 'settings'>> {
  tasks?: readonly Task[];
  settings?: Partial<Settings>;
}

export function buildData({ tasks = [], settings, ...lists }: DataOverrides = {}): AppData {
  return {
    tasks: createTaskIndex(tasks),
    series: [],
    categories: [],
    ddays: [],
    ...lists,
    settings: { ...createDefaultSettings(buildDeviceLocale()), ...settings },
  };
}

export function buildEditContext(): EditContext {
  return { now: '2027-01-11T08:00:00.000Z', createId: () => createId('new') };
}
