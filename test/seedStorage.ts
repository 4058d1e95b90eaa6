import type { AppData } from '@/lib/model/types';
import { createDataStorage, type StorageServices } from '@/storage/dataStorage';

/** Stores `data` in place of any stored data, for the next launch to load. */
export async function seedStorage(services: StorageServices, data: AppData): Promise<void> {
  const storage = createDataStorage(services);
  await storage.commitReset({ data });
  await storage.removeUnreferencedKeys();
}
