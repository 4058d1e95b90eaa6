import { useNavigation } from '@react-navigation/native';

import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { getLocalDate } from '@/lib/dates/wallClock';

export function DataSection() {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const hasPasscode = useAppState((state) => state.lock.passcodeStatus === 'on');
  const hasBackupFailed = useAppState((state) => state.backup.lastFailure !== null);
  const lastBackupText = useLastBackupText();
  return (
    <GroupedList title={t('settings.sections.data')}>
      <ListRow
        icon="lock-closed-outline"
        label={t('passcode.title')}
        value={t(hasPasscode ? 'common.on' : 'common.off')}
        accessory="push"
        onPress={() => navigation.navigate('Passcode')}
      />
      <ListRow
        icon="cloud-outline"
        label={t('backup.title')}
        value={hasBackupFailed ? t('settings.backup.failed') : lastBackupText}
        valueColor={hasBackupFailed ? 'danger' : 'secondaryText'}
        accessory="push"
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="information-circle-outline"
        label={t('settings.about.title')}
        accessory="push"
        onPress={() => navigation.navigate('About')}
      />
    </GroupedList>
  );
}

function useLastBackupText(): string {
  const { t, formatMonthDay, getRelativeDayName } = useLocalization();
  const lastBackupAt = useAppState((state) => state.data.settings.lastBackupAt);
  const today = useAppState((state) => state.today);
  if (lastBackupAt === null) return t('settings.backup.never');
  const date = getLocalDate(new Date(lastBackupAt));
  return getRelativeDayName(date, today) ?? formatMonthDay(date, today);
}
