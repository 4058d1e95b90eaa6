import { addDays } from '@/lib/dates/isoDate';
import type { Task } from '@/lib/model/types';
import { applyTaskChanges, listAllTasks } from '@/lib/tasks/taskIndex';
import type { AppContext } from '@/store/appContext';
import { updateData } from '@/store/dataActions';
import { saveData } from '@/store/persistenceActions';
import { buildTask } from '@test/builders';
import { listCrashFaults } from '@test/fakes/fakeKeyValueStore';
import type { FakeServices } from '@test/fakes/fakeServices';
import { launchRuntime } from '@test/launchRuntime';

const TASK = buildTask({ date: '2027-01-31' });
/** The partitions with the index, the root, and the removal of replaced keys. */
const CALLS_PER_COMMIT = 3;
const ROOT_CALL_INDEX = 1;

function editTask(app: AppContext, changes: Partial<Task>): void {
  updateData(app, (data) => ({
    ...data,
    tasks: applyTaskChanges(data.tasks, { remove: [TASK], put: [{ ...TASK, ...changes }] }),
  }));
}

async function listTasksAfterRelaunch(services: FakeServices): Promise<Task[]> {
  services.keyValueStore.clearFaults();
  const { getState } = await launchRuntime({ services });
  return listAllTasks(getState().data.tasks);
}

const launchWithTask = () => launchRuntime({ data: { tasks: [TASK] } });

async function launchWithFailedSave() {
  const runtime = await launchWithTask();
  runtime.services.keyValueStore.failOperations('setValues');
  editTask(runtime.app, { done: true });
  await runtime.waitUntilIdle();
  runtime.services.keyValueStore.clearCalls();
  return runtime;
}

describe('a commit', () => {
  it('stores the last of several rapid edits', async () => {
    const { app, services, waitUntilIdle } = await launchWithTask();

    for (const title of ['Milk', 'Eggs', 'Bread']) {
      editTask(app, { title });
      await Promise.resolve();
    }
    await waitUntilIdle();

    expect(await listTasksAfterRelaunch(services)).toMatchObject([{ title: 'Bread' }]);
  });

  it('writes one partition, the index and the root for a check-off among 50,000 tasks', async () => {
    const otherTasks = Array.from({ length: 49_999 }, (_, index) =>
      buildTask({ date: addDays('2018-01-01', index % 3650) }),
    );
    const { app, services, waitUntilIdle } = await launchRuntime({
      data: { tasks: [TASK, ...otherTasks] },
    });
    services.keyValueStore.clearCalls();

    editTask(app, { done: true });
    await waitUntilIdle();

    const partitionKey = expect.stringMatching(/^partition\/\w+\/2027-01\//);
    const indexKey = expect.stringMatching(/^index\//);
    expect(services.keyValueStore.calls).toEqual([
      { operation: 'setValues', keys: [partitionKey, indexKey] },
      { operation: 'setValues', keys: ['root'] },
      { operation: 'removeValues', keys: [indexKey, partitionKey] },
    ]);
  });

  it.each(listCrashFaults(CALLS_PER_COMMIT))(
    'keeps a cross-month move atomic in a crash at call $callIndex that applies $effect',
    async (fault) => {
      const { app, services, waitUntilIdle } = await launchWithTask();
      services.keyValueStore.injectFault(fault);

      editTask(app, { date: '2027-02-01' });
      await waitUntilIdle();

      const dates = (await listTasksAfterRelaunch(services)).map((task) => task.date);
      expect([['2027-01-31'], ['2027-02-01']]).toContainEqual(dates);
    },
  );

  it('succeeds when only the removal of replaced keys fails', async () => {
    const { app, services, getState, waitUntilIdle } = await launchWithTask();
    services.keyValueStore.failOperations('removeValues');

    editTask(app, { done: true });
    await waitUntilIdle();

    expect(getState().hasSaveFailed).toBe(false);
  });
});

describe('a root write that is applied but reported as failed', () => {
  async function launchWithUncertainRoot() {
    const runtime = await launchWithTask();
    const { keyValueStore } = runtime.services;
    const initial = { data: runtime.getState().data, keyCount: keyValueStore.values.size };
    keyValueStore.injectFault({ callIndex: ROOT_CALL_INDEX, effect: 'allKeys' });
    editTask(runtime.app, { done: true });
    await runtime.waitUntilIdle();
    return { ...runtime, initial };
  }

  it.each(listCrashFaults(CALLS_PER_COMMIT))(
    'stays readable when the retry crashes at call $callIndex and applies $effect',
    async (fault) => {
      const { app, services } = await launchWithUncertainRoot();
      services.keyValueStore.injectFault(fault);

      await saveData(app);

      expect(await listTasksAfterRelaunch(services)).toMatchObject([{ done: true }]);
    },
  );

  it('is overwritten when the data returns to its last committed value', async () => {
    const { app, services, initial, waitUntilIdle } = await launchWithUncertainRoot();

    updateData(app, () => initial.data);
    await waitUntilIdle();

    expect(await listTasksAfterRelaunch(services)).toMatchObject([{ done: false }]);
  });

  it('leaves no extra key after a successful retry', async () => {
    const { app, services, initial } = await launchWithUncertainRoot();

    await saveData(app);

    expect(services.keyValueStore.values.size).toBe(initial.keyCount);
  });
});

describe('a failed commit', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('sets hasSaveFailed and keeps the change in memory', async () => {
    const { getState } = await launchWithFailedSave();

    expect(getState().hasSaveFailed).toBe(true);
    expect(listAllTasks(getState().data.tasks)).toMatchObject([{ done: true }]);
  });

  it('is retried after 1, 2, 4, 8, 16, 30 and 30 seconds', async () => {
    const { services } = await launchWithFailedSave();
    const countAttempts = () =>
      services.keyValueStore.calls.filter((call) => call.operation === 'setValues').length;

    for (const [retryIndex, delaySeconds] of [1, 2, 4, 8, 16, 30, 30].entries()) {
      await jest.advanceTimersByTimeAsync(delaySeconds * 1000 - 1);
      expect(countAttempts()).toBe(retryIndex);
      await jest.advanceTimersByTimeAsync(1);
      expect(countAttempts()).toBe(retryIndex + 1);
    }
  });

  it('is retried on resume', async () => {
    const { services, getState, waitUntilIdle } = await launchWithFailedSave();
    services.keyValueStore.clearFaults();

    services.lifecycle.setStatus('active');
    await waitUntilIdle();

    expect(getState().hasSaveFailed).toBe(false);
  });

  it('is stored by a manual retry', async () => {
    const { app, services } = await launchWithFailedSave();
    services.keyValueStore.clearFaults();

    await saveData(app);

    expect(await listTasksAfterRelaunch(services)).toMatchObject([{ done: true }]);
  });
});
