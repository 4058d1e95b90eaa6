import { useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { DatePicker } from '@/components/calendar/DatePicker';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { SheetScrollView } from '@/components/sheet/SheetScrollView';
import { Toast } from '@/components/Toast';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { listChecklistItems } from '@/lib/tasks/checklist';
import { selectDate, setScrollTarget } from '@/store/calendarActions';
import { addTasks } from '@/store/taskActions';

import { CategoryPicker } from '../categories/CategoryPicker';
import { EntryInput, type EntryInputHandle } from './EntryInput';
import { EntryList } from './EntryList';
import { EntryPills, type EntryPicker } from './EntryPills';

interface QuickEntryFormProps {
  inputRef: RefObject<EntryInputHandle | null>;
  onDone: () => void;
}

/** A picker replaces the list, not the field, so the keyboard stays open. */
export function QuickEntryForm({ inputRef, onDone }: QuickEntryFormProps) {
  const app = useApp();
  const { t } = useLocalization();
  const [date, setDate] = useState(app.store.getState().selectedDate);
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const [openPicker, setOpenPicker] = useState<EntryPicker | null>(null);
  const [initialData] = useState(app.store.getState().data);
  const addedCount = useAppState(
    ({ data }) =>
      listChecklistItems(data, date).length - listChecklistItems(initialData, date).length,
  );

  function saveTitles(titles: string[]) {
    addTasks(app, { titles, date, categoryId });
    // Closing the sheet then reveals the new tasks.
    selectDate(app, date);
    setScrollTarget(app, listChecklistItems(app.store.getState().data, date).at(-titles.length));
    setOpenPicker(null);
  }

  function showPicker(picker: EntryPicker | null) {
    setOpenPicker(picker);
    // The category picker's name field may have taken the focus.
    inputRef.current?.focusField();
  }

  function changeDate(selectedDate: IsoDate) {
    setDate(selectedDate);
    showPicker(null);
  }

  function changeCategory(selectedId: string | null) {
    setCategoryId(selectedId);
    showPicker(null);
  }

  return (
    <>
      {openPicker !== 'date' && (
        <SheetHeader
          title={t('calendar.addTasks')}
          subtitle={
            addedCount > 0
              ? t('calendar.quickEntry.addedCount', { count: addedCount })
              : t('calendar.quickEntry.hint')
          }
          action={{ label: t('common.done'), onPress: onDone }}
        />
      )}
      <View style={styles.body}>
        {openPicker === null && <EntryList key={date} date={date} />}
        {openPicker === 'date' && (
          <SheetScrollView>
            <DatePicker value={date} onChange={changeDate} />
          </SheetScrollView>
        )}
        {openPicker === 'category' && (
          <CategoryPicker value={categoryId} onChange={changeCategory} />
        )}
        {openPicker === null && <Toast />}
      </View>
      <EntryPills
        date={date}
        categoryId={categoryId}
        openPicker={openPicker}
        onPickerChange={showPicker}
      />
      <EntryInput ref={inputRef} onSave={saveTitles} />
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
