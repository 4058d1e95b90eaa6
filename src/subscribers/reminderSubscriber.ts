import { difference, memoize } from 'es-toolkit';

import type { Localization } from '@/i18n/localization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { getLocalDate, type ClockTime } from '@/lib/dates/wallClock';
import { memoizeByReference } from '@/lib/memoizeByReference';
import { listNearestReminders, type Reminder } from '@/lib/reminders/nearestReminders';
import { createReminderId, showsTaskTitle, type ReminderContent } from '@/lib/reminders/reminderId';
import { getItemKey } from '@/lib/tasks/checklist';
import type { Notifier } from '@/services/notifier';
import type { AppContext } from '@/store/appContext';
import type { AppState } from '@/store/appState';
import { selectAreTitlesHidden, selectLocalization } from '@/store/selectors';

import { startSubscriber, type Subscriber } from './subscriber';

interface ReminderTimes {
  date: IsoDate;
  time: ClockTime | null;
  fireDate: IsoDate;
}

/** Cached, because every edit needs the bodies of 60 reminders. */
const getBodyFormatter = memoizeByReference(({ t, formatRelativeDate, formatTime }: Localization) =>
  memoize(
    ({ date, time, fireDate }: ReminderTimes) => {
      const dateText = formatRelativeDate(date, fireDate);
      if (time === null) return dateText;
      return t('common.dateAtTime', { date: dateText, time: formatTime(time) });
    },
    { getCacheKey: ({ date, time, fireDate }) => `${date}/${time}/${fireDate}` },
  ),
);

function buildContent(state: AppState, { item, fireAt }: Reminder): ReminderContent {
  const localization = selectLocalization(state);
  const isTitleHidden = selectAreTitlesHidden(state);
  const formatBody = getBodyFormatter(localization);
  return {
    fireAt,
    title: isTitleHidden ? localization.t('reminders.hiddenTitle') : item.title,
    body: formatBody({ date: item.date, time: item.time, fireDate: getLocalDate(fireAt) }),
    target: { date: item.date, itemKey: getItemKey(item) },
    isTitleHidden,
  };
}

/** Logs each rejection instead of throwing it. The next pass repeats whatever failed. */
async function settleCalls(operation: keyof Notifier, calls: Promise<unknown>[]): Promise<void> {
  for (const result of await Promise.allSettled(calls)) {
    if (result.status === 'rejected') {
      console.error(`Notifier call failed: operation=${operation}`, result.reason);
    }
  }
}

async function reconcileReminders({ services }: AppContext, state: AppState): Promise<void> {
  const { clock, notifier } = services;
  const pendingIds = await notifier.listPendingIds();
  const reminders = listNearestReminders(state.data, clock.getNow())
    .map((reminder) => buildContent(state, reminder))
    .map((content) => ({ ...content, id: createReminderId(content) }));

  // Cancelling first keeps the pending count within the iOS limit.
  const expectedIds = reminders.map(({ id }) => id);
  await settleCalls(
    'cancel',
    difference(pendingIds, expectedIds).map((id) => notifier.cancel(id)),
  );

  if (state.notificationPermission !== 'granted') return;
  await settleCalls(
    'schedule',
    reminders
      .filter(({ id }) => !pendingIds.includes(id))
      .map(({ id, fireAt, title, body, target }) =>
        notifier.schedule(id, fireAt, title, { body, target }),
      ),
  );
}

async function dismissTitledReminders(notifier: Notifier): Promise<void> {
  const deliveredIds = await notifier.listDeliveredIds();
  await settleCalls(
    'dismiss',
    deliveredIds.filter(showsTaskTitle).map((id) => notifier.dismiss(id)),
  );
}

/** Keeps the system's pending notifications equal to the nearest reminders. */
export function startReminderSubscriber(app: AppContext): Subscriber {
  return startSubscriber(app, {
    name: 'reminder',
    selectInputs: (state) => [
      state.data.tasks,
      state.data.series,
      state.today,
      state.resumeCount,
      state.notificationPermission,
      selectAreTitlesHidden(state),
      selectLocalization(state),
    ],
    async runPass(state) {
      await reconcileReminders(app, state);
      if (selectAreTitlesHidden(state)) await dismissTitledReminders(app.services.notifier);
    },
  });
}
