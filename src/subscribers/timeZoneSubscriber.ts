import { attemptAsync } from 'es-toolkit';
import { shallow } from 'zustand/vanilla/shallow';

import { removeReloadDate, writeReloadDate } from '@/storage/reloadDate';
import type { AppContext } from '@/store/appContext';
import type { AppState } from '@/store/appState';
import { saveData } from '@/store/persistenceActions';

import { startSubscriber, type Subscriber } from './subscriber';

/**
 * Reloads the app after a time-zone change, as soon as that discards nothing. Hermes caches the
 * zone offset for the life of the runtime, so reminders would keep the previous zone's instants.
 */
export function startTimeZoneSubscriber(app: AppContext): Subscriber {
  const { keyValueStore, lifecycle } = app.services;
  const launchTimeZone = app.store.getState().deviceLocale.timeZone;

  function shouldReload(state: AppState): boolean {
    return (
      state.deviceLocale.timeZone !== launchTimeZone &&
      state.lifecycleStatus === 'active' &&
      state.openEditorCount === 0 &&
      !state.hasSaveFailed
    );
  }

  function selectInputs(state: AppState): unknown[] {
    return shouldReload(state) ? [state.data, state.tappedReminderDate] : [];
  }

  async function runPass(state: AppState): Promise<void> {
    if (!shouldReload(state)) return;
    const date = state.tappedReminderDate;
    // If the write fails, the only effect is that the app opens on today.
    if (date !== null) await attemptAsync(() => writeReloadDate(keyValueStore, date));
    await saveData(app);

    // An edit or a tap during those writes is not stored yet. It has queued another pass.
    const isUnchanged = shallow(selectInputs(state), selectInputs(app.store.getState()));
    if (isUnchanged) await lifecycle.reloadApp();
    else await attemptAsync(() => removeReloadDate(keyValueStore));
  }

  return startSubscriber(app, { name: 'timeZone', selectInputs, runPass });
}
