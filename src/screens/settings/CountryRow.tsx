import { useNavigation } from '@react-navigation/native';

import { OptionRow } from '@/components/OptionRow';
import { useApp, useAppState } from '@/hooks/useApp';
import type { Country } from '@/lib/countries/countries';
import { updateSettings } from '@/store/dataActions';

/** A press selects the country and returns to Settings. */
export function CountryRow({ country }: { country: Country }) {
  const app = useApp();
  const navigation = useNavigation();
  const isSelected = useAppState((state) => state.data.settings.country === country.code);

  function selectCountry() {
    updateSettings(app, { country: country.code });
    // Unlike `goBack`, a second press during the transition does not also close Settings.
    navigation.navigate('Settings', undefined, { pop: true });
  }

  return <OptionRow label={country.name} isSelected={isSelected} onPress={selectCountry} />;
}
