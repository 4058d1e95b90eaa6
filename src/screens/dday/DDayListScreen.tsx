import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { useAppState } from '@/hooks/useApp';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useLocalization } from '@/hooks/useLocalization';

import { DDayCard } from './DDayCard';

export function DDayListScreen() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const ddays = useAppState((state) => state.data.ddays);
  const today = useAppState((state) => state.today);
  const contentPadding = useContentPadding();

  function openNewCounterForm() {
    navigation.navigate('DDayForm', {});
  }

  return (
    <Screen
      title={t('dday.title')}
      trailingAction={
        <IconButton
          icon="add"
          size={28}
          label={t('dday.newCounter')}
          onPress={openNewCounterForm}
        />
      }
    >
      <FlatList
        data={ddays}
        renderItem={({ item: dday }) => (
          <DDayCard
            dday={dday}
            today={today}
            onPress={() => navigation.navigate('DDayDetail', { ddayId: dday.id })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="flag-outline"
            title={t('dday.emptyTitle')}
            message={t('dday.emptyMessage')}
          >
            <Button label={t('dday.emptyAction')} onPress={openNewCounterForm} />
          </EmptyState>
        }
        contentContainerStyle={[contentPadding, styles.content]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 10 } });
