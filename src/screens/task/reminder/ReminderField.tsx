import { useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { ReminderOffsetMin } from '@/lib/model/types';
import { requestNotificationPermission } from '@/store/notificationActions';

import type { TaskFieldsProps } from '../useTaskForm';
import { ReminderPicker } from './ReminderPicker';

export function ReminderField({ form: { source, draft, setField } }: TaskFieldsProps) {
  const app = useApp();
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const { reminderOffsetMin } = draft;

  function selectOffset(offsetMin: ReminderOffsetMin | null) {
    setIsOpen(false);
    setField('reminderOffsetMin', offsetMin);
    if (offsetMin !== null) void requestNotificationPermission(app);
  }

  return (
    <>
      <ListRow
        icon="notifications-outline"
        label={t('task.fields.reminder')}
        value={
          reminderOffsetMin === null
            ? t('task.reminder.none')
            : t(`task.reminder.offsets.min${reminderOffsetMin}`)
        }
        accessory="picker"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ReminderPicker source={source} draft={draft} onSelect={selectOffset} />
      </Sheet>
    </>
  );
}
