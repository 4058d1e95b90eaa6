import { sortBy } from 'es-toolkit';

import type { AppData, EditContext } from '@/lib/model/types';
import { applyTaskChanges, listAllTasks } from '@/lib/tasks/taskIndex';

import type { CategoryFields } from './categoryRules';

export function appendCategory(data: AppData, id: string, fields: CategoryFields): AppData {
  const sortOrder = (data.categories.at(-1)?.sortOrder ?? -1) + 1;
  const category = { id, name: fields.name.trim(), colour: fields.colour, sortOrder };
  return { ...data, categories: [...data.categories, category] };
}

export function setCategoryFields(data: AppData, id: string, fields: CategoryFields): AppData {
  const changes = { name: fields.name.trim(), colour: fields.colour };
  return {
    ...data,
    categories: data.categories.map((category) =>
      category.id === id ? { ...category, ...changes } : category,
    ),
  };
}

export function setCategoryOrder(data: AppData, orderedIds: readonly string[]): AppData {
  if (data.categories.every(({ id }, index) => id === orderedIds[index])) return data;
  const reordered = sortBy(data.categories, [({ id }) => orderedIds.indexOf(id)]);
  return {
    ...data,
    categories: reordered.map((category, sortOrder) =>
      category.sortOrder === sortOrder ? category : { ...category, sortOrder },
    ),
  };
}

/** Removes the category and sets `categoryId` to null on its tasks and series. */
export function removeCategory(data: AppData, id: string, { now }: EditContext): AppData {
  const uncategorizedTasks = listAllTasks(data.tasks)
    .filter((task) => task.categoryId === id)
    .map((task) => ({ ...task, categoryId: null, updatedAt: now }));
  return {
    ...data,
    tasks: applyTaskChanges(data.tasks, { put: uncategorizedTasks }),
    series: data.series.map((series) =>
      series.categoryId === id ? { ...series, categoryId: null } : series,
    ),
    categories: data.categories.filter((category) => category.id !== id),
  };
}
