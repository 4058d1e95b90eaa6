import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLocalDate } from '@/lib/dates/wallClock';
import { createEmptyData } from '@/lib/model/emptyData';
import { createDefaultSettings } from '@/lib/settings/settings';
import type { Services } from '@/services/services';
import { createRepository, type Repository } from '@/storage/repository';

import type { AppState } from './appState';
import { INITIAL_BACKUP_STATE } from './backup/backupState';
import { INITIAL_LOCK_STATE } from './lock/lockState';

/** The first argument of every action and subscriber. */
export interface AppContext {
  store: StoreApi<AppState>;
  services: Services;
  repository: Repository;
}

export function createAppContext(services: Services): AppContext {
  const today = getLocalDate(services.clock.getNow());
  const deviceLocale = services.device.getLocale();
  const store = createStore<AppState>(() => ({
    loadStatus: 'loading',
    hasSaveFailed: false,
    data: createEmptyData(createDefaultSettings(deviceLocale)),
    pendingReplacementCount: 0,
    today,
    deviceLocale,
    lifecycleStatus: services.lifecycle.getStatus(),
    resumeCount: 0,
    notificationPermission: 'undetermined',
    selectedDate: today,
    visibleDate: today,
    calendarRequestCount: 0,
    tappedReminderDate: null,
    scrollTarget: undefined,
    isQuickEntryOpen: false,
    categoryNameDraft: '',
    openEditorCount: 0,
    toast: null,
    lock: INITIAL_LOCK_STATE,
    backup: INITIAL_BACKUP_STATE,
  }));
  return { store, services, repository: createRepository(services) };
}
