import { useState } from 'react';

import { GroupedList } from '@/components/GroupedList';
import { TextButton } from '@/components/TextButton';
import { useLocalization } from '@/hooks/useLocalization';
import type { BackupTarget } from '@/lib/settings/settings';
import type { StoredBackup } from '@/services/backupStore';

import { CloudBackupRow } from './CloudBackupRow';
import { DeleteBackupSheet } from './DeleteBackupSheet';
import { ListingStatusRow } from './ListingStatusRow';
import { useCloudBackups } from './useCloudBackups';

/** Keeps the sections below the list within reach after a month of daily backups. */
const COLLAPSED_ROW_COUNT = 5;

interface CloudBackupListProps {
  /** Also pass it as `key`, so that the rows of one target never show under the other. */
  target: BackupTarget;
  onRestore: (target: BackupTarget, backup: StoredBackup) => void;
}

export function CloudBackupList({ target, onRestore }: CloudBackupListProps) {
  const { t } = useLocalization();
  const { listing, signInAndReload, removeRow } = useCloudBackups(target);
  const [isExpanded, setIsExpanded] = useState(false);
  const [backupToDelete, setBackupToDelete] = useState<StoredBackup | null>(null);
  const backups = listing.status === 'loaded' ? listing.backups : [];
  const visibleBackups = isExpanded ? backups : backups.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      <GroupedList
        title={t('backup.list.title')}
        footer={backups.length > 0 ? t('backup.list.swipeHint') : undefined}
      >
        {backups.length === 0 && (
          <ListingStatusRow
            target={target}
            listing={listing}
            onRetry={() => void signInAndReload()}
          />
        )}
        {visibleBackups.map((backup) => (
          <CloudBackupRow
            key={backup.id}
            backup={backup}
            onRestore={() => onRestore(target, backup)}
            onDelete={() => setBackupToDelete(backup)}
          />
        ))}
        {visibleBackups.length < backups.length && (
          <TextButton label={t('backup.list.showAll')} onPress={() => setIsExpanded(true)} />
        )}
      </GroupedList>
      <DeleteBackupSheet
        target={target}
        backup={backupToDelete}
        onDeleted={removeRow}
        onClose={() => setBackupToDelete(null)}
      />
    </>
  );
}
