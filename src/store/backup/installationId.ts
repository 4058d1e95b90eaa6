import { attemptAsync } from 'es-toolkit';

import type { Services } from '@/services/services';

const INSTALLATION_KEY = 'installationId';

/**
 * The stored id is valid for one storage `generation`, so it is new after an erase, and after a
 * reinstall although the iOS Keychain survives that. `isDeviceOnly` makes it new on another device.
 * If secure storage fails, the backup proceeds under a new id, which only makes pruning skip files.
 */
export async function getInstallationId(
  { secureStorage, cryptography }: Services,
  generation: string,
): Promise<string> {
  const prefix = `${generation}/`;
  const [, storedValue] = await attemptAsync(() => secureStorage.getValue(INSTALLATION_KEY));
  if (storedValue?.startsWith(prefix)) return storedValue.slice(prefix.length);

  const installationId = cryptography.createUuid();
  await attemptAsync(() =>
    secureStorage.setValue(INSTALLATION_KEY, prefix + installationId, { isDeviceOnly: true }),
  );
  return installationId;
}
