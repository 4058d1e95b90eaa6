import { useState } from 'react';

import { DatePickerSheet } from '@/components/calendar/DatePickerSheet';
import { GroupedList } from '@/components/GroupedList';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { SwitchRow } from '@/components/SwitchRow';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { suggestTime } from '@/lib/tasks/suggestTime';

import type { TaskFieldsProps } from './useTaskForm';

export function DateTimeFields({ form: { draft, setField } }: TaskFieldsProps) {
  const { TimePicker, clock } = useApp().services;
  const { t, formatShortDate, formatTime } = useLocalization();
  const today = useAppState((state) => state.today);
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const [timeBeforeAllDay, setTimeBeforeAllDay] = useState(draft.time);
  const closePicker = () => setOpenPicker(null);

  function setAllDay(isAllDay: boolean) {
    if (isAllDay) {
      setTimeBeforeAllDay(draft.time);
      setField('time', null);
    } else {
      setField('time', timeBeforeAllDay ?? suggestTime(draft.date, clock.getNow()));
    }
  }

  return (
    <>
      <GroupedList>
        <PillRow
          icon="calendar-clear-outline"
          label={t('task.fields.date')}
          value={formatShortDate(draft.date, today)}
          onPress={() => setOpenPicker('date')}
        />
        <SwitchRow
          icon="sunny-outline"
          label={t('task.fields.allDay')}
          isOn={draft.time === null}
          onChange={setAllDay}
        />
        {draft.time !== null && (
          <PillRow
            icon="time-outline"
            label={t('task.fields.time')}
            value={formatTime(draft.time)}
            onPress={() => setOpenPicker('time')}
          />
        )}
      </GroupedList>
      <DatePickerSheet
        isOpen={openPicker === 'date'}
        title={t('task.fields.date')}
        value={draft.date}
        onChange={(date) => setField('date', date)}
        onClose={closePicker}
      />
      {draft.time !== null && (
        <TimePicker
          isOpen={openPicker === 'time'}
          title={t('task.fields.time')}
          value={draft.time}
          onChange={(time) => setField('time', time)}
          onClose={closePicker}
        />
      )}
    </>
  );
}

interface PillRowProps {
  icon: IconName;
  label: string;
  value: string;
  onPress: () => void;
}

function PillRow({ icon, label, value, onPress }: PillRowProps) {
  const { t } = useLocalization();
  const pillLabel = t('task.fieldWithValue', { field: label, value });
  return (
    <ListRow
      icon={icon}
      label={label}
      trailing={<Pill aria-label={pillLabel} label={value} onPress={onPress} />}
    />
  );
}
