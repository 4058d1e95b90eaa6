import { getLocalization, type Localization } from '@/i18n/localization';

import type { AppState } from './appState';

export function selectLocalization(state: AppState): Localization {
  return getLocalization(state.data.settings.language, state.deviceLocale);
}

/** True when widgets and notifications must omit titles. An unread passcode counts as set. */
export function selectAreTitlesHidden({ lock, data }: AppState): boolean {
  if (lock.passcodeStatus === 'off') return false;
  return !(lock.passcodeStatus === 'on' && data.settings.showTitlesWhenLocked);
}

/** Until the app is active, `isLocked` does not yet reflect the time spent in the background. */
export function selectIsActiveAndUnlocked({ lifecycleStatus, lock }: AppState): boolean {
  return lifecycleStatus === 'active' && !lock.isLocked;
}
