import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';

import { buildDDay, buildSeries, buildTask } from '@test/builders';
import {
  listRowTitles,
  performAction,
  pressButton,
  pressControl,
  renderApp,
  setWindowSize,
} from '@test/renderApp';

function renderTasks(...titles) {
  return renderApp({ data: { tasks: titles.map((title) => buildTask({ title })) } });
}

function runAccessibilityAction(name, actionName) {
  const element = screen.getByRole('button', { name });
  return performAction(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

describe('grid', () => {
  it('labels a day cell with its date, holiday and open count', async () => {
    await renderApp({ data: { tasks: [buildTask({ date: '2027-01-01' })] } });

    expect(screen.getByTestId('day-cell-2027-01-01')).toHaveAccessibleName(
      /^Friday, January 1, 2027, New Year.s Day, 1 open task$/,
    );
  });

  it('re-renders two day cells when a day is selected', async () => {
    await renderApp();
    const listCellProps = () => screen.getAllByTestId(/^day-cell-/).map((cell) => cell.props);
    const previousProps = new Set(listCellProps());

    await pressButton(/January 20, 2027/);

    const renderedCells = listCellProps().filter((props) => !previousProps.has(props));
    expect(renderedCells.map((props) => props.testID)).toEqual([
      'day-cell-2027-01-11',
      'day-cell-2027-01-20',
    ]);
  });

  it('hides a preloaded month from screen readers', async () => {
    await renderApp();

    await screen.findByLabelText(/February 3, 2027/, { includeHiddenElements: true });

    expect(screen.queryByLabelText(/February 3, 2027/)).toBeNull();
  });

  it('keeps the selected date when another month is shown', async () => {
    await renderTasks('Milk');

    await pressButton('January 2027');
    await pressButton('March');

    expect(screen.getByTestId('day-cell-2027-03-31')).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(['Milk']);
  });

  it('reaches 1950 through the year picker', async () => {
    await renderApp();

    for (const name of [
      'January 2027',
      '2027',
      ...Array(4).fill('Earlier years'),
      '1950',
      'June',
    ]) {
      await pressButton(name);
    }

    expect(screen.getByTestId('day-cell-1950-06-25')).toBeOnTheScreen();
  });

  it('returns to today from another month', async () => {
    await renderApp();
    await pressButton('January 2027');
    await pressButton('March');
    await pressButton(/March 3, 2027/);

    await pressButton('Today');

    expect(screen.getByTestId('day-cell-2027-01-11')).toBeSelected();
  });

  it('shows open titles in the cells of a tablet', async () => {
    await renderTasks('Milk');

    setWindowSize({ width: 1194, height: 834 });

    expect(screen.getByTestId('day-cell-2027-01-11')).toHaveTextContent(/Milk/);
  });
});

describe('checklist', () => {
  it('shows the empty state on a day with no tasks', async () => {
    await renderApp();

    expect(screen.getByText('Nothing planned — tap + to add')).toBeOnTheScreen();
  });

  it('shows a D-Day milestone on its date', async () => {
    await renderApp({
      data: { ddays: [buildDDay({ title: 'Together', startDate: '2026-10-04' })] },
    });

    expect(screen.getByText('Together · 100 days')).toBeOnTheScreen();
  });

  it('shows "All done" after the last task is checked', async () => {
    await renderTasks('Milk');

    await pressControl('checkbox', 'Milk');

    expect(screen.getByText('Mon, Jan 11 · All done')).toBeOnTheScreen();
  });

  it('plays a light haptic when a task is checked', async () => {
    const { services } = await renderTasks('Milk');

    await pressControl('checkbox', 'Milk');

    expect(services.haptics.playFeedback).toHaveBeenCalledWith('light');
  });

  it('mounts only the first rows of a day with 1,000 tasks', async () => {
    await renderTasks(...range(1000).map(String));

    expect(listRowTitles()).toHaveLength(10);
  });

  it('offers no move to today for a task that is on today', async () => {
    await renderTasks('Milk');

    const { accessibilityActions } = screen.getByRole('button', { name: 'Milk' }).props;

    expect(accessibilityActions.map(({ label }) => label)).toEqual([
      'Move to tomorrow',
      'Delete',
      'Reorder tasks',
    ]);
  });

  it('restores a deleted task to its position with Undo', async () => {
    await renderTasks('Milk', 'Eggs');
    await runAccessibilityAction('Milk', 'delete');

    await pressButton('Undo');

    expect(listRowTitles()).toEqual(['Milk', 'Eggs']);
  });

  it('announces the toast of a move', async () => {
    await renderTasks('Milk');

    await runAccessibilityAction('Milk', 'tomorrow');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Moved “Milk” to tomorrow',
    );
  });

  it('asks for the scope before it deletes an occurrence', async () => {
    await renderApp({ data: { series: [buildSeries({ title: 'Run' })] } });

    await runAccessibilityAction(/^Run/, 'delete');

    expect(screen.getByRole('button', { name: /this occurrence/i })).toBeOnTheScreen();
  });

  it('keeps a row in the move sheet after it is checked', async () => {
    await renderApp({ data: { tasks: [buildTask({ title: 'Milk', date: '2027-01-10' })] } });
    await pressButton(/Move unfinished/);

    await pressControl('checkbox', 'Milk');

    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
  });

  it('says that nothing is left to move when no task is overdue', async () => {
    await renderApp();

    await pressButton('Move unfinished');

    expect(screen.getByText('Nothing left to move')).toBeOnTheScreen();
  });
});

describe('reorder mode', () => {
  it('reorders tasks by accessibility action', async () => {
    await renderTasks('Milk', 'Eggs');
    await runAccessibilityAction('Milk', 'reorder');

    await runAccessibilityAction('Reorder Milk', 'moveDown');
    await pressButton('Done');

    expect(listRowTitles()).toEqual(['Eggs', 'Milk']);
  });

  it('refuses a day with 201 tasks', async () => {
    await renderTasks(...range(201).map((index) => `Task ${index}`));

    await runAccessibilityAction('Task 0', 'reorder');

    expect(screen.getByText('Days with more than 200 tasks can’t be reordered.')).toBeOnTheScreen();
  });
});
