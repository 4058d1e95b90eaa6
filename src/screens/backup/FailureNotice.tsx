import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalization } from '@/hooks/useLocalization';
import type { BackupTarget } from '@/lib/settings/settings';
import type { BackupFailure } from '@/store/backup/backupResult';

import { describeFailure } from './backupText';

interface FailureNoticeProps {
  failure: BackupFailure;
  target?: BackupTarget;
  onRetry?: () => void;
}

export function FailureNotice({ failure, target, onRetry }: FailureNoticeProps) {
  const { t } = useLocalization();
  const { title, message } = describeFailure(t, failure, target);

  useAnnouncement(title);

  return (
    <Notice
      tone="error"
      title={title}
      message={message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
