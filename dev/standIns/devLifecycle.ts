import { noop } from 'es-toolkit';

import type { Lifecycle, LifecycleStatus } from '@/services/lifecycle';

function getStatus(): LifecycleStatus {
  return document.visibilityState === 'visible' ? 'active' : 'background';
}

export function createDevLifecycle(): Lifecycle {
  return {
    getStatus,
    subscribeToStatus(listener) {
      const handleChange = () => listener(getStatus());
      document.addEventListener('visibilitychange', handleChange);
      return () => document.removeEventListener('visibilitychange', handleChange);
    },
    subscribeToUrls: () => noop,
    hideSplashScreen: noop,
    reloadApp: () => Promise.resolve(location.reload()),
  };
}
