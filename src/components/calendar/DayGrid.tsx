import { compact, uniq } from 'es-toolkit';
import { View } from 'react-native';

import { useAppState } from '@/hooks/useApp';
import { useCategoriesById } from '@/hooks/useCategoriesById';
import { useHolidays } from '@/hooks/useHolidays';
import { useLocalization } from '@/hooks/useLocalization';
import type { GridRow } from '@/lib/calendar/gridLayout';
import { parseIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import { listChecklistItems } from '@/lib/tasks/checklist';
import { createStylesHook } from '@/theme/theme';

import { DAY_CELL_HEIGHT, DayCell } from './DayCell';
import { TITLE_CHIP_HEIGHT } from './DayCellContent';

/** The part of a large cell that the number and the dots take. */
const LARGE_CELL_HEADER_HEIGHT = 48;

interface DayGridProps {
  rows: readonly GridRow[];
  rowHeight: number;
  isReachable: boolean;
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function DayGrid({ rows, rowHeight, isReachable, selectedDate, onSelect }: DayGridProps) {
  const styles = useStyles();
  const today = useAppState((state) => state.today);
  const data = useAppState((state) => state.data);
  const localization = useLocalization();
  const categoriesById = useCategoriesById();
  const holidays = useHolidays(uniq(compact(rows.flat()).map((date) => parseIsoDate(date).year)));
  const lineCount = Math.floor((rowHeight - LARGE_CELL_HEADER_HEIGHT) / TITLE_CHIP_HEIGHT);
  const smallSize = rowHeight < DAY_CELL_HEIGHT ? 'compact' : 'regular';
  const size = lineCount > 0 ? 'large' : smallSize;

  return rows.map((dates, rowIndex) => (
    <View
      key={rowIndex}
      style={[styles.row, size === 'large' && styles.ruledRow, { height: rowHeight }]}
    >
      {dates.map((date, columnIndex) =>
        date === null ? (
          <View key={columnIndex} style={styles.blankCell} />
        ) : (
          <DayCell
            key={columnIndex}
            date={date}
            items={listChecklistItems(data, date)}
            holidayNames={holidays[date]}
            isToday={date === today}
            isSelected={date === selectedDate}
            isReachable={isReachable}
            size={size}
            lineCount={lineCount}
            categoriesById={categoriesById}
            localization={localization}
            onSelect={onSelect}
          />
        ),
      )}
    </View>
  ));
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  ruledRow: { borderTopWidth: 1, borderTopColor: colors.border },
  blankCell: { flex: 1 },
}));
