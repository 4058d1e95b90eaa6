import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking, type AppStateStatus } from 'react-native';

import type { Lifecycle, LifecycleStatus } from '@/services/lifecycle';

interface PlatformLifecycle extends Lifecycle {
  /**
   * Sends the launch URL to the URL listeners when the root component mounts again: Android can
   * start a new activity in a running JavaScript runtime, and emits no `url` event for it.
   */
  handleRootMount(): Promise<void>;
}

/** iOS can report `unknown` while the app launches. */
function toLifecycleStatus(status: AppStateStatus): LifecycleStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createLifecycle(): PlatformLifecycle {
  const urlListeners = new Set<(url: string) => void>();
  let mountCount = 0;

  return {
    getStatus: () => toLifecycleStatus(AppState.currentState),

    subscribeToStatus(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toLifecycleStatus(status)),
      );
      return () => subscription.remove();
    },

    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      urlListeners.add(listener);
      return () => {
        subscription.remove();
        urlListeners.delete(listener);
      };
    },

    async handleRootMount() {
      mountCount += 1;
      // The first mount shows today anyway. Its URL can be stale, because Android restores a killed
      // activity with its original intent, and would then replace the date of a tapped reminder.
      if (mountCount === 1) return;
      const url = await Linking.getInitialURL();
      if (url) for (const listener of urlListeners) listener(url);
    },

    hideSplashScreen: () => SplashScreen.hide(),
    reloadApp: () => reloadAppAsync(),
  };
}
