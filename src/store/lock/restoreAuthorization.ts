import { attemptAsync } from 'es-toolkit';

import type { AppContext } from '../appContext';
import { selectLocalization } from '../selectors';

type RestoreAuthorization = 'authorized' | 'cancelled' | 'screenLockRequired';

/** In secure storage, because an erase clears the key-value store. */
const RESTRICTION_KEY = 'cloudRestoreRestricted';

/** Makes `authorizeCloudRestore` require device authentication until that succeeds once. */
export function restrictCloudRestore({ services }: AppContext): Promise<void> {
  return services.secureStorage.setValue(RESTRICTION_KEY, 'true');
}

/** An unreadable flag counts as set. */
async function isCloudRestoreRestricted({ services }: AppContext): Promise<boolean> {
  try {
    return (await services.secureStorage.getValue(RESTRICTION_KEY)) !== null;
  } catch {
    return true;
  }
}

/**
 * Call before reading a cloud backup. Without this check, anyone holding a device with no screen
 * lock could use "Forgot passcode?", restore, and read the data.
 */
export async function authorizeCloudRestore(app: AppContext): Promise<RestoreAuthorization> {
  const { authenticator, secureStorage } = app.services;
  if (!(await isCloudRestoreRestricted(app))) return 'authorized';
  if (!(await authenticator.hasScreenLock())) return 'screenLockRequired';

  const { t } = selectLocalization(app.store.getState());
  const isOwner = await authenticator.authenticateDeviceOwner(t('passcode.prompts.restore'));
  if (!isOwner) return 'cancelled';

  // If the removal fails, the only effect is another prompt at the next restore.
  await attemptAsync(() => secureStorage.removeValue(RESTRICTION_KEY));
  return 'authorized';
}
