import { pickBy } from 'es-toolkit';

import type { TaskContent } from '@/lib/model/types';

export function pickContent(source: TaskContent): TaskContent {
  const { title, note, time, categoryId, reminderOffsetMin } = source;
  return { title, note, time, categoryId, reminderOffsetMin };
}

/** Returns the content fields of `next` that differ from `previous`. */
export function diffContent(previous: TaskContent, next: TaskContent): Partial<TaskContent> {
  return pickBy(pickContent(next), (value, field) => value !== previous[field]);
}

export function hasSameContent(first: TaskContent, second: TaskContent): boolean {
  return Object.keys(diffContent(first, second)).length === 0;
}
