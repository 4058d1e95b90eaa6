import { undoRestore } from '@/store/backup/restoreActions';
import { createFakeServices } from '@test/fakes/fakeServices';
import storageFormat1 from '@test/fixtures/storageFormat1.json';
import { VERSION_1_DATA } from '@test/fixtures/version1Data';
import { launchRuntime } from '@test/launchRuntime';

async function launchWithFormat1() {
  const services = createFakeServices();
  await services.keyValueStore.setValues(Object.entries(storageFormat1));
  return launchRuntime({ services });
}

describe('storage format 1', () => {
  it('loads every field', async () => {
    const { getState } = await launchWithFormat1();

    expect(getState().data).toEqual(VERSION_1_DATA);
  });

  it('loads its pre-restore copy', async () => {
    const { app, getState } = await launchWithFormat1();

    await undoRestore(app);

    expect(getState().data).toEqual({ ...VERSION_1_DATA, ddays: [] });
  });
});
