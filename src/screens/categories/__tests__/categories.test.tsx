import { fireEvent, screen } from '@testing-library/react-native';

import { openCalendarOnDate } from '@/store/calendarActions';
import { eraseAllData } from '@/store/lock/eraseActions';
import { buildCategory, buildTask, TODAY, type DataOverrides } from '@test/builders';
import { changeText, performAction, pressButton, pressControl, renderApp } from '@test/renderApp';

const categories = [
  buildCategory({ id: 'work', name: 'Work' }),
  buildCategory({ id: 'home', name: 'Home' }),
];
const twoHundredCategories = Array.from({ length: 200 }, () => buildCategory());

async function openCategories(data: DataOverrides = { categories }) {
  const runtime = await renderApp({ data });
  await pressButton('Categories');
  const listNames = () => runtime.getState().data.categories.map((category) => category.name);
  return { ...runtime, listNames };
}

describe('Categories screen', () => {
  it('saves a new category with the chosen color', async () => {
    const { getState } = await openCategories({});
    await pressButton('Add a category');
    await changeText('Category name', 'Garden');
    await pressControl('radio', 'Teal');
    await pressButton('Save');
    expect(getState().data.categories).toMatchObject([{ name: 'Garden', colour: '#00897B' }]);
  });

  it('shows a renamed category in the list', async () => {
    await openCategories();
    await pressButton('Home');
    await changeText('Category name', 'House');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'House' })).toBeOnTheScreen();
  });

  it.each([
    ['work', 'You already have a category with this name.'],
    [' ', 'Enter a name.'],
  ])('keeps the editor open with an error for the name "%s"', async (name, message) => {
    await openCategories();
    await pressButton('Home');
    await changeText('Category name', name);
    await pressButton('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('closes an unchanged editor without a confirmation', async () => {
    await openCategories();
    await pressButton('Home');
    await pressButton('Dismiss');
    expect(screen.getByRole('heading', { name: 'Categories' })).toBeOnTheScreen();
  });

  it('keeps the typed name when the user declines to discard it', async () => {
    await openCategories();
    await pressButton('New category');
    await changeText('Category name', 'Garden');
    await pressButton('Dismiss');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Category name')).toHaveDisplayValue('Garden');
  });

  it('opens an empty editor after a discard', async () => {
    await openCategories();
    await pressButton('New category');
    await changeText('Category name', 'Garden');
    await pressButton('Dismiss');
    await pressButton('Discard');
    await pressButton('New category');
    expect(screen.getByLabelText('Category name')).toHaveDisplayValue('');
  });

  it('asks before a widget tap discards the typed name', async () => {
    const { app } = await openCategories();
    await pressButton('New category');
    await changeText('Category name', 'Garden');
    await performAction(() => openCalendarOnDate(app, TODAY));
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('deletes a category after confirmation', async () => {
    const { listNames } = await openCategories();
    await pressButton('Home');
    await pressButton('Delete category');
    await pressButton('Delete');
    expect(listNames()).toEqual(['Work']);
  });

  it('reorders by accessibility action', async () => {
    const { listNames } = await openCategories();
    const handle = screen.getByLabelText('Reorder Home');
    await performAction(() =>
      fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
    );
    expect(listNames()).toEqual(['Home', 'Work']);
  });

  it('shows the limit instead of the editor for the 201st category', async () => {
    await openCategories({ categories: twoHundredCategories });
    await performAction(() => fireEvent.press(screen.getByLabelText('New category')));
    expect(screen.getByText(/^You can have up to 200 categories/)).toBeOnTheScreen();
  });
});

describe('category picker', () => {
  async function openQuickEntryPicker() {
    await pressButton('Add tasks');
    await pressButton(/^Category:/);
  }

  async function typeNameInQuickEntry(name: string) {
    const runtime = await renderApp();
    await openQuickEntryPicker();
    await pressButton('New category');
    await changeText('Category name', name);
    return runtime;
  }

  it('selects a category that is created in Quick Entry', async () => {
    await typeNameInQuickEntry('Garden');
    await pressButton('Add');
    expect(screen.getByRole('button', { name: 'Category: Garden' })).toBeOnTheScreen();
  });

  it('keeps a typed name when Quick Entry is closed and reopened', async () => {
    await typeNameInQuickEntry('Gar');
    await pressButton('Done');
    await openQuickEntryPicker();
    expect(screen.getByLabelText('Category name')).toHaveDisplayValue('Gar');
  });

  it('keeps a typed name when the picker is dismissed in Task Detail', async () => {
    await renderApp({ data: { tasks: [buildTask({ title: 'Milk' })] } });
    await pressButton(/^Milk/);
    await pressButton(/^Category/);
    await pressButton('New category');
    await changeText('Category name', 'Gar');
    await pressButton('Dismiss');
    await pressButton(/^Category/);
    expect(screen.getByLabelText('Category name')).toHaveDisplayValue('Gar');
  });

  it('does not focus a kept name', async () => {
    await typeNameInQuickEntry('Gar');
    await pressButton(/^Category:/);
    await pressButton(/^Category:/);
    expect(screen.getByLabelText('Category name')).toHaveProp('autoFocus', false);
  });

  it('clears the name when its category is created', async () => {
    await typeNameInQuickEntry('Garden');
    await pressButton('Add');
    await pressButton(/^Category:/);
    expect(screen.queryByLabelText('Category name')).toBeNull();
  });

  it('clears the name when all data is erased', async () => {
    const { app } = await typeNameInQuickEntry('Gar');
    await pressButton('Done');
    await performAction(() => eraseAllData(app));
    await openQuickEntryPicker();
    expect(screen.queryByLabelText('Category name')).toBeNull();
  });

  it('clears the category in Task Detail with None', async () => {
    await renderApp({
      data: { categories, tasks: [buildTask({ title: 'Milk', categoryId: 'home' })] },
    });
    await pressButton(/^Milk/);
    await pressButton(/^Category/);
    await pressControl('radio', 'None');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: /^Milk/ })).toHaveAccessibleName('Milk');
  });
});
