import { noop } from 'es-toolkit';

import { listConsecutiveDates } from '@/lib/dates/isoDate';
import type { Task } from '@/lib/model/types';
import { applyTaskChanges } from '@/lib/tasks/taskIndex';
import type { AppContext } from '@/store/appContext';
import { refreshToday } from '@/store/calendarActions';
import { updateData, updateSettings } from '@/store/dataActions';
import { setPasscode } from '@/store/lock/passcodeActions';
import { deleteItem, moveItem, setItemDone } from '@/store/taskActions';
import { buildSeries, buildTask, TODAY } from '@test/builders';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';
import { launchRuntime } from '@test/launchRuntime';
import { createServicesWithPasscode, PASSCODE } from '@test/passcode';
import { setProcessTimeZone } from '@test/timeZone';

const DENTIST = buildTask({ title: 'Dentist', time: '10:00', reminderOffsetMin: 0 });
const DENTIST_DATA = { tasks: [DENTIST] };

function listFireTimes({ notifier }: FakeServices): Date[] {
  return notifier.pending.map(({ fireAt }) => fireAt);
}

function putTask(app: AppContext, task: Task): void {
  updateData(app, (data) => ({ ...data, tasks: applyTaskChanges(data.tasks, { put: [task] }) }));
}

afterEach(() => jest.restoreAllMocks());

describe('notification text', () => {
  it.each([
    ['10:00', 30, 'Today at 10:00'],
    ['10:00', 1440, 'Tomorrow at 10:00'],
    ['10:00', 2880, 'Fri, Jan 15 at 10:00'],
    ['00:10', 30, 'Tomorrow at 00:10'],
    [null, 0, 'Today'],
  ] as const)('describes time %s with offset %i as "%s"', async (time, reminderOffsetMin, body) => {
    const { services } = await launchRuntime({
      locale: { uses24HourClock: true },
      data: { tasks: [{ ...DENTIST, date: '2027-01-15', time, reminderOffsetMin }] },
    });
    expect(services.notifier.pending).toMatchObject([{ title: 'Dentist', body }]);
  });
});

describe('after an edit', () => {
  it('has one notification at 15:00 when the time changes from 10:00', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime({ data: DENTIST_DATA });
    putTask(app, { ...DENTIST, time: '15:00' });
    await waitUntilIdle();
    expect(listFireTimes(services)).toEqual([new Date('2027-01-11T15:00')]);
  });

  it('has no notification for a deleted task', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime({ data: DENTIST_DATA });
    deleteItem(app, DENTIST);
    await waitUntilIdle();
    expect(services.notifier.pending).toEqual([]);
  });

  it('shows a changed title', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime({ data: DENTIST_DATA });
    putTask(app, { ...DENTIST, title: 'Doctor' });
    await waitUntilIdle();
    expect(services.notifier.pending).toMatchObject([{ title: 'Doctor' }]);
  });

  it('reschedules a moved task at the same time', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime({ data: DENTIST_DATA });
    moveItem(app, DENTIST, '2027-01-12');
    await waitUntilIdle();
    expect(listFireTimes(services)).toEqual([new Date('2027-01-12T10:00')]);
  });
});

describe('with 500 reminders on consecutive days', () => {
  const tasks = listConsecutiveDates(TODAY, 500).map((date) =>
    buildTask({ date, reminderOffsetMin: 0 }),
  );
  const listPendingDates = ({ notifier }: FakeServices) =>
    notifier.pending.map(({ target }) => target.date);

  it('schedules exactly the nearest 60', async () => {
    const { services } = await launchRuntime({ data: { tasks } });
    expect(listPendingDates(services)).toEqual(listConsecutiveDates('2027-01-11', 60));
  });

  it('makes one cancel call and one schedule call when a task is checked', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime({ data: { tasks } });
    const cancel = jest.spyOn(services.notifier, 'cancel');
    const schedule = jest.spyOn(services.notifier, 'schedule');

    setItemDone(app, tasks[5], true);
    await waitUntilIdle();

    expect(cancel).toHaveBeenCalledTimes(1);
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('schedules nothing again after a relaunch', async () => {
    const { services } = await launchRuntime({ data: { tasks } });
    const schedule = jest.spyOn(services.notifier, 'schedule');
    await launchRuntime({ services });
    expect(schedule).not.toHaveBeenCalled();
  });

  it('refills the 60 on resume', async () => {
    const { services, waitUntilIdle } = await launchRuntime({ data: { tasks } });
    services.clock.setNow('2027-01-21T08:00');
    services.lifecycle.setStatus('active');
    await waitUntilIdle();
    expect(listPendingDates(services)).toEqual(listConsecutiveDates('2027-01-21', 60));
  });

  it('refills the 60 at midnight while the app stays open', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime({ data: { tasks } });
    services.clock.setNow('2027-01-12T00:00');
    refreshToday(app);
    await waitUntilIdle();
    expect(listPendingDates(services)).toEqual(listConsecutiveDates('2027-01-12', 60));
  });

  it('refills the 60 in a background refresh', async () => {
    const { services, refreshOutputs } = await launchRuntime({ data: { tasks } });
    services.lifecycle.setStatus('background');
    services.clock.setNow('2027-01-21T08:00');
    await refreshOutputs();
    expect(listPendingDates(services)).toEqual(listConsecutiveDates('2027-01-21', 60));
  });

  describe('when one schedule call rejects', () => {
    function launchWithRejection() {
      const services = createFakeServices();
      jest.spyOn(console, 'error').mockImplementation(noop);
      jest.spyOn(services.notifier, 'schedule').mockRejectedValueOnce(new Error('Injected fault'));
      return launchRuntime({ services, data: { tasks } });
    }

    it('schedules the other 59', async () => {
      const { services } = await launchWithRejection();
      expect(services.notifier.pending).toHaveLength(59);
    });

    it('repeats the call on resume', async () => {
      const { services, waitUntilIdle } = await launchWithRejection();
      services.lifecycle.setStatus('active');
      await waitUntilIdle();
      expect(services.notifier.pending).toHaveLength(60);
    });
  });
});

