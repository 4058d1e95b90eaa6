import { useState } from 'react';

import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { DataSummary } from '@/lib/backup/dataSummary';
import { summarizeCurrentData, undoRestore } from '@/store/backup/restoreActions';
import { showToast } from '@/store/dataActions';
import { selectLocalization } from '@/store/selectors';

import { FailureNotice } from './FailureNotice';
import { SummaryTable } from './SummaryTable';
import { useOperation } from './useOperation';
import { useTimestampFormatter } from './useTimestampFormatter';

export function UndoRestoreSection({ copy }: { copy: DataSummary }) {
  const app = useApp();
  const { t } = useLocalization();
  const formatTimestamp = useTimestampFormatter();
  const { fraction, isBusy, failure, clearFailure, runOperation } = useOperation();
  /** Null while the sheet is closed. */
  const [currentSummary, setCurrentSummary] = useState<DataSummary | null>(null);
  const confirmLabel = isBusy ? t('backup.restore.restoring') : t('backup.undo.confirm');

  function handleUndone() {
    setCurrentSummary(null);
    // The copy can have another language than this render.
    showToast(app, { message: selectLocalization(app.store.getState()).t('backup.undo.undone') });
  }

  function confirmUndo() {
    void runOperation((onProgress) => undoRestore(app, onProgress), handleUndone);
  }

  function closeSheet() {
    if (isBusy) return;
    setCurrentSummary(null);
    clearFailure();
  }

  return (
    <>
      <GroupedList>
        <ListRow
          icon="arrow-undo-outline"
          label={t('backup.undo.action')}
          description={t('backup.undo.description', { date: formatTimestamp(copy.createdAt) })}
          accessory="push"
          onPress={() => setCurrentSummary(summarizeCurrentData(app))}
        />
      </GroupedList>
      <ConfirmSheet
        isOpen={currentSummary !== null}
        title={t('backup.undo.title')}
        message={t('backup.undo.message')}
        actions={[{ label: confirmLabel, isBusy, onPress: confirmUndo }]}
        onClose={closeSheet}
      >
        <SummaryTable
          dateLabel={t('backup.undo.date')}
          summary={copy}
          currentSummary={currentSummary}
        />
        {fraction !== null && <ProgressBar label={confirmLabel} fraction={fraction} />}
        {failure && <FailureNotice failure={failure} />}
      </ConfirmSheet>
    </>
  );
}
