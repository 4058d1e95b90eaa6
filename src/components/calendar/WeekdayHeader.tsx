import { StyleSheet, View } from 'react-native';

import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { listWeekDates } from '@/lib/dates/isoDate';

import { Text } from '../Text';

export const WEEKDAY_HEADER_HEIGHT = 26;

export function WeekdayHeader() {
  const { formatDate } = useLocalization();
  const today = useAppState((state) => state.today);
  const weekStart = useAppState((state) => state.data.settings.weekStart);
  return (
    <View aria-hidden style={styles.row}>
      {listWeekDates(today, weekStart).map((date) => (
        <Text
          key={date}
          variant="smallLabel"
          color="secondaryText"
          numberOfLines={1}
          isInFixedShape
          style={styles.label}
        >
          {formatDate(date, 'shortWeekday')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: WEEKDAY_HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, textAlign: 'center' },
});
