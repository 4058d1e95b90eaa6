import { selectDate } from '@/store/calendarActions';
import { openQuickEntry } from '@/store/editorActions';
import type { FakeServices } from '@test/fakes/fakeServices';
import { launchRuntime } from '@test/launchRuntime';

function launchBeforeMidnight() {
  return launchRuntime({ now: '2027-01-11T23:59' });
}

function resumeAfterMidnight({ lifecycle, clock }: FakeServices) {
  lifecycle.setStatus('background');
  clock.setNow('2027-01-12T00:01');
  lifecycle.setStatus('active');
}

afterEach(() => jest.useRealTimers());

it('advances today and the selection on a resume after midnight', async () => {
  const { services, getState } = await launchBeforeMidnight();

  resumeAfterMidnight(services);

  expect(getState()).toMatchObject({ today: '2027-01-12', selectedDate: '2027-01-12' });
});

it('advances today at midnight while the app is open', async () => {
  jest.useFakeTimers();
  const { services, getState } = await launchBeforeMidnight();

  services.clock.advanceByMs(60_000);
  jest.advanceTimersByTime(60_000);

  expect(getState().today).toBe('2027-01-12');
});

it('keeps a selection that was not on today', async () => {
  const { app, services, getState } = await launchBeforeMidnight();
  selectDate(app, '2027-01-20');

  resumeAfterMidnight(services);

  expect(getState().selectedDate).toBe('2027-01-20');
});

it('keeps the selection while Quick Entry is open', async () => {
  const { app, services, getState } = await launchBeforeMidnight();
  openQuickEntry(app);

  resumeAfterMidnight(services);

  expect(getState()).toMatchObject({ today: '2027-01-12', selectedDate: '2027-01-11' });
});

it('reads the device locale again on resume', async () => {
  const { services, getState } = await launchRuntime();

  services.device.setLocale({ uses24HourClock: true });
  services.lifecycle.setStatus('active');

  expect(getState().deviceLocale.uses24HourClock).toBe(true);
});
