import { listChecklistItems } from '@/lib/tasks/checklist';
import { restoreBackup, undoRestore } from '@/store/backup/restoreActions';
import { unlockWithPasscode } from '@/store/lock/passcodeActions';
import { buildParsedBackup } from '@test/backupHelpers';
import { buildSeries } from '@test/builders';
import { launchRuntime, startRuntime } from '@test/launchRuntime';
import { createServicesWithPasscode, PASSCODE } from '@test/passcode';

const DATA = { series: [buildSeries({ id: 'gym', reminderOffsetMin: 0 })] };
const TARGET = { date: '2027-01-18', itemKey: 'gym@2027-01-18' };

describe('a tap on a reminder', () => {
  const tap = { action: 'open', target: TARGET } as const;

  it('opens Calendar on the day of its task', async () => {
    const { services, getState } = await launchRuntime({ data: DATA });
    services.notifier.emitResponse(tap);
    expect(getState()).toMatchObject({ selectedDate: '2027-01-18', calendarRequestCount: 1 });
  });

  it('opens yesterday when the app was last active on that day', async () => {
    const { services, getState } = await launchRuntime({ data: DATA });
    services.lifecycle.setStatus('background');
    services.clock.setNow('2027-01-12T07:00');

    services.notifier.emitResponse({
      action: 'open',
      target: services.notifier.delivered[0].target,
    });
    services.lifecycle.setStatus('active');

    expect(getState()).toMatchObject({ today: '2027-01-12', selectedDate: '2027-01-11' });
  });

  it('opens the day only after the unlock', async () => {
    const services = await createServicesWithPasscode();
    const { app, getState } = await launchRuntime({ services, data: DATA });

    services.notifier.emitResponse(tap);
    expect(getState().selectedDate).toBe('2027-01-11');

    await unlockWithPasscode(app, PASSCODE);
    expect(getState().selectedDate).toBe('2027-01-18');
  });

  it('does not open the day when it arrives just before a resume that locks', async () => {
    const services = await createServicesWithPasscode();
    const { app, getState } = await launchRuntime({ services, data: DATA });
    await unlockWithPasscode(app, PASSCODE);
    services.lifecycle.setStatus('background');
    services.clock.advanceByMs(61_000);

    services.notifier.emitResponse(tap);
    services.lifecycle.setStatus('active');

    expect(getState().selectedDate).toBe('2027-01-11');
  });
});

describe('"Mark as done"', () => {
  const markDone = { action: 'markDone', target: TARGET } as const;

  it('checks only the occurrence on 01-18', async () => {
    const { services, getState } = await launchRuntime({ data: DATA });
    const { target } = services.notifier.pending[1];

    services.notifier.emitResponse({ action: 'markDone', target });

    const doneStates = ['2027-01-11', '2027-01-18', '2027-01-25'].map(
      (date) => listChecklistItems(getState().data, date)[0].done,
    );
    expect(doneStates).toEqual([false, true, false]);
  });

  it('checks the item when it arrives before the data has loaded', async () => {
    const { services, getState, waitUntilIdle } = await startRuntime({ data: DATA });
    expect(getState().loadStatus).toBe('loading');

    services.notifier.emitResponse(markDone);
    await waitUntilIdle();

    expect(listChecklistItems(getState().data, '2027-01-18')).toMatchObject([{ done: true }]);
  });

  it('checks the item while the app is locked', async () => {
    const services = await createServicesWithPasscode();
    const { getState } = await launchRuntime({ services, data: DATA });
    services.notifier.emitResponse(markDone);
    expect(listChecklistItems(getState().data, '2027-01-18')).toMatchObject([{ done: true }]);
  });

  it('changes no data when the item no longer exists', async () => {
    const { services, getState } = await launchRuntime();
    const { data } = getState();
    services.notifier.emitResponse(markDone);
    expect(getState().data).toBe(data);
  });

  it('does not leave an open editor', async () => {
    const { app, services, getState } = await launchRuntime({ data: DATA });
    app.store.setState({ openEditorCount: 1 });
    services.notifier.emitResponse(markDone);
    expect(getState().calendarRequestCount).toBe(0);
  });

  describe('during a restore', () => {
    const backup = buildParsedBackup({ series: [{ ...DATA.series[0], title: 'Restored' }] });

    it('checks and stores the item in the restored data', async () => {
      const { app, services, waitUntilIdle } = await launchRuntime({ data: DATA });

      const restore = restoreBackup(app, backup);
      services.notifier.emitResponse(markDone);
      await restore;
      await waitUntilIdle();

      const { getState } = await launchRuntime({ services });
      expect(listChecklistItems(getState().data, '2027-01-18')).toMatchObject([
        { title: 'Restored', done: true },
      ]);
    });

    it('checks the item in the previous data when the restore fails', async () => {
      const { app, services, getState } = await launchRuntime({ data: DATA });
      services.keyValueStore.injectFault({ callIndex: 0 });

      const restore = restoreBackup(app, backup);
      services.notifier.emitResponse(markDone);

      expect(await restore).toMatchObject({ status: 'failed' });
      expect(listChecklistItems(getState().data, '2027-01-18')).toMatchObject([{ done: true }]);
    });

    it('checks the item in the data that "Undo restore" returns to', async () => {
      const { app, services, getState } = await launchRuntime({ data: DATA });
      await restoreBackup(app, buildParsedBackup({}));

      const undo = undoRestore(app);
      services.notifier.emitResponse(markDone);
      await undo;

      expect(listChecklistItems(getState().data, '2027-01-18')).toMatchObject([{ done: true }]);
    });
  });
});

describe('a URL', () => {
  it('opens Calendar on today when it is jotday://today', async () => {
    const { app, services, getState } = await launchRuntime();
    app.store.setState({ selectedDate: '2027-05-05' });
    services.lifecycle.openUrl('jotday://today');
    expect(getState()).toMatchObject({ selectedDate: '2027-01-11', calendarRequestCount: 1 });
  });

  it('is ignored otherwise', async () => {
    const { services, getState } = await launchRuntime();
    services.lifecycle.openUrl('jotday://other');
    expect(getState().calendarRequestCount).toBe(0);
  });
});
