import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { TaskRow } from '@/components/TaskRow';
import { Text } from '@/components/Text';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { addDays, type IsoDate } from '@/lib/dates/isoDate';
import { findChecklistItem } from '@/lib/tasks/checklist';
import { countOverdueTasks, listOverdueTasks } from '@/lib/tasks/overdueTasks';
import { ROW_GAP, SPACING } from '@/theme/metrics';

interface OverdueTaskListProps {
  today: IsoDate;
  onMove: (date: IsoDate) => void;
}

/** The content of the "Move unfinished" sheet. */
export function OverdueTaskList({ today, onMove }: OverdueTaskListProps) {
  const { t, formatRelativeDate } = useLocalization();
  const data = useAppState((state) => state.data);
  // Fixed at mount, so that a checked row stays in position and can be unchecked.
  const [listedTasks] = useState(() => listOverdueTasks(data.tasks, today));
  const count = countOverdueTasks(data.tasks, today);
  return (
    <>
      <SheetHeader
        title={
          count > 0
            ? t('calendar.moveUnfinished.title', { count })
            : t('calendar.moveUnfinished.nothingToMove')
        }
        subtitle={t('calendar.moveUnfinished.subtitle')}
      />
      <FlatList
        data={listedTasks}
        windowSize={5}
        alwaysBounceVertical={false}
        style={styles.list}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <TaskRow
              item={findChecklistItem(data, item.date, item.id) ?? item}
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
        <Button
          label={t('common.today')}
          disabled={count === 0}
          onPress={() => onMove(today)}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('common.tomorrow')}
          disabled={count === 0}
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
