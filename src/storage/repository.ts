import { createExclusiveRunner } from '@/lib/exclusiveRunner';

import { createDataStorage, type DataStorage, type StorageServices } from './dataStorage';

export interface Repository {
  /**
   * Runs `operation` after every earlier one has settled. An operation reads and sets the app's
   * state inside the callback, so a queued save never writes data that a restore has replaced.
   */
  runExclusive<Result>(
    operation: (storage: DataStorage) => Result | Promise<Result>,
  ): Promise<Result>;
}

export function createRepository(services: StorageServices): Repository {
  const storage = createDataStorage(services);
  const runExclusive = createExclusiveRunner();
  return { runExclusive: (operation) => runExclusive(() => operation(storage)) };
}