describe('while the app is closed', () => {
  it('delivers five notifications for a weekly series in five weeks', async () => {
    const series = [buildSeries({ reminderOffsetMin: 0 })];
    const { services, stop } = await launchRuntime({ data: { series } });
    stop();
    services.clock.setNow('2027-02-15T08:00');
    expect(services.notifier.delivered).toHaveLength(5);
  });

  it('fires Sundays at 08:00 in New York at 13:00Z on 03-07 and 12:00Z on 03-14', async () => {
    setProcessTimeZone('America/New_York');
    const series = [buildSeries({ anchorDate: '2027-03-07', time: '08:00', reminderOffsetMin: 0 })];
    const { services } = await launchRuntime({ data: { series } });
    expect(listFireTimes(services).slice(0, 2)).toEqual([
      new Date('2027-03-07T13:00Z'),
      new Date('2027-03-14T12:00Z'),
    ]);
  });
});

describe('at launch', () => {
  it('moves a 12:00 reminder entered in Seoul to 12:00 in London', async () => {
    setProcessTimeZone('Asia/Seoul');
    const tasks = [{ ...DENTIST, date: '2027-01-15', time: '12:00' }];
    const { services } = await launchRuntime({ data: { tasks } });

    setProcessTimeZone('Europe/London');
    await launchRuntime({ services });

    expect(listFireTimes(services)).toEqual([new Date('2027-01-15T12:00Z')]);
  });

  it('keeps the pending notifications when storage is unreadable', async () => {
    const { services } = await launchRuntime({ data: DENTIST_DATA });
    services.keyValueStore.failOperations('getValues');
    await launchRuntime({ services });
    expect(services.notifier.pending).toHaveLength(1);
  });
});

describe('with permission denied', () => {
  function launchWithoutPermission() {
    const services = createFakeServices();
    services.notifier.setPermission('denied');
    return launchRuntime({ services, data: DENTIST_DATA });
  }

  it('schedules nothing', async () => {
    const { services } = await launchWithoutPermission();
    expect(services.notifier.pending).toEqual([]);
  });

  it('schedules on the resume after the user grants it in the system settings', async () => {
    const { services, waitUntilIdle } = await launchWithoutPermission();
    services.notifier.setPermission('granted');
    services.lifecycle.setStatus('active');
    await waitUntilIdle();
    expect(services.notifier.pending).toHaveLength(1);
  });
});

describe('with a passcode', () => {
  it('replaces the title of a pending notification', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime({ data: DENTIST_DATA });
    await setPasscode(app, PASSCODE);
    await waitUntilIdle();
    expect(services.notifier.pending).toMatchObject([{ title: 'Task reminder' }]);
    expect(JSON.stringify(services.notifier.pending)).not.toContain('Dentist');
  });

  it('dismisses a delivered notification that shows a title', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime({ data: DENTIST_DATA });
    services.clock.setNow('2027-01-11T10:01');
    await setPasscode(app, PASSCODE);
    await waitUntilIdle();
    expect(services.notifier.delivered).toEqual([]);
  });

  it('keeps a delivered notification that shows no title', async () => {
    const services = await createServicesWithPasscode();
    await launchRuntime({ services, data: DENTIST_DATA });
    services.clock.setNow('2027-01-11T10:01');
    await launchRuntime({ services });
    expect(services.notifier.delivered).toMatchObject([{ title: 'Task reminder' }]);
  });

  it('shows the title when showTitlesWhenLocked is turned on', async () => {
    const services = await createServicesWithPasscode();
    const { app, waitUntilIdle } = await launchRuntime({ services, data: DENTIST_DATA });
    updateSettings(app, { showTitlesWhenLocked: true });
    await waitUntilIdle();
    expect(services.notifier.pending).toMatchObject([{ title: 'Dentist' }]);
  });
});
