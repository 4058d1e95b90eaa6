import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';

import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';

import { BackupStatusCard } from './BackupStatusCard';
import { CloudBackupList } from './CloudBackupList';
import { DailyBackupSwitch } from './DailyBackupSwitch';
import { FileSection } from './FileSection';
import { RestoreSheet } from './RestoreSheet';
import { TargetPicker } from './TargetPicker';
import { UndoRestoreSection } from './UndoRestoreSection';
import { useActiveTarget } from './useActiveTarget';
import { useRestoreFlow } from './useRestoreFlow';

export function BackupScreen() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const activeTarget = useActiveTarget();
  const failedTarget = useAppState((state) => state.backup.lastFailure?.target);
  const isBackingUp = useAppState((state) => state.backup.backupProgress !== null);
  const preRestoreCopy = useAppState((state) => state.backup.preRestoreCopy);
  const [target, setTarget] = useState(failedTarget ?? activeTarget);
  const { step, restoreFromCloud, restoreFromFile, closeSheet } = useRestoreFlow();

  function openWidgetsGuide() {
    closeSheet();
    navigation.navigate('WidgetsGuide');
  }

  return (
    <Screen title={t('backup.title')}>
      <ScreenScrollView>
        <TargetPicker target={target} onChange={setTarget} disabled={isBackingUp} />
        <Fragment key={target}>
          <BackupStatusCard target={target} />
          <DailyBackupSwitch target={target} />
          {preRestoreCopy && <UndoRestoreSection copy={preRestoreCopy} />}
          <CloudBackupList target={target} onRestore={restoreFromCloud} />
        </Fragment>
        <FileSection onRestore={() => void restoreFromFile()} />
      </ScreenScrollView>
      <RestoreSheet step={step} onClose={closeSheet} onOpenWidgetsGuide={openWidgetsGuide} />
    </Screen>
  );
}
