import { StyleSheet, View } from 'react-native';

import type { WidgetDay, WidgetLabels } from '@/lib/widgets/widgetSnapshot';
import { SPACING } from '@/theme/metrics';

import {
  CountHeader,
  DayHeading,
  ITEM_TITLE_INSET,
  ItemList,
  OverflowLabel,
  StatusMessage,
  WidgetText,
} from './WidgetParts';

const ROW_LIMITS = { small: 3, medium: 6, largeToday: 4, largeUpcoming: 2 };

export function CountLayout({ day }: { day: WidgetDay }) {
  return (
    <View style={styles.countLayout}>
      <WidgetText color="accent" style={styles.count}>
        {day.openCount}
      </WidgetText>
      <WidgetText color="secondaryText">{day.countSuffix}</WidgetText>
    </View>
  );
}

export function SmallLayout({ day }: { day: WidgetDay }) {
  if (day.openCount === 0) return <StatusMessage day={day} />;
  return (
    <View style={styles.smallLayout}>
      <CountHeader day={day} />
      <ItemList
        day={day}
        rowLimit={ROW_LIMITS.small}
        fallbackText={day.message}
        showsTimes={false}
      />
    </View>
  );
}

export function MediumLayout({ day }: { day: WidgetDay }) {
  if (day.openCount === 0) return <StatusMessage day={day} />;
  return (
    <View style={styles.mediumLayout}>
      <View style={styles.countColumn}>
        <CountHeader day={day} />
        <OverflowLabel day={day} rowLimit={ROW_LIMITS.medium} />
      </View>
      <View style={styles.itemColumn}>
        <ItemList day={day} rowLimit={ROW_LIMITS.medium} fallbackText={day.message} />
      </View>
    </View>
  );
}

interface LargeLayoutProps {
  day: WidgetDay;
  upcomingDays: WidgetDay[];
  labels: WidgetLabels;
}

export function LargeLayout({ day, upcomingDays, labels }: LargeLayoutProps) {
  return (
    <View style={styles.largeLayout}>
      <CountHeader day={day} />
      <ItemList day={day} rowLimit={ROW_LIMITS.largeToday} fallbackText={day.message} />
      <View style={styles.todayOverflow}>
        <OverflowLabel day={day} rowLimit={ROW_LIMITS.largeToday} />
      </View>
      {upcomingDays.map((upcomingDay, index) => (
        <UpcomingSection
          key={upcomingDay.date}
          day={upcomingDay}
          heading={index === 0 ? labels.tomorrow : upcomingDay.heading}
        />
      ))}
    </View>
  );
}

function UpcomingSection({ day, heading }: { day: WidgetDay; heading: string }) {
  return (
    <View>
      <View style={styles.upcomingHeader}>
        <DayHeading text={heading} color="secondaryText" />
        <OverflowLabel day={day} rowLimit={ROW_LIMITS.largeUpcoming} />
      </View>
      <ItemList day={day} rowLimit={ROW_LIMITS.largeUpcoming} fallbackText={day.summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  countLayout: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xs },
  count: { fontSize: 24, fontWeight: '700' },
  smallLayout: { flex: 1, justifyContent: 'space-between', padding: SPACING.lg },
  mediumLayout: { flex: 1, flexDirection: 'row', gap: SPACING.sm, padding: SPACING.lg },
  countColumn: { width: 80, justifyContent: 'space-between' },
  itemColumn: { flex: 1 },
  largeLayout: { padding: SPACING.lg },
  todayOverflow: { paddingLeft: ITEM_TITLE_INSET },
  upcomingHeader: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: SPACING.sm },
});
