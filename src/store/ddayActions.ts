import { appendDDay, removeDDay, setDDayFields, type DDayFields } from '@/lib/dday/ddayEdits';
import type { DDay } from '@/lib/model/types';

import type { AppContext } from './appContext';
import { updateData, updateDataWithUndo } from './dataActions';
import { selectLocalization } from './selectors';
import { shortenTitle } from './taskToasts';

export function addDDay(app: AppContext, fields: DDayFields): void {
  updateData(app, (data, context) => appendDDay(data, fields, context));
}

export function updateDDay(app: AppContext, id: string, fields: DDayFields): void {
  updateData(app, (data) => setDDayFields(data, id, fields));
}

export function deleteDDay(app: AppContext, { id, title }: DDay): void {
  const { t } = selectLocalization(app.store.getState());
  const message = t('dday.deleted', { title: shortenTitle(title) });
  updateDataWithUndo(app, { message }, (data) => removeDDay(data, id));
}
