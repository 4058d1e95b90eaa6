import { listAllTasks } from '@/lib/tasks/taskIndex';
import { buildCategory, buildSeries, buildTask } from '@test/builders';
import { launchRuntime } from '@test/launchRuntime';

import type { AppState } from '../appState';
import { addCategory, deleteCategory, reorderCategories, updateCategory } from '../categoryActions';
import { undoLastChange } from '../taskActions';

const work = buildCategory({ id: 'work', name: 'Work' });
const home = buildCategory({ id: 'home', name: 'Home' });
const study = buildCategory({ id: 'study', name: 'Study' });
const data = {
  categories: [work, home, study],
  tasks: [buildTask({ categoryId: 'home' }), buildTask({ categoryId: 'work' })],
  series: [buildSeries({ categoryId: 'home' }), buildSeries({ categoryId: 'work' })],
};

function listNames(state: AppState): string[] {
  return state.data.categories.map((category) => category.name);
}

describe('addCategory', () => {
  it('appends a category with a trimmed name', async () => {
    const { app, getState } = await launchRuntime({ data });
    addCategory(app, { name: ' Health ', colour: '#F57C00' });
    expect(listNames(getState())).toEqual(['Work', 'Home', 'Study', 'Health']);
  });

  it('rejects a duplicate name', async () => {
    const { app, getState } = await launchRuntime({ data });
    expect(addCategory(app, { name: 'work', colour: '#F57C00' })).toBeNull();
    expect(listNames(getState())).toEqual(['Work', 'Home', 'Study']);
  });

  it('accepts the 200th category and rejects the 201st', async () => {
    const categories = Array.from({ length: 199 }, () => buildCategory());
    const { app, getState } = await launchRuntime({ data: { categories } });
    addCategory(app, { name: '200th', colour: '#F57C00' });
    addCategory(app, { name: '201st', colour: '#F57C00' });
    expect(listNames(getState()).slice(199)).toEqual(['200th']);
  });
});

describe('updateCategory', () => {
  it('sets the name and the color', async () => {
    const { app, getState } = await launchRuntime({ data });
    updateCategory(app, 'home', { name: 'House', colour: '#6D4C41' });
    expect(getState().data.categories[1]).toMatchObject({ name: 'House', colour: '#6D4C41' });
  });

  it('rejects the name of another category', async () => {
    const { app, getState } = await launchRuntime({ data });
    updateCategory(app, 'home', { name: 'WORK', colour: '#6D4C41' });
    expect(listNames(getState())).toEqual(['Work', 'Home', 'Study']);
  });
});

describe('reorderCategories', () => {
  it('keeps the new order after a relaunch', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime({ data });
    reorderCategories(app, ['home', 'study', 'work']);
    await waitUntilIdle();
    const { getState } = await launchRuntime({ services });
    expect(listNames(getState())).toEqual(['Home', 'Study', 'Work']);
  });

  it('keeps the same data when the order is unchanged', async () => {
    const { app, getState } = await launchRuntime({ data });
    const dataBeforeReorder = getState().data;
    reorderCategories(app, ['work', 'home', 'study']);
    expect(getState().data).toBe(dataBeforeReorder);
  });
});

describe('deleteCategory', () => {
  it('removes the category', async () => {
    const { app, getState } = await launchRuntime({ data });
    deleteCategory(app, home);
    expect(listNames(getState())).toEqual(['Work', 'Study']);
  });

  it('clears categoryId on its tasks only', async () => {
    const { app, getState } = await launchRuntime({ data });
    deleteCategory(app, home);
    const categoryIds = listAllTasks(getState().data.tasks).map((task) => task.categoryId);
    expect(categoryIds).toEqual([null, 'work']);
  });

  it('clears categoryId on its series only', async () => {
    const { app, getState } = await launchRuntime({ data });
    deleteCategory(app, home);
    expect(getState().data.series.map((series) => series.categoryId)).toEqual([null, 'work']);
  });

  it('is reverted completely by Undo', async () => {
    const { app, getState } = await launchRuntime({ data });
    const dataBeforeDelete = getState().data;
    deleteCategory(app, home);
    undoLastChange(app);
    expect(getState().data).toEqual(dataBeforeDelete);
  });
});
