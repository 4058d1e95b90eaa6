import { listAllTasks } from '@/lib/tasks/taskIndex';
import { showToast, updateData, updateSettings } from '@/store/dataActions';
import { restrictCloudRestore } from '@/store/lock/restoreAuthorization';
import {
  addTitledTask,
  buildParsedBackup,
  buildTitledTasks,
  createDamagedServices,
  getResultValue,
  listTaskTitles,
} from '@test/backupHelpers';
import { buildCategory, buildData, buildTask } from '@test/builders';
import { listCrashFaults } from '@test/fakes/fakeKeyValueStore';
import { launchRuntime } from '@test/launchRuntime';

import { backUpNow, saveBackupFile } from '../backupActions';
import {
  pickBackupFile,
  readBackupFile,
  readCloudBackup,
  restoreBackup,
  undoRestore,
} from '../restoreActions';

const OVERSIZE_BYTES = 64 * 1024 * 1024 + 1;
const LOCAL_DATA = { tasks: buildTitledTasks('Local'), categories: [buildCategory()] };
const FIRST_BACKUP = buildParsedBackup({
  tasks: buildTitledTasks('First'),
  settings: { theme: 'dark' },
});
const SECOND_BACKUP = buildParsedBackup({ tasks: buildTitledTasks('Second') });

const launchWithLocalData = () => launchRuntime({ data: LOCAL_DATA });

async function relaunchAfterRestore() {
  const { app, services } = await launchWithLocalData();
  await restoreBackup(app, FIRST_BACKUP);
  services.keyValueStore.clearCalls();
  return launchRuntime({ services });
}

