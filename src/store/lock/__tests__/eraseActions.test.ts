import { listChecklistItems } from '@/lib/tasks/checklist';
import type { AppState } from '@/store/appState';
import { selectDate } from '@/store/calendarActions';
import { buildCategory, buildData, buildDDay, buildSeries, buildTask, TODAY } from '@test/builders';
import type { FakeServices } from '@test/fakes/fakeServices';
import { launchRuntime } from '@test/launchRuntime';
import { launchLockedRuntime, launchUnlockedRuntime, submitWrongPasscodes } from '@test/passcode';

import { eraseAllData, eraseForForgottenPasscode } from '../eraseActions';

const DATA = { tasks: [buildTask({ title: 'Dentist', time: '09:00', reminderOffsetMin: 0 })] };

function listTodayTitles({ data }: AppState): string[] {
  return listChecklistItems(data, TODAY).map(({ title }) => title);
}

describe('eraseAllData', () => {
  it('leaves empty data and default settings for the next launch', async () => {
    const { app, services } = await launchUnlockedRuntime({
      ...DATA,
      series: [buildSeries()],
      categories: [buildCategory()],
      ddays: [buildDDay()],
      settings: { theme: 'dark', autoBackupOn: true, biometricsOn: true },
    });
    await eraseAllData(app);

    const { getState } = await launchRuntime({ services });

    expect(getState().data).toEqual(buildData());
  });

  it('deletes the passcode', async () => {
    const { app, services, getState } = await launchUnlockedRuntime(DATA);

    await eraseAllData(app);

    expect(getState().lock.passcodeStatus).toBe('off');
    expect(services.secureStorage.values.has('passcode')).toBe(false);
  });

  it('clears the notifications and the badge', async () => {
    const { app, services } = await launchUnlockedRuntime(DATA);
    services.clock.setNow(`${TODAY}T09:30`);

    await eraseAllData(app);

    expect(services.notifier).toMatchObject({ pending: [], delivered: [], badgeCount: 0 });
  });

  it('deletes the cached copies of backup files', async () => {
    const { app, services } = await launchUnlockedRuntime(DATA);
    await eraseAllData(app);
    expect(services.fileTransfer.deleteCachedCopies).toHaveBeenCalledTimes(1);
  });

  it('signs out of Google Drive', async () => {
    const { app, services } = await launchUnlockedRuntime(DATA);

    await eraseAllData(app);

    expect(await services.backupStores.gdrive.isSignedIn()).toBe(false);
  });

  it.each(['icloud', 'gdrive'] as const)('keeps the backups in %s', async (target) => {
    const { app, services } = await launchUnlockedRuntime(DATA);
    services.backupStores[target].addFile('{}');

    await eraseAllData(app);

    expect(services.backupStores[target].files.size).toBe(1);
  });

  it('selects today', async () => {
    const { app, getState } = await launchUnlockedRuntime(DATA);
    selectDate(app, '2027-03-05');

    await eraseAllData(app);

    expect(getState().selectedDate).toBe('2027-01-11');
  });

  it.each<[string, (services: FakeServices) => jest.SpyInstance]>([
    ['setValues', ({ keyValueStore }) => jest.spyOn(keyValueStore, 'setValues')],
    ['removeValues', ({ keyValueStore }) => jest.spyOn(keyValueStore, 'removeValues')],
    ['cancelAll', ({ notifier }) => jest.spyOn(notifier, 'cancelAll')],
    ['clearSnapshot', ({ widgetPublisher }) => jest.spyOn(widgetPublisher, 'clearSnapshot')],
    ['signOut', ({ backupStores }) => backupStores.gdrive.signOut],
    ['removeValue', ({ secureStorage }) => jest.spyOn(secureStorage, 'removeValue')],
  ])('keeps the passcode when %s rejects', async (_operation, spyOnOperation) => {
    const { app, services } = await launchUnlockedRuntime(DATA);
    spyOnOperation(services).mockRejectedValue(new Error('Injected fault'));

    expect(await eraseAllData(app)).toBe('failed');
    expect(services.secureStorage.values.has('passcode')).toBe(true);
  });

  it('keeps the passcode when deleteCachedCopies throws', async () => {
    const { app, services } = await launchUnlockedRuntime(DATA);
    services.fileTransfer.deleteCachedCopies.mockImplementation(() => {
      throw new Error('Injected fault');
    });
    expect(await eraseAllData(app)).toBe('failed');
    expect(services.secureStorage.values.has('passcode')).toBe(true);
  });

  it('finishes on a retry after a failure', async () => {
    const { app, services } = await launchUnlockedRuntime(DATA);
    services.backupStores.gdrive.signOut.mockRejectedValueOnce(new Error('Injected fault'));
    await eraseAllData(app);

    expect(await eraseAllData(app)).toBe('erased');
  });
});

describe('eraseForForgottenPasscode', () => {
  it('unlocks an empty app after device authentication', async () => {
    const { app, getState } = await launchLockedRuntime(DATA);

    await eraseForForgottenPasscode(app);

    expect(getState().lock.isLocked).toBe(false);
    expect(listTodayTitles(getState())).toEqual([]);
  });

  it('changes nothing when device authentication fails', async () => {
    const { app, services, getState } = await launchLockedRuntime(DATA);
    services.authenticator.setPromptAccepted(false);

    expect(await eraseForForgottenPasscode(app)).toBe('cancelled');
    expect(getState().lock.isLocked).toBe(true);
    expect(listTodayTitles(getState())).toEqual(['Dentist']);
  });

  it('erases without authentication on a device with no screen lock', async () => {
    const { app, services } = await launchLockedRuntime(DATA);
    services.authenticator.setHasScreenLock(false);

    expect(await eraseForForgottenPasscode(app)).toBe('erased');
  });

  it('erases nothing when the restore restriction cannot be stored', async () => {
    const { app, services, getState } = await launchLockedRuntime(DATA);
    services.authenticator.setHasScreenLock(false);
    services.secureStorage.setFailingOperations(['setValue']);

    expect(await eraseForForgottenPasscode(app)).toBe('failed');
    expect(listTodayTitles(getState())).toEqual(['Dentist']);
  });

  it('stays locked when the erase fails', async () => {
    const { app, services, getState } = await launchLockedRuntime(DATA);
    services.keyValueStore.failOperations('setValues');

    await eraseForForgottenPasscode(app);

    expect(getState().lock.isLocked).toBe(true);
  });

  it('ends a lockout', async () => {
    const { app, getState } = await launchLockedRuntime(DATA);
    await submitWrongPasscodes(app, 5);

    await eraseForForgottenPasscode(app);

    expect(getState().lock.lockoutRemainingSeconds).toBe(0);
  });

  it('recovers from a corrupt passcode record', async () => {
    const { services } = await launchLockedRuntime(DATA);
    services.secureStorage.values.set('passcode', '{');
    const { app, getState } = await launchRuntime({ services });

    await eraseForForgottenPasscode(app);

    expect(getState().lock).toMatchObject({ passcodeStatus: 'off', isLocked: false });
  });

  it('works when the data failed to load', async () => {
    const { services } = await launchLockedRuntime(DATA);
    services.keyValueStore.failOperations('getValues');
    const { app, getState } = await launchRuntime({ services });
    services.keyValueStore.clearFaults();

    await eraseForForgottenPasscode(app);

    expect(getState()).toMatchObject({ loadStatus: 'ready', lock: { isLocked: false } });
  });
});
