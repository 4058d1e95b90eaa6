import type { AppData, Task } from '@/lib/model/types';
import { applyTaskChanges } from '@/lib/tasks/taskIndex';
import { buildData, buildSeries, buildTask, TODAY } from '@test/builders';

import { searchTasks } from '../searchTasks';
import { parseSearchTerms } from '../searchTerms';

function listItems(data: AppData, query: string): Task[] {
  const steps = searchTasks(data, parseSearchTerms(query), TODAY);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

function listResults(data: AppData, query: string): string[] {
  return listItems(data, query).map(({ date, title }) => `${date} ${title}`);
}

describe('searchTasks with plain tasks', () => {
  const data = buildData({
    tasks: [
      buildTask({ title: 'İzin' }),
      buildTask({ title: 'Café' }),
      buildTask({ title: 'Dentist', note: 'Bring the insurance card' }),
      buildTask({ title: 'Learn C++ (again)' }),
    ],
  });

  it.each([
    ['izin', '2027-01-11 İzin'],
    ['cafe', '2027-01-11 Café'],
  ])('ignores case and accents in the query %s', (query, expected) => {
    expect(listResults(data, query)).toEqual([expected]);
  });

  it('matches a note', () => {
    expect(listResults(data, 'insurance')).toEqual(['2027-01-11 Dentist']);
  });

  it('matches terms in any order, across title and note', () => {
    expect(listResults(data, ' card  dent ')).toEqual(['2027-01-11 Dentist']);
  });

  it('requires every term', () => {
    expect(listResults(data, 'dentist cafe')).toEqual([]);
  });

  it('treats regular expression syntax as text', () => {
    expect(listResults(data, 'c++ (')).toEqual(['2027-01-11 Learn C++ (again)']);
  });

  it('returns nothing for a blank query', () => {
    expect(listResults(data, '  ')).toEqual([]);
  });

  it('keeps the checklist order within a past date', () => {
    const date = '2027-01-10';
    const tasks = ['Task B', 'Task A'].map((title, sortOrder) =>
      buildTask({ title, date, sortOrder }),
    );
    expect(listResults(buildData({ tasks }), 'task')).toEqual([
      '2027-01-10 Task B',
      '2027-01-10 Task A',
    ]);
  });

  it('orders upcoming dates ascending, then past dates descending', () => {
    const dates = ['2026-12-31', '2027-02-01', '2027-01-10', '2027-01-12', '2027-01-11'];
    const datedData = buildData({ tasks: dates.map((date) => buildTask({ date })) });
    expect(listItems(datedData, 'task').map((item) => item.date)).toEqual([
      '2027-01-11',
      '2027-01-12',
      '2027-02-01',
      '2027-01-10',
      '2026-12-31',
    ]);
  });

  it('finds a task added after an earlier search', () => {
    listResults(data, 'milk');
    const tasks = applyTaskChanges(data.tasks, { put: [buildTask({ title: 'Milk' })] });
    expect(listResults({ ...data, tasks }, 'milk')).toEqual(['2027-01-11 Milk']);
  });
});

describe('searchTasks with a weekly series', () => {
  const series = buildSeries({ title: 'Run', anchorDate: '2026-12-01' });

  function buildDataWithOccurrence(overrides: Partial<Task>): AppData {
    const occurrence = buildTask({ title: 'Run', seriesId: series.id, ...overrides });
    return buildData({ series: [series], tasks: [occurrence] });
  }

  it('lists it once, at its next occurrence', () => {
    expect(listResults(buildData({ series: [series] }), 'run')).toEqual(['2027-01-12 Run']);
  });

  it('orders it by date among plain tasks, first on its own date', () => {
    const tasks = ['2027-01-11', '2027-01-12'].map((date) =>
      buildTask({ title: 'Run errands', date }),
    );
    expect(listResults(buildData({ series: [series], tasks }), 'run')).toEqual([
      '2027-01-11 Run errands',
      '2027-01-12 Run',
      '2027-01-12 Run errands',
    ]);
  });

  it('lists it at its last occurrence after it has ended', () => {
    const data = buildData({ series: [{ ...series, until: '2026-12-31' }] });
    expect(listResults(data, 'run')).toEqual(['2026-12-29 Run']);
  });

  it('omits a stored occurrence with unedited text', () => {
    const data = buildDataWithOccurrence({ date: '2027-01-05', done: true });
    expect(listResults(data, 'run')).toEqual(['2027-01-12 Run']);
  });

  it('returns the stored state of the next occurrence', () => {
    const data = buildDataWithOccurrence({ date: '2027-01-12', done: true });
    expect(listItems(data, 'run')).toMatchObject([{ done: true }]);
  });

  it('lists a stored occurrence whose edited note matches', () => {
    const data = buildDataWithOccurrence({ date: '2027-01-05', note: 'Rain' });
    expect(listResults(data, 'rain')).toEqual(['2027-01-05 Run']);
  });

  it('omits a stored occurrence that matches only in its unedited title', () => {
    const data = buildDataWithOccurrence({ date: '2027-01-05', note: 'Rain' });
    expect(listResults(data, 'run')).toEqual(['2027-01-12 Run']);
  });

  it('lists a stored occurrence with one term in its edited note and one in its title', () => {
    const data = buildDataWithOccurrence({ date: '2027-01-05', note: 'Rain' });
    expect(listResults(data, 'run rain')).toEqual(['2027-01-05 Run']);
  });

  it('omits a stored occurrence with every term in its unedited title', () => {
    const data = buildDataWithOccurrence({ date: '2027-01-05', note: 'Snow' });
    expect(listResults(data, 'ru un')).toEqual(['2027-01-12 Run']);
  });

  it('lists a stored occurrence whose series was renamed after an earlier search', () => {
    const data = buildDataWithOccurrence({ date: '2027-01-05' });
    listResults(data, 'run');
    const renamedData = { ...data, series: [{ ...series, title: 'Swim' }] };
    expect(listResults(renamedData, 'run')).toEqual(['2027-01-05 Run']);
  });

  it('lists an edited next occurrence once', () => {
    const data = buildDataWithOccurrence({ date: '2027-01-12', title: 'Long run' });
    expect(listResults(data, 'run')).toEqual(['2027-01-12 Long run']);
  });

  it('skips a next occurrence whose edited title no longer matches', () => {
    const data = buildDataWithOccurrence({ date: '2027-01-12', title: 'Swim' });
    expect(listResults(data, 'run')).toEqual(['2027-01-19 Run']);
  });
});
