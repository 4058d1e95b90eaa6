import { setImmediate as flushPromises } from 'node:timers/promises';

import { unlockWithPasscode } from '@/store/lock/passcodeActions';
import { launchUnlockedRuntime, PASSCODE, resumeAfterMs } from '@test/passcode';

import { saveBackupFile } from '../backupActions';
import { pickBackupFile } from '../restoreActions';

const LOCKING_DURATION_MS = 61_000;

describe('saveBackupFile', () => {
  async function launchWithOpenShareSheet() {
    const { app, services } = await launchUnlockedRuntime();
    await new Promise<void>((resolve) => {
      services.fileTransfer.saveFile.mockImplementation(() => {
        resolve();
        return new Promise(() => {});
      });
      void saveBackupFile(app);
    });
    return services;
  }

  it('deletes the file when the app locks with the share sheet open', async () => {
    const services = await launchWithOpenShareSheet();

    resumeAfterMs(services, LOCKING_DURATION_MS);

    expect(services.fileTransfer.deleteCachedCopies).toHaveBeenCalledTimes(1);
  });

  it('logs a failed deletion instead of interrupting the lock', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const services = await launchWithOpenShareSheet();
    services.fileTransfer.deleteCachedCopies.mockImplementation(() => {
      throw new Error('Permission denied');
    });

    resumeAfterMs(services, LOCKING_DURATION_MS);

    expect(logError).toHaveBeenCalledTimes(1);
  });

  it('keeps the file when the app resumes without locking', async () => {
    const services = await launchWithOpenShareSheet();

    resumeAfterMs(services, 1000);

    expect(services.fileTransfer.deleteCachedCopies).not.toHaveBeenCalled();
  });

  it('keeps the file for the receiving app when the share sheet closed before the lock', async () => {
    const { app, services } = await launchUnlockedRuntime();
    await saveBackupFile(app);

    resumeAfterMs(services, LOCKING_DURATION_MS);

    expect(services.fileTransfer.deleteCachedCopies).not.toHaveBeenCalled();
  });

  it('opens no share sheet when the app locks during the serialization', async () => {
    const { app, services } = await launchUnlockedRuntime();

    const save = saveBackupFile(app);
    resumeAfterMs(services, LOCKING_DURATION_MS);

    expect(await save).toEqual({ status: 'cancelled' });
    expect(services.fileTransfer.savedFiles).toEqual([]);
  });
});

describe('pickBackupFile', () => {
  it('withholds a file picked above the lock until the unlock', async () => {
    const { app, services } = await launchUnlockedRuntime();
    const file = services.fileTransfer.setPickedFile('{}');
    const onResult = jest.fn();

    const pick = pickBackupFile(app).then(onResult);
    resumeAfterMs(services, LOCKING_DURATION_MS);
    await flushPromises();
    expect(onResult).not.toHaveBeenCalled();

    await unlockWithPasscode(app, PASSCODE);
    await pick;
    expect(onResult).toHaveBeenCalledWith({ status: 'succeeded', value: file });
  });

  it('withholds a file that arrives just before a resume that locks', async () => {
    const { app, services } = await launchUnlockedRuntime();
    services.fileTransfer.setPickedFile('{}');
    const onResult = jest.fn();

    void pickBackupFile(app).then(onResult);
    services.lifecycle.setStatus('background');
    await flushPromises();
    resumeAfterMs(services, LOCKING_DURATION_MS);
    await flushPromises();

    expect(onResult).not.toHaveBeenCalled();
  });
});
