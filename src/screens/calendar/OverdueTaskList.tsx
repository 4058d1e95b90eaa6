import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { TaskRow } from '@/components/TaskRow';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { addDays, type IsoDate } from '@/lib/dates/isoDate';
import type { Task } from '@/lib/model/types';
import { ROW_GAP, SPACING } from '@/theme/metrics';

interface OverdueTaskListProps {
  tasks: readonly Task[];
  today: IsoDate;
  onMove: (date: IsoDate) => void;
}

/** The content of the "Move unfinished" sheet. */
export function OverdueTaskList({ tasks, today, onMove }: OverdueTaskListProps) {
  const { t, formatRelativeDate } = useLocalization();
  return (
    <>
      <SheetHeader
        title={t('calendar.moveUnfinished.title', { count: tasks.length })}
        subtitle={t('calendar.moveUnfinished.subtitle')}
      />
      <FlatList
        data={tasks}
        windowSize={5}
        alwaysBounceVertical={false}
        style={styles.list}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <TaskRow
              item={item}
              details={
                <Text variant="caption" color="secondaryText">
                  {formatRelativeDate(item.date, today)}
                </Text>
              }
            />
          </View>
        )}
      />
      <View style={styles.buttons}>
        <Button label={t('common.today')} onPress={() => onMove(today)} style={styles.button} />
        <Button
          variant="secondary"
          label={t('common.tomorrow')}
          onPress={() => onMove(addDays(today, 1))}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 380 },
  row: { marginBottom: ROW_GAP },
  buttons: { flexDirection: 'row', gap: SPACING.sm, marginTop: 10 },
  button: { flex: 1 },
});
