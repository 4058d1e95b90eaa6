import { clamp, compact, uniq } from 'es-toolkit';
import { View } from 'react-native';

import { useAppState } from '@/hooks/useApp';
import { useCategoriesById } from '@/hooks/useCategoriesById';
import { useHolidays } from '@/hooks/useHolidays';
import { useLocalization } from '@/hooks/useLocalization';
import { summarizeDay } from '@/lib/calendar/daySummary';
import type { GridRow } from '@/lib/calendar/gridLayout';
import { parseIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import { listChecklistItems } from '@/lib/tasks/checklist';
import { createStylesHook } from '@/theme/theme';

import { DAY_CELL_HEIGHT, DayCell, TITLE_CHIP_HEIGHT } from './DayCell';

const MAX_TITLE_COUNT = 3;
/** The part of a large cell that the number and the dots take. */
const LARGE_CELL_HEADER_HEIGHT = 48;

interface DayGridProps {
  rows: readonly GridRow[];
  rowHeight: number;
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function DayGrid({ rows, rowHeight, selectedDate, onSelect }: DayGridProps) {
  const styles = useStyles();
  const today = useAppState((state) => state.today);
  const lineCount = Math.floor((rowHeight - LARGE_CELL_HEADER_HEIGHT) / TITLE_CHIP_HEIGHT);
  const smallSize = rowHeight < DAY_CELL_HEIGHT ? 'compact' : 'regular';
  const size = lineCount > 0 ? 'large' : smallSize;
  const cellRows = useCellContents(rows, lineCount);

  return cellRows.map((cells, rowIndex) => (
    <View
      key={rowIndex}
      style={[styles.row, size === 'large' && styles.ruledRow, { height: rowHeight }]}
    >
      {cells.map((cell, columnIndex) =>
        cell === null ? (
          <View key={columnIndex} style={styles.blankCell} />
        ) : (
          <DayCell
            key={columnIndex}
            {...cell}
            isToday={cell.date === today}
            isSelected={cell.date === selectedDate}
            size={size}
            onSelect={onSelect}
          />
        ),
      )}
    </View>
  ));
}

/** `lineCount` is the number of lines that a cell has for its holiday name and titles. */
function useCellContents(rows: readonly GridRow[], lineCount: number) {
  const { t, formatDate } = useLocalization();
  const data = useAppState((state) => state.data);
  const categoriesById = useCategoriesById();
  const holidays = useHolidays(uniq(compact(rows.flat()).map((date) => parseIsoDate(date).year)));

  function describeCell(date: IsoDate) {
    const holidayNames = holidays[date] ?? [];
    const titleLineCount = holidayNames.length > 0 ? lineCount - 1 : lineCount;
    const items = listChecklistItems(data, date);
    const summary = summarizeDay(items, categoriesById, clamp(titleLineCount, 0, MAX_TITLE_COUNT));
    const labelParts = [formatDate(date, 'full'), ...holidayNames];
    if (summary.openCount > 0)
      labelParts.push(t('calendar.openTaskCount', { count: summary.openCount }));
    else if (items.length > 0) labelParts.push(t('common.allDone'));
    return { date, summary, holidayName: holidayNames[0], label: labelParts.join(', ') };
  }

  return rows.map((row) => row.map((date) => (date === null ? null : describeCell(date))));
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  ruledRow: { borderTopWidth: 1, borderTopColor: colors.border },
  blankCell: { flex: 1 },
}));
