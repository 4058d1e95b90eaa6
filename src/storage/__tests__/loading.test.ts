import { addDays } from '@/lib/dates/isoDate';
import { listAllTasks } from '@/lib/tasks/taskIndex';
import { updateSettings } from '@/store/dataActions';
import { loadData } from '@/store/persistenceActions';
import { buildCategory, buildData, buildDDay, buildSeries, buildTask } from '@test/builders';
import { listCrashFaults } from '@test/fakes/fakeKeyValueStore';
import { createFakeServices } from '@test/fakes/fakeServices';
import { launchRuntime } from '@test/launchRuntime';
import { seedStorage } from '@test/seedStorage';

type Values = Map<string, string>;

async function createSeededServices() {
  const services = createFakeServices();
  await seedStorage(services, buildData({ tasks: [buildTask({ title: 'Milk' })] }));
  services.keyValueStore.clearCalls();
  return services;
}

function findKey(values: Values, fragment: string): string {
  const key = [...values.keys()].find((candidate) => candidate.includes(fragment));
  if (!key) throw new Error(`No key matches: fragment=${fragment}`);
  return key;
}

function replaceInIndex(values: Values, search: string, replacement: string): void {
  const key = findKey(values, 'index/');
  values.set(key, String(values.get(key)).replace(search, replacement));
}

describe('loading stored data', () => {
  it('loads every kind of record', async () => {
    const data = {
      tasks: [buildTask(), buildTask({ date: '2027-02-01' })],
      series: [buildSeries()],
      categories: [buildCategory()],
      ddays: [buildDDay()],
      settings: { theme: 'dark' as const },
    };

    const { getState } = await launchRuntime({ data });

    expect(getState().data).toEqual(buildData(data));
  });

  it("loads 10,000 tasks of one month under Android's 2 MB row limit", async () => {
    const tasks = Array.from({ length: 10_000 }, (_, index) =>
      buildTask({ title: '우유 사기 🥛'.repeat(10), date: addDays('2026-03-01', index % 31) }),
    );

    const { getState } = await launchRuntime({ data: { tasks } });

    expect(listAllTasks(getState().data.tasks)).toHaveLength(10_000);
  });

  it('does not commit at launch', async () => {
    const services = await createSeededServices();
    const root = services.keyValueStore.values.get('root');

    await launchRuntime({ services });

    expect(services.keyValueStore.values.get('root')).toBe(root);
  });

  it('removes unreferenced data keys and no other key', async () => {
    const services = await createSeededServices();
    const { values } = services.keyValueStore;
    const addedKeys = ['index/a/b', 'partition/a/2027-01/b/0', 'other'];
    for (const key of addedKeys) values.set(key, '{}');

    await launchRuntime({ services });

    expect(addedKeys.filter((key) => values.has(key))).toEqual(['other']);
  });

  it('is ready when the cleanup fails', async () => {
    const services = await createSeededServices();
    services.keyValueStore.values.set('index/a/b', '{}');
    services.keyValueStore.failOperations('removeValues');

    const { getState } = await launchRuntime({ services });

    expect(getState().loadStatus).toBe('ready');
  });

  it('is ready after a first launch that crashed at any storage call', async () => {
    const callCount = (await launchRuntime()).services.keyValueStore.calls.length;

    for (const fault of listCrashFaults(callCount)) {
      const services = createFakeServices();
      services.keyValueStore.injectFault(fault);
      await launchRuntime({ services });
      services.keyValueStore.clearFaults();

      const { loadStatus } = (await launchRuntime({ services })).getState();

      expect({ fault, loadStatus }).toEqual({ fault, loadStatus: 'ready' });
    }
  });
});

describe('unreadable storage', () => {
  it('fails and writes nothing when a read rejects', async () => {
    const services = await createSeededServices();
    const expectedValues = new Map(services.keyValueStore.values);
    services.keyValueStore.failOperations('getValues');

    const { app, getState, waitUntilIdle } = await launchRuntime({ services });
    updateSettings(app, { theme: 'dark' });
    await waitUntilIdle();

    expect(getState().loadStatus).toBe('failed');
    expect(services.keyValueStore.values).toEqual(expectedValues);
  });

  it.each<[string, (values: Values) => unknown]>([
    ['a missing partition', (values) => values.delete(findKey(values, '/2027-01/'))],
    ['a truncated partition', (values) => values.set(findKey(values, '/2027-01/'), '{"2027')],
    ['an emptied partition', (values) => values.set(findKey(values, '/2027-01/'), '{}')],
    ['a missing index', (values) => values.delete(findKey(values, 'index/'))],
    ['an index that is not JSON', (values) => values.set(findKey(values, 'index/'), '{')],
    ['an index without settings', (values) => replaceInIndex(values, '"settings"', '"other"')],
    ['a newer format', (values) => replaceInIndex(values, 'Version":1', 'Version":2')],
    ['partitions without a root', (values) => values.delete('root')],
    ['a blank root', (values) => values.set('root', '')],
  ])('fails and changes nothing for %s', async (_, damageValues) => {
    const services = await createSeededServices();
    damageValues(services.keyValueStore.values);
    const expectedValues = new Map(services.keyValueStore.values);

    const { getState } = await launchRuntime({ services });

    expect(getState().loadStatus).toBe('failed');
    expect(services.keyValueStore.values).toEqual(expectedValues);
  });

  it('loads the data on a retry', async () => {
    const services = await createSeededServices();
    services.keyValueStore.failOperations('getValues');
    const { app, getState } = await launchRuntime({ services });
    services.keyValueStore.clearFaults();

    await loadData(app);

    expect(getState().loadStatus).toBe('ready');
    expect(listAllTasks(getState().data.tasks)).toMatchObject([{ title: 'Milk' }]);
  });

  it('retries the load on resume', async () => {
    const services = await createSeededServices();
    services.keyValueStore.failOperations('getValues');
    const { getState, waitUntilIdle } = await launchRuntime({ services });
    services.keyValueStore.clearFaults();

    services.lifecycle.setStatus('active');
    await waitUntilIdle();

    expect(getState().loadStatus).toBe('ready');
  });
});
