import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@/components/AppLogo';
import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { SPACING } from '@/theme/metrics';

import { version } from '../../../package.json';
import { DATA_CREDITS, FONT_CREDITS, type Credit } from './credits';

const APP_NAME = 'Jotday';

export function AboutScreen() {
  const { t } = useLocalization();
  return (
    <Screen title={t('settings.about.title')}>
      <ScreenScrollView>
        <View style={styles.header}>
          <AppLogo size={72} />
          <Text variant="month">{APP_NAME}</Text>
          <Text variant="caption" color="secondaryText" selectable>
            {t('settings.about.version', { version })}
          </Text>
          <Text variant="detail" color="secondaryText" style={styles.privacy}>
            {t('settings.about.privacy')}
          </Text>
        </View>
        <CreditList title={t('settings.about.fontLicenses')} credits={FONT_CREDITS} />
        <CreditList title={t('settings.about.dataLicenses')} credits={DATA_CREDITS} />
      </ScreenScrollView>
    </Screen>
  );
}

function CreditList({ title, credits }: { title: string; credits: readonly Credit[] }) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <GroupedList title={title}>
      {credits.map(({ name, purposeKey }) => (
        <ListRow
          key={name}
          label={name}
          description={purposeKey && t(`settings.about.purposes.${purposeKey}`)}
          accessory="push"
          onPress={() => navigation.navigate('License', { creditName: name })}
        />
      ))}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingVertical: SPACING.md },
  privacy: { maxWidth: 320, marginTop: SPACING.md, lineHeight: 21, textAlign: 'center' },
});
