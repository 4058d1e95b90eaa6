import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';

import type { DaySummary } from '@/lib/calendar/daySummary';
import { parseIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import type { ColorName } from '@/theme/colors';
import { createStylesHook } from '@/theme/theme';

import { CategoryDot } from '../CategoryDot';
import { Chip } from '../Chip';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DISC_SIZE = 28;
/** The height of a cell with a number, dots and a holiday name. */
export const DAY_CELL_HEIGHT = 54;
/** The height of a cell with a number and one more line. */
export const COMPACT_DAY_CELL_HEIGHT = 44;
export const TITLE_CHIP_HEIGHT = 19;

interface DayCellProps {
  date: IsoDate;
  /** The date, holiday and open count, for screen readers. */
  label: string;
  summary: DaySummary;
  holidayName: string | undefined;
  isToday: boolean;
  isSelected: boolean;
  size: 'compact' | 'regular' | 'large';
  onSelect: (date: IsoDate) => void;
}

function getNumberColor({ isSelected, isToday, holidayName }: DayCellProps): ColorName {
  if (isSelected) return isToday ? 'onAccent' : 'background';
  if (isToday) return 'accent';
  return holidayName === undefined ? 'text' : 'danger';
}

function DayCellContent(props: DayCellProps) {
  const { date, label, summary, holidayName, isToday, isSelected, size, onSelect } = props;
  const { openCount, dotColors, openTitles } = summary;
  const styles = useStyles();
  return (
    <Touchable
      testID={`day-cell-${date}`}
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.cell, size === 'large' && styles.largeCell]}
    >
      <View
        style={[
          styles.disc,
          size === 'compact' && styles.compactDisc,
          isSelected && (isToday ? styles.todayDisc : styles.selectedDisc),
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
            <CategoryDot key={index} color={color} size={5} />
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
}

/** `summary` is rebuilt after every edit, so props are compared by value. */
export const DayCell = memo(DayCellContent, isEqual);

const useStyles = createStylesHook((colors) => ({
  cell: { flex: 1, alignItems: 'center' },
  largeCell: { paddingTop: 4 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  compactDisc: { width: 24, height: 24 },
  todayDisc: { backgroundColor: colors.accent },
  selectedDisc: { backgroundColor: colors.text },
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
