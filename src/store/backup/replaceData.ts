import type { Commit } from '@/storage/commits';
import type { DataStorage } from '@/storage/dataStorage';

import type { AppContext } from '../appContext';
import type { AppState } from '../appState';
import { saveData } from '../persistenceActions';
import { getCommittedState } from './backupState';

function addToPendingCount({ store }: AppContext, delta: number): void {
  store.setState((state) => ({ pendingReplacementCount: state.pendingReplacementCount + delta }));
}

/**
 * Replaces all of the data with the result of `commitData`. Unlike an edit, it is stored first and
 * shown second, so a rejection leaves the previous data in place.
 */
export async function replaceData(
  app: AppContext,
  commitData: (storage: DataStorage, state: AppState) => Promise<Commit>,
): Promise<void> {
  addToPendingCount(app, 1);
  try {
    await app.repository.runExclusive(async (storage) => {
      const commit = await commitData(storage, app.store.getState());
      app.store.setState(({ backup }) => ({
        ...getCommittedState(commit, backup),
        loadStatus: 'ready',
        hasSaveFailed: false,
        // Its Undo would apply to the previous data.
        toast: null,
      }));
    });
  } catch (error) {
    // Reverts a root write that was reported as failed but was applied.
    await saveData(app);
    throw error;
  } finally {
    addToPendingCount(app, -1);
  }
}
