import { applyDeviceSettings } from '@/lib/backup/backupContent';
import { assertReadableSize } from '@/lib/backup/backupFormat';
import { summarizeData, type DataSummary } from '@/lib/backup/dataSummary';
import type { ParsedBackup } from '@/lib/backup/parseBackup';
import type { ProgressListener } from '@/lib/backup/progress';
import type { BackupTarget } from '@/lib/settings/settings';
import type { StoredBackup } from '@/services/backupStore';
import type { PickedFile } from '@/services/fileTransfer';
import type { PreRestoreCopy } from '@/storage/commits';

import type { AppContext } from '../appContext';
import type { AppState } from '../appState';
import { waitUntilActiveAndUnlocked } from '../lock/lockActions';
import { CANCELLED, catchFailure, SUCCEEDED, type BackupResult } from './backupResult';
import { selectIsUneditedRestore } from './backupState';
import { runAuthorized } from './cloudBackups';
import { replaceData } from './replaceData';

function parseText({ store }: AppContext, text: string, onProgress?: ProgressListener) {
  // Loaded on first use, which keeps the schema's construction off the launch path.
  const { parseBackup } =
    require('@/lib/backup/parseBackup') as typeof import('@/lib/backup/parseBackup');
  return parseBackup(text, store.getState().deviceLocale, onProgress);
}

/** Downloads and validates `backup`. Changes no data. */
export function readCloudBackup(
  app: AppContext,
  target: BackupTarget,
  backup: StoredBackup,
  onProgress?: ProgressListener,
): Promise<BackupResult<ParsedBackup>> {
  return runAuthorized(app, target, async (backupStore) => {
    assertReadableSize(backup.sizeBytes);
    return parseText(app, await backupStore.get(backup.id), onProgress);
  });
}

/** The picker stays above the lock screen, so its result is withheld until the unlock. */
export function pickBackupFile(app: AppContext): Promise<BackupResult<PickedFile>> {
  return catchFailure<PickedFile>('fileTransfer', async () => {
    const file = await app.services.fileTransfer
      .pickFile()
      .finally(() => waitUntilActiveAndUnlocked(app));
    return file ? { status: 'succeeded', value: file } : CANCELLED;
  });
}

/** Reads and validates `file`. Changes no data. */
export function readBackupFile(
  app: AppContext,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<BackupResult<ParsedBackup>> {
  // On iOS, `readText` rejects for a file that is not text.
  return catchFailure('notBackup', async () => {
    assertReadableSize(file.sizeBytes);
    return { status: 'succeeded', value: await parseText(app, await file.readText(), onProgress) };
  });
}

/** Returns null while storage is unreadable. */
export function summarizeCurrentData({ store, services }: AppContext): DataSummary | null {
  const { loadStatus, data } = store.getState();
  return loadStatus === 'ready' ? summarizeData(data, services.clock.getNow().toISOString()) : null;
}

function createPreRestoreCopy({ services }: AppContext, state: AppState): PreRestoreCopy {
  return {
    data: state.data,
    isUneditedRestore: selectIsUneditedRestore(state),
    summary: summarizeData(state.data, services.clock.getNow().toISOString()),
  };
}

/** Replaces the data and keeps a pre-restore copy, in one commit. */
export function restoreBackup(
  app: AppContext,
  backup: ParsedBackup,
  onProgress?: ProgressListener,
): Promise<BackupResult> {
  return catchFailure('deviceStorage', async () => {
    await replaceData(app, (storage, state) => {
      const data = applyDeviceSettings(backup.data, state.data.settings);
      const request = { data, isUneditedRestore: true, onProgress };
      if (state.loadStatus !== 'ready') return storage.commitRecovery(request);

      // Unedited data from a backup can be restored again; the copy may be the only one of its data.
      const shouldKeepCopy = state.backup.preRestoreCopy && selectIsUneditedRestore(state);
      const preRestoreCopy = shouldKeepCopy ? undefined : createPreRestoreCopy(app, state);
      return storage.commitChanges({ ...request, preRestoreCopy });
    });
    return SUCCEEDED;
  });
}

/** Swaps the data with the pre-restore copy, so a second call reverses the first. */
export function undoRestore(app: AppContext, onProgress?: ProgressListener): Promise<BackupResult> {
  return catchFailure('deviceStorage', async () => {
    await replaceData(app, async (storage, state) => {
      const copy = await storage.readPreRestoreCopy();
      return storage.commitChanges({
        data: applyDeviceSettings(copy.data, state.data.settings),
        isUneditedRestore: copy.isUneditedRestore,
        preRestoreCopy: createPreRestoreCopy(app, state),
        onProgress,
      });
    });
    return SUCCEEDED;
  });
}
