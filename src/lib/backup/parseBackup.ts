import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import type { AppData } from '@/lib/model/types';
import type { DeviceLocale } from '@/lib/settings/settings';
import { createTaskIndex } from '@/lib/tasks/taskIndex';

import { BackupFormatError, exceedsSizeLimit, SCHEMA_VERSION } from './backupFormat';
import { backupSchema } from './backupSchema';
import { summarizeData, type DataSummary } from './dataSummary';
import {
  createTaskNormalizer,
  normalizeCategories,
  normalizeSeries,
  normalizeSettings,
} from './normalizeRecords';
import { mapBatches, type ProgressListener } from './progress';

export interface ParsedBackup {
  /** Its device-local settings are the defaults. */
  readonly data: AppData;
  readonly summary: DataSummary;
}

const BYTE_ORDER_MARK = '\uFEFF';
/** Tells a truncated backup from a file of another kind. */
const BACKUP_SIGNATURE = /"(schemaVersion|ddays|sortOrder)"\s*:/;

/** The tasks are validated afterwards, in batches. */
const envelopeSchema = backupSchema.extend({ tasks: z.array(z.unknown()) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text);
  } catch (cause) {
    const refusal = BACKUP_SIGNATURE.test(text) ? 'damaged' : 'notBackup';
    throw new BackupFormatError(refusal, `Text is not JSON: length=${text.length}`, { cause });
  }
}

function assertSupportedVersion(json: unknown): void {
  const schemaVersion: unknown = isPlainObject(json) ? json.schemaVersion : undefined;
  if (schemaVersion === undefined) {
    throw new BackupFormatError('notBackup', 'JSON has no schemaVersion');
  }
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) {
    throw new BackupFormatError('newerVersion', `Unsupported schemaVersion=${schemaVersion}`);
  }
}

function validateValue<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new BackupFormatError('damaged', 'JSON does not match the schema', { cause: result.error });
}

function assertUniqueIds(records: readonly { id: string }[]): void {
  const ids = new Set<string>();
  for (const { id } of records) {
    if (ids.has(id)) throw new BackupFormatError('damaged', `Duplicate record: id=${id}`);
    ids.add(id);
  }
}

/** Rejects with `BackupFormatError`. `locale` supplies the defaults of unknown settings. */
export async function parseBackup(
  text: string,
  locale: DeviceLocale,
  onProgress?: ProgressListener,
): Promise<ParsedBackup> {
  if (exceedsSizeLimit(text)) {
    throw new BackupFormatError('tooLarge', `Backup is too large: length=${text.length}`);
  }
  const json = parseJson(text);
  assertSupportedVersion(json);
  const file = validateValue(envelopeSchema, json);

  const categories = normalizeCategories(file.categories);
  const series = normalizeSeries(file.series, categories);
  const normalizeTask = createTaskNormalizer({ series, categories });
  const taskBatches = await mapBatches(
    file.tasks,
    (batch) => validateValue(backupSchema.shape.tasks, batch).map(normalizeTask),
    onProgress,
  );
  const tasks = taskBatches.flat();
  for (const records of [tasks, series, categories, file.ddays]) assertUniqueIds(records);

  const data: AppData = {
    tasks: createTaskIndex(tasks),
    series,
    categories,
    ddays: file.ddays,
    settings: normalizeSettings(file.settings, locale),
  };
  return { data, summary: summarizeData(data, file.createdAt) };
}
