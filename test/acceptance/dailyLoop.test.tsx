import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildTask } from '../builders';
import { changeText, listRowTitles, pressButton, renderApp, setWindowSize } from '../renderApp';

it('acceptance check 1: three typed lines become three tasks and the keyboard stays open', async () => {
  await renderApp();
  await pressButton('Add tasks');
  const field = screen.getByTestId('quick-entry-input');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  for (const text of ['Milk', 'Milk\n', 'Eggs', 'Eggs\n', 'Bread', 'Bread\n']) {
    await changeText('New task', text);
  }

  expect(listRowTitles()).toEqual(['Milk', 'Eggs', 'Bread']);
  expect(field).toBeOnTheScreen();
  expect(field).toHaveDisplayValue('');
  expect(dismissKeyboard).not.toHaveBeenCalled();
  await pressButton('Done');
  expect(screen.getByText('Mon, Jan 11 · 3 left')).toBeOnTheScreen();
});

it('acceptance check 3: Move unfinished moves the open tasks and leaves the done task', async () => {
  const date = '2027-01-10';
  const tasks = [
    buildTask({ title: 'Open 1', date }),
    buildTask({ title: 'Finished', date, done: true }),
    buildTask({ title: 'Open 2', date }),
  ];
  await renderApp({ data: { tasks } });

  await pressButton(/Move unfinished/);
  await pressButton('Today');

  expect(listRowTitles()).toEqual(['Open 1', 'Open 2']);
  await pressButton(/January 10, 2027/);
  expect(listRowTitles()).toEqual(['Finished']);
});

it('acceptance check 12: rotating a tablet to landscape puts the grid beside the checklist', async () => {
  await renderApp();
  setWindowSize({ width: 834, height: 1194 });
  expect(screen.getByTestId('calendar-panes')).not.toHaveStyle({ flexDirection: 'row' });

  setWindowSize({ width: 1194, height: 834 });

  expect(screen.getByTestId('calendar-panes')).toHaveStyle({ flexDirection: 'row' });
});
