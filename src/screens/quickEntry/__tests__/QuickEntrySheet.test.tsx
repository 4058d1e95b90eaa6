import { screen } from '@testing-library/react-native';

import { listAllTasks } from '@/lib/tasks/taskIndex';
import { buildCategory } from '@test/builders';
import { createFakeServices } from '@test/fakes/fakeServices';
import {
  changeText,
  listRowTitles,
  performAction,
  pressButton,
  pressControl,
  renderApp,
  setWindowSize,
} from '@test/renderApp';

async function openQuickEntry(options?) {
  const runtime = await renderApp(options);
  await pressButton('Add tasks');
  return runtime;
}

it.each(['Done', 'Dismiss'])('saves the draft when the sheet is closed with %s', async (name) => {
  await openQuickEntry();
  await changeText('New task', 'Milk');

  await pressButton(name);

  expect(screen.queryByTestId('quick-entry-input')).toBeNull();
  expect(listRowTitles()).toEqual(['Milk']);
});

it('saves the draft when a widget tap closes the sheet', async () => {
  const { services } = await openQuickEntry();
  await changeText('New task', 'Milk');

  await performAction(() => services.lifecycle.openUrl('jotday://today'));

  expect(screen.getByText('Mon, Jan 11 · 1 left')).toBeOnTheScreen();
});

it('starts on the selected date', async () => {
  await renderApp();
  await pressButton(/January 20, 2027/);

  await pressButton('Add tasks');

  expect(screen.getByRole('button', { name: 'Date: Wed, Jan 20' })).toBeOnTheScreen();
});

it('keeps the draft when a date is chosen', async () => {
  await openQuickEntry();
  await changeText('New task', 'Milk');

  await pressButton('Date: Today');
  await pressButton(/January 20, 2027/);

  expect(screen.getByTestId('quick-entry-input')).toHaveDisplayValue('Milk');
});

it('applies the chosen date and category to every following line', async () => {
  const categories = [buildCategory({ id: 'home', name: 'Home' })];
  const { getState } = await openQuickEntry({ data: { categories } });
  await pressButton('Date: Today');
  await pressButton(/January 20, 2027/);
  await pressButton('Category: None');
  await pressControl('radio', 'Home');

  await changeText('New task', 'Milk\n');
  await changeText('New task', 'Eggs\n');

  expect(listAllTasks(getState().data.tasks)).toMatchObject([
    { title: 'Milk', date: '2027-01-20', categoryId: 'home' },
    { title: 'Eggs', date: '2027-01-20', categoryId: 'home' },
  ]);
});

it('shows the date that received a task after closing', async () => {
  await openQuickEntry();
  await pressButton('Date: Today');
  await pressButton(/January 20, 2027/);
  await changeText('New task', 'Milk\n');

  await pressButton('Done');

  expect(screen.getByTestId('day-cell-2027-01-20')).toBeSelected();
});

it('undoes a paste and keeps the line typed after it', async () => {
  await openQuickEntry();
  await changeText('New task', 'Milk\nEggs');
  await changeText('New task', 'Bread\n');

  await pressButton('Undo');

  expect(listRowTitles()).toEqual(['Bread']);
});

it('withdraws the Undo of a paste when a pasted task is opened', async () => {
  await openQuickEntry();
  await changeText('New task', 'Milk\nEggs');
  await pressButton('Done');

  await pressButton('Eggs');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('refuses a paste of 1,001 lines with a message', async () => {
  await openQuickEntry();

  await changeText('New task', 'x\n'.repeat(1001));

  expect(
    screen.getByText('Nothing was added. Paste up to 1,000 lines at a time.'),
  ).toBeOnTheScreen();
  expect(listRowTitles()).toEqual([]);
});

it('keeps the draft when a tablet rotates', async () => {
  await openQuickEntry();
  await changeText('New task', 'Milk');

  setWindowSize({ width: 1194, height: 834 });

  expect(screen.getByTestId('quick-entry-input')).toHaveDisplayValue('Milk');
});

it('requests notification permission on closing, not before', async () => {
  const services = createFakeServices();
  services.notifier.setPermission('undetermined');
  const requestPermission = jest.spyOn(services.notifier, 'requestPermission');
  await openQuickEntry({ services });
  expect(requestPermission).not.toHaveBeenCalled();

  await pressButton('Done');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});