describe('reading a backup', () => {
  it('reads a file that saveBackupFile wrote', async () => {
    const { app, services } = await launchWithLocalData();
    await saveBackupFile(app);
    const file = services.fileTransfer.setPickedFile(services.fileTransfer.savedFiles[0].text);

    expect(getResultValue(await readBackupFile(app, file)).data).toEqual(buildData(LOCAL_DATA));
  });

  it('is cancelled with the file picker', async () => {
    const { app } = await launchRuntime();

    expect(await pickBackupFile(app)).toEqual({ status: 'cancelled' });
  });

  it('refuses a file over 64 MB before reading it', async () => {
    const { app, services } = await launchRuntime();
    const file = services.fileTransfer.setPickedFile('', OVERSIZE_BYTES);

    expect(await readBackupFile(app, file)).toEqual({ status: 'failed', failure: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('refuses a cloud backup over 64 MB before downloading it', async () => {
    const { app, services } = await launchRuntime();
    const backup = services.backupStores.icloud.addFile('', { sizeBytes: OVERSIZE_BYTES });

    expect(await readCloudBackup(app, 'icloud', backup)).toMatchObject({ failure: 'tooLarge' });
    expect(services.backupStores.icloud.get).not.toHaveBeenCalled();
  });

  it('downloads nothing while cloud restore requires a screen lock', async () => {
    const { app, services } = await launchRuntime();
    await restrictCloudRestore(app);
    services.authenticator.setHasScreenLock(false);

    const result = await readCloudBackup(app, 'icloud', services.backupStores.icloud.addFile(''));

    expect(result).toEqual({ status: 'failed', failure: 'screenLockRequired' });
    expect(services.backupStores.icloud.get).not.toHaveBeenCalled();
  });
});

describe('restoreBackup', () => {
  it('gives exactly five tasks and their reminders after a deletion and two restores', async () => {
    const tasks = Array.from({ length: 5 }, () =>
      buildTask({ time: '10:00', reminderOffsetMin: 5 }),
    );
    const { app, services, getState, waitUntilIdle } = await launchRuntime({ data: { tasks } });
    await backUpNow(app, 'icloud');
    updateData(app, (data) => ({ ...data, tasks: {} }));
    await waitUntilIdle();
    const [backup] = await services.backupStores.icloud.list();

    await restoreBackup(app, getResultValue(await readCloudBackup(app, 'icloud', backup)));
    await restoreBackup(app, getResultValue(await readCloudBackup(app, 'icloud', backup)));
    await waitUntilIdle();

    expect(listAllTasks(getState().data.tasks)).toEqual(tasks);
    expect(services.notifier.pending).toHaveLength(5);
  });

  it('replaces the settings except the device-local ones', async () => {
    const settings = {
      lastBackupAt: '2027-01-11T07:00:00.000Z',
      backupTarget: 'gdrive',
      autoBackupOn: true,
      biometricsOn: true,
      showTitlesWhenLocked: true,
    } as const;
    const { app, getState } = await launchRuntime({ data: { settings } });

    await restoreBackup(app, FIRST_BACKUP);

    expect(getState().data.settings).toMatchObject({ ...settings, theme: 'dark' });
  });

  it('reports progress once per megabyte, not once per month', async () => {
    const { app } = await launchWithLocalData();
    const tasks = Array.from({ length: 100 }, (_, index) =>
      buildTask({ date: `${2000 + index}-01-01`, note: 'a'.repeat(21_000) }),
    );
    const events: (number | string)[] = [];
    setTimeout(() => events.push('timer'), 0);

    await restoreBackup(app, buildParsedBackup({ tasks }), (fraction) => events.push(fraction));

    // The 100 months follow four other partitions.
    expect(events).toEqual([54 / 104, 'timer', 1]);
  });

  it('dismisses a pending Undo', async () => {
    const { app, getState } = await launchWithLocalData();
    showToast(app, { message: 'Deleted' });

    await restoreBackup(app, FIRST_BACKUP);

    expect(getState().toast).toBeNull();
  });

  it('leaves all the old data, or all the new with its copy, after a crash at any call', async () => {
    // Large enough to take several writes.
    const note = 'a'.repeat(800_000);
    const backup = buildParsedBackup({
      tasks: [buildTask({ note }), buildTask({ note, date: '2027-02-01' })],
    });
    const baseline = await launchWithLocalData();
    baseline.services.keyValueStore.clearCalls();
    await restoreBackup(baseline.app, backup);

    for (const fault of listCrashFaults(baseline.services.keyValueStore.calls.length)) {
      const { app, services } = await launchWithLocalData();
      services.keyValueStore.injectFault(fault);
      await restoreBackup(app, backup);
      services.keyValueStore.clearFaults();

      const state = (await launchRuntime({ services })).getState();

      expect(state.data).toEqual(state.backup.preRestoreCopy ? backup.data : buildData(LOCAL_DATA));
    }
  });

  it('keeps the old data when the root write is applied but reported as failed', async () => {
    const { app, services } = await launchWithLocalData();
    services.keyValueStore.injectFault({ callIndex: 1, effect: 'allKeys' });

    const result = await restoreBackup(app, FIRST_BACKUP);

    expect(result).toEqual({ status: 'failed', failure: 'deviceStorage' });
    expect(listTaskTitles((await launchRuntime({ services })).app)).toEqual(['Local']);
  });

  it('is not overwritten by the save of an edit made while it commits', async () => {
    const { app, services, waitUntilIdle } = await launchWithLocalData();

    const restore = restoreBackup(app, FIRST_BACKUP);
    updateSettings(app, { weekStart: 1 });
    await restore;
    await waitUntilIdle();

    expect(listTaskTitles((await launchRuntime({ services })).app)).toEqual(['First']);
  });
});

describe('the pre-restore copy', () => {
  it('has its date and counts after a relaunch', async () => {
    const { getState } = await relaunchAfterRestore();

    expect(getState().backup.preRestoreCopy).toMatchObject({
      createdAt: '2027-01-11T08:00:00.000Z',
      taskCount: 1,
      categoryCount: 1,
    });
  });

  it('is not read at launch', async () => {
    const { calls, values } = (await relaunchAfterRestore()).services.keyValueStore;

    const readValues = calls.flatMap((call) => call.keys).map((key) => values.get(key));
    expect(readValues.join()).not.toContain('"Local"');
  });

  it('includes an edit whose save had failed', async () => {
    const { app, services, waitUntilIdle } = await launchWithLocalData();
    services.keyValueStore.failOperations('setValues');
    addTitledTask(app, 'Unsaved');
    await waitUntilIdle();
    services.keyValueStore.clearFaults();

    await restoreBackup(app, FIRST_BACKUP);
    await undoRestore(app);

    expect(listTaskTitles(app)).toEqual(['Local', 'Unsaved']);
  });

  it('is kept by a second restore with no edit in between', async () => {
    const { app, getState } = await relaunchAfterRestore();

    await restoreBackup(app, SECOND_BACKUP);
    await undoRestore(app);

    expect(getState().data).toEqual(buildData(LOCAL_DATA));
  });

  it('is replaced by a restore that follows an edit', async () => {
    const { app } = await relaunchAfterRestore();
    addTitledTask(app, 'Edit');

    await restoreBackup(app, SECOND_BACKUP);
    await undoRestore(app);

    expect(listTaskTitles(app)).toEqual(['First', 'Edit']);
  });

  it('is replaced by a restore that follows an undo', async () => {
    const { app } = await relaunchAfterRestore();
    await undoRestore(app);

    await restoreBackup(app, SECOND_BACKUP);
    await undoRestore(app);

    expect(listTaskTitles(app)).toEqual(['Local']);
  });

  it('holds the later edits after an undo, so that a second undo returns them', async () => {
    const { app } = await relaunchAfterRestore();
    addTitledTask(app, 'Edit');

    await undoRestore(app);
    await undoRestore(app);

    expect(listTaskTitles(app)).toEqual(['First', 'Edit']);
  });
});

describe('a restore over unreadable storage', () => {
  it('loads at the next launch', async () => {
    const { app, services } = await launchRuntime({ services: await createDamagedServices() });

    await restoreBackup(app, FIRST_BACKUP);

    expect(listTaskTitles((await launchRuntime({ services })).app)).toEqual(['First']);
  });

  it('keeps every old value through later edits, restores and launches', async () => {
    const services = await createDamagedServices();
    const { root, ...expectedValues } = Object.fromEntries(services.keyValueStore.values);
    await restoreBackup((await launchRuntime({ services })).app, FIRST_BACKUP);

    const { app } = await launchRuntime({ services });
    addTitledTask(app, 'Edit');
    await restoreBackup(app, SECOND_BACKUP);
    await launchRuntime({ services });

    const values = Object.fromEntries(services.keyValueStore.values);
    expect(values).toMatchObject(expectedValues);
    expect(JSON.parse(values[values.root]).recovery).toEqual({ replacedRoot: root });
  });
});
