import type { IsoDate } from '@/lib/dates/isoDate';
import type { Task } from '@/lib/model/types';
import {
  applyDoneState,
  moveItemToDate,
  removeItem,
  type SeriesScope,
} from '@/lib/series/itemEdits';
import { findChecklistItem, getItemKey } from '@/lib/tasks/checklist';
import { listOverdueTasks } from '@/lib/tasks/overdueTasks';
import { appendTasks, moveTasks, setTaskOrder, type NewTasks } from '@/lib/tasks/taskEdits';
import { undoChange } from '@/lib/undo/undoChange';

import type { AppContext } from './appContext';
import { dismissToast, updateData, updateDataWithUndo, type DataEdit } from './dataActions';
import { selectLocalization } from './selectors';
import { formatMoveMessage, getPastReminderNotice, shortenTitle } from './taskToasts';

/** A row that is animating out, or an open form, can hold an item that has changed or is gone. */
export function findCurrentItem({ store }: AppContext, item: Task): Task | null {
  return findChecklistItem(store.getState().data, item.date, getItemKey(item));
}

export function addTasks(app: AppContext, newTasks: NewTasks): void {
  const edit: DataEdit = (data, context) => appendTasks(data, newTasks, context);
  const count = newTasks.titles.length;
  if (count > 1) {
    const { t } = selectLocalization(app.store.getState());
    updateDataWithUndo(app, { message: t('task.toast.added', { count }) }, edit);
  } else {
    updateData(app, edit);
  }
}

export function setItemDone(app: AppContext, item: Task, done: boolean): void {
  const currentItem = findCurrentItem(app, item);
  if (!currentItem) return;
  updateData(app, (data, context) => applyDoneState(data, currentItem, done, context));
}

export function moveItem(app: AppContext, item: Task, date: IsoDate): void {
  const currentItem = findCurrentItem(app, item);
  if (!currentItem || currentItem.date === date) return;
  const toast = {
    message: formatMoveMessage(app.store.getState(), currentItem.title, date),
    detail: getPastReminderNotice(app, [currentItem], date),
  };
  const edit: DataEdit = (data, context) => moveItemToDate(data, currentItem, date, context);
  updateDataWithUndo(app, toast, edit, { item: currentItem, targetDate: date });
}

/** `date` is today or tomorrow. */
export function moveOverdueTasks(app: AppContext, date: IsoDate): void {
  const state = app.store.getState();
  const tasks = listOverdueTasks(state.data.tasks, state.today);
  const count = tasks.length;
  if (count === 0) return;
  const { t } = selectLocalization(state);
  const toast = {
    message:
      date === state.today
        ? t('task.toast.movedManyToToday', { count })
        : t('task.toast.movedManyToTomorrow', { count }),
    detail: getPastReminderNotice(app, tasks, date),
  };
  updateDataWithUndo(app, toast, (data, context) => moveTasks(data, tasks, date, context));
}

export function deleteItem(app: AppContext, item: Task, scope: SeriesScope = 'occurrence'): void {
  const currentItem = findCurrentItem(app, item);
  if (!currentItem) return;
  const { t } = selectLocalization(app.store.getState());
  const message = t(`task.toast.deleted.${scope}`, { title: shortenTitle(currentItem.title) });
  updateDataWithUndo(app, { message }, (data) => removeItem(data, currentItem, scope));
}

/** Orders the plain tasks of `date`. Occurrences are always ordered by time. */
export function reorderTasks(
  app: AppContext,
  date: IsoDate,
  orderedTaskIds: readonly string[],
): void {
  updateData(app, (data, context) => setTaskOrder(data, date, orderedTaskIds, context));
}

/** Reverts the change of the visible toast, and dismisses the toast. */
export function undoLastChange(app: AppContext): void {
  const change = app.store.getState().toast?.undoableChange;
  if (!change) return;
  dismissToast(app);
  updateData(app, (data, context) => undoChange(change, data, context));
}
