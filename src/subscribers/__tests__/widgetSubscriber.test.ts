import { noop, range } from 'es-toolkit';

import { updateSettings } from '@/store/dataActions';
import { setPasscode } from '@/store/lock/passcodeActions';
import { addTasks } from '@/store/taskActions';
import { buildCategory, buildSeries, buildTask, TODAY, type DataOverrides } from '@test/builders';
import { createFakeServices } from '@test/fakes/fakeServices';
import { launchRuntime } from '@test/launchRuntime';
import { createServicesWithPasscode, launchUnlockedRuntime, PASSCODE } from '@test/passcode';

const DISTANT_TASKS = { titles: ['Later'], date: '2027-06-01', categoryId: null };

async function publishToday(data: DataOverrides) {
  const { services } = await launchRuntime({ data, locale: { uses24HourClock: true } });
  return services.widgetPublisher.snapshot?.days[0];
}

afterEach(() => jest.restoreAllMocks());

describe('snapshot content', () => {
  it('holds 14 days from today', async () => {
    const { services } = await launchRuntime();
    const days = services.widgetPublisher.snapshot?.days ?? [];
    expect([days.length, days[0].date, days[13].date]).toEqual([14, '2027-01-11', '2027-01-24']);
  });

  it('lists open items in checklist order, with formatted text', async () => {
    const day = await publishToday({
      tasks: [buildTask({ title: 'Dentist', time: '15:30' }), buildTask({ done: true })],
      series: [buildSeries({ title: 'Gym' })],
    });
    expect(day).toMatchObject({
      heading: 'Mon 11',
      state: 'tasks',
      openCount: 2,
      countSuffix: 'left',
      summary: '2 tasks left',
      items: [
        { title: 'Gym', time: '' },
        { title: 'Dentist', time: '15:30' },
      ],
    });
  });

  it('colors an item by its category, and lightens the color for dark mode', async () => {
    const category = buildCategory({ colour: '#F57C00' });
    const tasks = [buildTask({ categoryId: category.id })];
    const day = await publishToday({ categories: [category], tasks });
    expect(day?.items).toMatchObject([{ lightColor: '#f57c00', darkColor: '#ff901f' }]);
  });

  it('holds six of eight items, with an overflow label per row count', async () => {
    const day = await publishToday({ tasks: range(8).map(() => buildTask()) });
    expect(day?.items).toHaveLength(6);
    expect([day?.overflowLabels[3], day?.overflowLabels[6]]).toEqual(['+5 more', '+2 more']);
  });

  it('has no overflow label for a row count that fits every item', async () => {
    const day = await publishToday({ tasks: [buildTask(), buildTask()] });
    expect(day?.overflowLabels).toEqual(['+2 more', '+1 more', '', '', '', '', '']);
  });

  it('marks a day with no items as empty', async () => {
    expect(await publishToday({})).toMatchObject({
      state: 'empty',
      message: 'Nothing planned',
      summary: 'Nothing planned',
    });
  });

  it('marks a day with only done items as allDone', async () => {
    const day = await publishToday({ tasks: [buildTask({ done: true })] });
    expect(day).toMatchObject({ state: 'allDone', message: 'All done today', summary: 'All done' });
  });

  it("holds Friday's heading and tasks when the app was last opened on Wednesday", async () => {
    const tasks = [buildTask({ title: 'Payday', date: '2027-01-15' })];
    const { services } = await launchRuntime({ now: '2027-01-13T08:00', data: { tasks } });
    const friday = services.widgetPublisher.snapshot?.days.find(
      ({ date }) => date === '2027-01-15',
    );
    expect(friday).toMatchObject({ heading: 'Fri 15', items: [{ title: 'Payday' }] });
  });
});

describe('with a passcode', () => {
  const data = { tasks: [buildTask({ title: 'Dentist' })] };

  it('keeps the count and removes the items', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime({ data });
    await setPasscode(app, PASSCODE);
    await waitUntilIdle();
    expect(services.widgetPublisher.snapshot?.days[0]).toMatchObject({
      state: 'titlesHidden',
      openCount: 1,
      items: [],
      overflowLabels: [],
    });
  });

  it('removes the titles of a publication that was applied but reported as failed', async () => {
    const { app, services, waitUntilIdle } = await launchUnlockedRuntime(data);
    const { widgetPublisher } = services;
    const { publishSnapshot } = widgetPublisher;
    jest.spyOn(console, 'error').mockImplementation(noop);
    jest.spyOn(widgetPublisher, 'publishSnapshot').mockImplementationOnce(async (snapshot) => {
      await publishSnapshot(snapshot);
      throw new Error('Injected fault');
    });
    updateSettings(app, { showTitlesWhenLocked: true });
    await waitUntilIdle();

    updateSettings(app, { showTitlesWhenLocked: false });
    await waitUntilIdle();

    expect(widgetPublisher.snapshot?.days[0].items).toEqual([]);
  });

  it('publishes no title at any point of a launch', async () => {
    const services = await createServicesWithPasscode();
    const publishSnapshot = jest.spyOn(services.widgetPublisher, 'publishSnapshot');
    await launchRuntime({ services, data });
    expect(publishSnapshot).toHaveBeenCalled();
    expect(JSON.stringify(publishSnapshot.mock.calls)).not.toContain('Dentist');
  });
});

describe('publication', () => {
  it('follows an edit of today', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime();
    addTasks(app, { titles: ['Milk'], date: TODAY, categoryId: null });
    await waitUntilIdle();
    expect(services.widgetPublisher.snapshot?.days[0].items).toMatchObject([{ title: 'Milk' }]);
  });

  it('is skipped after an edit outside the 14 days', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime();
    const publishSnapshot = jest.spyOn(services.widgetPublisher, 'publishSnapshot');
    addTasks(app, DISTANT_TASKS);
    await waitUntilIdle();
    expect(publishSnapshot).not.toHaveBeenCalled();
  });

  it('advances the first day in a background refresh', async () => {
    const { services, refreshOutputs } = await launchRuntime();
    services.clock.setNow('2027-01-20T03:00');
    await refreshOutputs();
    expect(services.widgetPublisher.snapshot?.days[0].date).toBe('2027-01-20');
  });

  it('replaces a cleared snapshot on resume', async () => {
    const { services, waitUntilIdle } = await launchRuntime();
    await services.widgetPublisher.clearSnapshot();
    services.lifecycle.setStatus('active');
    await waitUntilIdle();
    expect(services.widgetPublisher.snapshot).not.toBeNull();
  });

  it('is repeated on the next edit after it rejects', async () => {
    const services = createFakeServices();
    jest.spyOn(console, 'error').mockImplementation(noop);
    jest
      .spyOn(services.widgetPublisher, 'publishSnapshot')
      .mockRejectedValueOnce(new Error('Injected fault'));
    const { app, waitUntilIdle } = await launchRuntime({ services });

    addTasks(app, DISTANT_TASKS);
    await waitUntilIdle();

    expect(services.widgetPublisher.snapshot).not.toBeNull();
  });
});
