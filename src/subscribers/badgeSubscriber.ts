import { addDays, listConsecutiveDates, type IsoDate } from '@/lib/dates/isoDate';
import { toLocalInstant } from '@/lib/dates/wallClock';
import { countOpenTasks, listChecklistItems } from '@/lib/tasks/checklist';
import type { Badge, ScheduledBadge } from '@/services/notifier';
import type { AppContext } from '@/store/appContext';
import type { AppState } from '@/store/appState';
import { selectLocalization } from '@/store/selectors';

import { startOutputSubscriber } from './outputSubscriber';
import type { Subscriber } from './subscriber';

/** iOS keeps 64 pending notifications, and reminders use the other 60. */
const SCHEDULED_MIDNIGHT_COUNT = 4;

function getBadge(state: AppState, date: IsoDate): Badge {
  const { data } = state;
  const { t } = selectLocalization(state);
  const count = data.settings.badgeOn ? countOpenTasks(listChecklistItems(data, date)) : 0;
  const summary = count === 0 ? t('reminders.noTasksLeft') : t('reminders.tasksLeft', { count });
  return { count, summary };
}

function listMidnightBadges(state: AppState): ScheduledBadge[] {
  return listConsecutiveDates(addDays(state.today, 1), SCHEDULED_MIDNIGHT_COUNT).map((date) => ({
    ...getBadge(state, date),
    fireAt: toLocalInstant(date, '00:00'),
  }));
}

/** Shows today's open count, and precomputes the next midnights, when the app may not be running. */
export function startBadgeSubscriber(app: AppContext): Subscriber {
  return startOutputSubscriber(app, {
    name: 'badge',
    selectInputs: (state) => [
      state.data,
      state.today,
      state.notificationPermission,
      selectLocalization(state),
    ],
    buildOutput: (state) =>
      state.notificationPermission === 'granted'
        ? { badge: getBadge(state, state.today), midnightBadges: listMidnightBadges(state) }
        : null,
    publishOutput: ({ badge, midnightBadges }) =>
      app.services.notifier.setBadge(badge, midnightBadges),
  });
}
