import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { GroupedList } from '@/components/GroupedList';
import { Icon, type IconName } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { BackupTarget } from '@/lib/settings/settings';
import { backUpNow } from '@/store/backup/backupActions';
import { listBackupTargets } from '@/store/backup/backupTargets';
import { showToast } from '@/store/dataActions';
import { SPACING } from '@/theme/metrics';

import { FailureNotice } from './FailureNotice';
import { useActiveTarget } from './useActiveTarget';
import { useTimestampFormatter } from './useTimestampFormatter';

/** The rest of the progress bar stands for the upload, which reports no progress. */
const SERIALIZATION_SHARE = 0.7;

function useStatus(target: BackupTarget): { icon: IconName; title: string; detail: string } {
  const { t } = useLocalization();
  const formatTimestamp = useTimestampFormatter();
  const activeTarget = useActiveTarget();
  const lastBackupAt = useAppState((state) => state.data.settings.lastBackupAt);
  const progress = useAppState((state) => state.backup.backupProgress);
  const service = t(`backup.targets.${target}`);

  if (progress !== null) {
    const title =
      progress < 1 ? t('backup.status.preparing') : t('backup.status.uploading', { service });
    return { icon: 'cloud-upload', title, detail: t('backup.status.keepOpen') };
  }
  if (lastBackupAt === null) {
    const detail = t('backup.status.neverDetail', { service });
    return { icon: 'cloud-outline', title: t('backup.status.never'), detail };
  }
  if (target !== activeTarget) {
    return {
      icon: 'cloud-outline',
      title: t('backup.status.otherTarget', { service: t(`backup.targets.${activeTarget}`) }),
      detail: t('backup.status.otherTargetDetail', { service }),
    };
  }
  return {
    icon: 'cloud-done',
    title: t('backup.status.lastBackup'),
    detail: formatTimestamp(lastBackupAt),
  };
}

export function BackupStatusCard({ target }: { target: BackupTarget }) {
  const app = useApp();
  const { t } = useLocalization();
  const { icon, title, detail } = useStatus(target);
  const progress = useAppState((state) => state.backup.backupProgress);
  const lastFailure = useAppState((state) => state.backup.lastFailure);
  const isBusy = progress !== null;
  const service = t(`backup.targets.${target}`);
  const isOnlyTarget = listBackupTargets(app.services).length === 1;

  async function startBackup() {
    const result = await backUpNow(app, target);
    if (result.status !== 'succeeded') return;
    const messageKey = result.value.isUploaded ? 'backup.backedUp' : 'backup.awaitingUpload';
    showToast(app, { message: t(messageKey, { service }) });
  }

  return (
    <>
      <GroupedList title={isOnlyTarget ? service : undefined}>
        <View style={styles.card}>
          <View accessible style={styles.status}>
            <Icon name={icon} size={40} color="accent" />
            <View style={styles.texts}>
              <Text variant="heading">{title}</Text>
              <Text variant="caption" color="secondaryText">
                {detail}
              </Text>
            </View>
          </View>
          {isBusy && <ProgressBar label={title} fraction={progress * SERIALIZATION_SHARE} />}
          <Button
            label={isBusy ? t('backup.backingUp') : t('backup.backUpNow')}
            isBusy={isBusy}
            onPress={() => void startBackup()}
          />
        </View>
      </GroupedList>
      {lastFailure?.target === target && !isBusy && (
        <FailureNotice
          failure={lastFailure.failure}
          target={target}
          onRetry={() => void startBackup()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 1 },
});
