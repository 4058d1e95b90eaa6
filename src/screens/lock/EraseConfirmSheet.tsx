import { useState } from 'react';

import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { getLocalDate } from '@/lib/dates/wallClock';
import type { EraseResult } from '@/store/lock/eraseActions';

interface EraseConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  onErase: () => Promise<EraseResult>;
  onClose: () => void;
}

/** The confirmation that "Erase all data" and "Forgot passcode?" share. */
export function EraseConfirmSheet({
  isOpen,
  title,
  message,
  onErase,
  onClose,
}: EraseConfirmSheetProps) {
  const { t } = useLocalization();
  const [status, setStatus] = useState<'idle' | 'erasing' | 'failed'>('idle');
  const failureTitle = t('passcode.erase.failedTitle');

  useAnnouncement(status === 'failed' ? failureTitle : null);

  async function eraseData() {
    setStatus('erasing');
    const result = await onErase();
    setStatus(result === 'failed' ? 'failed' : 'idle');
    if (result === 'erased') onClose();
  }

  function closeUnlessErasing() {
    if (status === 'erasing') return;
    setStatus('idle');
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={title}
      message={message}
      actions={[
        {
          variant: 'destructive',
          label: t('passcode.erase.confirm'),
          isBusy: status === 'erasing',
          onPress: () => void eraseData(),
        },
      ]}
      onClose={closeUnlessErasing}
    >
      {status === 'failed' ? (
        <Notice tone="error" title={failureTitle} message={t('passcode.erase.failedMessage')} />
      ) : (
        <GroupedList>
          <ListRow
            isDestructive
            icon="trash-outline"
            label={t('passcode.erase.erasedLabel')}
            description={t('passcode.erase.erasedDescription')}
          />
          <BackupStatusRow />
        </GroupedList>
      )}
    </ConfirmSheet>
  );
}

function BackupStatusRow() {
  const { t, formatShortDate } = useLocalization();
  const today = useAppState((state) => state.today);
  const lastBackupAt = useAppState((state) => state.data.settings.lastBackupAt);
  // After a failed load the settings are defaults, so a null `lastBackupAt` means unknown.
  const isLoaded = useAppState((state) => state.loadStatus === 'ready');

  if (isLoaded && lastBackupAt === null) {
    return (
      <ListRow
        icon="cloud-offline-outline"
        label={t('passcode.erase.noBackupLabel')}
        description={t('passcode.erase.noBackupDescription')}
      />
    );
  }

  const date = lastBackupAt && formatShortDate(getLocalDate(new Date(lastBackupAt)), today);
  return (
    <ListRow
      icon="cloud-done-outline"
      label={t('passcode.erase.keptLabel')}
      description={date ? t('passcode.erase.lastBackup', { date }) : undefined}
    />
  );
}
