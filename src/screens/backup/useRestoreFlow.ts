import { useRef, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import type { DataSummary } from '@/lib/backup/dataSummary';
import type { ParsedBackup } from '@/lib/backup/parseBackup';
import type { ProgressListener } from '@/lib/backup/progress';
import type { BackupTarget } from '@/lib/settings/settings';
import type { StoredBackup } from '@/services/backupStore';
import type { BackupFailure, BackupResult } from '@/store/backup/backupResult';
import {
  pickBackupFile,
  readBackupFile,
  readCloudBackup,
  restoreBackup,
  summarizeCurrentData,
} from '@/store/backup/restoreActions';

export type RestoreStep =
  | { name: 'reading'; fraction: number }
  | {
      name: 'confirming';
      summary: DataSummary;
      /** Null when storage is unreadable. */
      currentSummary: DataSummary | null;
      /** Null until the user confirms. */
      fraction: number | null;
      onConfirm: () => void;
    }
  | { name: 'failed'; failure: BackupFailure; target?: BackupTarget; onRetry: () => void }
  | { name: 'restored' };

/** Drives `RestoreSheet`: read and validate, confirm, replace. */
export function useRestoreFlow(onRestored?: () => void) {
  const app = useApp();
  const [step, setStep] = useState<RestoreStep | null>(null);
  /** A read whose id is no longer current was cancelled, and its result is ignored. */
  const readIdRef = useRef(0);

  function showConfirmation(backup: ParsedBackup) {
    const confirmation = {
      name: 'confirming' as const,
      summary: backup.summary,
      currentSummary: summarizeCurrentData(app),
      onConfirm: () => void confirmRestore(),
    };

    async function confirmRestore() {
      const showProgress = (fraction: number) => setStep({ ...confirmation, fraction });
      showProgress(0);
      const result = await restoreBackup(app, backup, showProgress);
      if (result.status === 'failed') {
        setStep({ name: 'failed', failure: result.failure, onRetry: confirmation.onConfirm });
        return;
      }
      setStep({ name: 'restored' });
      onRestored?.();
    }

    setStep({ ...confirmation, fraction: null });
  }

  // React Compiler skips a hook in which a function declaration refers to itself, as a retry does.
  const startReading = async (
    readBackup: (onProgress: ProgressListener) => Promise<BackupResult<ParsedBackup>>,
    target?: BackupTarget,
  ) => {
    readIdRef.current += 1;
    const readId = readIdRef.current;
    const showProgress = (fraction: number) => {
      if (readId === readIdRef.current) setStep({ name: 'reading', fraction });
    };
    showProgress(0);
    const result = await readBackup(showProgress);
    if (readId !== readIdRef.current) return;

    const onRetry = () => void startReading(readBackup, target);
    if (result.status === 'succeeded') showConfirmation(result.value);
    else if (result.status === 'cancelled') setStep(null);
    else setStep({ name: 'failed', failure: result.failure, target, onRetry });
  };

  function restoreFromCloud(target: BackupTarget, backup: StoredBackup) {
    void startReading((onProgress) => readCloudBackup(app, target, backup, onProgress), target);
  }

  const restoreFromFile = async () => {
    const result = await pickBackupFile(app);
    if (result.status === 'succeeded') {
      await startReading((onProgress) => readBackupFile(app, result.value, onProgress));
    } else if (result.status === 'failed') {
      setStep({ name: 'failed', failure: result.failure, onRetry: () => void restoreFromFile() });
    }
  };

  function closeSheet() {
    // A commit cannot be cancelled, and it would discard an edit made while it runs.
    if (step?.name === 'confirming' && step.fraction !== null) return;
    readIdRef.current += 1;
    setStep(null);
  }

  return { step, restoreFromCloud, restoreFromFile, closeSheet };
}
