import type { Commit } from '@/storage/commits';
import type { DataStorage } from '@/storage/dataStorage';

import type { AppContext } from '../appContext';
import type { AppState } from '../appState';
import { saveData } from '../persistenceActions';
import { getCommittedState } from './backupState';

/**
 * Replaces all of the data with the result of `commitData`. Unlike an edit, it is stored first and
 * shown second, so a rejection leaves the previous data in place.
 */
export async function replaceData(
  app: AppContext,
  commitData: (storage: DataStorage, state: AppState) => Promise<Commit>,
): Promise<void> {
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
  }
}
