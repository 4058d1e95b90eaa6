import type {
  NotificationAction,
  NotificationChannelInput,
  NotificationHandler,
  NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { createEmitter } from './emitter';

type Request = NotificationRequestInput & { identifier: string };
type Response = { actionIdentifier: string; notification: { request: Request } };

function createState() {
  return {
    pending: new Map<string, Request>(),
    /** The pending requests that will fire. A force stop on Android clears only this set. */
    alarmIds: new Set<string>(),
    delivered: new Map<string, Request>(),
    channels: new Map<string, NotificationChannelInput>(),
    categories: new Map<string, NotificationAction[]>(),
    iconBadgeCount: 0,
    permission: { status: 'granted', canAskAgain: true },
    handler: null as NotificationHandler | null,
    lastResponse: null as Response | null,
    responses: createEmitter<Response>(),
  };
}

/** The state of the operating system behind `fakeExpoNotifications`. */
export const system = createState();

export function resetSystem(): void {
  Object.assign(system, createState());
}

export function fireAlarm(id: string): void {
  const request = system.pending.get(id);
  if (!request || !system.alarmIds.delete(id)) return;
  system.pending.delete(id);
  system.delivered.set(id, request);
}

export function pressNotification(
  id: string,
  actionIdentifier = 'expo.modules.notifications.actions.DEFAULT',
): void {
  const request = system.delivered.get(id);
  if (!request) throw new Error(`Notification is not delivered: id=${id}`);
  system.lastResponse = { actionIdentifier, notification: { request } };
  system.responses.emit(system.lastResponse);
}

/** The functions of expo-notifications that the app calls, modelled on its Swift and Kotlin source. */
export const fakeExpoNotifications = {
  AndroidImportance: { LOW: 4, HIGH: 6 },
  AndroidNotificationPriority: { LOW: 'low' },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },

  async scheduleNotificationAsync(request: Request) {
    if (request.trigger && 'date' in request.trigger) {
      system.pending.set(request.identifier, request);
      system.alarmIds.add(request.identifier);
    } else {
      system.delivered.set(request.identifier, request);
    }
    return request.identifier;
  },
  cancelScheduledNotificationAsync: async (id: string) => void system.pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => system.pending.clear(),
  getAllScheduledNotificationsAsync: async () => [...system.pending.values()],

  dismissNotificationAsync: async (id: string) => void system.delivered.delete(id),
  dismissAllNotificationsAsync: async () => system.delivered.clear(),
  getPresentedNotificationsAsync: async () =>
    [...system.delivered.values()].map((request) => ({ request })),

  async setBadgeCountAsync(count: number) {
    if (Platform.OS === 'android' && count === 0) system.delivered.clear();
    system.iconBadgeCount = count;
    return true;
  },

  async setNotificationChannelAsync(id: string, channel: NotificationChannelInput) {
    system.channels.set(id, channel);
  },
  async setNotificationCategoryAsync(id: string, actions: NotificationAction[]) {
    system.categories.set(id, actions);
  },
  setNotificationHandler(handler: NotificationHandler) {
    system.handler = handler;
  },

  getPermissionsAsync: async () => system.permission,
  requestPermissionsAsync: async () => system.permission,

  addNotificationResponseReceivedListener: (listener: (response: Response) => void) => ({
    remove: system.responses.subscribe(listener),
  }),
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse() {
    system.lastResponse = null;
  },
};
