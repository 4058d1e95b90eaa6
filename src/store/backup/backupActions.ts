import { attemptAsync } from 'es-toolkit';

import { hasRecords } from '@/lib/backup/backupContent';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { getLocalDate, type Timestamp } from '@/lib/dates/wallClock';
import type { AppData } from '@/lib/model/types';
import type { BackupTarget } from '@/lib/settings/settings';
import type { StoredBackup } from '@/services/backupStore';

import type { AppContext } from '../appContext';
import type { AppState } from '../appState';
import { updateSettings } from '../dataActions';
import { formatBackupFileName, type BackupKind } from './backupFileName';
import { CANCELLED, catchFailure, SUCCEEDED, type BackupResult } from './backupResult';
import { selectIsBackedUp } from './backupState';
import { ensureSignedIn, getBackupStore, resolveBackupTarget } from './backupTargets';
import { pruneAutomaticBackups } from './cloudBackups';
import { getInstallationId } from './installationId';
import { updateBackupState } from './updateBackupState';

interface BackupRequest {
  target: BackupTarget;
  kind: BackupKind;
}

function getGeneration({ repository }: AppContext): Promise<string> {
  return repository.runExclusive((storage) => storage.getGeneration());
}

function recordBackup(
  app: AppContext,
  { target, kind }: BackupRequest,
  backedUpData: AppData,
  lastBackupAt: Timestamp,
): void {
  const { settings } = app.store.getState().data;
  // A target that the user chose during the upload stays, and is still due a backup.
  const hasTargetChanged = settings.backupTarget !== backedUpData.settings.backupTarget;
  if (hasTargetChanged && settings.backupTarget !== target) return;

  const isFirstManualBackup = kind === 'manual' && settings.lastBackupAt === null;
  const autoBackupOn = settings.autoBackupOn || isFirstManualBackup;
  updateSettings(app, { lastBackupAt, backupTarget: target, autoBackupOn });
  updateBackupState(app, { backedUpData, lastFailure: null });
}

async function uploadBackup(
  app: AppContext,
  request: BackupRequest,
  generation: string,
): Promise<BackupResult<StoredBackup>> {
  const { target, kind } = request;
  const { services, store } = app;
  const { data } = store.getState();
  const backupStore = getBackupStore(services, target);
  if (kind === 'manual') {
    if (!(await ensureSignedIn(backupStore))) return CANCELLED;
  } else if (!(await backupStore.isSignedIn())) {
    return { status: 'failed', failure: 'signIn' };
  }

  const installationId = await getInstallationId(services, generation);
  const origin = { kind, deviceType: services.device.type, installationId };
  const createdAt = services.clock.getNow().toISOString();
  const json = await serializeBackup(data, createdAt, (backupProgress) =>
    updateBackupState(app, { backupProgress }),
  );
  if (await isErased(app, generation)) return CANCELLED;
  updateBackupState(app, { backupProgress: 1 });
  const backup = await backupStore.put(json, formatBackupFileName(origin, createdAt));
  if (await isErased(app, generation)) return CANCELLED;

  recordBackup(app, request, data, createdAt);
  // If the pruning fails, the next automatic backup repeats it.
  if (kind === 'automatic') {
    await attemptAsync(() => pruneAutomaticBackups(backupStore, installationId, backup.id));
  }
  return { status: 'succeeded', value: backup };
}

/** True when the data of `generation` was erased. Its backup must then leave the state alone. */
async function isErased(app: AppContext, generation: string): Promise<boolean> {
  return (await getGeneration(app)) !== generation;
}

async function runBackup(
  app: AppContext,
  request: BackupRequest,
): Promise<BackupResult<StoredBackup>> {
  const { loadStatus, backup } = app.store.getState();
  if (loadStatus !== 'ready' || backup.backupProgress !== null) return CANCELLED;
  updateBackupState(app, { backupProgress: 0 });

  const generation = await getGeneration(app);
  const result = await catchFailure('unknown', () => uploadBackup(app, request, generation));
  if (result.status === 'failed' && !(await isErased(app, generation))) {
    updateBackupState(app, { lastFailure: { target: request.target, failure: result.failure } });
  }
  updateBackupState(app, { backupProgress: null });
  return result;
}

/** On success, `target` becomes the backup target, and a first backup turns daily backup on. */
export function backUpNow(
  app: AppContext,
  target: BackupTarget,
): Promise<BackupResult<StoredBackup>> {
  return runBackup(app, { target, kind: 'manual' });
}

function isDailyBackupDue(state: AppState): boolean {
  const { autoBackupOn, lastBackupAt } = state.data.settings;
  if (!autoBackupOn || !hasRecords(state.data) || selectIsBackedUp(state)) return false;
  return lastBackupAt === null || getLocalDate(new Date(lastBackupAt)) !== state.today;
}

/** Never shows a sign-in prompt. */
export async function backUpIfDue(app: AppContext): Promise<void> {
  const state = app.store.getState();
  if (!isDailyBackupDue(state)) return;
  const target = resolveBackupTarget(app.services, state.data.settings.backupTarget);
  await runBackup(app, { target, kind: 'automatic' });
}

export function enableDailyBackup(app: AppContext, target: BackupTarget): void {
  const { backupTarget } = app.store.getState().data.settings;
  if (target !== resolveBackupTarget(app.services, backupTarget)) {
    // The last backup went to the other target, so one is due now.
    updateSettings(app, { lastBackupAt: null });
    updateBackupState(app, { backedUpData: null });
  }
  updateSettings(app, { autoBackupOn: true, backupTarget: target });
}

export function disableDailyBackup(app: AppContext): void {
  updateSettings(app, { autoBackupOn: false });
  updateBackupState(app, { lastFailure: null });
}

/** Returns the function that unsubscribes. */
function deleteCopiesOnLock({ services, store }: AppContext): () => void {
  return store.subscribe(({ lock }, previous) => {
    if (!lock.isLocked || previous.lock.isLocked) return;
    try {
      services.fileTransfer.deleteCachedCopies();
    } catch (error) {
      // A throw would keep the store's later listeners from showing the lock screen.
      console.error('deleteCachedCopies failed: isLocked=true', error);
    }
  });
}

/** Opens the share sheet. It does not report a cancellation, so `lastBackupAt` is not set. */
export function saveBackupFile(app: AppContext): Promise<BackupResult> {
  const { services, store } = app;
  return catchFailure('fileTransfer', async () => {
    const now = services.clock.getNow();
    const json = await serializeBackup(store.getState().data, now.toISOString());
    if (store.getState().lock.isLocked) return CANCELLED;

    // An open share sheet stays above the lock screen, where anyone could send the file.
    const unsubscribe = deleteCopiesOnLock(app);
    try {
      await services.fileTransfer.saveFile(`jotday-backup-${getLocalDate(now)}.json`, json);
    } finally {
      unsubscribe();
    }
    return SUCCEEDED;
  });
}
