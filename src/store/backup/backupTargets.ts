import { BACKUP_TARGETS, type BackupTarget } from '@/lib/settings/settings';
import type { BackupStore } from '@/services/backupStore';
import type { Services } from '@/services/services';

export function listBackupTargets({ backupStores }: Services): BackupTarget[] {
  return BACKUP_TARGETS.filter((target) => backupStores[target]);
}

/** Returns `setting` if this device offers it, otherwise the first target that it does offer. */
export function resolveBackupTarget(
  services: Services,
  setting: BackupTarget | null,
): BackupTarget {
  if (setting && services.backupStores[setting]) return setting;
  return services.backupStores.icloud ? 'icloud' : 'gdrive';
}

export function getBackupStore({ backupStores }: Services, target: BackupTarget): BackupStore {
  const backupStore = backupStores[target];
  if (!backupStore) throw new Error(`Backup store is not available: target=${target}`);
  return backupStore;
}

/** Shows the sign-in prompt if it is needed. Resolves with false when the user cancels. */
export async function ensureSignedIn(backupStore: BackupStore): Promise<boolean> {
  return (await backupStore.isSignedIn()) || backupStore.signIn();
}
