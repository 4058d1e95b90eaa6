import { ActivityIndicator } from 'react-native';

import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { saveBackupFile } from '@/store/backup/backupActions';
import { useTheme } from '@/theme/theme';

import { FailureNotice } from './FailureNotice';
import { useOperation } from './useOperation';

export function FileSection({ onRestore }: { onRestore: () => void }) {
  const app = useApp();
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { isBusy, failure, runOperation } = useOperation();

  function saveFile() {
    void runOperation(() => saveBackupFile(app));
  }

  return (
    <>
      {failure && <FailureNotice failure={failure} onRetry={saveFile} />}
      <GroupedList title={t('backup.file.title')} footer={t('backup.file.footer')}>
        <ListRow
          icon="share-outline"
          label={t('backup.file.save')}
          aria-busy={isBusy}
          trailing={isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
          accessory={isBusy ? undefined : 'push'}
          onPress={saveFile}
        />
        <ListRow
          icon="document-outline"
          label={t('backup.file.restore')}
          accessory="push"
          onPress={onRestore}
        />
      </GroupedList>
    </>
  );
}
