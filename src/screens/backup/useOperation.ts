import { useState } from 'react';

import type { ProgressListener } from '@/lib/backup/progress';
import type { BackupFailure, BackupResult } from '@/store/backup/backupResult';

/** Tracks the progress and the failure of one backup action. `fraction` is null while idle. */
export function useOperation() {
  const [fraction, setFraction] = useState<number | null>(null);
  const [failure, setFailure] = useState<BackupFailure | null>(null);

  async function runOperation(
    operation: (onProgress: ProgressListener) => Promise<BackupResult>,
    onSuccess?: () => void,
  ) {
    if (fraction !== null) return;
    setFailure(null);
    setFraction(0);
    const result = await operation(setFraction);
    setFraction(null);
    if (result.status === 'failed') setFailure(result.failure);
    if (result.status === 'succeeded') onSuccess?.();
  }

  return {
    fraction,
    isBusy: fraction !== null,
    failure,
    clearFailure: () => setFailure(null),
    runOperation,
  };
}
