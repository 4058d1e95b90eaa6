import { hasSameBackupContent, hasSameRecords } from '@/lib/backup/backupContent';
import type { DataSummary } from '@/lib/backup/dataSummary';
import type { AppData } from '@/lib/model/types';
import type { BackupTarget } from '@/lib/settings/settings';
import type { Commit } from '@/storage/commits';

import type { BackupFailure } from './backupResult';

export interface BackupState {
  /** Not stored: a failed automatic backup is still due at the next launch, which repeats it. */
  lastFailure: { target: BackupTarget; failure: BackupFailure } | null;
  /** The serialized fraction of the running cloud backup; 1 while it uploads; otherwise null. */
  backupProgress: number | null;
  preRestoreCopy: DataSummary | null;
  /** The data as last backed up and as last restored, which later edits are detected against. */
  backedUpData: AppData | null;
  restoredData: AppData | null;
}

export const INITIAL_BACKUP_STATE: BackupState = {
  lastFailure: null,
  backupProgress: null,
  preRestoreCopy: null,
  backedUpData: null,
  restoredData: null,
};

interface DataState {
  data: AppData;
  backup: BackupState;
}

export function selectIsBackedUp({ data, backup }: DataState): boolean {
  return backup.backedUpData !== null && hasSameBackupContent(data, backup.backedUpData);
}

export function selectIsUneditedRestore({ data, backup }: DataState): boolean {
  return backup.restoredData !== null && hasSameRecords(data, backup.restoredData);
}

/** Returns the data of `commit`, and `backup` with the fields that its index stores. */
export function getCommittedState({ data, index }: Commit, backup: BackupState): DataState {
  return {
    data,
    backup: {
      ...backup,
      preRestoreCopy: index.preRestoreCopy?.summary ?? null,
      backedUpData: index.current.isBackedUp ? data : null,
      restoredData: index.current.isUneditedRestore ? data : null,
    },
  };
}
