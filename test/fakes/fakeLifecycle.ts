import type { LifecycleStatus } from '@/services/lifecycle';

import { createEmitter } from './emitter';

export function createFakeLifecycle() {
  const statuses = createEmitter<LifecycleStatus>();
  const urls = createEmitter<string>();
  let currentStatus: LifecycleStatus = 'active';
  return {
    getStatus: () => currentStatus,
    subscribeToStatus: statuses.subscribe,
    subscribeToUrls: urls.subscribe,
    hideSplashScreen: jest.fn(),
    reloadApp: jest.fn(async () => {}),
    setStatus(status: LifecycleStatus) {
      currentStatus = status;
      statuses.emit(status);
    },
    openUrl: urls.emit,
  };
}
