import { createComputedOccurrence } from '@/lib/tasks/checklist';
import { updateSettings } from '@/store/dataActions';
import { addTasks, setItemDone } from '@/store/taskActions';
import { buildSeries, buildTask, TODAY } from '@test/builders';
import { createFakeServices } from '@test/fakes/fakeServices';
import { launchRuntime } from '@test/launchRuntime';

const WEEKLY_SERIES = buildSeries();
const DATA = {
  series: [WEEKLY_SERIES],
  tasks: [
    buildTask({ date: '2027-01-10' }),
    buildTask(),
    buildTask(),
    buildTask({ done: true }),
    buildTask({ date: '2027-01-12' }),
    buildTask({ date: '2027-01-15' }),
    buildTask({ date: '2027-01-15' }),
  ],
};

describe('badge subscriber', () => {
  it("counts today's two open tasks and one occurrence", async () => {
    const { services } = await launchRuntime({ data: DATA });
    expect(services.notifier.badgeCount).toBe(3);
  });

  it('shows 2 after the occurrence is checked', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime({ data: DATA });
    setItemDone(app, createComputedOccurrence(WEEKLY_SERIES, TODAY), true);
    await waitUntilIdle();
    expect(services.notifier.badgeCount).toBe(2);
  });

  it.each([
    ['2027-01-11T23:59', 3],
    ['2027-01-12T00:00', 1],
    ['2027-01-13T00:00', 0],
    ['2027-01-15T00:00', 2],
  ])('at %s with the app closed, shows %i', async (now, expectedCount) => {
    const { services, stop } = await launchRuntime({ data: DATA });
    stop();
    services.clock.setNow(now);
    expect(services.notifier.badgeCount).toBe(expectedCount);
  });

  it.each(['2027-01-11T08:00', '2027-01-12T00:00'])(
    'shows 0 at %s when badgeOn is false',
    async (now) => {
      const { app, services, waitUntilIdle } = await launchRuntime({ data: DATA });
      updateSettings(app, { badgeOn: false });
      await waitUntilIdle();
      services.clock.setNow(now);
      expect(services.notifier.badgeCount).toBe(0);
    },
  );

  it('recomputes the count in a background refresh after the last precomputed midnight', async () => {
    const { services, refreshOutputs } = await launchRuntime({ data: DATA });
    services.clock.setNow('2027-01-18T03:00');
    await refreshOutputs();
    expect(services.notifier.badgeCount).toBe(1);
  });

  it('does not call setBadge for an edit that changes no count', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime({ data: DATA });
    const setBadge = jest.spyOn(services.notifier, 'setBadge');
    addTasks(app, { titles: ['Later'], date: '2027-06-01', categoryId: null });
    await waitUntilIdle();
    expect(setBadge).not.toHaveBeenCalled();
  });

  it('does not call setBadge without permission', async () => {
    const services = createFakeServices();
    services.notifier.setPermission('denied');
    const setBadge = jest.spyOn(services.notifier, 'setBadge');
    await launchRuntime({ services, data: DATA });
    expect(setBadge).not.toHaveBeenCalled();
  });
});
