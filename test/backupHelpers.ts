import { summarizeData } from '@/lib/backup/dataSummary';
import type { ParsedBackup } from '@/lib/backup/parseBackup';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { applyTaskChanges, listAllTasks } from '@/lib/tasks/taskIndex';
import type { AppContext } from '@/store/appContext';
import type { BackupResult } from '@/store/backup/backupResult';
import { updateData } from '@/store/dataActions';

import { buildData, buildTask, type DataOverrides } from './builders';
import { createFakeServices } from './fakes/fakeServices';
import { seedStorage } from './seedStorage';

const CREATED_AT = '2027-01-09T12:30:00.000Z';

export function buildTitledTasks(...titles: string[]) {
  return titles.map((title) => buildTask({ title }));
}

export function buildParsedBackup(overrides: DataOverrides): ParsedBackup {
  const data = buildData(overrides);
  return { data, summary: summarizeData(data, CREATED_AT) };
}

export function buildBackupJson(overrides: DataOverrides): Promise<string> {
  return serializeBackup(buildData(overrides), CREATED_AT);
}

export function addTitledTask(app: AppContext, title: string): void {
  const put = buildTitledTasks(title);
  updateData(app, (data) => ({ ...data, tasks: applyTaskChanges(data.tasks, { put }) }));
}

export function listTaskTitles({ store }: AppContext): string[] {
  return listAllTasks(store.getState().data.tasks).map((task) => task.title);
}

export function getResultValue<Value>(result: BackupResult<Value>): Value {
  if (result.status === 'succeeded') return result.value;
  throw new Error(`Expected a successful result: result=${JSON.stringify(result)}`);
}

/** Returns a device whose stored data lacks its `series` partition. */
export async function createDamagedServices() {
  const services = createFakeServices();
  await seedStorage(services, buildData({ tasks: buildTitledTasks('Unreachable') }));
  const keys = await services.keyValueStore.listKeys();
  await services.keyValueStore.removeValues(keys.filter((key) => key.includes('/series/')));
  return services;
}
