import { clamp, memoize } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import type { CategoriesById } from '@/hooks/useCategoriesById';
import { summarizeDay } from '@/lib/calendar/daySummary';
import { parseIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import type { Task } from '@/lib/model/types';
import { getCategoryColors } from '@/theme/categoryColors';
import type { ColorName } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/theme';

import { Chip } from '../Chip';
import { Text } from '../Text';

export const TITLE_CHIP_HEIGHT = 19;
const MAX_TITLE_COUNT = 3;

export interface DayCellContentProps {
  date: IsoDate;
  items: readonly Task[];
  holidayNames: readonly string[] | undefined;
  isToday: boolean;
  isSelected: boolean;
  size: 'compact' | 'regular' | 'large';
  /** The number of lines that a large cell has for its holiday name and titles. */
  lineCount: number;
  categoriesById: CategoriesById;
}

function getNumberColor({ isSelected, isToday, holidayNames }: DayCellContentProps): ColorName {
  if (isSelected) return isToday ? 'onAccent' : 'background';
  if (isToday) return 'accent';
  return holidayNames === undefined ? 'text' : 'danger';
}

/** The children of a wrapping row: the dots and the count share a line, and the rest fill one each. */
export function DayCellContent(props: DayCellContentProps) {
  const { date, items, isToday, isSelected, size, lineCount, categoriesById } = props;
  const { scheme } = useTheme();
  const styles = useStyles();
  const holidayName = props.holidayNames?.[0];
  const titleCount = clamp(
    holidayName === undefined ? lineCount : lineCount - 1,
    0,
    MAX_TITLE_COUNT,
  );
  const { openCount, dotColors, openTitles } = summarizeDay(items, categoriesById, titleCount);
  const dayNumber = (
    <Text
      variant={size === 'compact' ? 'label' : 'bodyStrong'}
      color={getNumberColor(props)}
      isInFixedShape
      style={[styles.line, size === 'compact' ? styles.compactNumber : styles.number]}
    >
      {parseIsoDate(date).day}
    </Text>
  );
  return (
    <>
      {isSelected ? (
        <View style={styles.discLine}>
          <View style={[styles.disc, isToday && styles.todayDisc]} />
          {dayNumber}
        </View>
      ) : (
        dayNumber
      )}
      {dotColors.map((color, index) => (
        <View
          key={index}
          style={[
            getDotStyle(getCategoryColors(color, scheme).marker),
            openCount === 0 && styles.doneDot,
          ]}
        />
      ))}
      {openCount > 0 && (
        <Text variant="cellCount" color="secondaryText" isInFixedShape style={styles.count}>
          {openCount}
        </Text>
      )}
      {holidayName !== undefined && (
        <Text
          variant={size === 'large' ? 'chip' : 'cellHoliday'}
          color="danger"
          numberOfLines={1}
          isInFixedShape
          style={styles.line}
        >
          {holidayName}
        </Text>
      )}
      {openTitles.map(({ title, color }, index) => (
        <Chip key={index} label={title} color={color} style={styles.titleChip} />
      ))}
    </>
  );
}

/** A month has about 90 dots, which share one style per color. */
const getDotStyle = memoize(
  (backgroundColor: string) =>
    StyleSheet.create({
      dot: { width: 5, height: 5, marginVertical: 2.5, borderRadius: 2.5, backgroundColor },
    }).dot,
);

// No text has a `lineHeight`: Android scales that beyond `maxFontSizeMultiplier`.
const useStyles = createStylesHook((colors) => ({
  line: { width: '100%', textAlign: 'center', includeFontPadding: false },
  number: { marginVertical: 4.5 },
  compactNumber: { marginVertical: 3 },
  count: { marginVertical: -1, includeFontPadding: false },
  discLine: { width: '100%', alignItems: 'center' },
  // Sized by the number's line, so it follows the text scale.
  disc: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    aspectRatio: 1,
    borderRadius: RADII.round,
    backgroundColor: colors.text,
  },
  todayDisc: { backgroundColor: colors.accent },
  doneDot: { opacity: 0.4 },
  titleChip: {
    width: '100%',
    flexShrink: 1,
    height: TITLE_CHIP_HEIGHT - 2,
    marginHorizontal: 2,
    paddingHorizontal: 5,
    borderRadius: 5,
  },
}));
