import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { showToast } from '@/store/dataActions';
import { loadData } from '@/store/persistenceActions';
import { selectLocalization } from '@/store/selectors';
import { MAX_CONTENT_WIDTH } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { EraseDataSheet } from '../lock/EraseDataSheet';
import { CloudBackupList } from './CloudBackupList';
import { RestoreSheet } from './RestoreSheet';
import { TargetPicker } from './TargetPicker';
import { useActiveTarget } from './useActiveTarget';
import { useRestoreFlow } from './useRestoreFlow';

/** Replaces the navigator while `loadStatus` is `failed`. */
export function StorageErrorScreen() {
  const app = useApp();
  const { t } = useLocalization();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [target, setTarget] = useState(useActiveTarget());
  const [retryStatus, setRetryStatus] = useState<'idle' | 'running' | 'failed'>('idle');
  const [isEraseSheetOpen, setIsEraseSheetOpen] = useState(false);

  // A restore unmounts this screen and its sheet, and can change the language.
  const { step, restoreFromCloud, restoreFromFile, closeSheet } = useRestoreFlow(() => {
    const localization = selectLocalization(app.store.getState());
    showToast(app, {
      message: localization.t('backup.restore.restored'),
      detail: localization.t('backup.restore.widgetNote'),
    });
  });

  async function retryLoad() {
    setRetryStatus('running');
    await loadData(app);
    if (app.store.getState().loadStatus === 'failed') setRetryStatus('failed');
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.column}>
        <ScreenScrollView>
          <EmptyState
            isError
            icon="warning-outline"
            title={t('backup.storageError.title')}
            message={
              retryStatus === 'failed'
                ? t('backup.storageError.retryFailed')
                : t('backup.storageError.message')
            }
          >
            <Button
              label={t('common.retry')}
              isBusy={retryStatus === 'running'}
              onPress={() => void retryLoad()}
            />
          </EmptyState>
          <TargetPicker target={target} onChange={setTarget} />
          <CloudBackupList key={target} target={target} onRestore={restoreFromCloud} />
          <GroupedList>
            <ListRow
              icon="document-outline"
              label={t('backup.file.restore')}
              accessory="push"
              onPress={() => void restoreFromFile()}
            />
          </GroupedList>
          <GroupedList footer={t('backup.storageError.eraseFooter')}>
            <ListRow
              isDestructive
              icon="trash-outline"
              label={t('backup.storageError.erase')}
              onPress={() => setIsEraseSheetOpen(true)}
            />
          </GroupedList>
        </ScreenScrollView>
      </View>
      <RestoreSheet step={step} onClose={closeSheet} />
      <EraseDataSheet isOpen={isEraseSheetOpen} onClose={() => setIsEraseSheetOpen(false)} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
