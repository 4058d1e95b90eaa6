import { GroupedList } from '@/components/GroupedList';
import { Notice } from '@/components/Notice';
import { OptionRow } from '@/components/OptionRow';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { SheetScrollView } from '@/components/sheet/SheetScrollView';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { REMINDER_OFFSETS_MIN, type ReminderOffsetMin } from '@/lib/model/types';
import { ALL_DAY_REMINDER_TIME } from '@/lib/reminders/reminderTime';
import { previewReminder } from '@/lib/series/draftPreview';
import type { DraftSource, TaskDraft } from '@/lib/series/taskDraft';

interface ReminderPickerProps {
  source: DraftSource;
  draft: TaskDraft;
  onSelect: (offsetMin: ReminderOffsetMin | null) => void;
}

export function ReminderPicker({ source, draft, onSelect }: ReminderPickerProps) {
  const { clock, device } = useApp().services;
  const { t, formatRelativeDate, formatTime } = useLocalization();
  const today = useAppState((state) => state.today);
  const isDenied = useAppState((state) => state.notificationPermission === 'denied');
  const hasReminder = draft.reminderOffsetMin !== null;
  const allDayHint = t('task.reminder.allDayHint', { time: formatTime(ALL_DAY_REMINDER_TIME) });

  function formatPreview(offsetMin: ReminderOffsetMin): string {
    const { status, date, time } = previewReminder(source, draft, offsetMin, clock.getNow());
    return t(`task.reminder.preview.${status}`, {
      date: formatRelativeDate(date, today),
      time: formatTime(time),
    });
  }

  return (
    <>
      <SheetHeader
        title={t('task.fields.reminder')}
        subtitle={draft.time === null && !isDenied ? allDayHint : undefined}
      />
      <SheetScrollView>
        {isDenied && (
          <Notice
            tone="info"
            icon="notifications-off"
            title={t('task.reminder.deniedTitle')}
            message={t('task.reminder.deniedMessage')}
            action={{
              label: t('common.openSettings'),
              onPress: () => void device.openSystemSettings(),
            }}
          />
        )}
        <GroupedList>
          <OptionRow
            label={t('task.reminder.none')}
            isSelected={!hasReminder}
            // Removing a reminder needs no permission.
            disabled={isDenied && !hasReminder}
            onPress={() => onSelect(null)}
          />
          {REMINDER_OFFSETS_MIN.map((offsetMin) => (
            <OptionRow
              key={offsetMin}
              label={t(`task.reminder.offsets.min${offsetMin}`)}
              description={isDenied ? undefined : formatPreview(offsetMin)}
              isSelected={offsetMin === draft.reminderOffsetMin}
              disabled={isDenied}
              onPress={() => onSelect(offsetMin)}
            />
          ))}
        </GroupedList>
      </SheetScrollView>
    </>
  );
}
