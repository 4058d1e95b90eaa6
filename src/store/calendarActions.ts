import { getPageIndex, type PageUnit } from '@/lib/calendar/pagination';
import { addDays, clampToSupportedDates, type IsoDate } from '@/lib/dates/isoDate';
import { getLocalDate } from '@/lib/dates/wallClock';
import type { Task } from '@/lib/model/types';

import type { AppContext } from './appContext';

export function selectDate({ store }: AppContext, date: IsoDate): void {
  store.setState({ selectedDate: date, visibleDate: date });
}

export function setScrollTarget({ store }: AppContext, scrollTarget: Task | undefined): void {
  store.setState({ scrollTarget });
}

/**
 * Prefers the selected date if the page contains it, so week mode opens on the selection. Otherwise
 * uses the page's fourth day: most of its week is in the month that the title names.
 */
export function showPage({ store }: AppContext, unit: PageUnit, firstDate: IsoDate): void {
  const { selectedDate, data } = store.getState();
  const { weekStart } = data.settings;
  const containsSelection =
    getPageIndex(unit, firstDate, weekStart) === getPageIndex(unit, selectedDate, weekStart);
  const fourthDate = clampToSupportedDates(addDays(firstDate, 3));
  store.setState({ visibleDate: containsSelection ? selectedDate : fourthDate });
}

/** Selects `date` and returns to the Calendar screen from any screen or sheet. */
export function openCalendarOnDate(app: AppContext, date: IsoDate): void {
  selectDate(app, date);
  app.store.setState((state) => ({ calendarRequestCount: state.calendarRequestCount + 1 }));
}

/** Reads the clock. A selection on the previous today follows, unless Quick Entry is open. */
export function refreshToday({ store, services }: AppContext): void {
  const today = getLocalDate(services.clock.getNow());
  const state = store.getState();
  if (today === state.today) return;
  const shouldFollow = state.selectedDate === state.today && !state.isQuickEntryOpen;
  store.setState(shouldFollow ? { today, selectedDate: today, visibleDate: today } : { today });
}
