import { StyleSheet, View } from 'react-native';

import type { Translator } from '@/i18n/translator';
import type { Task } from '@/lib/model/types';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface RowIndicator {
  icon: IconName;
  label: string;
}

export function listRowIndicators(item: Task, t: Translator): RowIndicator[] {
  const indicators: RowIndicator[] = [];
  if (item.seriesId !== null) indicators.push({ icon: 'repeat', label: t('calendar.row.repeats') });
  if (item.reminderOffsetMin !== null) {
    indicators.push({ icon: 'notifications-outline', label: t('calendar.row.hasReminder') });
  }
  if (item.note !== '') {
    indicators.push({ icon: 'document-text-outline', label: t('calendar.row.hasNote') });
  }
  return indicators;
}

interface RowDetailsProps {
  timeText: string | null;
  indicators: RowIndicator[];
}

export function RowDetails({ timeText, indicators }: RowDetailsProps) {
  if (timeText === null && indicators.length === 0) return null;
  return (
    <View style={styles.details}>
      {timeText !== null && (
        <Text variant="caption" color="secondaryText">
          {timeText}
        </Text>
      )}
      {indicators.map(({ icon }) => (
        <Icon key={icon} name={icon} size={13} color="secondaryText" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { minHeight: 16, flexDirection: 'row', alignItems: 'center', gap: 5, marginTop: -1 },
});
