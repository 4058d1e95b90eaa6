import { useApp, useAppState } from '@/hooks/useApp';
import type { BackupTarget } from '@/lib/settings/settings';
import { resolveBackupTarget } from '@/store/backup/backupTargets';

/** Returns the target that daily backups go to. Viewing the other target does not change it. */
export function useActiveTarget(): BackupTarget {
  const { services } = useApp();
  return useAppState((state) => resolveBackupTarget(services, state.data.settings.backupTarget));
}
