import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { addDays } from '@/lib/dates/isoDate';
import { previewReminder } from '@/lib/series/draftPreview';
import type { DraftSource, TaskDraft } from '@/lib/series/taskDraft';

/** Says when the draft's reminder fires, or warns that it does not. Empty without a reminder. */
export function useReminderStatus(
  source: DraftSource,
  draft: TaskDraft,
): { summary?: string; warning?: string } {
  const { clock } = useApp().services;
  const { t, formatShortDate, formatTime } = useLocalization();
  const today = useAppState((state) => state.today);
  const isDenied = useAppState((state) => state.notificationPermission === 'denied');

  if (draft.reminderOffsetMin === null) return {};
  if (isDenied) return { warning: t('task.reminder.denied') };
  if (source.item.done) return draft.recurrence ? {} : { summary: t('task.reminder.taskDone') };

  const preview = previewReminder(source, draft, draft.reminderOffsetMin, clock.getNow());
  if (preview.status === 'past') return { warning: t('task.reminder.past') };
  const time = formatTime(preview.time);
  if (preview.date === today) return { summary: t('task.reminder.remindsToday', { time }) };
  if (preview.date === addDays(today, 1)) {
    return { summary: t('task.reminder.remindsTomorrow', { time }) };
  }
  const date = formatShortDate(preview.date, today);
  return { summary: t('task.reminder.remindsOnDate', { date, time }) };
}
