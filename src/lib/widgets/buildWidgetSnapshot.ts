import { listConsecutiveDates, type IsoDate } from '@/lib/dates/isoDate';
import type { ClockTime } from '@/lib/dates/wallClock';
import type { AppData, Task } from '@/lib/model/types';
import { listChecklistItems } from '@/lib/tasks/checklist';

import {
  WIDGET_SNAPSHOT_VERSION,
  type WidgetDay,
  type WidgetDayState,
  type WidgetItem,
  type WidgetLabels,
  type WidgetSnapshot,
} from './widgetSnapshot';

const SNAPSHOT_DAY_COUNT = 14;
/** The longest list that any widget draws for one day. */
export const MAX_WIDGET_ROW_COUNT = 6;

/** Supplies the translations and theme colors, which belong to higher layers. */
export interface WidgetFormatter {
  labels: WidgetLabels;
  messages: Record<WidgetDayState, string>;
  /** Replaces the count's summary in the states that have no open item. */
  summaries: Partial<Record<WidgetDayState, string>>;
  formatHeading: (date: IsoDate) => string;
  formatCount: (openCount: number) => Pick<WidgetDay, 'countSuffix' | 'summary' | 'overflowLabels'>;
  formatTime: (time: ClockTime) => string;
  getColors: (categoryColor: string | undefined) => Pick<WidgetItem, 'lightColor' | 'darkColor'>;
}

export interface WidgetSource {
  data: AppData;
  today: IsoDate;
  areTitlesHidden: boolean;
  formatter: WidgetFormatter;
}

function getDayState(
  itemCount: number,
  openCount: number,
  areTitlesHidden: boolean,
): WidgetDayState {
  if (itemCount === 0) return 'empty';
  if (openCount === 0) return 'allDone';
  return areTitlesHidden ? 'titlesHidden' : 'tasks';
}

function buildItem({ data, formatter }: WidgetSource, item: Task): WidgetItem {
  const category = data.categories.find(({ id }) => id === item.categoryId);
  return {
    title: item.title,
    time: item.time === null ? '' : formatter.formatTime(item.time),
    ...formatter.getColors(category?.colour),
  };
}

function buildDay(source: WidgetSource, date: IsoDate): WidgetDay {
  const { data, areTitlesHidden, formatter } = source;
  const items = listChecklistItems(data, date);
  const openItems = items.filter((item) => !item.done);
  const state = getDayState(items.length, openItems.length, areTitlesHidden);
  const visibleItems = state === 'tasks' ? openItems.slice(0, MAX_WIDGET_ROW_COUNT) : [];
  const { countSuffix, summary, overflowLabels } = formatter.formatCount(openItems.length);
  return {
    date,
    heading: formatter.formatHeading(date),
    state,
    message: formatter.messages[state],
    openCount: openItems.length,
    countSuffix,
    summary: formatter.summaries[state] ?? summary,
    items: visibleItems.map((item) => buildItem(source, item)),
    overflowLabels: state === 'tasks' ? overflowLabels : [],
  };
}

export function buildWidgetSnapshot(source: WidgetSource): WidgetSnapshot {
  return {
    version: WIDGET_SNAPSHOT_VERSION,
    labels: source.formatter.labels,
    days: listConsecutiveDates(source.today, SNAPSHOT_DAY_COUNT).map((date) =>
      buildDay(source, date),
    ),
  };
}
