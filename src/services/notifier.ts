import type { ReminderTarget } from '@/lib/reminders/reminderTarget';

import type { Unsubscribe } from './lifecycle';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderResponse {
  action: 'open' | 'markDone';
  target: ReminderTarget;
}

/** Text that the system shows outside a notification's content. */
export interface NotifierLabels {
  reminderChannel: string;
  badgeChannel: string;
  markDoneAction: string;
}

export interface Badge {
  count: number;
  /** The title of the notification that carries `count` on Android. */
  summary: string;
}

export interface ScheduledBadge extends Badge {
  fireAt: Date;
}

export interface Notifier {
  setLabels(labels: NotifierLabels): Promise<void>;
  /** Resolves with `past`, and schedules nothing, when `fireAt` is not in the future. */
  schedule(
    id: string,
    fireAt: Date,
    title: string,
    details: { body: string; target: ReminderTarget },
  ): Promise<'scheduled' | 'past'>;
  cancel(id: string): Promise<void>;
  /** Removes a delivered reminder from the notification list. */
  dismiss(id: string): Promise<void>;
  /** Removes every pending and delivered notification, and clears the badge. */
  cancelAll(): Promise<void>;
  listPendingIds(): Promise<string[]>;
  listDeliveredIds(): Promise<string[]>;
  /** Shows `badge` now, and replaces the changes that take effect while the app is closed. */
  setBadge(badge: Badge, scheduledBadges: readonly ScheduledBadge[]): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports the response that launched the app, if any, and every later one. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): Unsubscribe;
}
