import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { getLocalDate } from '@/lib/dates/wallClock';
import type { AppState } from '@/store/appState';
import type { EraseResult } from '@/store/lock/eraseActions';
import { selectLocalization } from '@/store/selectors';

interface EraseConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  onErase: () => Promise<EraseResult>;
  onClose: () => void;
}

/** Returns undefined when the data failed to load, because `lastBackupAt` is then unknown. */
function selectLastBackupText(state: AppState): string | undefined {
  if (state.loadStatus !== 'ready') return undefined;
  const { t, formatRelativeDate } = selectLocalization(state);
  const { lastBackupAt } = state.data.settings;
  if (lastBackupAt === null) return t('passcode.erase.neverBackedUp');
  const date = formatRelativeDate(getLocalDate(new Date(lastBackupAt)), state.today);
  return t('passcode.erase.lastBackup', { date });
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
  const lastBackupText = useAppState(selectLastBackupText);
  const [status, setStatus] = useState<'idle' | 'erasing' | 'failed'>('idle');
  const failureTitle = t('passcode.erase.failedTitle');

  async function eraseData() {
    setStatus('erasing');
    const result = await onErase();
    setStatus(result === 'failed' ? 'failed' : 'idle');
    if (result === 'failed') AccessibilityInfo.announceForAccessibility(failureTitle);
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
          <ListRow
            icon="cloud-outline"
            label={t('passcode.erase.keptLabel')}
            description={lastBackupText}
          />
        </GroupedList>
      )}
    </ConfirmSheet>
  );
}
