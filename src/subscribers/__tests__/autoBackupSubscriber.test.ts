import { backUpNow, enableDailyBackup } from '@/store/backup/backupActions';
import { deleteCloudBackup } from '@/store/backup/cloudBackups';
import { addTitledTask, buildTitledTasks } from '@test/backupHelpers';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';
import { launchRuntime, type LaunchedRuntime } from '@test/launchRuntime';

const MS_PER_DAY = 86_400_000;
const SETTINGS = { autoBackupOn: true, backupTarget: 'gdrive' } as const;

/** The launch makes the first automatic backup. */
function launchWithDailyBackup(services?: FakeServices) {
  return launchRuntime({ services, data: { tasks: buildTitledTasks('Milk'), settings: SETTINGS } });
}

async function editAndResume({ app, services, waitUntilIdle }: LaunchedRuntime, elapsedMs: number) {
  addTitledTask(app, 'Eggs');
  services.clock.advanceByMs(elapsedMs);
  services.lifecycle.setStatus('active');
  await waitUntilIdle();
}

async function editDaily(runtime: LaunchedRuntime, dayCount: number) {
  for (let day = 0; day < dayCount; day += 1) await editAndResume(runtime, MS_PER_DAY);
}

const countBackups = (services: FakeServices) => services.backupStores.gdrive.files.size;

describe('automatic backup', () => {
  it('runs on the first resume of a later day with changes', async () => {
    const runtime = await launchWithDailyBackup();

    await editAndResume(runtime, MS_PER_DAY);

    expect(countBackups(runtime.services)).toBe(2);
  });

  it('runs at most once a day', async () => {
    const runtime = await launchWithDailyBackup();

    await editAndResume(runtime, 1000);

    expect(countBackups(runtime.services)).toBe(1);
  });

  it('runs at launch for a change made before the relaunch', async () => {
    const { app, services, waitUntilIdle } = await launchWithDailyBackup();
    addTitledTask(app, 'Eggs');
    await waitUntilIdle();
    services.clock.advanceByMs(MS_PER_DAY);

    await launchRuntime({ services });

    expect(countBackups(services)).toBe(2);
  });

  it('does not run on a later day without changes', async () => {
    const { services } = await launchWithDailyBackup();
    services.clock.advanceByMs(MS_PER_DAY);

    await launchRuntime({ services });

    expect(countBackups(services)).toBe(1);
  });

  it('runs on a later day without changes when a backup was deleted', async () => {
    const { app, services, waitUntilIdle } = await launchWithDailyBackup();
    await deleteCloudBackup(app, 'gdrive', (await services.backupStores.gdrive.list())[0]);
    await waitUntilIdle();
    services.clock.advanceByMs(MS_PER_DAY);

    await launchRuntime({ services });

    expect(countBackups(services)).toBe(1);
  });

  it('does not run while it is off', async () => {
    const { services } = await launchRuntime({
      data: { tasks: buildTitledTasks('Milk'), settings: { ...SETTINGS, autoBackupOn: false } },
    });

    expect(countBackups(services)).toBe(0);
  });

  it('does not run for an empty app', async () => {
    const { services } = await launchRuntime({ data: { settings: SETTINGS } });

    expect(countBackups(services)).toBe(0);
  });

  it('does not run in a background launch', async () => {
    const services = createFakeServices();
    services.lifecycle.setStatus('background');

    await launchWithDailyBackup(services);

    expect(countBackups(services)).toBe(0);
  });

  it('runs at once when it is turned on for the other target', async () => {
    const { app, services, waitUntilIdle } = await launchWithDailyBackup();

    enableDailyBackup(app, 'icloud');
    await waitUntilIdle();

    expect(services.backupStores.icloud.files.size).toBe(1);
  });

  it('runs for a target that is chosen during an upload to the other one', async () => {
    const runtime = await launchWithDailyBackup();
    const { gdrive, icloud } = runtime.services.backupStores;
    gdrive.put.mockImplementationOnce(async (json) => {
      enableDailyBackup(runtime.app, 'icloud');
      return gdrive.addFile(json);
    });

    await editAndResume(runtime, MS_PER_DAY);

    expect(icloud.files.size).toBe(1);
  });

  it('fails without a prompt while signed out', async () => {
    const services = createFakeServices();
    services.backupStores.gdrive.setSignedIn(false);

    const { getState } = await launchWithDailyBackup(services);

    expect(getState().backup.lastFailure?.failure).toBe('signIn');
    expect(services.backupStores.gdrive.signIn).not.toHaveBeenCalled();
  });

  it('reports a failure again after a relaunch while its cause remains', async () => {
    const services = createFakeServices();
    services.backupStores.gdrive.setFailure('quota');
    await launchWithDailyBackup(services);

    const { getState } = await launchRuntime({ services });

    expect(getState().backup.lastFailure?.failure).toBe('quota');
  });
});

describe('pruning', () => {
  it('keeps the newest 30 automatic backups', async () => {
    const runtime = await launchWithDailyBackup();

    await editDaily(runtime, 31);

    const backups = await runtime.services.backupStores.gdrive.list();
    expect(backups).toHaveLength(30);
    expect(backups[0].modifiedAt).toBe('2027-01-13T08:00:00.000Z');
  });

  it('keeps manual backups and files with other names', async () => {
    const runtime = await launchWithDailyBackup();
    await backUpNow(runtime.app, 'gdrive');
    runtime.services.backupStores.gdrive.addFile('{}', { fileName: 'free-edition.json' });

    await editDaily(runtime, 31);

    expect(countBackups(runtime.services)).toBe(32);
  });

  it("keeps the first device's backups when a second device makes 31", async () => {
    const firstDevice = await launchWithDailyBackup();
    await editDaily(firstDevice, 2);
    const { backupStores, clock } = firstDevice.services;
    const expectedBackups = await backupStores.gdrive.list();

    const secondDevice = await launchWithDailyBackup({
      ...createFakeServices(),
      backupStores,
      clock,
    });
    await editDaily(secondDevice, 30);

    const backups = await backupStores.gdrive.list();
    expect(backups).toEqual(expect.arrayContaining(expectedBackups));
    expect(backups).toHaveLength(33);
  });
});
