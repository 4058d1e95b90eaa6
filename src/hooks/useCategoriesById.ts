import { memoizeByReference } from '@/lib/memoizeByReference';
import type { Category } from '@/lib/model/types';

import { useAppState } from './useApp';

/** Null is a valid key, so a task's `categoryId` needs no check before the lookup. */
export type CategoriesById = ReadonlyMap<string | null, Category>;

const indexCategories = memoizeByReference(
  (categories: readonly Category[]): CategoriesById =>
    new Map(categories.map((category) => [category.id, category])),
);

export function useCategoriesById(): CategoriesById {
  return useAppState((state) => indexCategories(state.data.categories));
}
