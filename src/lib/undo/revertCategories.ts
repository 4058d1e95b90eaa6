import { sortBy } from 'es-toolkit';

import { MAX_CATEGORY_COUNT, normalizeCategoryName } from '@/lib/categories/categoryRules';
import type { Category, TaskContent } from '@/lib/model/types';

import { indexById, revertList, type Versions } from './revertRecords';

interface RevertedCategories {
  categories: readonly Category[];
  /** Points a task or series at a category that exists, or at none. */
  repairCategoryId: <Item extends TaskContent>(item: Item) => Item;
}

/**
 * A restored category merges into one that has taken its name since, and is dropped when the list
 * has filled up since.
 */
export function revertCategories(lists: Versions<readonly Category[]>): RevertedCategories {
  const revertedList = revertList(lists);
  const currentById = indexById(lists.current);
  const currentFirst = sortBy(revertedList, [
    (category) => (currentById.get(category.id)?.name === category.name ? 0 : 1),
  ]);

  // A restored backup can hold more categories than the limit.
  const maxCount = Math.max(MAX_CATEGORY_COUNT, lists.before.length);
  const idsByName = new Map<string, string>();
  const resolvedIds = new Map<string | null, string | undefined>();
  for (const category of currentFirst) {
    const name = normalizeCategoryName(category.name);
    if (!idsByName.has(name) && idsByName.size < maxCount) idsByName.set(name, category.id);
    resolvedIds.set(category.id, idsByName.get(name));
  }
  const keptCategories = revertedList.filter(({ id }) => resolvedIds.get(id) === id);

  return {
    categories:
      revertedList === lists.current ? lists.current : sortBy(keptCategories, ['sortOrder']),
    repairCategoryId(item) {
      const categoryId = resolvedIds.get(item.categoryId) ?? null;
      return categoryId === item.categoryId ? item : { ...item, categoryId };
    },
  };
}
