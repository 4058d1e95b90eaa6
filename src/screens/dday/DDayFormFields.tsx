import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DatePickerSheet } from '@/components/calendar/DatePickerSheet';
import { GroupedList, ROW_INSET } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { TextField } from '@/components/TextField';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { formatDayCounter } from '@/lib/dday/milestones';
import { MAX_TITLE_LENGTH } from '@/lib/model/textLimits';
import { type TitleError } from '@/lib/model/titleRules';

interface TitleFieldProps {
  value: string;
  error: TitleError | undefined;
  autoFocus: boolean;
  onChangeText: (title: string) => void;
}

export function TitleField({ error, ...inputProps }: TitleFieldProps) {
  const { t } = useLocalization();
  return (
    <GroupedList
      errorMessage={error && t(`dday.titleErrors.${error}`, { maxLength: MAX_TITLE_LENGTH })}
    >
      <TextField
        aria-label={t('dday.titleLabel')}
        placeholder={t('dday.titlePlaceholder')}
        variant="detailTitle"
        multiline
        scrollEnabled={false}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        style={styles.title}
        {...inputProps}
      />
    </GroupedList>
  );
}

interface StartDateFieldProps {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function StartDateField({ value, onChange }: StartDateFieldProps) {
  const { t, formatDate } = useLocalization();
  const today = useAppState((state) => state.today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = formatDate(value, 'monthDayYear');
  return (
    <>
      <GroupedList footer={t('dday.startDateFooter')}>
        <ListRow
          icon="calendar-clear-outline"
          label={t('dday.startDate')}
          trailing={
            <Pill
              label={date}
              aria-label={t('dday.startDateLabel', { date })}
              onPress={() => setIsPickerOpen(true)}
            />
          }
        />
        <ListRow
          icon="flag-outline"
          label={t('common.today')}
          value={formatDayCounter(value, today)}
          valueColor="accent"
          valueVariant="detailTitle"
        />
      </GroupedList>
      <DatePickerSheet
        isOpen={isPickerOpen}
        title={t('dday.startDate')}
        value={value}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: ROW_INSET, paddingTop: ROW_INSET, paddingBottom: ROW_INSET },
});
