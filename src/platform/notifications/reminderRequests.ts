import { isString } from 'es-toolkit';
import {
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  type NotificationRequest,
} from 'expo-notifications';

import type { ReminderTarget } from '@/lib/reminders/reminderTarget';

import { REMINDER_CHANNEL_ID } from './channels';

export const MARK_DONE_ACTION_ID = 'markDone';
const CATEGORY_ID = 'reminder';

export interface ReminderRequest {
  id: string;
  fireAt: Date;
  title: string | null;
  body: string | null;
  target: ReminderTarget;
}

export async function setReminderCategory(markDoneLabel: string): Promise<void> {
  await setNotificationCategoryAsync(CATEGORY_ID, [
    {
      identifier: MARK_DONE_ACTION_ID,
      buttonTitle: markDoneLabel,
      // Otherwise no JavaScript receives the action after iOS has terminated the app.
      options: { opensAppToForeground: true },
    },
  ]);
}

export async function scheduleReminder(reminder: ReminderRequest): Promise<void> {
  const { id, fireAt, title, body, target } = reminder;
  const data = { ...target, fireAt: fireAt.toISOString() };
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true, categoryIdentifier: CATEGORY_ID },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

/** Returns null for a request that is not a reminder. */
export function parseReminder({
  identifier,
  content,
}: NotificationRequest): ReminderRequest | null {
  const { date, itemKey, fireAt } = content.data ?? {};
  // Written without zod, which would otherwise be evaluated on every launch.
  if (!isString(date) || !isString(itemKey) || !isString(fireAt)) return null;
  return {
    id: identifier,
    fireAt: new Date(fireAt),
    title: content.title,
    body: content.body,
    target: { date, itemKey },
  };
}

/**
 * A force stop on Android cancels the app's alarms, but expo-notifications still lists their
 * requests as pending. Scheduling a request again restores its alarm, or removes it if it is past.
 */
export async function restoreAndroidAlarms(): Promise<void> {
  const requests = await getAllScheduledNotificationsAsync();
  const reminders = requests.map(parseReminder).filter((reminder) => reminder !== null);
  await Promise.all(reminders.map(scheduleReminder));
}
