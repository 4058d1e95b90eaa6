import type { Clock } from '@/services/clock';
import type { NotificationPermission } from '@/services/notifier';
import { createFakeNotifier } from '@test/fakes/fakeNotifier';

/** The in-memory notifier of the tests, with the queries that `window.getDevState()` reports. */
export function createDevNotifier(clock: Clock, permission: NotificationPermission) {
  const notifier = createFakeNotifier(clock, permission);
  return Object.assign(notifier, {
    listScheduledNotifications: () =>
      notifier.pending.map(({ id, fireAt, title }) => ({
        id,
        fireAt: fireAt.toISOString(),
        title,
      })),
    getBadgeCount: () => notifier.badgeCount,
  });
}
