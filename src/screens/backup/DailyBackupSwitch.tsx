import { GroupedList } from '@/components/GroupedList';
import { SwitchRow } from '@/components/SwitchRow';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { BackupTarget } from '@/lib/settings/settings';
import { disableDailyBackup, enableDailyBackup } from '@/store/backup/backupActions';
import { signInToTarget } from '@/store/backup/cloudBackups';

import { FailureNotice } from './FailureNotice';
import { useActiveTarget } from './useActiveTarget';
import { useOperation } from './useOperation';

export function DailyBackupSwitch({ target }: { target: BackupTarget }) {
  const app = useApp();
  const { t } = useLocalization();
  const activeTarget = useActiveTarget();
  const autoBackupOn = useAppState((state) => state.data.settings.autoBackupOn);
  const { isBusy, failure, runOperation } = useOperation();
  const isOn = autoBackupOn && target === activeTarget;

  // An automatic backup never opens the sign-in prompt, so the switch does.
  function signInAndEnable() {
    void runOperation(
      () => signInToTarget(app, target),
      () => enableDailyBackup(app, target),
    );
  }

  return (
    <>
      <GroupedList>
        <SwitchRow
          icon="sync-outline"
          label={t('backup.daily')}
          isOn={isOn || isBusy}
          disabled={isBusy}
          onChange={(shouldEnable) => (shouldEnable ? signInAndEnable() : disableDailyBackup(app))}
        />
      </GroupedList>
      {failure && !isOn && (
        <FailureNotice failure={failure} target={target} onRetry={signInAndEnable} />
      )}
    </>
  );
}
