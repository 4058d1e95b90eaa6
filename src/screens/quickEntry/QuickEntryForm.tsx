import { useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { DatePicker } from '@/components/calendar/DatePicker';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { SheetScrollView } from '@/components/sheet/SheetScrollView';
import { Toast } from '@/components/Toast';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { addTasks } from '@/store/taskActions';

import { CategoryPicker } from '../categories/CategoryPicker';
import { EntryInput, type EntryInputHandle } from './EntryInput';
import { EntryList } from './EntryList';
import { EntryPills, type EntryPicker } from './EntryPills';

interface QuickEntryFormProps {
  inputRef: RefObject<EntryInputHandle | null>;
  onDone: () => void;
}

/** A picker takes the place of the list, not of the field, so the keyboard stays open. */
export function QuickEntryForm({ inputRef, onDone }: QuickEntryFormProps) {
  const app = useApp();
  const { t } = useLocalization();
  const [date, setDate] = useState(app.store.getState().selectedDate);
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const [openPicker, setOpenPicker] = useState<EntryPicker | null>(null);
  const [addedCount, setAddedCount] = useState(0);

  function saveTitles(titles: string[]) {
    addTasks(app, { titles, date, categoryId });
    setAddedCount((count) => count + titles.length);
    setOpenPicker(null);
  }

  function showPicker(picker: EntryPicker | null) {
    setOpenPicker(picker);
    // The category picker's name field may have taken the focus.
    inputRef.current?.focusField();
  }

  function selectDate(selectedDate: IsoDate) {
    setDate(selectedDate);
    showPicker(null);
  }

  function selectCategory(selectedId: string | null) {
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
            <DatePicker value={date} onChange={selectDate} />
          </SheetScrollView>
        )}
        {openPicker === 'category' && (
          <CategoryPicker value={categoryId} onChange={selectCategory} />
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
