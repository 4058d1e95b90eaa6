import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_DAY_CELL_HEIGHT, DAY_CELL_HEIGHT } from '@/components/calendar/DayCell';
import { SPACING } from '@/theme/metrics';

export const ADD_BUTTON_SIZE = 56;

const MIN_TWO_COLUMN_WIDTH = 840;
const MIN_TABLET_WIDTH = 600;
const MIN_REGULAR_HEIGHT = 700;
/** In a tablet's single column, one week row takes this fraction of the window's height. */
const TABLET_ROW_FRACTION = 0.088;

export interface CalendarLayout {
  hasTwoColumns: boolean;
  isShort: boolean;
  /** The height of a week row in the single-column layout. */
  rowHeight: number;
  toolbarBottom: number;
  /** The distance from the bottom of the window to content that clears the floating toolbar. */
  toolbarClearance: number;
}

export function useCalendarLayout(): CalendarLayout {
  const { width, height } = useWindowDimensions();
  const toolbarBottom = Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
  const isShort = height < MIN_REGULAR_HEIGHT;
  const phoneRowHeight = isShort ? COMPACT_DAY_CELL_HEIGHT : DAY_CELL_HEIGHT;
  const isTablet = width >= MIN_TABLET_WIDTH && !isShort;
  return {
    hasTwoColumns: width > height && width >= MIN_TWO_COLUMN_WIDTH,
    isShort,
    rowHeight: isTablet ? Math.round(height * TABLET_ROW_FRACTION) : phoneRowHeight,
    toolbarBottom,
    toolbarClearance: toolbarBottom + ADD_BUTTON_SIZE + SPACING.md,
  };
}
