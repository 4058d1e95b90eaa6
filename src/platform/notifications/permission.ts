import {
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';

import type { NotificationPermission, Notifier } from '@/services/notifier';

export function createPermissionClient(): Pick<Notifier, 'getPermission' | 'requestPermission'> {
  let hasRequested = false;

  // Android 13 reports the status `denied` before the first prompt, so it cannot mean a refusal.
  function toPermission(response: NotificationPermissionsStatus): NotificationPermission {
    if (response.status === PermissionStatus.GRANTED) return 'granted';
    return response.canAskAgain && !hasRequested ? 'undetermined' : 'denied';
  }

  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),
    async requestPermission() {
      const response = await requestPermissionsAsync();
      hasRequested = true;
      return toPermission(response);
    },
  };
}
