import type { IsoDate } from '@/lib/dates/isoDate';
import type { AppData, EditContext, Task } from '@/lib/model/types';
import { putItem, removeItem } from '@/lib/series/itemEdits';
import {
  findChecklistItem,
  getItemKey,
  isComputedOccurrence,
  listChecklistItems,
} from '@/lib/tasks/checklist';
import { diffContent } from '@/lib/tasks/taskContent';
import { changeTasks } from '@/lib/tasks/taskEdits';

import { revertChange } from './revertChange';

/** The checklist item that a change moved or saved. */
export interface ChangedItem {
  /** As it was before the change. */
  item: Task;
  /** Its date after the change. */
  targetDate: IsoDate;
}

export interface UndoableChange {
  before: AppData;
  after: AppData;
  changedItem?: ChangedItem;
}

/**
 * Reverts `change` in `current`. `revertChange` matches tasks by id, but an occurrence gets a new id
 * when it is stored, so a later edit of `changedItem` is applied to the restored item here.
 */
export function undoChange(
  { before, after, changedItem }: UndoableChange,
  current: AppData,
  context: EditContext,
): AppData {
  const revertIn = (data: AppData) => revertChange({ before, after, current: data });
  const afterItem = changedItem && findItemAfterChange(before, after, changedItem);
  if (!afterItem) return revertIn(current);

  const { item } = changedItem;
  const currentItem = findSameItem(current, afterItem);
  if (!currentItem) return removeComputedOccurrence(revertIn(current), item);
  if (currentItem === afterItem || currentItem.id === item.id) return revertIn(current);

  // Takes the later edit out first. Unchecking drops a stored occurrence, which is not a delete.
  const put = isComputedOccurrence(afterItem) ? [] : [afterItem];
  const reverted = revertIn(changeTasks(current, { remove: [currentItem], put }));
  const restoredItem = findSameItem(reverted, item);
  // Its series was deleted or ended since, so `currentItem` is the only copy.
  if (!restoredItem) return revertIn(current);
  const { done, doneAt } = currentItem;
  const laterEdit = { ...diffContent(afterItem, currentItem), done, doneAt };
  return putItem(reverted, { ...restoredItem, ...laterEdit }, context);
}

/** An occurrence that was deleted or moved again since the change must not return on its date. */
function removeComputedOccurrence(data: AppData, item: Task): AppData {
  const restoredItem = findSameItem(data, item);
  if (!restoredItem || !isComputedOccurrence(restoredItem)) return data;
  return removeItem(data, restoredItem, 'occurrence');
}

function findSameItem(data: AppData, item: Task): Task | null {
  return findChecklistItem(data, item.date, getItemKey(item));
}

/** Returns the item on `targetDate` that has the id of `item`, or an id that is new to that date. */
function findItemAfterChange(
  before: AppData,
  after: AppData,
  { item, targetDate }: ChangedItem,
): Task | undefined {
  const previousIds = new Set(listChecklistItems(before, targetDate).map(({ id }) => id));
  return listChecklistItems(after, targetDate).find(
    ({ id }) => id === item.id || !previousIds.has(id),
  );
}
