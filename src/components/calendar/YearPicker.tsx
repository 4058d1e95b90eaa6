import { range } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';

import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { MAX_YEAR, MIN_YEAR, parseIsoDate } from '@/lib/dates/isoDate';

import { ChoiceGrid } from './ChoiceGrid';
import { PickerHeader } from './PickerHeader';

const YEARS_PER_PAGE = 20;

interface YearPickerProps {
  value: number;
  onChange: (year: number) => void;
}

export function YearPicker({ value, onChange }: YearPickerProps) {
  const { t } = useLocalization();
  const currentYear = useAppState((state) => parseIsoDate(state.today).year);
  const [firstYear, setFirstYear] = useState(value - (value % YEARS_PER_PAGE));
  const nextFirstYear = firstYear + YEARS_PER_PAGE;
  return (
    <View>
      <PickerHeader
        title={`${firstYear} – ${nextFirstYear - 1}`}
        previous={{
          label: t('calendar.picker.earlierYears'),
          disabled: firstYear <= MIN_YEAR,
          onPress: () => setFirstYear(firstYear - YEARS_PER_PAGE),
        }}
        next={{
          label: t('calendar.picker.laterYears'),
          disabled: nextFirstYear > MAX_YEAR,
          onPress: () => setFirstYear(nextFirstYear),
        }}
      />
      <ChoiceGrid
        columnCount={4}
        choices={range(firstYear, nextFirstYear).map((year) => ({
          label: String(year),
          isSelected: year === value,
          containsToday: year === currentYear,
          disabled: year > MAX_YEAR,
          onPress: () => onChange(year),
        }))}
      />
    </View>
  );
}
