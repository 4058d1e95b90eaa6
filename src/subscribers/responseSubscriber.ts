import { attemptAsync } from 'es-toolkit';

import type { IsoDate } from '@/lib/dates/isoDate';
import { getLocalDate } from '@/lib/dates/wallClock';
import type { ReminderTarget } from '@/lib/reminders/reminderTarget';
import { findChecklistItem } from '@/lib/tasks/checklist';
import { WIDGET_URL } from '@/lib/widgets/widgetUrl';
import type { LifecycleStatus } from '@/services/lifecycle';
import type { ReminderResponse } from '@/services/notifier';
import { consumeReloadDate } from '@/storage/reloadDate';
import type { AppContext } from '@/store/appContext';
import { openCalendarOnDate } from '@/store/calendarActions';
import { selectIsActiveAndUnlocked } from '@/store/selectors';
import { setItemDone } from '@/store/taskActions';

import { startSubscriber, type Subscriber } from './subscriber';

function markTargetDone(app: AppContext, { date, itemKey }: ReminderTarget): void {
  const item = findChecklistItem(app.store.getState().data, date, itemKey);
  if (item && !item.done) setItemDone(app, item, true);
}

/**
 * Handles taps on reminders and widgets. They can arrive before the launch has finished, so "Mark
 * as done" waits for the data, and for a restore that is replacing it. Opening a day waits for the
 * data and the unlock.
 */
export function startResponseSubscriber(app: AppContext): Subscriber {
  const { clock, keyValueStore, lifecycle, notifier } = app.services;
  const pendingDoneTargets: ReminderTarget[] = [];
  let pendingDate: IsoDate | null = null;

  // Each request is dequeued before its action runs, because the action calls this function again.
  function applyPendingRequests(): void {
    const { loadStatus, pendingReplacementCount } = app.store.getState();
    if (loadStatus !== 'ready') return;
    if (pendingReplacementCount === 0) {
      for (const target of pendingDoneTargets.splice(0)) markTargetDone(app, target);
    }

    if (pendingDate === null || !selectIsActiveAndUnlocked(app.store.getState())) return;
    const date = pendingDate;
    pendingDate = null;
    openCalendarOnDate(app, date);
  }

  function handleResponse({ action, target }: ReminderResponse): void {
    if (action === 'markDone') pendingDoneTargets.push(target);
    // "Mark as done" shows its result, unless that would interrupt an open form or sheet.
    if (action === 'open' || app.store.getState().openEditorCount === 0) {
      pendingDate = target.date;
      app.store.setState({ tappedReminderDate: target.date });
    }
    applyPendingRequests();
  }

  function handleUrl(url: string): void {
    if (url !== WIDGET_URL) return;
    pendingDate = getLocalDate(clock.getNow());
    applyPendingRequests();
  }

  function handleStatus(status: LifecycleStatus): void {
    if (status === 'background') app.store.setState({ tappedReminderDate: null });
  }

  /** Repeats a tap that a time-zone reload interrupted. If the read fails, the app opens on today. */
  async function restoreReloadDate(): Promise<void> {
    const [, reloadDate] = await attemptAsync(() => consumeReloadDate(keyValueStore));
    if (reloadDate === null) return;
    pendingDate = reloadDate;
    applyPendingRequests();
  }

  const reloadDateSubscriber = startSubscriber(app, {
    name: 'reloadDate',
    selectInputs: () => [],
    runPass: restoreReloadDate,
  });
  const unsubscribeFromStatus = lifecycle.subscribeToStatus(handleStatus);
  const unsubscribeFromStore = app.store.subscribe(applyPendingRequests);
  const unsubscribeFromUrls = lifecycle.subscribeToUrls(handleUrl);
  const unsubscribeFromResponses = notifier.subscribeToResponses(handleResponse);

  return {
    waitUntilIdle: reloadDateSubscriber.waitUntilIdle,
    stop() {
      reloadDateSubscriber.stop();
      unsubscribeFromStatus();
      unsubscribeFromStore();
      unsubscribeFromUrls();
      unsubscribeFromResponses();
    },
  };
}
