import { addDays, type IsoDate } from '@/lib/dates/isoDate';
import { truncateGraphemes } from '@/lib/model/textLimits';
import type { Task } from '@/lib/model/types';
import { getReminderInstant } from '@/lib/reminders/reminderTime';

import type { AppContext } from './appContext';
import type { AppState, Toast } from './appState';
import { selectLocalization } from './selectors';

const MAX_TOAST_TITLE_LENGTH = 32;

/** Keeps the words after a long title visible in a toast. */
export function shortenTitle(title: string): string {
  const truncatedTitle = truncateGraphemes(title, MAX_TOAST_TITLE_LENGTH);
  return truncatedTitle === title ? title : `${truncatedTitle.trimEnd()}…`;
}

export function formatMoveMessage(state: AppState, fullTitle: string, date: IsoDate): string {
  const { t, formatShortDate } = selectLocalization(state);
  const title = shortenTitle(fullTitle);
  if (date === state.today) return t('task.toast.movedToToday', { title });
  if (date === addDays(state.today, 1)) return t('task.toast.movedToTomorrow', { title });
  return t('task.toast.movedToDate', { title, date: formatShortDate(date, state.today) });
}

/** Returns one notice for all of `items` whose reminder is in the past once they are on `date`. */
export function getPastReminderNotice(
  { store, services }: AppContext,
  items: readonly Task[],
  date: IsoDate,
): Toast['detail'] {
  const now = services.clock.getNow();
  const count = items.filter(
    ({ done, time, reminderOffsetMin }) =>
      !done &&
      reminderOffsetMin !== null &&
      getReminderInstant(date, time, reminderOffsetMin) <= now,
  ).length;
  if (count === 0) return undefined;
  const { t } = selectLocalization(store.getState());
  return items.length === 1 ? t('task.reminder.past') : t('task.toast.pastReminders', { count });
}
