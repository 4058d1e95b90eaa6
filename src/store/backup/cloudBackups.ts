import { orderBy } from 'es-toolkit';

import type { BackupTarget } from '@/lib/settings/settings';
import type { BackupStore, StoredBackup } from '@/services/backupStore';

import type { AppContext } from '../appContext';
import { authorizeCloudRestore } from '../lock/restoreAuthorization';
import { parseBackupFileName } from './backupFileName';
import { CANCELLED, catchFailure, SUCCEEDED, type BackupResult } from './backupResult';
import { ensureSignedIn, getBackupStore } from './backupTargets';
import { updateBackupState } from './updateBackupState';

const MAX_AUTOMATIC_BACKUP_COUNT = 30;

async function listNewestFirst(backupStore: BackupStore): Promise<StoredBackup[]> {
  const backups = await backupStore.list();
  return orderBy(backups, [(backup) => Date.parse(backup.modifiedAt)], ['desc']);
}

export function signInToTarget(
  { services }: AppContext,
  target: BackupTarget,
): Promise<BackupResult> {
  return catchFailure('signIn', async () =>
    (await ensureSignedIn(getBackupStore(services, target))) ? SUCCEEDED : CANCELLED,
  );
}

/** Shows no prompt. The value is null when the user is signed out. */
export function listCloudBackups(
  { services }: AppContext,
  target: BackupTarget,
): Promise<BackupResult<StoredBackup[] | null>> {
  return catchFailure('unknown', async () => {
    const backupStore = getBackupStore(services, target);
    const isSignedIn = await backupStore.isSignedIn();
    return { status: 'succeeded', value: isSignedIn ? await listNewestFirst(backupStore) : null };
  });
}

/** Runs `operation` once the user is signed in and is allowed to read or delete cloud backups. */
export function runAuthorized<Value>(
  app: AppContext,
  target: BackupTarget,
  operation: (backupStore: BackupStore) => Promise<Value>,
): Promise<BackupResult<Value>> {
  return catchFailure<Value>('unknown', async () => {
    const authorization = await authorizeCloudRestore(app);
    if (authorization === 'cancelled') return CANCELLED;
    if (authorization === 'screenLockRequired') return { status: 'failed', failure: authorization };
    const backupStore = getBackupStore(app.services, target);
    if (!(await ensureSignedIn(backupStore))) return CANCELLED;
    return { status: 'succeeded', value: await operation(backupStore) };
  });
}

export function deleteCloudBackup(
  app: AppContext,
  target: BackupTarget,
  backup: StoredBackup,
): Promise<BackupResult> {
  return runAuthorized(app, target, async (backupStore) => {
    await backupStore.deleteBackup(backup.id);
    // It may have been the only backup of the current data.
    updateBackupState(app, { backedUpData: null });
  });
}

/** Always keeps `newestId`, even if a clock change makes other backups look newer. */
export async function pruneAutomaticBackups(
  backupStore: BackupStore,
  installationId: string,
  newestId: string,
): Promise<void> {
  const olderBackups = (await listNewestFirst(backupStore)).filter(({ id, fileName }) => {
    const origin = parseBackupFileName(fileName);
    return (
      origin?.kind === 'automatic' && origin.installationId === installationId && id !== newestId
    );
  });
  for (const { id } of olderBackups.slice(MAX_AUTOMATIC_BACKUP_COUNT - 1)) {
    await backupStore.deleteBackup(id);
  }
}
