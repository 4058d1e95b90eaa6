import { range } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';

import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import {
  getMonth,
  MAX_YEAR,
  MIN_YEAR,
  MONTHS_PER_YEAR,
  parseIsoDate,
  toIsoDate,
  type IsoDate,
} from '@/lib/dates/isoDate';

import { ChoiceGrid } from './ChoiceGrid';
import { PickerHeader } from './PickerHeader';
import { YearPicker } from './YearPicker';

interface MonthPickerProps {
  /** Any date of the selected month. */
  value: IsoDate;
  /** Receives the first day of the chosen month. */
  onChange: (date: IsoDate) => void;
}

export function MonthPicker({ value, onChange }: MonthPickerProps) {
  const { t, formatDate } = useLocalization();
  const today = useAppState((state) => state.today);
  const [year, setYear] = useState(parseIsoDate(value).year);
  const [isChoosingYear, setIsChoosingYear] = useState(false);

  function selectYear(selectedYear: number) {
    setYear(selectedYear);
    setIsChoosingYear(false);
  }

  if (isChoosingYear) return <YearPicker value={year} onChange={selectYear} />;

  const firstDays = range(1, MONTHS_PER_YEAR + 1).map((month) =>
    toIsoDate({ year, month, day: 1 }),
  );
  return (
    <View>
      <PickerHeader
        title={String(year)}
        titleHint={t('calendar.picker.chooseYear')}
        onTitlePress={() => setIsChoosingYear(true)}
        previous={{
          label: t('calendar.picker.previousYear'),
          disabled: year <= MIN_YEAR,
          onPress: () => setYear(year - 1),
        }}
        next={{
          label: t('calendar.picker.nextYear'),
          disabled: year >= MAX_YEAR,
          onPress: () => setYear(year + 1),
        }}
      />
      <ChoiceGrid
        columnCount={3}
        choices={firstDays.map((date) => ({
          label: formatDate(date, 'shortMonth'),
          accessibilityLabel: formatDate(date, 'month'),
          isSelected: getMonth(date) === getMonth(value),
          containsToday: getMonth(date) === getMonth(today),
          onPress: () => onChange(date),
        }))}
      />
    </View>
  );
}
