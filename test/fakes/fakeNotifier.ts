import type { ReminderTarget } from '@/lib/reminders/reminderTarget';
import type { Clock } from '@/services/clock';
import type {
  Badge,
  NotificationPermission,
  Notifier,
  NotifierLabels,
  ReminderResponse,
  ScheduledBadge,
} from '@/services/notifier';

import { createEmitter } from './emitter';

interface FakeNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  target: ReminderTarget;
}

/** Keeps notifications in memory. One counts as delivered once `clock` reaches its `fireAt`. */
export function createFakeNotifier(
  clock: Clock,
  initialPermission: NotificationPermission = 'granted',
) {
  const notifications = new Map<string, FakeNotification>();
  const responses = createEmitter<ReminderResponse>();
  let permission = initialPermission;
  let promptResult: NotificationPermission = 'granted';
  let promptCount = 0;
  let labels: NotifierLabels | null = null;
  let badge: Badge | null = null;
  let scheduledBadges: readonly ScheduledBadge[] = [];

  const isDue = ({ fireAt }: { fireAt: Date }) => fireAt <= clock.getNow();
  const listNotifications = () =>
    [...notifications.values()].sort((first, second) => +first.fireAt - +second.fireAt);
  const listPending = () => listNotifications().filter((notification) => !isDue(notification));
  const listDelivered = () => listNotifications().filter(isDue);

  return {
    async setLabels(nextLabels) {
      labels = nextLabels;
    },
    async schedule(id, fireAt, title, details) {
      if (isDue({ fireAt })) return 'past';
      notifications.set(id, { id, fireAt, title, ...details });
      return 'scheduled';
    },
    async cancel(id) {
      if (listPending().some((notification) => notification.id === id)) notifications.delete(id);
    },
    async dismiss(id) {
      if (listDelivered().some((notification) => notification.id === id)) notifications.delete(id);
    },
    async cancelAll() {
      notifications.clear();
      badge = null;
      scheduledBadges = [];
    },
    listPendingIds: async () => listPending().map(({ id }) => id),
    listDeliveredIds: async () => listDelivered().map(({ id }) => id),
    async setBadge(nextBadge, nextScheduledBadges) {
      badge = nextBadge;
      scheduledBadges = nextScheduledBadges;
    },
    getPermission: async () => permission,
    async requestPermission() {
      promptCount += 1;
      if (permission === 'undetermined') permission = promptResult;
      return permission;
    },
    subscribeToResponses: responses.subscribe,

    /** Ordered by `fireAt`. */
    get pending() {
      return listPending();
    },
    /** Ordered by `fireAt`. */
    get delivered() {
      return listDelivered();
    },
    get badgeCount() {
      return (scheduledBadges.findLast(isDue) ?? badge)?.count ?? 0;
    },
    get labels() {
      return labels;
    },
    get promptCount() {
      return promptCount;
    },
    setPermission(nextPermission: NotificationPermission) {
      permission = nextPermission;
    },
    /** Sets the user's answer to the next permission prompt. */
    setPromptResult(result: NotificationPermission) {
      promptResult = result;
    },
    emitResponse: responses.emit,
  } satisfies Notifier & Record<string, unknown>;
}
