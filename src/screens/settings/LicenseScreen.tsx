import type { StaticScreenProps } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { GroupedList, ROW_INSET } from '@/components/GroupedList';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';

import { getCredit } from './credits';

export function LicenseScreen({ route }: StaticScreenProps<{ creditName: string }>) {
  const { name, copyright, license } = getCredit(route.params.creditName);
  return (
    <Screen title={name}>
      <ScreenScrollView>
        <GroupedList>
          <View style={styles.block}>
            <Text role="heading" variant="bodyStrong">
              {license.title}
            </Text>
            <Text variant="detail" selectable style={styles.paragraph}>
              {copyright}
            </Text>
          </View>
          <View style={styles.block}>
            {license.paragraphs.map((paragraph) => (
              <Text
                key={paragraph}
                variant="detail"
                color="secondaryText"
                selectable
                style={styles.paragraph}
              >
                {paragraph}
              </Text>
            ))}
          </View>
        </GroupedList>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.md, padding: ROW_INSET },
  paragraph: { lineHeight: 21 },
});
