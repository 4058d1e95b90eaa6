import { attemptAsync } from 'es-toolkit';

import type { AppContext } from './appContext';
import { getCommittedState, selectIsBackedUp, selectIsUneditedRestore } from './backup/backupState';

/** Loads the stored data, at launch or as a retry. `loadStatus` stays `failed` during a retry. */
export function loadData({ store, repository }: AppContext): Promise<void> {
  return repository.runExclusive(async (storage) => {
    if (store.getState().loadStatus === 'ready') return;
    const [error, commit] = await attemptAsync(() => storage.loadCommit());
    if (error) {
      store.setState({ loadStatus: 'failed' });
      return;
    }
    store.setState(({ backup }) => ({
      ...(commit && getCommittedState(commit, backup)),
      loadStatus: 'ready',
    }));
    // If the cleanup fails, the next launch repeats it.
    await attemptAsync(() => storage.removeUnreferencedKeys());
  });
}

/** Commits the current data if it is not stored yet, and reports the result in `hasSaveFailed`. */
export function saveData({ store, repository }: AppContext): Promise<void> {
  return repository.runExclusive(async (storage) => {
    const state = store.getState();
    if (state.loadStatus !== 'ready') return;
    const [error] = await attemptAsync(() =>
      storage.commitChanges({
        data: state.data,
        isBackedUp: selectIsBackedUp(state),
        isUneditedRestore: selectIsUneditedRestore(state),
      }),
    );
    const hasSaveFailed = error !== null;
    if (hasSaveFailed !== state.hasSaveFailed) store.setState({ hasSaveFailed });
  });
}
