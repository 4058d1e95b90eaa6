import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { EraseDataSheet } from '@/screens/lock/EraseDataSheet';

import { AppearanceSection } from './AppearanceSection';
import { BadgePermissionNotice } from './BadgePermissionNotice';
import { CalendarSection } from './CalendarSection';
import { DataSection } from './DataSection';

export function SettingsScreen() {
  const { t } = useLocalization();
  const [isEraseSheetOpen, setIsEraseSheetOpen] = useState(false);
  return (
    <Screen title={t('settings.title')}>
      <ScreenScrollView>
        <CalendarSection />
        <BadgePermissionNotice />
        <AppearanceSection />
        <DataSection />
        <GroupedList>
          <ListRow
            icon="trash-outline"
            label={t('settings.erase')}
            isDestructive
            onPress={() => setIsEraseSheetOpen(true)}
          />
        </GroupedList>
        <Text variant="caption" color="secondaryText" style={styles.footer}>
          {t('settings.privacyStatement')}
        </Text>
      </ScreenScrollView>
      <EraseDataSheet isOpen={isEraseSheetOpen} onClose={() => setIsEraseSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { textAlign: 'center' } });
