import { setPasscode } from '@/store/lock/passcodeActions';
import { restrictCloudRestore } from '@/store/lock/restoreAuthorization';
import { buildTitledTasks } from '@test/backupHelpers';
import { launchRuntime, type LaunchedRuntime } from '@test/launchRuntime';

import { backUpNow, disableDailyBackup } from '../backupActions';
import { parseBackupFileName } from '../backupFileName';
import { deleteCloudBackup, listCloudBackups } from '../cloudBackups';
import { eraseStoredData } from '../eraseStoredData';

async function launchWithTask() {
  const runtime = await launchRuntime({ data: { tasks: buildTitledTasks('Milk') } });
  return { ...runtime, drive: runtime.services.backupStores.gdrive };
}

describe('backUpNow', () => {
  it('names the file after its time, kind, device type and installation', async () => {
    const { app, drive } = await launchWithTask();

    await backUpNow(app, 'gdrive');

    expect((await drive.list())[0].fileName).toMatch(
      /^jotday_20270111T080000000Z_manual_iphone_[\da-f-]{36}\.json$/,
    );
  });

  it('records the time and the target', async () => {
    const { app, getState } = await launchWithTask();

    await backUpNow(app, 'gdrive');

    expect(getState().data.settings).toMatchObject({
      lastBackupAt: '2027-01-11T08:00:00.000Z',
      backupTarget: 'gdrive',
    });
  });

  it('turns daily backup on the first time', async () => {
    const { app, getState } = await launchWithTask();
    await backUpNow(app, 'gdrive');
    expect(getState().data.settings.autoBackupOn).toBe(true);
  });

  it('leaves daily backup off after the user turned it off', async () => {
    const { app, getState } = await launchWithTask();
    await backUpNow(app, 'gdrive');
    disableDailyBackup(app);

    await backUpNow(app, 'gdrive');

    expect(getState().data.settings.autoBackupOn).toBe(false);
  });

  it('writes no passcode field', async () => {
    const { app, drive } = await launchWithTask();
    await setPasscode(app, '1234');

    await backUpNow(app, 'gdrive');

    expect(await drive.get('backup-1')).not.toMatch(/passcode|hash|salt/i);
  });

  it.each(['offline', 'signIn', 'quota'] as const)(
    'reports %s and changes no data',
    async (failure) => {
      const { app, drive, getState } = await launchWithTask();
      const expectedData = getState().data;
      drive.setFailure(failure);

      expect(await backUpNow(app, 'gdrive')).toEqual({ status: 'failed', failure });
      expect(getState().data).toBe(expectedData);
    },
  );

  it('clears lastFailure on a successful retry', async () => {
    const { app, drive, getState } = await launchWithTask();
    drive.setFailure('offline');
    await backUpNow(app, 'gdrive');
    drive.setFailure(null);

    await backUpNow(app, 'gdrive');

    expect(getState().backup.lastFailure).toBeNull();
  });

  it('does not count a cancelled sign-in as a failure', async () => {
    const { app, drive, getState } = await launchWithTask();
    drive.setSignedIn(false);
    drive.signIn.mockResolvedValueOnce(false);

    expect(await backUpNow(app, 'gdrive')).toEqual({ status: 'cancelled' });
    expect(getState().backup.lastFailure).toBeNull();
  });

  it('uploads once for two concurrent calls', async () => {
    const { app, drive } = await launchWithTask();

    await Promise.all([backUpNow(app, 'gdrive'), backUpNow(app, 'gdrive')]);

    expect(drive.files.size).toBe(1);
  });

  it('leaves the default settings when the data is erased during the upload', async () => {
    const { app, drive, getState } = await launchWithTask();
    drive.put.mockImplementationOnce(async (json) => {
      await eraseStoredData(app);
      return drive.addFile(json);
    });

    await backUpNow(app, 'gdrive');

    expect(getState().data.settings).toMatchObject({ autoBackupOn: false, lastBackupAt: null });
  });
});

describe('the installation id', () => {
  async function backUpAndGetId({ app, services }: LaunchedRuntime) {
    await backUpNow(app, 'gdrive');
    const backups = await services.backupStores.gdrive.list();
    return parseBackupFileName(backups[backups.length - 1].fileName)?.installationId;
  }

  it('is the same after a relaunch', async () => {
    const runtime = await launchRuntime();
    const firstId = await backUpAndGetId(runtime);

    expect(await backUpAndGetId(await launchRuntime({ services: runtime.services }))).toBe(firstId);
  });

  it('is new after an erase', async () => {
    const runtime = await launchRuntime();
    const firstId = await backUpAndGetId(runtime);

    await eraseStoredData(runtime.app);

    expect(await backUpAndGetId(runtime)).not.toBe(firstId);
  });

  it('is new after a reinstall that keeps the Keychain', async () => {
    const runtime = await launchRuntime();
    const firstId = await backUpAndGetId(runtime);
    await runtime.waitUntilIdle();

    runtime.services.keyValueStore.values.clear();

    expect(await backUpAndGetId(await launchRuntime({ services: runtime.services }))).not.toBe(
      firstId,
    );
  });

  it('is excluded from device transfers', async () => {
    const { app, services } = await launchRuntime();
    const setValue = jest.spyOn(services.secureStorage, 'setValue');

    await backUpNow(app, 'gdrive');

    expect(setValue).toHaveBeenCalledWith('installationId', expect.any(String), {
      isDeviceOnly: true,
    });
  });
});

describe('cloud backups', () => {
  it('are listed newest first', async () => {
    const { app, drive } = await launchWithTask();
    const older = drive.addFile('', { modifiedAt: '2027-01-01T00:00:00.000Z' });
    const newer = drive.addFile('', { modifiedAt: '2027-01-02T00:00:00.000Z' });

    expect(await listCloudBackups(app, 'gdrive')).toMatchObject({ value: [newer, older] });
  });

  it('are not listed, and no prompt opens, while signed out', async () => {
    const { app, drive } = await launchWithTask();
    drive.setSignedIn(false);

    expect(await listCloudBackups(app, 'gdrive')).toMatchObject({ value: null });
    expect(drive.signIn).not.toHaveBeenCalled();
  });

  it('are not deleted when the required authentication is cancelled', async () => {
    const { app, drive, services } = await launchWithTask();
    await restrictCloudRestore(app);
    services.authenticator.setPromptAccepted(false);

    await deleteCloudBackup(app, 'gdrive', drive.addFile(''));

    expect(drive.files.size).toBe(1);
  });
});
