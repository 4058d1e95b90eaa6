import fc from 'fast-check';

import { buildCategory, buildData, buildSeries, buildTask } from '@test/builders';
import { FAULT_EFFECTS, type StorageFault } from '@test/fakes/fakeKeyValueStore';
import { launchRuntime, type LaunchedRuntime } from '@test/launchRuntime';

import { createDeterministicServices } from './deterministicServices';
import { editCommand } from './editCommands';
import { expectConsistentData, expectCurrentOutputs } from './expectations';
import { createBackup, operationCommand, type Session } from './operationCommands';
import { getRunParameters } from './runParameters';
import { createStorageModel, type StoredState } from './storageModel';

/** Near the end of a month, so that moves cross storage partitions. */
const START_TIME = '2027-01-29T08:00';

/** The second storage call of a commit is its commit point. */
const ROOT_WRITE_CALL_INDEX = 1;

const INITIAL_DATA = {
  categories: [buildCategory({ id: 'work', name: 'Work' }), buildCategory({ id: 'home' })],
  series: [
    buildSeries({ title: 'Gym', anchorDate: '2027-01-18', reminderOffsetMin: 0 }),
    buildSeries({ title: 'Mail', rule: 'daily', anchorDate: '2027-01-27', categoryId: 'work' }),
    buildSeries({ title: 'Rent', rule: 'monthly', anchorDate: '2026-12-31', time: '08:30' }),
  ],
  tasks: [
    buildTask({ title: 'Report', date: '2027-01-27', categoryId: 'work' }),
    buildTask({ title: 'Laundry', date: '2027-01-29', categoryId: 'home' }),
    buildTask({ title: 'Dentist', date: '2027-02-01', reminderOffsetMin: 1440 }),
  ],
};

const storageFault = fc.record({
  callIndex: fc.oneof(fc.constant(ROOT_WRITE_CALL_INDEX), fc.nat(5)),
  effect: fc.constantFrom(...FAULT_EFFECTS),
  isCrash: fc.boolean(),
});

/** Nothing waits for a save within a step, so its commands overlap the subscribers' passes. */
const step = fc.record({
  fault: fc.option(storageFault, { freq: 2 }),
  edits: fc.array(editCommand, { maxLength: 5 }),
  operation: fc.option(operationCommand, { freq: 2 }),
  relaunch: fc.option(fc.record({ fault: fc.option(storageFault, { freq: 2 }) }), { freq: 2 }),
});

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

async function startSession(): Promise<Session> {
  const services = createDeterministicServices(START_TIME);
  const session: Session = {
    runtime: await launchRuntime({ services, data: INITIAL_DATA }),
    model: createStorageModel({ data: buildData(INITIAL_DATA), preRestoreData: null }),
    backups: [],
  };
  await createBackup(session);
  return session;
}

async function readState({ app, getState }: LaunchedRuntime): Promise<StoredState> {
  const { data, backup } = getState();
  if (!backup.preRestoreCopy) return { data, preRestoreData: null };
  const copy = await app.repository.runExclusive((storage) => storage.readPreRestoreCopy());
  return { data, preRestoreData: copy.data };
}

async function runCommands(session: Session, { fault, edits, operation }: Step): Promise<void> {
  const { runtime, model } = session;
  const { keyValueStore } = runtime.services;
  if (fault) keyValueStore.injectFault(fault);
  for (const edit of edits) {
    await edit.run(runtime.app);
    model.recordEdit(runtime.getState().data);
    expectConsistentData(runtime.getState().data);
  }
  await operation?.run(session);
  await runtime.waitUntilIdle();
  keyValueStore.clearFaults();

  model.expectVisibleState(await readState(runtime), !runtime.getState().hasSaveFailed);
  expectCurrentOutputs(runtime);
}

/** With `launchFault`, a launch that meets that fault precedes the one that is checked. */
async function relaunchApp(session: Session, launchFault: StorageFault | null): Promise<void> {
  const { services } = session.runtime;
  if (launchFault) {
    services.keyValueStore.injectFault(launchFault);
    await launchRuntime({ services });
    services.keyValueStore.clearFaults();
  }
  session.runtime = await launchRuntime({ services });

  expect(session.runtime.getState().loadStatus).toBe('ready');
  session.model.expectLoadedState(await readState(session.runtime));
  expectCurrentOutputs(session.runtime);
}

afterEach(() => jest.restoreAllMocks());

it('keeps committed data and current outputs through any actions, faults and relaunches', async () => {
  const logError = jest.spyOn(console, 'error');

  const property = fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
    logError.mockClear();
    const session = await startSession();
    for (const currentStep of steps) {
      await runCommands(session, currentStep);
      if (currentStep.relaunch) await relaunchApp(session, currentStep.relaunch.fault);
    }
    session.runtime.stop();
    expect(logError).not.toHaveBeenCalled();
  });

  await fc.assert(property, getRunParameters(70));
});
