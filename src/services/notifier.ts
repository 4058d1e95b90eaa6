import type { IsoDate } from '@/lib/dates/isoDate';

import type { Unsubscribe } from './lifecycle';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Identifies the checklist item that a reminder belongs to. */
export interface ReminderTarget {
  date: IsoDate;
  itemKey: string;
}

export interface ReminderResponse {
  action: 'open' | 'markDone';
  target: ReminderTarget;
}

export interface Notifier {
  /** Resolves with `past`, and schedules nothing, when `fireAt` is not in the future. */
  schedule(
    id: string,
    fireAt: Date,
    title: string,
    details: { body: string; target: ReminderTarget },
  ): Promise<'scheduled' | 'past'>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listPendingIds(): Promise<string[]>;
  setBadge(count: number): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports the response that launched the app, if any, and every later one. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): Unsubscribe;
}
