import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { CategoryDot } from '@/components/CategoryDot';
import { ReorderableList } from '@/components/ReorderableList';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { Text } from '@/components/Text';
import { useApp, useAppState } from '@/hooks/useApp';
import { useBackButton } from '@/hooks/useBackButton';
import { useCategoriesById } from '@/hooks/useCategoriesById';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { listReorderableTasks } from '@/lib/tasks/taskEdits';
import { reorderTasks } from '@/store/taskActions';
import { RADII, ROW_GAP, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { useCalendarLayout } from './calendarLayout';

/** The reorderable list mounts every row. */
export const MAX_REORDER_COUNT = 200;

export function ReorderPanel({ date, onDone }: { date: IsoDate; onDone: () => void }) {
  const app = useApp();
  const { t } = useLocalization();
  const styles = useStyles();
  const { toolbarClearance } = useCalendarLayout();
  const categoriesById = useCategoriesById();
  const taskIndex = useAppState((state) => state.data.tasks);

  useBackButton(useIsFocused(), onDone);

  return (
    <>
      <View style={styles.inset}>
        <SheetHeader
          title={t('calendar.reorder.title')}
          subtitle={t('calendar.reorder.hint')}
          action={{ label: t('common.done'), onPress: onDone }}
        />
      </View>
      <ReorderableList
        items={listReorderableTasks(taskIndex, date)}
        getName={(task) => task.title}
        rowGap={ROW_GAP}
        contentContainerStyle={[styles.inset, { paddingBottom: toolbarClearance }]}
        onReorder={(orderedIds) => reorderTasks(app, date, orderedIds)}
        renderRow={(task, handle) => (
          <View style={styles.row}>
            <CategoryDot color={categoriesById.get(task.categoryId)?.colour} size={10} />
            <Text
              variant="task"
              color={task.done ? 'secondaryText' : 'text'}
              numberOfLines={1}
              style={[styles.title, task.done && styles.doneTitle]}
            >
              {task.title}
            </Text>
            {handle}
          </View>
        )}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  inset: { paddingHorizontal: SPACING.lg },
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, marginLeft: 20 },
  doneTitle: { textDecorationLine: 'line-through' },
}));
