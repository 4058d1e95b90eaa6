import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { memo, useRef, useState } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated from 'react-native-reanimated';

import { listRowIndicators, RowDetails } from '@/components/RowDetails';
import { TaskRow } from '@/components/TaskRow';
import { useCategoriesById } from '@/hooks/useCategoriesById';
import { useLocalization } from '@/hooks/useLocalization';
import type { Task } from '@/lib/model/types';
import { getItemKey } from '@/lib/tasks/checklist';
import { ROW_GAP, SPACING } from '@/theme/metrics';
import { FADE_IN, FADE_OUT } from '@/theme/motion';

import { SwipeActions, useSwipeActions } from './SwipeActions';

/** A drag of this length opens the row. */
const OPEN_THRESHOLD = 48;

interface ChecklistRowProps {
  item: Task;
  onSwipeStart: (row: SwipeableMethods | null) => void;
  onDelete: (item: Task) => void;
  onReorder: () => void;
}

export const ChecklistRow = memo(function ChecklistRow({
  item,
  onSwipeStart,
  onDelete,
  onReorder,
}: ChecklistRowProps) {
  const { t, formatTime } = useLocalization();
  const navigation = useNavigation();
  const category = useCategoriesById().get(item.categoryId);
  const actions = useSwipeActions(item, onDelete);
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The buttons mount only while the row is swiped, which keeps rows cheap to render.
  const [isSwiped, setIsSwiped] = useState(false);

  const timeText = item.time && formatTime(item.time);
  const indicators = listRowIndicators(item, t);
  const labelParts = [
    item.title,
    timeText,
    category?.name,
    ...indicators.map(({ label }) => label),
  ];

  function handleSwipeStart() {
    setIsSwiped(true);
    onSwipeStart(swipeableRef.current);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'reorder') onReorder();
    else actions.find(({ name }) => name === actionName)?.onPress();
  }

  return (
    <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={styles.row}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        rightThreshold={OPEN_THRESHOLD}
        childrenContainerStyle={styles.cardInset}
        onSwipeableOpenStartDrag={handleSwipeStart}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={(_progress, _translation, row) => (
          <SwipeActions actions={isSwiped ? actions : []} onAnyPress={row.close} />
        )}
      >
        <TaskRow
          item={item}
          details={<RowDetails timeText={timeText} indicators={indicators} />}
          bodyProps={{
            'aria-label': compact(labelParts).join(', '),
            accessibilityActions: [
              ...actions
                .filter(({ isDisabled }) => !isDisabled)
                .map(({ name, description }) => ({ name, label: description })),
              { name: 'reorder', label: t('calendar.reorder.title') },
            ],
            onAccessibilityAction: handleAccessibilityAction,
            onPress: () =>
              navigation.navigate('TaskDetail', { date: item.date, itemKey: getItemKey(item) }),
            onLongPress: onReorder,
          }}
        />
      </Swipeable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: ROW_GAP },
  cardInset: { paddingHorizontal: SPACING.lg },
});
