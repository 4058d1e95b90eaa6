import { compact, round } from 'es-toolkit';

import type { Localization } from '@/i18n/localization';
import type { Translator } from '@/i18n/translator';
import { MAX_BACKUP_MEGABYTES } from '@/lib/backup/backupFormat';
import { type IsoDate } from '@/lib/dates/isoDate';
import { getLocalDate, getLocalTime, type Timestamp } from '@/lib/dates/wallClock';
import type { BackupTarget } from '@/lib/settings/settings';
import type { StoredBackup } from '@/services/backupStore';
import { parseBackupFileName } from '@/store/backup/backupFileName';
import type { BackupFailure } from '@/store/backup/backupResult';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Examples: `Today at 8:12 AM`, `Nov 15 at 9:03 AM`. */
export function formatTimestamp(
  localization: Localization,
  timestamp: Timestamp,
  today: IsoDate,
): string {
  const { t, formatMonthDay, formatTime, getRelativeDayName } = localization;
  const instant = new Date(timestamp);
  const date = getLocalDate(instant);
  return t('common.dateAtTime', {
    date: getRelativeDayName(date, today) ?? formatMonthDay(date, today),
    time: formatTime(getLocalTime(instant)),
  });
}

function formatSize({ t, formatNumber }: Localization, sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? t('backup.list.kilobytes', { size: formatNumber(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)) })
    : t('backup.list.megabytes', { size: formatNumber(round(sizeBytes / BYTES_PER_MEGABYTE, 1)) });
}

/** Example: `412 KB · iPhone · Automatic`. */
export function formatBackupDetails(localization: Localization, backup: StoredBackup): string {
  const { t } = localization;
  const origin = parseBackupFileName(backup.fileName);
  return compact([
    backup.sizeBytes !== null && formatSize(localization, backup.sizeBytes),
    origin && t(`backup.list.devices.${origin.deviceType}`),
    origin?.kind === 'automatic' && t('backup.list.automatic'),
    !backup.isUploaded && t('backup.list.notUploaded'),
  ]).join(' · ');
}

/** True when the cause is the content of the file, which a retry cannot change. */
export function isUnreadableFile(failure: BackupFailure) {
  return (
    failure === 'notBackup' ||
    failure === 'damaged' ||
    failure === 'newerVersion' ||
    failure === 'tooLarge'
  );
}

/** `target` is absent for an operation on a file. */
export function describeFailure(
  t: Translator,
  failure: BackupFailure,
  target?: BackupTarget,
): { title: string; message: string } {
  const values = {
    service: target ? t(`backup.targets.${target}`) : '',
    size: String(MAX_BACKUP_MEGABYTES),
  };
  if (isUnreadableFile(failure)) {
    return {
      title: t('backup.unreadable.title'),
      message: t(`backup.unreadable.${failure}`, values),
    };
  }
  // iCloud has no sign-in prompt.
  const needsSystemSettings = failure === 'signIn' && target === 'icloud';
  return {
    title: t(`backup.failures.${failure}.title`, values),
    message: needsSystemSettings
      ? t('backup.list.signedOutDetail.icloud')
      : t(`backup.failures.${failure}.message`, values),
  };
}
