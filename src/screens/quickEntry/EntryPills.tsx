import { StyleSheet, View } from 'react-native';

import { CategoryDot } from '@/components/CategoryDot';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { useAppState } from '@/hooks/useApp';
import { useCategoriesById } from '@/hooks/useCategoriesById';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { SPACING } from '@/theme/metrics';

export type EntryPicker = 'date' | 'category';

interface EntryPillsProps {
  date: IsoDate;
  categoryId: string | null;
  openPicker: EntryPicker | null;
  onPickerChange: (picker: EntryPicker | null) => void;
}

export function EntryPills({ date, categoryId, openPicker, onPickerChange }: EntryPillsProps) {
  const { t, formatRelativeDate } = useLocalization();
  const today = useAppState((state) => state.today);
  const category = useCategoriesById().get(categoryId);
  const dateText = formatRelativeDate(date, today);
  const togglePicker = (picker: EntryPicker) =>
    onPickerChange(picker === openPicker ? null : picker);

  return (
    <View style={styles.row}>
      <Pill
        tone="accent"
        icon="calendar-clear-outline"
        label={dateText}
        aria-label={t('calendar.quickEntry.dateLabel', { date: dateText })}
        aria-expanded={openPicker === 'date'}
        onPress={() => togglePicker('date')}
        style={styles.datePill}
      />
      <Pill
        label={category?.name ?? t('calendar.quickEntry.noCategory')}
        aria-label={t('calendar.quickEntry.categoryLabel', {
          name: category?.name ?? t('common.none'),
        })}
        aria-expanded={openPicker === 'category'}
        leading={<CategoryDot color={category?.colour} />}
        trailing={
          <Icon
            name={openPicker === 'category' ? 'chevron-up' : 'chevron-down'}
            size={14}
            color="secondaryText"
          />
        }
        onPress={() => togglePicker('category')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.xs },
  datePill: { flexShrink: 0 },
});
