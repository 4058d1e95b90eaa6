import { createEmptyData } from '@/lib/model/emptyData';
import { createDefaultSettings } from '@/lib/settings/settings';
import { clearHolidayCache } from '@/storage/holidayCache';

import type { AppContext } from '../appContext';
import { INITIAL_BACKUP_STATE } from './backupState';
import { replaceData } from './replaceData';

/**
 * Commits empty data with default settings, then removes every older data key and the holiday
 * cache. The new storage generation renews the installation id. Rejects if any step fails.
 */
export async function eraseStoredData(app: AppContext): Promise<void> {
  await replaceData(app, (storage, { deviceLocale }) =>
    storage.commitReset({ data: createEmptyData(createDefaultSettings(deviceLocale)) }),
  );
  app.store.setState({ backup: INITIAL_BACKUP_STATE });
  await app.repository.runExclusive((storage) => storage.removeUnreferencedKeys());
  await clearHolidayCache(app.services.keyValueStore);
}
