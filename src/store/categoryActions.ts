import {
  appendCategory,
  removeCategory,
  setCategoryFields,
  setCategoryOrder,
} from '@/lib/categories/categoryEdits';
import {
  hasReachedCategoryLimit,
  validateCategoryName,
  type CategoryFields,
} from '@/lib/categories/categoryRules';
import type { Category } from '@/lib/model/types';

import type { AppContext } from './appContext';
import { updateData, updateDataWithUndo } from './dataActions';
import { selectLocalization } from './selectors';

/** Returns the new id, or null without a change if the name is invalid or the limit is reached. */
export function addCategory(app: AppContext, fields: CategoryFields): string | null {
  const { categories } = app.store.getState().data;
  if (hasReachedCategoryLimit(categories)) return null;
  if (validateCategoryName(categories, fields.name) !== null) return null;
  const id = app.services.cryptography.createUuid();
  updateData(app, (data) => appendCategory(data, id, fields));
  return id;
}

/** Changes nothing if the name is invalid. */
export function updateCategory(app: AppContext, id: string, fields: CategoryFields): void {
  const { categories } = app.store.getState().data;
  if (validateCategoryName(categories, fields.name, id) !== null) return;
  updateData(app, (data) => setCategoryFields(data, id, fields));
}

export function reorderCategories(app: AppContext, orderedIds: readonly string[]): void {
  updateData(app, (data) => setCategoryOrder(data, orderedIds));
}

export function deleteCategory(app: AppContext, { id, name }: Category): void {
  const { t } = selectLocalization(app.store.getState());
  updateDataWithUndo(app, { message: t('categories.deleted', { name }) }, (data, context) =>
    removeCategory(data, id, context),
  );
}

export function setCategoryNameDraft({ store }: AppContext, name: string): void {
  store.setState({ categoryNameDraft: name });
}
