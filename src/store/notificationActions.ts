import type { NotificationPermission } from '@/services/notifier';

import type { AppContext } from './appContext';

export async function refreshNotificationPermission({
  store,
  services,
}: AppContext): Promise<NotificationPermission> {
  const notificationPermission = await services.notifier.getPermission();
  store.setState({ notificationPermission });
  return notificationPermission;
}

/** Shows the system prompt only while the permission is undetermined. */
export async function requestNotificationPermission(
  app: AppContext,
): Promise<NotificationPermission> {
  const currentPermission = await refreshNotificationPermission(app);
  if (currentPermission !== 'undetermined') return currentPermission;
  const notificationPermission = await app.services.notifier.requestPermission();
  app.store.setState({ notificationPermission });
  return notificationPermission;
}
