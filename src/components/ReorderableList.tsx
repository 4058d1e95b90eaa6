import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { Icon } from './Icon';

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getName: (item: Item) => string;
  /** The row must contain `handle`. */
  renderRow: (item: Item, handle: ReactNode, index: number) => ReactNode;
  onReorder: (orderedIds: string[]) => void;
  rowGap?: number;
  contentContainerStyle?: StyleProp<ViewStyle>;
}

/** A scrollable, non-virtualized list that is reordered by drag or by accessibility action. */
export function ReorderableList<Item extends { id: string }>({
  items,
  getName,
  renderRow,
  onReorder,
  rowGap,
  contentContainerStyle,
}: ReorderableListProps<Item>) {
  const { haptics } = useApp().services;
  const { t } = useLocalization();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  function moveToIndex(item: Item, targetIndex: number) {
    const ids = items.map(({ id }) => id).filter((id) => id !== item.id);
    ids.splice(Math.max(0, targetIndex), 0, item.id);
    onReorder(ids);
  }

  function renderHandle(item: Item, index: number) {
    return (
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={t('common.reorderHandle', { name: getName(item) })}
          aria-valuetext={t('common.listPosition', { position: index + 1, total: items.length })}
          accessibilityActions={[
            { name: 'moveUp', label: t('common.moveUp') },
            { name: 'moveDown', label: t('common.moveDown') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            moveToIndex(item, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
          }
          style={styles.handle}
        >
          <Icon name="reorder-three" size={24} color="secondaryText" />
        </View>
      </Sortable.Handle>
    );
  }

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={contentContainerStyle}>
      <Sortable.Grid
        customHandle
        columns={1}
        data={[...items]}
        rowGap={rowGap}
        scrollableRef={scrollRef}
        overDrag="vertical"
        dragActivationDelay={0}
        dragActivationFailOffset={MIN_TOUCH_SIZE}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        renderItem={({ item, index }) => renderRow(item, renderHandle(item, index), index)}
        onOrderChange={() => haptics.playFeedback('selection')}
        onDragEnd={({ data }) => onReorder(data.map(({ id }) => id))}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  handle: { width: 48, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
