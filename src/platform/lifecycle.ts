import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking, type AppStateStatus } from 'react-native';

import type { Lifecycle, LifecycleStatus } from '@/services/lifecycle';

interface PlatformLifecycle extends Lifecycle {
  /**
   * Sends the launch URL to the URL listeners. Call it whenever the root component mounts: Android
   * can start a new activity in a running JavaScript runtime, and emits no `url` event for it.
   */
  reportLaunchUrl(): Promise<void>;
}

/** iOS can report `unknown` while the app launches. */
function toLifecycleStatus(status: AppStateStatus): LifecycleStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createLifecycle(): PlatformLifecycle {
  const urlListeners = new Set<(url: string) => void>();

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

    async reportLaunchUrl() {
      const url = await Linking.getInitialURL();
      if (url) for (const listener of urlListeners) listener(url);
    },

    hideSplashScreen: () => SplashScreen.hide(),
    reloadApp: () => reloadAppAsync(),
  };
}
