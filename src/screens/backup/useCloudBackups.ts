import { useEffect, useState } from 'react';

import { useApp, useAppState } from '@/hooks/useApp';
import type { BackupTarget } from '@/lib/settings/settings';
import type { StoredBackup } from '@/services/backupStore';
import type { BackupFailure, BackupResult } from '@/store/backup/backupResult';
import { listCloudBackups, signInToTarget } from '@/store/backup/cloudBackups';

export type Listing =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'failed'; failure: BackupFailure }
  | { status: 'loaded'; backups: StoredBackup[] };

function toListing(result: BackupResult<StoredBackup[] | null>): Listing {
  if (result.status === 'failed') return result;
  if (result.status === 'cancelled' || result.value === null) return { status: 'signedOut' };
  return { status: 'loaded', backups: result.value };
}

/** Lists again after each backup attempt and on resume, and keeps the previous rows meanwhile. */
export function useCloudBackups(target: BackupTarget) {
  const app = useApp();
  const lastBackupAt = useAppState((state) => state.data.settings.lastBackupAt);
  const lastFailure = useAppState((state) => state.backup.lastFailure);
  const resumeCount = useAppState((state) => state.resumeCount);
  const [reloadCount, setReloadCount] = useState(0);
  const [listing, setListing] = useState<Listing>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    void listCloudBackups(app, target).then((result) => {
      if (isCurrent) setListing(toListing(result));
    });
    return () => {
      isCurrent = false;
    };
  }, [app, target, lastBackupAt, lastFailure, resumeCount, reloadCount]);

  async function signInAndReload() {
    setListing({ status: 'loading' });
    const result = await signInToTarget(app, target);
    if (result.status === 'failed') setListing(result);
    else setReloadCount((count) => count + 1);
  }

  function removeRow(id: string) {
    setListing((current) =>
      current.status === 'loaded'
        ? { ...current, backups: current.backups.filter((backup) => backup.id !== id) }
        : current,
    );
    // Supersedes a request that started before the deletion.
    setReloadCount((count) => count + 1);
  }

  return { listing, signInAndReload, removeRow };
}
