import { buildData, buildSeries, buildTask, TODAY, type DataOverrides } from '@test/builders';

import { countOpenTasksByCategory } from '../openCounts';

function countOpenWorkTasks(overrides: DataOverrides): number {
  return countOpenTasksByCategory(buildData(overrides), TODAY).get('work') ?? 0;
}

describe('countOpenTasksByCategory', () => {
  it('sums the tasks of one category across months', () => {
    const tasks = [
      buildTask({ categoryId: 'work', date: '2026-12-01' }),
      buildTask({ categoryId: 'work', date: '2027-03-01' }),
      buildTask({ categoryId: 'home', date: '2027-03-01' }),
    ];
    expect(countOpenWorkTasks({ tasks })).toBe(2);
  });

  it('excludes done tasks', () => {
    expect(countOpenWorkTasks({ tasks: [buildTask({ categoryId: 'work', done: true })] })).toBe(0);
  });

  it('counts a series once, whatever its stored occurrences', () => {
    const series = [buildSeries({ id: 'review', categoryId: 'work' })];
    const tasks = [buildTask({ seriesId: 'review', categoryId: 'work' })];
    expect(countOpenWorkTasks({ series, tasks })).toBe(1);
  });

  it('excludes a series that has ended', () => {
    const ended = buildSeries({
      categoryId: 'work',
      anchorDate: '2026-12-07',
      until: '2027-01-10',
    });
    expect(countOpenWorkTasks({ series: [ended] })).toBe(0);
  });
});
