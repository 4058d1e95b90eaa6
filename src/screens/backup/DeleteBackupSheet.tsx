import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { BackupTarget } from '@/lib/settings/settings';
import type { StoredBackup } from '@/services/backupStore';
import { deleteCloudBackup } from '@/store/backup/cloudBackups';

import { formatBackupDetails } from './backupText';
import { FailureNotice } from './FailureNotice';
import { useOperation } from './useOperation';
import { useTimestampFormatter } from './useTimestampFormatter';

interface DeleteBackupSheetProps {
  target: BackupTarget;
  /** Null closes the sheet. */
  backup: StoredBackup | null;
  onDeleted: (id: string) => void;
  onClose: () => void;
}

export function DeleteBackupSheet({ target, backup, onDeleted, onClose }: DeleteBackupSheetProps) {
  const app = useApp();
  const localization = useLocalization();
  const { t } = localization;
  const formatTimestamp = useTimestampFormatter();
  const { isBusy, failure, clearFailure, runOperation } = useOperation();

  function confirmDeletion() {
    if (!backup) return;
    void runOperation(
      () => deleteCloudBackup(app, target, backup),
      () => {
        onDeleted(backup.id);
        onClose();
      },
    );
  }

  function closeSheet() {
    if (isBusy) return;
    onClose();
    clearFailure();
  }

  return (
    <ConfirmSheet
      isOpen={backup !== null}
      title={t('backup.delete.title')}
      message={t('backup.delete.message', { service: t(`backup.targets.${target}`) })}
      actions={[
        {
          variant: 'destructive',
          label: t('backup.delete.confirm'),
          isBusy,
          onPress: confirmDeletion,
        },
      ]}
      onClose={closeSheet}
    >
      {backup && (
        <GroupedList>
          <ListRow
            icon="cloud-outline"
            label={formatTimestamp(backup.modifiedAt)}
            description={formatBackupDetails(localization, backup)}
          />
        </GroupedList>
      )}
      {failure && <FailureNotice failure={failure} target={target} />}
    </ConfirmSheet>
  );
}
