import type { Timestamp } from '@/lib/dates/wallClock';
import type { AppData } from '@/lib/model/types';
import { listAllTasks } from '@/lib/tasks/taskIndex';

import { getPortableSettings } from './backupContent';
import { BackupFormatError, exceedsSizeLimit, SCHEMA_VERSION } from './backupFormat';
import { mapBatches, type ProgressListener } from './progress';

/** Rejects with `BackupFormatError` rather than produce a file that is too large to restore. */
export async function serializeBackup(
  { tasks, series, categories, ddays, settings }: AppData,
  createdAt: Timestamp,
  onProgress?: ProgressListener,
): Promise<string> {
  const { lastBackupAt, backupTarget } = settings;
  const otherMembers = stringifyMembers({
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    settings: { ...getPortableSettings(settings), lastBackupAt, backupTarget },
    categories,
    series,
    ddays,
  });
  const taskBatches = await mapBatches(listAllTasks(tasks), stringifyMembers, onProgress);
  const taskParts = taskBatches.flatMap((batch, index) => (index === 0 ? [batch] : [',', batch]));
  // One join, because on Hermes each concatenation copies the whole text.
  const json = [`{${otherMembers},"tasks":[`, ...taskParts, ']}'].join('');
  if (exceedsSizeLimit(json)) {
    throw new BackupFormatError('dataTooLarge', `Data is too large: length=${json.length}`);
  }
  return json;
}

/** Returns the JSON of an object or array without its enclosing brackets. */
function stringifyMembers(value: object): string {
  return JSON.stringify(value).slice(1, -1);
}
