import fc from 'fast-check';

import type { AppData } from '@/lib/model/types';
import { applyTaskChanges } from '@/lib/tasks/taskIndex';
import { summarizeData } from '@/lib/backup/dataSummary';
import { buildData, buildTask } from '@test/builders';
import { FAULT_EFFECTS } from '@test/fakes/fakeKeyValueStore';
import { createFakeServices } from '@test/fakes/fakeServices';

import { createDataStorage, type DataStorage } from '../dataStorage';

const step = fc.record({
  kind: fc.constantFrom('edit', 'restore', 'reset'),
  date: fc.constantFrom('2027-01-11', '2027-02-11', '2027-03-11'),
  fault: fc.record({
    callIndex: fc.nat(4),
    effect: fc.constantFrom(...FAULT_EFFECTS),
    isCrash: fc.boolean(),
  }),
});

function commitStep(storage: DataStorage, kind: string, previousData: AppData, data: AppData) {
  if (kind === 'edit') return storage.commitChanges({ data });
  if (kind === 'reset') return storage.commitReset({ data });
  const summary = summarizeData(previousData, '2027-01-11T08:00:00.000Z');
  return storage.commitChanges({
    data,
    preRestoreCopy: { data: previousData, isUneditedRestore: false, summary },
  });
}

it('holds the last successful commit, or a later attempt, after any sequence of faults', async () => {
  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    const services = createFakeServices();
    const storage = createDataStorage(services);
    let data = buildData();
    await storage.commitReset({ data });
    let expectedStates = [data];

    for (const { kind, date, fault } of steps) {
      const previousData = data;
      data = { ...data, tasks: applyTaskChanges(data.tasks, { put: [buildTask({ date })] }) };
      services.keyValueStore.injectFault(fault);
      const [{ status }] = await Promise.allSettled([
        commitStep(storage, kind, previousData, data),
      ]);
      services.keyValueStore.clearFaults();
      expectedStates = status === 'fulfilled' ? [data] : [...expectedStates, data];

      const reader = createDataStorage(services);
      const commit = await reader.loadCommit();
      expect(expectedStates).toContainEqual(commit?.data);
      if (commit?.index.preRestoreCopy)
        await expect(reader.readPreRestoreCopy()).resolves.toBeDefined();
    }
  });

  await fc.assert(property, { seed: 20270111, numRuns: 300 });
});
