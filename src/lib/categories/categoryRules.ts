import { countBy, minBy } from 'es-toolkit';

import { exceedsLength, MAX_CATEGORY_NAME_LENGTH } from '@/lib/model/textLimits';
import type { Category } from '@/lib/model/types';

import { CATEGORY_PALETTE } from './palette';

export const MAX_CATEGORY_COUNT = 200;

export type CategoryFields = Pick<Category, 'name' | 'colour'>;
type CategoryNameError = 'empty' | 'tooLong' | 'duplicate';

/** Adjacent palette colors are similar, so the first categories get distant hues. */
const SUGGESTED_COLORS = [
  '#1976D2',
  '#43A047',
  '#F57C00',
  '#E91E63',
  '#8E24AA',
  '#00ACC1',
  ...CATEGORY_PALETTE,
] as const;

/** Two names are duplicates when their normalized forms are equal. */
export function normalizeCategoryName(name: string): string {
  return name.normalize('NFKC').trim().toLowerCase();
}

/** `editedId` is the category being renamed, which may keep its own name. */
export function validateCategoryName(
  categories: readonly Category[],
  name: string,
  editedId?: string,
): CategoryNameError | null {
  const normalizedName = normalizeCategoryName(name);
  if (normalizedName === '') return 'empty';
  if (exceedsLength(name.trim(), MAX_CATEGORY_NAME_LENGTH)) return 'tooLong';
  const isDuplicate = categories.some(
    (other) => other.id !== editedId && normalizeCategoryName(other.name) === normalizedName,
  );
  return isDuplicate ? 'duplicate' : null;
}

export function hasReachedCategoryLimit(categories: readonly Category[]): boolean {
  return categories.length >= MAX_CATEGORY_COUNT;
}

/** Returns the palette color that the fewest `categories` use. */
export function suggestCategoryColor(categories: readonly Category[]): string {
  const usageCounts = countBy(categories, (category) => category.colour.toUpperCase());
  return minBy(SUGGESTED_COLORS, (color) => usageCounts[color] ?? 0);
}
