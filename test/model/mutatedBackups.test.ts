import { omit } from 'es-toolkit';
import fc from 'fast-check';

import { parseBackup } from '@/lib/backup/parseBackup';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { countOpenTasksByCategory } from '@/lib/categories/openCounts';
import { MAX_DATE, MIN_DATE } from '@/lib/dates/isoDate';
import { listMilestones } from '@/lib/dday/milestones';
import { listBundledHolidays } from '@/lib/holidays/holidays';
import type { AppData } from '@/lib/model/types';
import { searchTasks } from '@/lib/search/searchTasks';
import { parseSearchTerms } from '@/lib/search/searchTerms';
import { getItemKey, listChecklistItems } from '@/lib/tasks/checklist';
import { listOverdueTasks } from '@/lib/tasks/overdueTasks';
import { listAllTasks } from '@/lib/tasks/taskIndex';
import { readCloudBackup, restoreBackup } from '@/store/backup/restoreActions';
import { setItemDone } from '@/store/taskActions';
import { buildDeviceLocale, buildTask, TODAY } from '@test/builders';
import { launchRuntime } from '@test/launchRuntime';

import { backupMutation, buildMutatedBackup } from './backupMutations';
import { createDeterministicServices } from './deterministicServices';
import { editCommand } from './editCommands';
import { expectConsistentData, expectUnique } from './expectations';
import { getRunParameters } from './runParameters';

/** Any other failure means that the parser threw an unexpected error. */
const REFUSALS = ['notBackup', 'damaged', 'newerVersion'];

function runEveryQuery(data: AppData): void {
  const taskDates = listAllTasks(data.tasks).map(({ date }) => date);
  const anchorDates = data.series.map(({ anchorDate }) => anchorDate);
  for (const date of [MIN_DATE, MAX_DATE, ...taskDates, ...anchorDates]) {
    expectUnique(listChecklistItems(data, date).map(getItemKey));
  }
  for (const { startDate } of data.ddays) listMilestones(startDate, TODAY);
  listOverdueTasks(data.tasks, TODAY);
  countOpenTasksByCategory(data, TODAY);
  listBundledHolidays(data.settings.country, 2027);
  Array.from(searchTasks(data, parseSearchTerms('r'), TODAY));
}

async function expectRestorableRecords(data: AppData): Promise<void> {
  const json = await serializeBackup(data, '2027-01-11T08:00:00.000Z');
  const parsedBackup = await parseBackup(json, buildDeviceLocale());
  expect(omit(parsedBackup.data, ['settings'])).toEqual(omit(data, ['settings']));
}

afterEach(() => jest.restoreAllMocks());

it('refuses a mutated backup without any change, or restores usable data', async () => {
  const logError = jest.spyOn(console, 'error');
  const laterEdits = fc.array(editCommand, { maxLength: 8 });

  const property = fc.asyncProperty(backupMutation, laterEdits, async (mutation, edits) => {
    logError.mockClear();
    const services = createDeterministicServices();
    const runtime = await launchRuntime({ services, data: { tasks: [buildTask()] } });
    const { app, getState, waitUntilIdle } = runtime;
    const initialData = getState().data;
    services.keyValueStore.clearCalls();

    const file = services.backupStores.icloud.addFile(buildMutatedBackup(mutation));
    const result = await readCloudBackup(app, 'icloud', file);
    if (result.status !== 'succeeded') {
      await waitUntilIdle();
      expect(REFUSALS.map((failure) => ({ status: 'failed', failure }))).toContainEqual(result);
      expect(getState().data).toBe(initialData);
      expect(services.keyValueStore.calls).toEqual([]);
      return;
    }

    expect(await restoreBackup(app, result.value)).toMatchObject({ status: 'succeeded' });
    await waitUntilIdle();
    runEveryQuery(getState().data);
    for (const task of listAllTasks(getState().data.tasks)) setItemDone(app, task, !task.done);
    for (const edit of edits) edit.run(app);
    await waitUntilIdle();

    const { data } = getState();
    expectConsistentData(data);
    await expectRestorableRecords(data);
    expect((await launchRuntime({ services })).getState().data).toEqual(data);
    expect(logError).not.toHaveBeenCalled();
  });

  await fc.assert(property, getRunParameters(400));
});
