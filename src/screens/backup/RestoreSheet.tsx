import { type ComponentProps } from 'react';

import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalization } from '@/hooks/useLocalization';
import type { Translator } from '@/i18n/translator';

import { describeFailure, isUnreadableFile } from './backupText';
import { ReadingProgress } from './ReadingProgress';
import { SummaryTable } from './SummaryTable';
import type { RestoreStep } from './useRestoreFlow';

interface RestoreSheetProps {
  step: RestoreStep | null;
  onClose: () => void;
  onOpenWidgetsGuide?: () => void;
}

type StepContent = Omit<ComponentProps<typeof ConfirmSheet>, 'isOpen' | 'onClose'>;

const CLOSED_CONTENT: StepContent = { title: '', actions: [] };

/** One sheet shows every step, so that it stays in place between them. */
export function RestoreSheet({ step, onClose, onOpenWidgetsGuide }: RestoreSheetProps) {
  const { t } = useLocalization();
  const content = step ? getStepContent(t, step, onOpenWidgetsGuide) : CLOSED_CONTENT;

  useAnnouncement(content.title);

  return <ConfirmSheet isOpen={step !== null} onClose={onClose} {...content} />;
}

function getStepContent(
  t: Translator,
  step: RestoreStep,
  onOpenWidgetsGuide?: () => void,
): StepContent {
  switch (step.name) {
    case 'reading':
      return {
        title: t('backup.restore.reading'),
        message: t('backup.restore.readingDetail'),
        children: <ReadingProgress fraction={step.fraction} />,
        actions: [],
      };
    case 'confirming': {
      const { summary, currentSummary, fraction, onConfirm } = step;
      const isBusy = fraction !== null;
      const label = isBusy ? t('backup.restore.restoring') : t('backup.restore.confirm');
      return {
        title: t('backup.restore.title'),
        message: currentSummary ? t('backup.restore.message') : t('backup.restore.recoveryMessage'),
        children: (
          <>
            <SummaryTable
              dateLabel={t('backup.restore.date')}
              summary={summary}
              currentSummary={currentSummary}
            />
            {isBusy && <ProgressBar label={label} fraction={fraction} />}
          </>
        ),
        actions: [{ variant: 'destructive', label, isBusy, onPress: onConfirm }],
      };
    }
    case 'failed':
      return {
        ...describeFailure(t, step.failure, step.target),
        children: (
          <GroupedList>
            <ListRow icon="shield-checkmark-outline" label={t('backup.dataUnchanged')} />
          </GroupedList>
        ),
        actions: isUnreadableFile(step.failure)
          ? []
          : [{ label: t('common.retry'), onPress: step.onRetry }],
        cancelLabel: t('common.close'),
      };
    case 'restored':
      return {
        title: t('backup.restore.restored'),
        children: (
          <Notice
            tone="info"
            icon="grid"
            title={t('backup.restore.widgetNoteTitle')}
            message={t('backup.restore.widgetNote')}
            action={
              onOpenWidgetsGuide && {
                label: t('backup.restore.widgetGuide'),
                onPress: onOpenWidgetsGuide,
              }
            }
          />
        ),
        actions: [],
        cancelLabel: t('common.done'),
      };
  }
}
