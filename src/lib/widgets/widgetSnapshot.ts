import type { IsoDate } from '@/lib/dates/isoDate';

// The Swift and Kotlin widgets decode these types. All text is translated and formatted.

export const WIDGET_SNAPSHOT_VERSION = 1;

export interface WidgetSnapshot {
  version: number;
  labels: WidgetLabels;
  /** Consecutive days, starting on the day of publication. */
  days: WidgetDay[];
}

export interface WidgetLabels {
  today: string;
  tomorrow: string;
  /** Shown when `days` does not contain the current date. */
  expired: string;
}

export type WidgetDayState = 'tasks' | 'empty' | 'allDone' | 'titlesHidden';

export interface WidgetDay {
  date: IsoDate;
  /** Example: `Wed 17`. */
  heading: string;
  state: WidgetDayState;
  /** Replaces the list in every state except `tasks`. Example: `Nothing planned`. */
  message: string;
  openCount: number;
  /** Follows the large count. Example: `left`. */
  countSuffix: string;
  /** Example: `6 tasks left`. */
  summary: string;
  /** The first open items in checklist order; empty in every state except `tasks`. */
  items: WidgetItem[];
  /** Index n holds the `+N more` text for a list of n rows, or the empty string if none remain. */
  overflowLabels: string[];
}

export interface WidgetItem {
  title: string;
  /** The empty string for an all-day item. */
  time: string;
  /** `#RRGGBB`. */
  lightColor: string;
  /** `#RRGGBB`. */
  darkColor: string;
}
