import { isUndefined, omitBy, sortBy } from 'es-toolkit';

import { normalizeCategoryName } from '@/lib/categories/categoryRules';
import { MAX_CATEGORY_NAME_LENGTH, truncateGraphemes } from '@/lib/model/textLimits';
import type { AppData, Category, Series, Task } from '@/lib/model/types';
import { normalizeRecurrence } from '@/lib/recurrence/recurrence';
import { createSeriesIdResolver } from '@/lib/series/seriesIdResolver';
import { getDefaultFontId } from '@/lib/settings/fontCoverage';
import { resolveLanguage } from '@/lib/settings/languages';
import { createDefaultSettings, type DeviceLocale, type Settings } from '@/lib/settings/settings';

import type { BackupFile } from './backupSchema';

/** Sorts by `sortOrder`, and numbers each name that duplicates an earlier one: `work 2`. */
export function normalizeCategories(categories: readonly Category[]): Category[] {
  const usedNames = new Set<string>();
  const lastNumbers = new Map<string, number>();
  return sortBy(categories, ['sortOrder']).map((category) => {
    let { name } = category;
    while (usedNames.has(normalizeCategoryName(name))) {
      const number = (lastNumbers.get(category.name) ?? 1) + 1;
      lastNumbers.set(category.name, number);
      const suffix = ` ${number}`;
      name = truncateGraphemes(category.name, MAX_CATEGORY_NAME_LENGTH - suffix.length) + suffix;
    }
    usedNames.add(normalizeCategoryName(name));
    return { ...category, name };
  });
}

/** Returns a function that maps an unknown `categoryId` to null. */
function createCategoryIdResolver(categories: readonly Category[]) {
  const ids = new Set<string | null>(categories.map((category) => category.id));
  return (categoryId: string | null) => (ids.has(categoryId) ? categoryId : null);
}

export function normalizeSeries(
  seriesList: readonly Series[],
  categories: readonly Category[],
): Series[] {
  const resolveCategoryId = createCategoryIdResolver(categories);
  return seriesList.map((series) => ({
    ...series,
    ...normalizeRecurrence(series, series.anchorDate),
    categoryId: resolveCategoryId(series.categoryId),
  }));
}

/** Returns a function to call once per task, in the order of the file. */
export function createTaskNormalizer(data: Pick<AppData, 'series' | 'categories'>) {
  const resolveCategoryId = createCategoryIdResolver(data.categories);
  const resolveSeriesId = createSeriesIdResolver(data.series);
  return (task: Task): Task => ({
    ...task,
    categoryId: resolveCategoryId(task.categoryId),
    seriesId: resolveSeriesId(task),
    doneAt: task.done ? (task.doneAt ?? task.updatedAt) : null,
  });
}

export function normalizeSettings(
  settings: BackupFile['settings'],
  locale: DeviceLocale,
): Settings {
  const language = resolveLanguage(settings.language ?? 'system', locale.languageTags);
  return {
    ...createDefaultSettings(locale),
    fontId: getDefaultFontId(language),
    ...omitBy(settings, isUndefined),
  };
}
