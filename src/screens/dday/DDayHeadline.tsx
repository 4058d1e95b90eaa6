import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { formatDayCounter } from '@/lib/dday/milestones';
import type { DDay } from '@/lib/model/types';

export function DDayHeadline({
  dday: { title, startDate },
  today,
}: {
  dday: DDay;
  today: IsoDate;
}) {
  const { t, formatDate } = useLocalization();
  const date = formatDate(startDate, 'weekdayMonthDayYear');
  return (
    <View>
      <Text role="heading" variant="detailTitle" style={styles.centered}>
        {title}
      </Text>
      <Text
        variant="largeCounter"
        color="accent"
        isInFixedShape
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.centered}
      >
        {formatDayCounter(startDate, today)}
      </Text>
      <Text variant="caption" color="secondaryText" style={styles.centered}>
        {t(startDate <= today ? 'dday.since' : 'dday.starts', { date })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
