import { buildDDay } from '@test/builders';
import { launchRuntime } from '@test/launchRuntime';

import { addDDay, deleteDDay, updateDDay } from '../ddayActions';
import { undoLastChange } from '../taskActions';

const together = buildDDay({ title: 'Together' });
const smokeFree = buildDDay({ title: 'Smoke-free' });
const data = { ddays: [together, smokeFree] };

describe('addDDay', () => {
  it('stores the title trimmed and on one line', async () => {
    const { app, getState } = await launchRuntime();
    addDDay(app, { title: ' New\r\njob ', startDate: '2025-01-01' });
    expect(getState().data.ddays).toMatchObject([{ title: 'New job', startDate: '2025-01-01' }]);
  });
});

describe('updateDDay', () => {
  it('changes one counter', async () => {
    const { app, getState } = await launchRuntime({ data });
    updateDDay(app, together.id, { title: 'Married', startDate: '2020-06-20' });
    expect(getState().data.ddays).toEqual([
      { ...together, title: 'Married', startDate: '2020-06-20' },
      smokeFree,
    ]);
  });
});

describe('deleteDDay', () => {
  it('removes one counter', async () => {
    const { app, getState } = await launchRuntime({ data });
    deleteDDay(app, together);
    expect(getState().data.ddays).toEqual([smokeFree]);
  });

  it('shortens a long title in the toast', async () => {
    const dday = buildDDay({ title: 'a'.repeat(200) });
    const { app, getState } = await launchRuntime({ data: { ddays: [dday] } });
    deleteDDay(app, dday);
    expect(getState().toast?.message).toBe(`Deleted “${'a'.repeat(32)}…”`);
  });

  it('restores the counter at its index on Undo', async () => {
    const { app, getState } = await launchRuntime({ data });
    deleteDDay(app, together);
    undoLastChange(app);
    expect(getState().data.ddays).toEqual([together, smokeFree]);
  });
});
