import { useRef } from 'react';
import { FlatList, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { TaskRow } from '@/components/TaskRow';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import type { Task } from '@/lib/model/types';
import { getItemKey, listChecklistItems } from '@/lib/tasks/checklist';
import { MIN_TOUCH_SIZE, ROW_GAP, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { MAX_TEXT_SCALE } from '@/theme/typography';

/** A known row height lets the list jump to its end without rendering the rows before it. */
function useRowHeight(): number {
  const { lineHeight = 0 } = useTheme().typography.task;
  const { fontScale } = useWindowDimensions();
  // Android applies `maxFontSizeMultiplier` to the font size, but not to the line height.
  const lineScale = Platform.OS === 'android' ? fontScale : Math.min(fontScale, MAX_TEXT_SCALE);
  return Math.max(MIN_TOUCH_SIZE, lineHeight * lineScale + SPACING.md) + ROW_GAP;
}

/** The checklist of `date`, scrolled to its newest row. */
export function EntryList({ date }: { date: IsoDate }) {
  const { t } = useLocalization();
  const data = useAppState((state) => state.data);
  const listRef = useRef<FlatList<Task>>(null);
  const rowHeight = useRowHeight();
  const items = listChecklistItems(data, date);

  function scrollToNewestRow() {
    listRef.current?.scrollToEnd({ animated: false });
  }

  if (items.length === 0) {
    return (
      <View style={styles.empty}>
        <EmptyState title={t('calendar.quickEntry.emptyDay')} />
      </View>
    );
  }
  return (
    <FlatList
      ref={listRef}
      testID="quick-entry-list"
      data={items}
      keyExtractor={getItemKey}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      renderItem={({ item }) => (
        <View style={{ height: rowHeight }}>
          <TaskRow isCompact item={item} />
        </View>
      )}
      windowSize={5}
      keyboardShouldPersistTaps="always"
      onLayout={scrollToNewestRow}
      onContentSizeChange={scrollToNewestRow}
    />
  );
}

const styles = StyleSheet.create({ empty: { flex: 1, justifyContent: 'center' } });
