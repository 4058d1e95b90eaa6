import type { AppData, EditContext } from '@/lib/model/types';
import type { Settings } from '@/lib/settings/settings';
import type { ChangedItem } from '@/lib/undo/undoChange';

import type { AppContext } from './appContext';
import type { Toast } from './appState';

export type DataEdit = (data: AppData, context: EditContext) => AppData;

export function updateData({ store, services }: AppContext, applyEdit: DataEdit): void {
  const context: EditContext = {
    now: services.clock.getNow().toISOString(),
    createId: () => services.cryptography.createUuid(),
  };
  store.setState(({ data }) => ({ data: applyEdit(data, context) }));
}

/** Applies the edit and shows `toast` with an Undo button. */
export function updateDataWithUndo(
  app: AppContext,
  toast: Toast,
  applyEdit: DataEdit,
  changedItem?: ChangedItem,
): void {
  const before = app.store.getState().data;
  updateData(app, applyEdit);
  const after = app.store.getState().data;
  showToast(app, { ...toast, undoableChange: { before, after, changedItem } });
}

export function updateSettings(app: AppContext, changes: Partial<Settings>): void {
  updateData(app, (data) => ({ ...data, settings: { ...data.settings, ...changes } }));
}

export function showToast({ store }: AppContext, toast: Toast): void {
  store.setState({ toast });
}

export function dismissToast({ store }: AppContext): void {
  store.setState({ toast: null });
}
