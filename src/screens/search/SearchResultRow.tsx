import { compact } from 'es-toolkit';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { listRowIndicators, RowDetails } from '@/components/RowDetails';
import { TaskRow } from '@/components/TaskRow';
import { Text } from '@/components/Text';
import { useApp } from '@/hooks/useApp';
import { useCategoriesById } from '@/hooks/useCategoriesById';
import { useLocalization } from '@/hooks/useLocalization';
import type { Task } from '@/lib/model/types';
import { findNoteExcerpt } from '@/lib/search/highlights';
import type { SearchTerms } from '@/lib/search/searchTerms';
import { openCalendarOnDate, setScrollTarget } from '@/store/calendarActions';
import { ROW_GAP } from '@/theme/metrics';

import { HighlightedText } from './HighlightedText';

interface SearchResultRowProps {
  item: Task;
  terms: SearchTerms;
}

export const SearchResultRow = memo(function SearchResultRow({
  item,
  terms,
}: SearchResultRowProps) {
  const app = useApp();
  const { t, formatTime } = useLocalization();
  const category = useCategoriesById().get(item.categoryId);

  const timeText = item.time && formatTime(item.time);
  const excerpt = findNoteExcerpt(item.note, terms);
  // The excerpt replaces the note indicator.
  const indicators = listRowIndicators(excerpt === null ? item : { ...item, note: '' }, t);
  const labelParts = [
    item.title,
    excerpt,
    timeText,
    category?.name,
    ...indicators.map(({ label }) => label),
  ];

  function openDay() {
    Keyboard.dismiss();
    openCalendarOnDate(app, item.date);
    setScrollTarget(app, item);
  }

  return (
    <View style={styles.row}>
      <TaskRow
        item={item}
        titleContent={<HighlightedText text={item.title} terms={terms} variant="task" />}
        details={
          <>
            {excerpt !== null && (
              <Text
                variant="caption"
                color="secondaryText"
                numberOfLines={2}
                style={styles.excerpt}
              >
                <HighlightedText text={excerpt} terms={terms} variant="caption" />
              </Text>
            )}
            <RowDetails timeText={timeText} indicators={indicators} />
          </>
        }
        bodyProps={{
          'aria-label': compact(labelParts).join(', '),
          accessibilityHint: t('search.resultHint'),
          onPress: openDay,
        }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: ROW_GAP },
  excerpt: { marginBottom: 2 },
});
