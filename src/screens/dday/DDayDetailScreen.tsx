import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/screen/Screen';
import { TextButton } from '@/components/TextButton';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';

import { DDayHeadline } from './DDayHeadline';
import { MilestoneList } from './MilestoneList';
import { useDDay } from './useDDay';

export function DDayDetailScreen({ route }: StaticScreenProps<{ ddayId: string }>) {
  const { ddayId } = route.params;
  const { t } = useLocalization();
  const navigation = useNavigation();
  const today = useAppState((state) => state.today);
  // Undefined between a delete in the form and the navigation back to the list.
  const dday = useDDay(ddayId);
  return (
    <Screen
      trailingAction={
        <TextButton
          label={t('common.edit')}
          onPress={() => navigation.navigate('DDayForm', { ddayId })}
        />
      }
    >
      {dday && (
        <MilestoneList
          startDate={dday.startDate}
          today={today}
          header={<DDayHeadline dday={dday} today={today} />}
        />
      )}
    </Screen>
  );
}
