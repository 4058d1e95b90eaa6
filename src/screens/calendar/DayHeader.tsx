import { upperFirst } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { type IsoDate } from '@/lib/dates/isoDate';
import type { Task } from '@/lib/model/types';
import { countOpenTasks } from '@/lib/tasks/checklist';
import { SPACING } from '@/theme/metrics';

import { MoveUnfinishedButton } from './MoveUnfinishedButton';

const SEPARATOR = ' · ';

function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

export function DayHeader({ date, items }: { date: IsoDate; items: readonly Task[] }) {
  const { t, formatDate, formatMonthDay, formatShortDate, getRelativeDayName } = useLocalization();
  const today = useAppState((state) => state.today);
  const relativeName = getRelativeDayName(date, today);
  const dateText = relativeName ? formatShortDate(date, today) : formatMonthDay(date, today);
  const openCount = countOpenTasks(items);

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {relativeName ?? upperFirst(formatDate(date, 'weekday'))}
        </Text>
        <Text variant="caption" color="secondaryText">
          {dateText}
          {items.length > 0 && SEPARATOR}
          {openCount > 0 && preventWrapping(t('calendar.openCountCaption', { count: openCount }))}
          {items.length > 0 && openCount === 0 && (
            <Text variant="captionStrong" color="accent">
              {preventWrapping(t('common.allDone'))}
            </Text>
          )}
        </Text>
      </View>
      <MoveUnfinishedButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1, minWidth: '34%', gap: 1 },
});
