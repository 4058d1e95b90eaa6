import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WEEKDAY_HEADER_HEIGHT } from '@/components/calendar/WeekdayHeader';
import { HEADER_HEIGHT, SPACING } from '@/theme/metrics';

import { CalendarGrid } from './CalendarGrid';
import { useCalendarLayout } from './calendarLayout';

/** The month of the two-column layout. Its rows share the height between header and toolbar. */
export function FullHeightGrid() {
  const { toolbarClearance } = useCalendarLayout();
  const gridTop = useSafeAreaInsets().top + SPACING.sm + HEADER_HEIGHT + WEEKDAY_HEADER_HEIGHT;
  const height = useWindowDimensions().height - gridTop - toolbarClearance;
  return (
    <View testID="month-grid" style={{ height }}>
      <CalendarGrid unit="month" getRowHeight={(rowCount) => height / rowCount} />
    </View>
  );
}
