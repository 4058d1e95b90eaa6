import type { AppContext } from '../appContext';
import type { BackupState } from './backupState';

export function updateBackupState({ store }: AppContext, changes: Partial<BackupState>): void {
  store.setState(({ backup }) => ({ backup: { ...backup, ...changes } }));
}
