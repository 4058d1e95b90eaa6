import { once } from 'es-toolkit';
import {
  AndroidNotificationPriority,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPresentedNotificationsAsync,
  setBadgeCountAsync,
  setNotificationHandler,
  type Notification,
  type NotificationBehavior,
  type NotificationRequest,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Clock } from '@/services/clock';
import type { Notifier } from '@/services/notifier';

import { isBadgeId, setAndroidBadge, setIosBadge } from './badge';
import { setChannels } from './channels';
import { createPermissionClient } from './permission';
import { restoreAndroidAlarms, scheduleReminder, setReminderCategory } from './reminderRequests';
import { subscribeToResponses } from './responses';

const IS_ANDROID = Platform.OS === 'android';

const REMINDER_BEHAVIOR: NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const BADGE_BEHAVIOR: NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: IS_ANDROID,
  shouldPlaySound: false,
  shouldSetBadge: true,
  priority: AndroidNotificationPriority.LOW,
};

function getForegroundBehavior({ request }: Notification): Promise<NotificationBehavior> {
  return Promise.resolve(isBadgeId(request.identifier) ? BADGE_BEHAVIOR : REMINDER_BEHAVIOR);
}

function listReminderIds(requests: NotificationRequest[]): string[] {
  return requests.map(({ identifier }) => identifier).filter((id) => !isBadgeId(id));
}

export function createNotifier(clock: Clock): Notifier {
  // Without a handler, a notification that fires in the foreground is discarded.
  setNotificationHandler({ handleNotification: getForegroundBehavior });

  const restoreAlarmsOnce = once(() =>
    restoreAndroidAlarms().catch((error: unknown) => {
      console.error('restoreAndroidAlarms failed', error);
    }),
  );

  return {
    ...createPermissionClient(),
    subscribeToResponses,
    cancel: cancelScheduledNotificationAsync,
    dismiss: dismissNotificationAsync,

    async setLabels(labels) {
      if (IS_ANDROID) await setChannels(labels);
      await setReminderCategory(labels.markDoneAction);
    },

    async schedule(id, fireAt, title, details) {
      if (fireAt <= clock.getNow()) return 'past';
      await scheduleReminder({ id, fireAt, title, ...details });
      return 'scheduled';
    },

    async cancelAll() {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
      if (!IS_ANDROID) await setBadgeCountAsync(0);
    },

    async listPendingIds() {
      if (IS_ANDROID) await restoreAlarmsOnce();
      return listReminderIds(await getAllScheduledNotificationsAsync());
    },

    async listDeliveredIds() {
      const notifications = await getPresentedNotificationsAsync();
      return listReminderIds(notifications.map(({ request }) => request));
    },

    setBadge(badge, scheduledBadges) {
      // iOS rejects a trigger in the past.
      const futureBadges = scheduledBadges.filter(({ fireAt }) => fireAt > clock.getNow());
      return IS_ANDROID ? setAndroidBadge(badge, futureBadges) : setIosBadge(badge, futureBadges);
    },
  };
}
