import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { MAX_ROW_COUNT } from '@/lib/calendar/gridLayout';
import {
  addDays,
  getMonth,
  getMonthRange,
  MAX_DATE,
  MIN_DATE,
  type IsoDate,
} from '@/lib/dates/isoDate';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { COMPACT_DAY_CELL_HEIGHT } from './DayCell';
import { MonthPicker } from './MonthPicker';
import { PagedGrid } from './PagedGrid';
import { PickerHeader } from './PickerHeader';
import { WEEKDAY_HEADER_HEIGHT, WeekdayHeader } from './WeekdayHeader';

/** Fits six rows, so the buttons stay in position when the month changes. */
const GRID_HEIGHT = MAX_ROW_COUNT * COMPACT_DAY_CELL_HEIGHT + 6;

interface DatePickerProps {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

function getRowHeight(rowCount: number): number {
  return GRID_HEIGHT / Math.max(rowCount, 5);
}

export function DatePicker({ value, onChange }: DatePickerProps) {
  const { t, formatDate } = useLocalization();
  const [visibleDate, setVisibleDate] = useState(value);
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const { start, end } = getMonthRange(getMonth(visibleDate));

  function showMonth(date: IsoDate) {
    setVisibleDate(date);
    setIsChoosingMonth(false);
  }

  if (isChoosingMonth) {
    return (
      <View style={styles.picker}>
        <MonthPicker value={visibleDate} onChange={showMonth} />
      </View>
    );
  }
  return (
    <View style={styles.picker}>
      <PickerHeader
        title={formatDate(visibleDate, 'monthYear')}
        titleHint={t('calendar.picker.chooseMonth')}
        onTitlePress={() => setIsChoosingMonth(true)}
        previous={{
          label: t('calendar.picker.previousMonth'),
          disabled: start <= MIN_DATE,
          onPress: () => setVisibleDate(addDays(start, -1)),
        }}
        next={{
          label: t('calendar.picker.nextMonth'),
          disabled: end >= MAX_DATE,
          onPress: () => setVisibleDate(addDays(end, 1)),
        }}
      />
      <WeekdayHeader />
      <PagedGrid
        unit="month"
        getRowHeight={getRowHeight}
        visibleDate={visibleDate}
        onVisibleDateChange={setVisibleDate}
        selectedDate={value}
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { height: MIN_TOUCH_SIZE + WEEKDAY_HEADER_HEIGHT + GRID_HEIGHT },
});
