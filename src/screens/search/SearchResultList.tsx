import { sumBy } from 'es-toolkit';
import { SectionList, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useAppState } from '@/hooks/useApp';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { getItemKey } from '@/lib/tasks/checklist';
import { SPACING } from '@/theme/metrics';

import { SearchResultRow } from './SearchResultRow';
import type { SearchResults } from './useSearchResults';

export function SearchResultList({ query, terms, groups }: SearchResults) {
  const { t } = useLocalization();
  const contentPadding = useContentPadding();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const resultCount = sumBy(groups, (group) => group.items.length);

  const emptyState =
    terms.length === 0
      ? { title: t('search.promptTitle'), message: t('search.promptMessage') }
      : {
          title: t('search.noResultsTitle', { query: query.trim() }),
          message: t('search.noResultsMessage'),
        };

  return (
    <SectionList
      testID={`search-results-${query}`}
      sections={groups.map(({ date, items }) => ({ key: date, data: items }))}
      keyExtractor={getItemKey}
      renderSectionHeader={({ section }) => <DateHeading date={section.key} />}
      renderItem={({ item }) => <SearchResultRow item={item} terms={terms} />}
      ListHeaderComponent={
        resultCount > 0 ? (
          <Text aria-live="polite" variant="caption" color="secondaryText">
            {t('search.resultCount', { count: resultCount })}
          </Text>
        ) : null
      }
      ListEmptyComponent={<EmptyState icon="search" {...emptyState} />}
      ListFooterComponent={<View style={{ height: keyboardHeight }} />}
      initialNumToRender={16}
      windowSize={7}
      stickySectionHeadersEnabled={false}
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
