import type { Series, Task } from '@/lib/model/types';

const EMPTY_CONTENT = { note: '', time: null, categoryId: null, reminderOffsetMin: null };

type TaskFields = Pick<Task, 'id' | 'title' | 'date' | 'sortOrder' | 'createdAt'> & Partial<Task>;
type SeriesFields = Pick<Series, 'id' | 'title' | 'rule' | 'anchorDate'> & Partial<Series>;

export function createTask(fields: TaskFields): Task {
  const doneAt = fields.done ? `${fields.date}T12:00:00.000Z` : null;
  return {
    ...EMPTY_CONTENT,
    done: false,
    doneAt,
    seriesId: null,
    updatedAt: doneAt ?? fields.createdAt,
    ...fields,
  };
}

export function createSeries(fields: SeriesFields): Series {
  return {
    ...EMPTY_CONTENT,
    intervalCount: 1,
    weekdays: [],
    calendarSystem: 'gregorian',
    until: null,
    exceptions: [],
    ...fields,
  };
}
