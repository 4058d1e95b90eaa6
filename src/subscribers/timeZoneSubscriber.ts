import type { AppContext } from '@/store/appContext';
import type { AppState } from '@/store/appState';

import { startSubscriber, type Subscriber } from './subscriber';

/**
 * Reloads the app after a time-zone change, as soon as that discards nothing. Hermes caches the
 * zone offset for the life of the runtime, so reminders would keep the previous zone's instants.
 */
export function startTimeZoneSubscriber(
  app: AppContext,
  waitUntilSaved: () => Promise<void>,
): Subscriber {
  const launchTimeZone = app.store.getState().deviceLocale.timeZone;

  function shouldReload(state: AppState): boolean {
    return (
      state.deviceLocale.timeZone !== launchTimeZone &&
      state.lifecycleStatus === 'active' &&
      state.openEditorCount === 0 &&
      !state.hasSaveFailed
    );
  }

  return startSubscriber(app, {
    name: 'timeZone',
    selectInputs: (state) => [shouldReload(state)],
    async runPass(state) {
      if (!shouldReload(state)) return;
      await waitUntilSaved();
      if (shouldReload(app.store.getState())) await app.services.lifecycle.reloadApp();
    },
  });
}
