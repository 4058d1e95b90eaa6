import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Capsule } from '@/components/Capsule';
import { IconButton } from '@/components/IconButton';
import { useLocalization } from '@/hooks/useLocalization';
import { HEADER_HEIGHT, SPACING } from '@/theme/metrics';

import { MonthTitle } from './MonthTitle';

export function CalendarHeader() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <MonthTitle />
      <Capsule>
        <IconButton
          icon="search"
          size={21}
          label={t('calendar.search')}
          onPress={() => navigation.navigate('Search')}
        />
        <IconButton
          icon="pricetags-outline"
          size={21}
          label={t('calendar.categories')}
          onPress={() => navigation.navigate('Categories')}
        />
        <IconButton
          icon="settings-outline"
          size={21}
          label={t('calendar.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Capsule>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
});
