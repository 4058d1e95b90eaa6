import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text, type TextProps } from '@/components/Text';
import type { WidgetDay, WidgetItem } from '@/lib/widgets/widgetSnapshot';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

// The sizes here follow targets/widget/WidgetComponents.swift, not the app's type scale.

const DOT_SIZE = 7;
export const ITEM_TITLE_INSET = DOT_SIZE * 2;

export function WidgetText(props: TextProps) {
  return <Text variant="caption" numberOfLines={1} isInFixedShape {...props} />;
}

export function DayHeading({ text, color }: { text: string; color: TextProps['color'] }) {
  return (
    <WidgetText color={color} style={styles.heading}>
      {text}
    </WidgetText>
  );
}

export function CountHeader({ day }: { day: WidgetDay }) {
  return (
    <View>
      <DayHeading text={day.heading} color="accent" />
      <View style={styles.countRow}>
        <WidgetText style={styles.count}>{day.openCount}</WidgetText>
        <WidgetText color="secondaryText" style={styles.countSuffix}>
          {day.countSuffix}
        </WidgetText>
      </View>
    </View>
  );
}

function ItemRow({ item, showsTime }: { item: WidgetItem; showsTime: boolean }) {
  const backgroundColor = useTheme().scheme === 'dark' ? item.darkColor : item.lightColor;
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor }]} />
      <WidgetText style={styles.title}>{item.title}</WidgetText>
      {showsTime && item.time !== '' && (
        <WidgetText color="secondaryText" style={styles.smallText}>
          {item.time}
        </WidgetText>
      )}
    </View>
  );
}

interface ItemListProps {
  day: WidgetDay;
  rowLimit: number;
  /** Replaces the rows in every state except `tasks`. */
  fallbackText: string;
  showsTimes?: boolean;
}

export function ItemList({ day, rowLimit, fallbackText, showsTimes = true }: ItemListProps) {
  if (day.state !== 'tasks') {
    return (
      <WidgetText color="secondaryText" numberOfLines={2} style={styles.fallback}>
        {fallbackText}
      </WidgetText>
    );
  }
  return (
    <View>
      {day.items.slice(0, rowLimit).map((item, index) => (
        <ItemRow key={index} item={item} showsTime={showsTimes} />
      ))}
    </View>
  );
}

/** The `+N more` text for an `ItemList` with the same `day` and `rowLimit`. */
export function OverflowLabel({ day, rowLimit }: Pick<ItemListProps, 'day' | 'rowLimit'>) {
  const label = day.overflowLabels[rowLimit];
  if (!label) return null;
  return (
    <WidgetText color="secondaryText" style={styles.smallText}>
      {label}
    </WidgetText>
  );
}

/** Fills a widget on a day with no open item. */
export function StatusMessage({ day }: { day: WidgetDay }) {
  const icon = day.state === 'allDone' ? 'checkmark-circle' : 'calendar-outline';
  return (
    <View style={styles.status}>
      <Icon name={icon} size={40} color="accent" />
      <WidgetText numberOfLines={2} style={styles.statusText}>
        {day.message}
      </WidgetText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { fontSize: 11, lineHeight: 14, fontWeight: '700', textTransform: 'uppercase' },
  countRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  count: { fontSize: 34, lineHeight: 42, fontWeight: '700' },
  countSuffix: { flex: 1 },
  row: { height: 21, flexDirection: 'row', alignItems: 'center', gap: DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  title: { flex: 1, fontSize: 14 },
  smallText: { fontSize: 12, lineHeight: 15 },
  fallback: { paddingVertical: 2 },
  status: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  statusText: { fontWeight: '700', textAlign: 'center' },
});
