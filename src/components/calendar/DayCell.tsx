import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Localization } from '@/i18n/localization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { countOpenTasks } from '@/lib/tasks/checklist';

import { Touchable } from '../Touchable';
import { DayCellContent, type DayCellContentProps } from './DayCellContent';

/** The height of a cell with a number, dots and a holiday name. */
export const DAY_CELL_HEIGHT = 54;
/** The height of a cell with a number and one more line. */
export const COMPACT_DAY_CELL_HEIGHT = 44;

/** The grid passes every store value, so that 42 cells do not each subscribe to the store. */
interface DayCellProps extends DayCellContentProps {
  /** False on a page that is out of view, whose cells have no keyboard focus and no test id. */
  isReachable: boolean;
  localization: Localization;
  onSelect: (date: IsoDate) => void;
}

function formatAccessibilityLabel(
  { date, items, holidayNames = [] }: Pick<DayCellProps, 'date' | 'items' | 'holidayNames'>,
  { t, formatDate }: Localization,
): string {
  const openCount = countOpenTasks(items);
  const labelParts = [formatDate(date, 'full'), ...holidayNames];
  if (openCount > 0) labelParts.push(t('calendar.openTaskCount', { count: openCount }));
  else if (items.length > 0) labelParts.push(t('common.allDone'));
  return labelParts.join(', ');
}

/** Passes each prop by name: a spread would re-render the content when only `isReachable` changes. */
export const DayCell = memo(function DayCell({
  date,
  items,
  holidayNames,
  isToday,
  isSelected,
  size,
  lineCount,
  categoriesById,
  isReachable,
  localization,
  onSelect,
}: DayCellProps) {
  return (
    <Touchable
      testID={isReachable ? `day-cell-${date}` : undefined}
      accessible={isReachable}
      tabIndex={isReachable ? 0 : -1}
      aria-label={formatAccessibilityLabel({ date, items, holidayNames }, localization)}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.cell, styles[size]]}
    >
      <DayCellContent
        date={date}
        items={items}
        holidayNames={holidayNames}
        isToday={isToday}
        isSelected={isSelected}
        size={size}
        lineCount={lineCount}
        categoriesById={categoriesById}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // Wrapping lays out the lines without a view for each.
  cell: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 2,
  },
  compact: {},
  regular: { rowGap: 1 },
  large: { rowGap: 2, paddingTop: 4 },
});
