import { screen, waitFor } from '@testing-library/react-native';

import { buildTask } from '@test/builders';
import { changeText, listRowTitles, pressButton, pressControl, renderApp } from '@test/renderApp';

const tasks = [
  buildTask({ title: 'Café with Sam', date: '2026-12-20' }),
  buildTask({ title: 'Book club', note: 'Chapter 4.\nAt the café.', date: '2027-03-05' }),
  buildTask({ title: 'Dentist', date: '2027-03-05' }),
];

async function enterQuery(query: string) {
  await renderApp({ data: { tasks } });
  await pressButton('Search');
  await changeText('Search titles and notes', query);
}

it('lists upcoming results before past results', async () => {
  await enterQuery('cafe');
  await waitFor(() => expect(listRowTitles()).toEqual(['Book club', 'Café with Sam']));
});

it('shows the matching line of a note', async () => {
  await enterQuery('cafe');
  expect(await screen.findByText('At the café.')).toBeOnTheScreen();
});

it('opens the day of a pressed result', async () => {
  await enterQuery('club');
  await pressButton(/^Book club/);
  expect(listRowTitles()).toEqual(['Book club', 'Dentist']);
});

it('updates a result that is checked off', async () => {
  await enterQuery('dentist');
  await pressControl('checkbox', 'Dentist');
  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Dentist' })).toBeChecked());
});

it('names the query when nothing matches', async () => {
  await enterQuery('piano');
  expect(await screen.findByText('No results for “piano”')).toBeOnTheScreen();
});

it('shows the prompt after the query is cleared', async () => {
  await enterQuery('cafe');
  await pressButton('Clear');
  expect(await screen.findByText('Find anything you jotted down')).toBeOnTheScreen();
});
