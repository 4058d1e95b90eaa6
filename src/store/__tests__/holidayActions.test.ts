import { HOLIDAY_DATA_VERSION } from '@/lib/holidays/holidayFiles.generated';
import { createFakeServices } from '@test/fakes/fakeServices';
import { launchRuntime } from '@test/launchRuntime';

import { cacheHolidays } from '../holidayActions';

const CACHE_KEY = `holidays/${HOLIDAY_DATA_VERSION}/US/2027`;

async function launchWithCache() {
  const { app, services } = await launchRuntime({ now: '2027-01-11T08:00:00Z' });
  const { values } = services.keyValueStore;
  const readCachedRows = () => JSON.parse(values.get(CACHE_KEY) ?? '[]');
  return { app, services, values, readCachedRows };
}

describe('cacheHolidays', () => {
  it('copies the rows of the country and year with fetchedAt', async () => {
    const { app, readCachedRows } = await launchWithCache();

    await cacheHolidays(app, 'US', 2027);

    expect(readCachedRows()).toHaveLength(15);
    expect(readCachedRows()[0]).toMatchObject({
      country: 'US',
      year: 2027,
      date: '2027-01-01',
      name: "New Year's Day",
      type: 'public',
      fetchedAt: '2027-01-11T08:00:00.000Z',
    });
  });

  it('copies a country and year once', async () => {
    const { app, services, readCachedRows } = await launchWithCache();
    await cacheHolidays(app, 'US', 2027);
    services.clock.setNow('2027-02-01T08:00:00Z');

    await cacheHolidays(app, 'US', 2027);

    expect(readCachedRows()[0].fetchedAt).toBe('2027-01-11T08:00:00.000Z');
  });

  it.each(['[{"country":', '{}', '[]'])('replaces the damaged entry %s', async (damagedJson) => {
    const { app, values, readCachedRows } = await launchWithCache();
    values.set(CACHE_KEY, damagedJson);

    await cacheHolidays(app, 'US', 2027);

    expect(readCachedRows()).toHaveLength(15);
  });

  it('removes the entries of an earlier data version and no other key', async () => {
    const { app, values } = await launchWithCache();
    await cacheHolidays(app, 'KR', 2027);
    const expectedKeys = [...values.keys(), CACHE_KEY];
    values.set('holidays/00000000/US/2026', '[]');

    await cacheHolidays(app, 'US', 2027);

    expect([...values.keys()]).toEqual(expectedKeys);
  });

  it('does not access storage for a year that is not bundled', async () => {
    const { app, services } = await launchWithCache();
    services.keyValueStore.clearCalls();

    await cacheHolidays(app, 'US', 1961);

    expect(services.keyValueStore.calls).toEqual([]);
  });

  it('writes nothing after a failed load', async () => {
    const services = createFakeServices();
    await launchRuntime({ services });
    services.keyValueStore.failOperations('getValues');
    const { app } = await launchRuntime({ services });
    services.keyValueStore.clearFaults();

    await cacheHolidays(app, 'US', 2027);

    expect(services.keyValueStore.values.has(CACHE_KEY)).toBe(false);
  });

  it.each(['getValues', 'setValues', 'listKeys'] as const)(
    'resolves when %s rejects',
    async (operation) => {
      const { app, services } = await launchWithCache();
      services.keyValueStore.failOperations(operation);

      await expect(cacheHolidays(app, 'US', 2027)).resolves.toBe('failed');
    },
  );
});
