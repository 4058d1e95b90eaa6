import { sumBy } from 'es-toolkit';

import type { Timestamp } from '@/lib/dates/wallClock';
import type { AppData } from '@/lib/model/types';

/** What a confirmation shows about a backup, the pre-restore copy or the current data. */
export interface DataSummary {
  readonly createdAt: Timestamp;
  readonly taskCount: number;
  readonly seriesCount: number;
  readonly categoryCount: number;
  readonly ddayCount: number;
}

export function summarizeData(data: AppData, createdAt: Timestamp): DataSummary {
  const dayLists = Object.values(data.tasks).flatMap((partition) => Object.values(partition));
  return {
    createdAt,
    taskCount: sumBy(dayLists, (tasks) => tasks.length),
    seriesCount: data.series.length,
    categoryCount: data.categories.length,
    ddayCount: data.ddays.length,
  };
}
