import type { IsoDate } from '@/lib/dates/isoDate';

/** Identifies the checklist item that a reminder belongs to. */
export interface ReminderTarget {
  date: IsoDate;
  itemKey: string;
}
