import { applyDraft, type DraftEdit } from '@/lib/series/applyDraft';
import { findNextDraftDate, previewReminder } from '@/lib/series/draftPreview';
import { findItemSeries } from '@/lib/series/seriesList';
import { trimDraft } from '@/lib/series/taskDraft';

import type { AppContext } from './appContext';
import type { Toast } from './appState';
import { updateData, updateDataWithUndo, type DataEdit } from './dataActions';
import { selectLocalization } from './selectors';
import { findCurrentItem } from './taskActions';
import { formatMoveMessage, shortenTitle } from './taskToasts';

/** Saves a valid Task Detail draft. */
export function saveTaskDraft(app: AppContext, { item, draft, scope }: DraftEdit): void {
  const currentItem = findCurrentItem(app, item);
  if (!currentItem) return;
  const draftEdit = { item: currentItem, draft: trimDraft(draft), scope };
  const edit: DataEdit = (data, context) => applyDraft(data, draftEdit, context);
  const toast = createSaveToast(app, draftEdit);
  if (toast) updateDataWithUndo(app, toast, edit, { item: currentItem, targetDate: draft.date });
  else updateData(app, edit);
}

/** Returns null when the row on the Calendar screen already shows the whole result. */
function createSaveToast(app: AppContext, edit: DraftEdit): Toast | null {
  const { item, draft, scope } = edit;
  const state = app.store.getState();
  const detail = getSaveNotice(app, edit);
  if (draft.date !== item.date) {
    return { message: formatMoveMessage(state, draft.title, draft.date), detail };
  }
  if (scope === 'occurrence' && !detail) return null;
  const { t } = selectLocalization(state);
  return { message: t('task.toast.saved', { title: shortenTitle(draft.title) }), detail };
}

function getSaveNotice({ store, services }: AppContext, edit: DraftEdit): Toast['detail'] {
  const state = store.getState();
  const { t, formatShortDate } = selectLocalization(state);
  const source = { item: edit.item, series: findItemSeries(state.data, edit.item) };
  const isSingleOccurrence = source.series !== null && edit.scope === 'occurrence';
  const draft = isSingleOccurrence ? { ...edit.draft, recurrence: null } : edit.draft;

  if (draft.reminderOffsetMin !== null && reschedulesReminder(edit)) {
    const now = services.clock.getNow();
    const { status } = previewReminder(source, draft, draft.reminderOffsetMin, now);
    if (status === 'past') return t('task.reminder.past');
  }

  const isMovedToPast = draft.date !== edit.item.date && draft.date < state.today;
  const nextDate = isMovedToPast ? findNextDraftDate(source, draft, state.today) : null;
  if (!nextDate) return undefined;
  return t('task.toast.nextOccurrence', { date: formatShortDate(nextDate, state.today) });
}

function reschedulesReminder({ item, draft }: DraftEdit): boolean {
  const fields = ['date', 'time', 'reminderOffsetMin'] as const;
  return !item.done && fields.some((field) => item[field] !== draft[field]);
}
