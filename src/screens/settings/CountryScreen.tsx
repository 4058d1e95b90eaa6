import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/EmptyState';
import { GroupedListCell } from '@/components/GroupedListCell';
import { Screen } from '@/components/screen/Screen';
import { SearchField } from '@/components/SearchField';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useLocalization } from '@/hooks/useLocalization';
import { searchCountries, type Country } from '@/lib/countries/countries';
import { SPACING } from '@/theme/metrics';

import { CountryRow } from './CountryRow';
import { SuggestedCountries } from './SuggestedCountries';

/** Enough rows to fill a phone's screen. */
const INITIAL_ROW_COUNT = 16;

/** Insets the list by the keyboard, which does not resize the window on either platform. */
function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} />;
}

export function CountryScreen() {
  const { t, language } = useLocalization();
  const padding = useContentPadding();
  const listRef = useRef<FlatList<Country>>(null);
  const [query, setQuery] = useState('');
  const countries = searchCountries(query, language);

  function changeQuery(text: string) {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen title={t('settings.country.title')}>
      <View style={styles.searchBar}>
        <SearchField
          placeholder={t('settings.country.search')}
          value={query}
          onChangeText={changeQuery}
        />
      </View>
      <FlatList
        ref={listRef}
        data={countries}
        keyExtractor={(country) => country.code}
        renderItem={({ item, index }) => (
          <GroupedListCell index={index} rowCount={countries.length}>
            <CountryRow country={item} />
          </GroupedListCell>
        )}
        ListHeaderComponent={
          query.trim() === '' ? <SuggestedCountries countries={countries} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="earth-outline"
            title={t('settings.country.noResults')}
            message={t('settings.country.noResultsHint')}
          />
        }
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={7}
        renderScrollComponent={renderScrollView}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={padding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
