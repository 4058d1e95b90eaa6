import { fireEvent, screen } from '@testing-library/react-native';

import type { Series, Task } from '@/lib/model/types';
import { selectDate } from '@/store/calendarActions';

import { buildCategory, buildSeries, buildTask } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import type { LaunchOptions } from '../launchRuntime';
import {
  changeText,
  listRowTitles,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';

const PAST_NOTICE = 'The reminder time has passed, so you won’t be reminded.';

/** Opens Task Detail for a task "Dentist" on today. */
async function openTask(fields: Partial<Task> = {}, options: LaunchOptions = {}) {
  const tasks = [buildTask({ title: 'Dentist', ...fields })];
  const runtime = await renderApp({ ...options, data: { ...options.data, tasks } });
  await pressButton(/^Dentist/);
  return runtime;
}

/** Opens Task Detail for today's occurrence of a weekly series "Gym". */
async function openOccurrence(fields: Partial<Series> = {}) {
  const runtime = await renderApp({ data: { series: [buildSeries({ title: 'Gym', ...fields })] } });
  await pressButton(/^Gym/);
  return runtime;
}

async function chooseOption(field: RegExp, option: RegExp) {
  await pressButton(field);
  await pressControl('radio', option);
}

describe('editing', () => {
  it('disables Save until something changes', async () => {
    await openTask();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('shows the saved title, time and category on the row', async () => {
    const categories = [buildCategory({ name: 'Health' })];
    const { services } = await openTask({}, { data: { categories } });

    await changeText('Title', ' Doctor ');
    await performAction(() => fireEvent(screen.getByLabelText('All-day'), 'valueChange', false));
    await pressButton(/^Time/);
    await performAction(() => services.timePicker.selectTime('15:30'));
    await chooseOption(/Category/, /Health/);
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Doctor, 3:30 PM, Health' })).toBeOnTheScreen();
  });

  it('refuses to save an empty title', async () => {
    await openTask();

    await changeText('Title', ' ');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Give this task a title.' })).toBeOnTheScreen();
  });

  it('saves once a refused title is corrected', async () => {
    await openTask();
    await changeText('Title', '');
    await pressButton('Save');

    await changeText('Title', 'Doctor');
    await pressButton('Save');

    expect(listRowTitles()).toEqual(['Doctor']);
  });

  it('asks before it discards changes', async () => {
    await openTask();
    await changeText('Title', 'Doctor');

    await pressButton('Close');
    await pressButton(/^Discard/);

    expect(listRowTitles()).toEqual(['Dentist']);
  });

  it('deletes a plain task at once, even with unsaved changes', async () => {
    await openTask();
    await changeText('Title', 'Doctor');

    await pressButton('Delete task');

    expect(screen.getByText('Nothing planned — tap + to add')).toBeOnTheScreen();
  });
});

describe('repeats', () => {
  it('acceptance check 4: a yearly birthday on 2024-02-29 shows on 2025-02-28', async () => {
    const { app } = await openTask({ date: '2024-02-29' }, { now: '2024-02-29T08:00' });
    await changeText('Title', 'Birthday');
    await chooseOption(/Repeat/, /Yearly/);
    await pressButton('Save');

    await performAction(() => selectDate(app, '2025-02-01'));
    await pressButton(/February 28, 2025/);

    expect(listRowTitles()).toEqual(['Birthday']);
  });

  it('saves a custom interval, weekdays and end date', async () => {
    const { getState } = await openTask();
    await pressButton(/Repeat/);
    await pressButton(/Custom/);

    await pressButton('Repeat less often');
    await pressControl('checkbox', 'Thursday');
    await pressButton(/End date/);
    await pressButton(/January 28, 2027/);
    await pressButton('Done');
    await pressButton('Save');

    expect(getState().data.series).toMatchObject([
      { rule: 'weekly', intervalCount: 2, weekdays: [1, 4], until: '2027-01-28' },
    ]);
  });

  it('shows the lunar date of a lunar repeat', async () => {
    await openOccurrence({ rule: 'yearly', calendarSystem: 'korean' });

    expect(screen.getByText('Lunar month 12, day 4')).toBeOnTheScreen();
  });

  it.each([
    [/This occurrence/, ['Gym']],
    [/All occurrences/, ['Swim']],
  ])('applies a new title to %s', async (scope, expectedNextWeek) => {
    await openOccurrence();
    await changeText('Title', 'Swim');

    await pressButton('Save');
    await pressButton(scope);

    expect(listRowTitles()).toEqual(['Swim']);
    await pressButton(/January 18, 2027/);
    expect(listRowTitles()).toEqual(expectedNextWeek);
  });

  it.each([
    [/This occurrence/, ['Gym']],
    [/All occurrences/, []],
  ])('deletes %s', async (scope, expectedNextWeek) => {
    await openOccurrence();

    await pressButton('Delete task');
    await pressButton(scope);

    expect(listRowTitles()).toEqual([]);
    await pressButton(/January 18, 2027/);
    expect(listRowTitles()).toEqual(expectedNextWeek);
  });
});

describe('reminders', () => {
  function createServicesWithPermission(permission: 'denied' | 'undetermined') {
    const services = createFakeServices();
    services.notifier.setPermission(permission);
    return services;
  }

  it('acceptance check 5: tomorrow at 10:00 with a 1-day offset fires today at 10:00', async () => {
    const { services } = await openTask({ time: '10:00' });
    await pressButton(/^Date/);
    await pressButton(/January 12, 2027/);
    await chooseOption(/Reminder/, /1 day before/);

    await pressButton('Save');

    expect(services.notifier.pending).toMatchObject([
      { title: 'Dentist', fireAt: new Date('2027-01-11T10:00') },
    ]);
  });

  it('acceptance check 6: denied permission disables the picker and links to settings', async () => {
    const { services } = await openTask({}, { services: createServicesWithPermission('denied') });

    await pressButton(/Reminder/);
    await pressButton('Open Settings');

    expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(8);
    expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('asks for permission when the first reminder is chosen', async () => {
    const { services } = await openTask(
      {},
      { services: createServicesWithPermission('undetermined') },
    );

    await chooseOption(/Reminder/, /At the time/);

    expect(services.notifier.promptCount).toBe(1);
  });

  it('shows the resulting time of an all-day reminder', async () => {
    await openTask({ reminderOffsetMin: 30 });

    expect(screen.getByText('You’ll be reminded today at 8:30 AM.')).toBeOnTheScreen();
  });

  it('warns about a reminder in the past', async () => {
    await openTask();

    await chooseOption(/Reminder/, /2 days before/);

    expect(screen.getByText(PAST_NOTICE)).toBeOnTheScreen();
  });
});
