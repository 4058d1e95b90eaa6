import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking, type AppStateStatus } from 'react-native';

import type { Lifecycle, LifecycleStatus, Unsubscribe } from '@/services/lifecycle';

/** iOS can report `unknown` while the app launches. */
function toLifecycleStatus(status: AppStateStatus): LifecycleStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

function subscribeToStatus(listener: (status: LifecycleStatus) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) =>
    listener(toLifecycleStatus(status)),
  );
  return () => subscription.remove();
}

function subscribeToUrls(listener: (url: string) => void): Unsubscribe {
  let isSubscribed = true;
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  // After a background launch on Android, this promise is pending until an activity starts.
  void Linking.getInitialURL().then((url) => {
    if (url && isSubscribed) listener(url);
  });
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}

/** Keeps the splash screen until `hideSplashScreen`. It must run before the first render. */
export function preventSplashAutoHide(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function createLifecycle(): Lifecycle {
  return {
    getStatus: () => toLifecycleStatus(AppState.currentState),
    subscribeToStatus,
    subscribeToUrls,
    hideSplashScreen: () => SplashScreen.hide(),
    reloadApp: () => reloadAppAsync(),
  };
}
