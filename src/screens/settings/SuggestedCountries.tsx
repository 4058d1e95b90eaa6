import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GroupedList, ROW_INSET } from '@/components/GroupedList';
import { Text } from '@/components/Text';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { Country } from '@/lib/countries/countries';
import { SPACING } from '@/theme/metrics';

import { CountryRow } from './CountryRow';

/** The header of the unfiltered list: the selected country and the device's region. */
export function SuggestedCountries({ countries }: { countries: readonly Country[] }) {
  const { t } = useLocalization();
  const selectedCode = useAppState((state) => state.data.settings.country);
  const regionCode = useAppState((state) => state.deviceLocale.regionCode);
  // Fixed at mount, so that a selection does not shift the list while the screen closes.
  const [suggestedCodes] = useState([selectedCode, regionCode]);

  const suggestedCountries = countries.filter(({ code }) => suggestedCodes.includes(code));
  if (suggestedCountries.length === 0) return null;
  return (
    <>
      <GroupedList title={t('settings.country.suggested')}>
        {suggestedCountries.map((country) => (
          <CountryRow key={country.code} country={country} />
        ))}
      </GroupedList>
      <Text role="heading" variant="section" color="secondaryText" style={styles.listTitle}>
        {t('settings.country.all')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  listTitle: { marginTop: SPACING.lg, marginBottom: SPACING.sm, paddingHorizontal: ROW_INSET },
});
