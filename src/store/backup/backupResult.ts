import { BackupFormatError, type BackupRefusal } from '@/lib/backup/backupFormat';
import { BackupStoreError, type BackupStoreFailure } from '@/services/backupStore';

export type BackupFailure =
  BackupStoreFailure | BackupRefusal | 'screenLockRequired' | 'fileTransfer' | 'deviceStorage';

/** Backup and restore actions resolve with this, and never reject. */
export type BackupResult<Value = void> =
  | { status: 'succeeded'; value: Value }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: BackupFailure };

export const SUCCEEDED = { status: 'succeeded', value: undefined } as const;
export const CANCELLED = { status: 'cancelled' } as const;

/** Converts a rejection of `operation` to a result. An untyped error gets `defaultFailure`. */
export async function catchFailure<Value>(
  defaultFailure: BackupFailure,
  operation: () => Promise<BackupResult<Value>>,
): Promise<BackupResult<Value>> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof BackupStoreError) return { status: 'failed', failure: error.failure };
    if (error instanceof BackupFormatError) return { status: 'failed', failure: error.refusal };
    return { status: 'failed', failure: defaultFailure };
  }
}
