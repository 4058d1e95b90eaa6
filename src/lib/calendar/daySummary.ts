import { uniq } from 'es-toolkit';

import type { Category, Task } from '@/lib/model/types';

const MAX_DOT_COUNT = 3;

/** What a day cell shows. A color is undefined for a task with no category. */
export interface DaySummary {
  openCount: number;
  /** The categories of the open items or, when every item is done, of all items. */
  dotColors: (string | undefined)[];
  openTitles: { title: string; color: string | undefined }[];
}

export function summarizeDay(
  items: readonly Task[],
  categoriesById: ReadonlyMap<string | null, Category>,
  maxTitleCount: number,
): DaySummary {
  const getColor = (categoryId: string | null) => categoriesById.get(categoryId)?.colour;
  const openItems = items.filter((item) => !item.done);
  const dotItems = openItems.length > 0 ? openItems : items;
  return {
    openCount: openItems.length,
    dotColors: uniq(dotItems.map((item) => item.categoryId))
      .slice(0, MAX_DOT_COUNT)
      .map(getColor),
    openTitles: openItems
      .slice(0, maxTitleCount)
      .map(({ title, categoryId }) => ({ title, color: getColor(categoryId) })),
  };
}
