import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/screen/Screen';
import { SearchField } from '@/components/SearchField';
import { useLocalization } from '@/hooks/useLocalization';
import { SPACING } from '@/theme/metrics';

import { SearchResultList } from './SearchResultList';
import { useSearchResults } from './useSearchResults';

export function SearchScreen() {
  const { t } = useLocalization();
  const [query, setQuery] = useState('');
  // Deferred, so that a keystroke is drawn before its search starts.
  const results = useSearchResults(useDeferredValue(query));
  return (
    <Screen title={t('search.title')}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {/* The key resets the scroll offset and the rendered window for each query. */}
      <SearchResultList key={results.query} {...results} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
