import { clamp } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';

import type { CategoriesById } from '@/hooks/useCategoriesById';
import type { Localization } from '@/i18n/localization';
import { summarizeDay } from '@/lib/calendar/daySummary';
import { parseIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import type { Task } from '@/lib/model/types';
import { getCategoryColors } from '@/theme/categoryColors';
import type { ColorName } from '@/theme/colors';
import { createStylesHook, useTheme } from '@/theme/theme';

import { Chip } from '../Chip';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DISC_SIZE = 28;
/** The height of a cell with a number, dots and a holiday name. */
export const DAY_CELL_HEIGHT = 54;
/** The height of a cell with a number and one more line. */
export const COMPACT_DAY_CELL_HEIGHT = 44;
export const TITLE_CHIP_HEIGHT = 19;
const MAX_TITLE_COUNT = 3;

/** The grid passes every store value, so that 42 cells do not each subscribe to the store. */
interface DayCellProps {
  date: IsoDate;
  items: readonly Task[];
  holidayNames: readonly string[] | undefined;
  isToday: boolean;
  isSelected: boolean;
  size: 'compact' | 'regular' | 'large';
  /** The number of lines that a large cell has for its holiday name and titles. */
  lineCount: number;
  categoriesById: CategoriesById;
  localization: Localization;
  onSelect: (date: IsoDate) => void;
}

function getNumberColor({ isSelected, isToday, holidayNames }: DayCellProps): ColorName {
  if (isSelected) return isToday ? 'onAccent' : 'background';
  if (isToday) return 'accent';
  return holidayNames === undefined ? 'text' : 'danger';
}

function formatAccessibilityLabel(props: DayCellProps, openCount: number): string {
  const { date, items, holidayNames = [] } = props;
  const { t, formatDate } = props.localization;
  const labelParts = [formatDate(date, 'full'), ...holidayNames];
  if (openCount > 0) labelParts.push(t('calendar.openTaskCount', { count: openCount }));
  else if (items.length > 0) labelParts.push(t('common.allDone'));
  return labelParts.join(', ');
}

export const DayCell = memo(function DayCell(props: DayCellProps) {
  const { date, items, isToday, isSelected, size, lineCount, categoriesById, onSelect } = props;
  const holidayName = props.holidayNames?.[0];
  const titleCount = clamp(
    holidayName === undefined ? lineCount : lineCount - 1,
    0,
    MAX_TITLE_COUNT,
  );
  const { openCount, dotColors, openTitles } = summarizeDay(items, categoriesById, titleCount);
  const { scheme } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      testID={`day-cell-${date}`}
      aria-label={formatAccessibilityLabel(props, openCount)}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.cell, size === 'large' && styles.largeCell]}
    >
      <View
        style={[
          styles.number,
          size === 'compact' && styles.compactNumber,
          isSelected && styles.disc,
          isSelected && isToday && styles.todayDisc,
        ]}
      >
        <Text
          variant={size === 'compact' ? 'label' : 'bodyStrong'}
          color={getNumberColor(props)}
          isInFixedShape
        >
          {parseIsoDate(date).day}
        </Text>
      </View>
      {dotColors.length > 0 && (
        <View
          style={[
            styles.dots,
            size === 'compact' && styles.compactDots,
            openCount === 0 && styles.doneDots,
          ]}
        >
          {dotColors.map((color, index) => (
            <View
              key={index}
              style={[styles.dot, { backgroundColor: getCategoryColors(color, scheme).marker }]}
            />
          ))}
          {openCount > 0 && (
            <Text variant="cellCount" color="secondaryText" isInFixedShape>
              {openCount}
            </Text>
          )}
        </View>
      )}
      {holidayName !== undefined && (
        <Text
          variant={size === 'large' ? 'chip' : 'cellHoliday'}
          color="danger"
          numberOfLines={1}
          isInFixedShape
          style={styles.holiday}
        >
          {holidayName}
        </Text>
      )}
      {openTitles.map(({ title, color }, index) => (
        <Chip key={index} label={title} color={color} style={styles.titleChip} />
      ))}
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: { flex: 1, alignItems: 'center' },
  largeCell: { paddingTop: 4 },
  // It has layout properties only, so React Native creates no native view for an unselected number.
  number: { width: DISC_SIZE, height: DISC_SIZE, alignItems: 'center', justifyContent: 'center' },
  compactNumber: { width: 24, height: 24 },
  disc: { borderRadius: DISC_SIZE / 2, overflow: 'hidden', backgroundColor: colors.text },
  todayDisc: { backgroundColor: colors.accent },
  dot: { width: 5, height: 5, borderRadius: 2.5 },
  dots: { height: 13, flexDirection: 'row', alignItems: 'center', gap: 2 },
  compactDots: { height: 10 },
  doneDots: { opacity: 0.4 },
  holiday: { maxWidth: '100%' },
  titleChip: {
    alignSelf: 'stretch',
    height: TITLE_CHIP_HEIGHT - 2,
    marginTop: 2,
    marginHorizontal: 2,
    paddingHorizontal: 5,
    borderRadius: 5,
  },
}));
