import { FlatList, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useApp';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { getItemKey } from '@/lib/tasks/checklist';
import { SPACING } from '@/theme/metrics';

import { SearchResultRow } from './SearchResultRow';
import type { SearchResults } from './useSearchResults';

export function SearchResultList({ query, terms, items }: SearchResults) {
  const { t } = useLocalization();
  const contentPadding = useContentPadding();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const countText = items.length > 0 ? t('search.resultCount', { count: items.length }) : null;

  useAnnouncement(countText);

  const emptyState =
    terms.length === 0
      ? { title: t('search.promptTitle'), message: t('search.promptMessage') }
      : {
          title: t('search.noResultsTitle', { query: query.trim() }),
          message: t('search.noResultsMessage'),
        };

  return (
    <FlatList
      testID={`search-results-${query}`}
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) => (
        <>
          {item.date !== items[index - 1]?.date && <DateHeading date={item.date} />}
          <SearchResultRow item={item} terms={terms} />
        </>
      )}
      ListHeaderComponent={
        countText === null ? null : (
          <Text variant="caption" color="secondaryText">
            {countText}
          </Text>
        )
      }
      ListEmptyComponent={<EmptyState icon="search" {...emptyState} />}
      ListFooterComponent={<View style={{ height: keyboardHeight }} />}
      // A keystroke cannot interrupt the render of a later batch, so batches are small.
      maxToRenderPerBatch={5}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
    />
  );
}

function DateHeading({ date }: { date: IsoDate }) {
  const { formatShortDate, getRelativeDayName } = useLocalization();
  const today = useAppState((state) => state.today);
  const dayName = getRelativeDayName(date, today);
  const dateText = formatShortDate(date, today);
  return (
    <View accessible role="heading" style={styles.heading}>
      <Text variant="bodyStrong">{dayName ?? dateText}</Text>
      {dayName !== null && (
        <Text variant="caption" color="secondaryText">
          {dateText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
