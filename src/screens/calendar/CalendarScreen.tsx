import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WeekdayHeader } from '@/components/calendar/WeekdayHeader';
import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { QuickEntrySheet } from '../quickEntry/QuickEntrySheet';
import { BottomFade } from './BottomFade';
import { CalendarHeader } from './CalendarHeader';
import { useCalendarLayout } from './calendarLayout';
import { CalendarToolbar } from './CalendarToolbar';
import { CollapsibleGrid } from './CollapsibleGrid';
import { DayPanel } from './DayPanel';
import { FullHeightGrid } from './FullHeightGrid';

export function CalendarScreen() {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { hasTwoColumns } = useCalendarLayout();
  const [isWeek, setIsWeek] = useState(false);
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View testID="calendar-panes" style={[styles.content, hasTwoColumns && styles.columns]}>
        <View style={[styles.gridPane, hasTwoColumns && styles.gridColumn]}>
          <CalendarHeader />
          <WeekdayHeader />
          {hasTwoColumns ? (
            <FullHeightGrid />
          ) : (
            <CollapsibleGrid isWeek={isWeek} setIsWeek={setIsWeek} />
          )}
        </View>
        <View style={hasTwoColumns ? styles.dayColumn : styles.content}>
          <DayPanel />
          <BottomFade />
        </View>
        <CalendarToolbar />
      </View>
      <QuickEntrySheet />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  columns: { flexDirection: 'row', paddingTop: SPACING.sm },
  gridPane: { paddingHorizontal: SPACING.sm },
  gridColumn: { flex: 1, paddingHorizontal: SPACING.lg },
  dayColumn: {
    width: '36%',
    minWidth: 360,
    paddingHorizontal: SPACING.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
