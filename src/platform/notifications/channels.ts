import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';

import type { NotifierLabels } from '@/services/notifier';

export const REMINDER_CHANNEL_ID = 'reminders';
export const BADGE_CHANNEL_ID = 'badge';

/** Creates the Android channels, or renames them if they exist. */
export async function setChannels(labels: NotifierLabels): Promise<void> {
  await setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: labels.reminderChannel,
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
    // A launcher would add the delivered reminders to the count of open tasks.
    showBadge: false,
  });
  await setNotificationChannelAsync(BADGE_CHANNEL_ID, {
    name: labels.badgeChannel,
    importance: AndroidImportance.LOW,
    showBadge: true,
  });
}
