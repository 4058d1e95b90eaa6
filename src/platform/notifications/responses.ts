import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

import type { Unsubscribe } from '@/services/lifecycle';
import type { ReminderResponse } from '@/services/notifier';

import { MARK_DONE_ACTION_ID, parseReminder } from './reminderRequests';

export function subscribeToResponses(listener: (response: ReminderResponse) => void): Unsubscribe {
  function handleResponse({ actionIdentifier, notification }: NotificationResponse): void {
    // A later subscription would otherwise report it again as the launch response.
    clearLastNotificationResponse();
    const reminder = parseReminder(notification.request);
    if (!reminder) return;

    // Android keeps a notification after a press on its action button.
    dismissNotificationAsync(reminder.id).catch((error: unknown) => {
      console.error(`dismissNotificationAsync failed: id=${reminder.id}`, error);
    });
    const action = actionIdentifier === MARK_DONE_ACTION_ID ? 'markDone' : 'open';
    listener({ action, target: reminder.target });
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
