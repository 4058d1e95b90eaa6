import {
  buildParsedBackup,
  buildTitledTasks,
  createDamagedServices,
  listTaskTitles,
} from '@test/backupHelpers';
import { buildData } from '@test/builders';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';
import { launchRuntime } from '@test/launchRuntime';

import { eraseStoredData } from '../eraseStoredData';
import { restoreBackup } from '../restoreActions';

const launchWithSecret = () =>
  launchRuntime({ data: { tasks: buildTitledTasks('Secret'), settings: { theme: 'dark' } } });

const getStoredText = ({ keyValueStore }: FakeServices) =>
  JSON.stringify([...keyValueStore.values]);

describe('eraseStoredData', () => {
  it('stores empty data with default settings', async () => {
    const { app, services } = await launchWithSecret();

    await eraseStoredData(app);

    expect((await launchRuntime({ services })).getState().data).toEqual(buildData());
  });

  it('removes the pre-restore copy', async () => {
    const { app, services, getState } = await launchWithSecret();
    await restoreBackup(app, buildParsedBackup({}));

    await eraseStoredData(app);

    expect(getState().backup.preRestoreCopy).toBeNull();
    expect(getStoredText(services)).not.toContain('Secret');
  });

  it('removes the holiday cache', async () => {
    const { app, services } = await launchWithSecret();
    services.keyValueStore.values.set('holidays/1/KR/2027', '[]');

    await eraseStoredData(app);

    expect(services.keyValueStore.values.has('holidays/1/KR/2027')).toBe(false);
  });

  it('replaces unreadable storage', async () => {
    const { app, services, getState } = await launchRuntime({
      services: await createDamagedServices(),
    });

    await eraseStoredData(app);

    expect(getState().loadStatus).toBe('ready');
    expect(getStoredText(services)).not.toContain('Unreachable');
  });

  it('removes the values that a restore over unreadable storage kept', async () => {
    const { app, services } = await launchRuntime({ services: await createDamagedServices() });
    await restoreBackup(app, buildParsedBackup({}));

    await eraseStoredData(app);

    expect(getStoredText(services)).not.toContain('Unreachable');
  });

  it('rejects and keeps the data when the commit fails', async () => {
    const { app, services } = await launchWithSecret();
    services.keyValueStore.failOperations('setValues');

    await expect(eraseStoredData(app)).rejects.toThrow('operation=setValues');
    expect(listTaskTitles(app)).toEqual(['Secret']);
  });

  it('leaves storage readable when it is the first commit and crashes', async () => {
    const services = createFakeServices();
    services.keyValueStore.failOperations('setValues');
    const { app } = await launchRuntime({ services });
    services.keyValueStore.clearFaults();

    services.keyValueStore.injectFault({ callIndex: 0, effect: 'allKeys', isCrash: true });
    await expect(eraseStoredData(app)).rejects.toThrow('operation=setValues');
    services.keyValueStore.clearFaults();

    expect((await launchRuntime({ services })).getState().loadStatus).toBe('ready');
  });

  it('rejects when the removal fails, and the next launch completes it', async () => {
    const { app, services } = await launchWithSecret();
    services.keyValueStore.failOperations('removeValues');
    await expect(eraseStoredData(app)).rejects.toThrow('operation=removeValues');
    services.keyValueStore.clearFaults();

    await launchRuntime({ services });

    expect(getStoredText(services)).not.toContain('Secret');
  });
});
