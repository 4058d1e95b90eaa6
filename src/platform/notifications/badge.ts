import {
  AndroidNotificationPriority,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setBadgeCountAsync,
  type NotificationContentInput,
} from 'expo-notifications';

import type { Badge, ScheduledBadge } from '@/services/notifier';

import { BADGE_CHANNEL_ID, REMINDER_CHANNEL_ID } from './channels';

const BADGE_ID = 'badge';
/** iOS may ignore a notification whose only content is a badge of 0. */
const IOS_CLEAR_BADGE_VALUE = -1;

export function isBadgeId(notificationId: string): boolean {
  return notificationId.startsWith(BADGE_ID);
}

export async function setIosBadge(
  badge: Badge,
  scheduledBadges: readonly ScheduledBadge[],
): Promise<void> {
  await setBadgeCountAsync(badge.count);
  // A request replaces the pending one with the same identifier.
  for (const [index, { count, fireAt }] of scheduledBadges.entries()) {
    await scheduleNotificationAsync({
      identifier: `${BADGE_ID}-${index}`,
      content: { badge: count === 0 ? IOS_CLEAR_BADGE_VALUE : count, sound: false },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt },
    });
  }
}

function buildAndroidContent({ count, summary }: Badge): NotificationContentInput {
  return {
    title: summary,
    badge: count,
    sound: false,
    autoDismiss: false,
    priority: AndroidNotificationPriority.LOW,
  };
}

/**
 * Carries the count on a silent notification, because `setBadgeCountAsync(0)` dismisses every
 * delivered reminder on Android. Replacing it in place requires the same identifier, and an
 * identifier has at most one pending request, so only one of `scheduledBadges` is scheduled.
 */
export async function setAndroidBadge(
  badge: Badge,
  scheduledBadges: readonly ScheduledBadge[],
): Promise<void> {
  const isVisible = badge.count > 0;
  if (isVisible) {
    await scheduleNotificationAsync({
      identifier: BADGE_ID,
      content: buildAndroidContent(badge),
      trigger: { channelId: BADGE_CHANNEL_ID },
    });
  } else {
    await dismissNotificationAsync(BADGE_ID);
  }

  const nextBadge = isVisible ? scheduledBadges[0] : scheduledBadges.find(({ count }) => count > 0);
  if (!nextBadge) return cancelScheduledNotificationAsync(BADGE_ID);
  await scheduleNotificationAsync({
    identifier: BADGE_ID,
    content: buildAndroidContent(nextBadge),
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: nextBadge.fireAt,
      // A dismissal cannot be scheduled, so 0 moves the notification to the channel with no badge.
      channelId: nextBadge.count > 0 ? BADGE_CHANNEL_ID : REMINDER_CHANNEL_ID,
    },
  });
}
