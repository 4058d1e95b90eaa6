import { screen, within } from '@testing-library/react-native';

import { HOLIDAY_DATA_VERSION } from '@/lib/holidays/holidayFiles.generated';

import { pressButton, renderApp } from '../renderApp';

const CACHE_KEY = `holidays/${HOLIDAY_DATA_VERSION}/US/2027`;

// Every test in this file runs offline.
globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));

function queryNewYearLabel() {
  return within(screen.getByTestId('day-cell-2027-01-01')).queryByText("New Year's Day");
}

it("acceptance check 7: offline, with the year cached, January shows New Year's Day", async () => {
  const { services } = await renderApp({ locale: { regionCode: 'US' } });
  expect(services.keyValueStore.values.get(CACHE_KEY)).toContain("New Year's Day");

  await renderApp({ services });

  expect(queryNewYearLabel()).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

it('shows holidays when their cache entry is damaged', async () => {
  const { services } = await renderApp();
  services.keyValueStore.values.set(CACHE_KEY, '[{"country":');

  await renderApp({ services });

  expect(queryNewYearLabel()).toBeOnTheScreen();
});

it('shows no holidays when the device has no region', async () => {
  await renderApp({ locale: { regionCode: null } });

  expect(queryNewYearLabel()).toBeNull();
});

it('lists every holiday name of the selected date', async () => {
  await renderApp({ now: '2025-05-01T08:00', locale: { regionCode: 'KR' } });

  await pressButton(/May 5, 2025/);

  const checklist = within(screen.getByTestId('checklist'));
  expect(checklist.getByText("Buddha's Birthday")).toBeOnTheScreen();
  expect(checklist.getByText("Children's Day")).toBeOnTheScreen();
});
