import type { Timestamp } from '@/lib/dates/wallClock';
import type { DeviceType } from '@/services/device';

export type BackupKind = 'manual' | 'automatic';

interface BackupOrigin {
  kind: BackupKind;
  deviceType: DeviceType;
  installationId: string;
}

const FILE_NAME_PATTERN =
  /^jotday_\w+_(manual|automatic)_(iphone|ipad|androidPhone|androidTablet)_([\w-]+)\.json$/;

/** Example: `jotday_20270111T080000000Z_manual_iphone_<installationId>.json`. */
export function formatBackupFileName(origin: BackupOrigin, createdAt: Timestamp): string {
  const compactTimestamp = createdAt.replace(/\W/g, '');
  return `jotday_${compactTimestamp}_${origin.kind}_${origin.deviceType}_${origin.installationId}.json`;
}

/** Returns null for a name that this app did not write, such as the free edition's. */
export function parseBackupFileName(fileName: string): BackupOrigin | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  if (!match) return null;
  const [, kind, deviceType, installationId] = match;
  return { kind, deviceType, installationId } as BackupOrigin;
}
