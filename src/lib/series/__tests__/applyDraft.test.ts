import type { AppData } from '@/lib/model/types';
import { createRecurrence } from '@/lib/recurrence/recurrence';
import { listAllTasks } from '@/lib/tasks/taskIndex';
import { buildData, buildEditContext, buildTask } from '@test/builders';

import { applyDraft } from '../applyDraft';
import type { SeriesScope } from '../itemEdits';
import { findItemSeries } from '../seriesList';
import { createTaskDraft, listEditScopes, type TaskDraft } from '../taskDraft';
import { buildGymData, getFirstItem, listRows } from './seriesFixtures';

/** Without `scope`, uses the first one that the edit allows. */
function saveChanges(
  data: AppData,
  date: string,
  changes: Partial<TaskDraft>,
  scope?: SeriesScope,
) {
  const item = getFirstItem(data, date);
  const source = { item, series: findItemSeries(data, item) };
  const draft = { ...createTaskDraft(source), ...changes };
  scope ??= listEditScopes(source, draft)[0];
  return applyDraft(data, { item, draft, scope }, buildEditContext());
}

describe('a plain task', () => {
  const data = buildData({
    tasks: [
      buildTask({ title: 'Milk' }),
      buildTask({ title: 'Eggs' }),
      buildTask({ title: 'Bread', date: '2027-01-25', done: true }),
    ],
  });

  it('keeps its position when its title changes', () => {
    const nextData = saveChanges(data, '2027-01-11', { title: 'Tea' });

    expect(listRows(nextData, '2027-01-11', '2027-01-11')).toEqual([
      '01-11 Tea (plain)',
      '01-11 Eggs (plain)',
    ]);
  });

  it('goes last on a new date', () => {
    const nextData = saveChanges(data, '2027-01-11', { date: '2027-01-25' });

    expect(listRows(nextData)).toEqual([
      '01-11 Eggs (plain)',
      '01-25 Bread (done) (plain)',
      '01-25 Milk (plain)',
    ]);
  });

  it('becomes the first occurrence of a new repeat, with its done state', () => {
    const nextData = saveChanges(data, '2027-01-25', { recurrence: createRecurrence('weekly') });

    expect(listRows(nextData, '2027-01-12', '2027-02-01')).toEqual([
      '01-25 Bread (done)',
      '02-01 Bread',
    ]);
  });

  it('leaves its date when it gets a repeat and another date together', () => {
    const changes = { date: '1961-01-20', recurrence: createRecurrence('yearly') };

    const nextData = saveChanges(data, '2027-01-11', changes);

    expect(listRows(nextData, '2027-01-11', '2027-01-20')).toEqual([
      '01-11 Eggs (plain)',
      '01-20 Milk',
    ]);
  });
});

describe('editing the content', () => {
  it('changes this occurrence only', () => {
    const data = saveChanges(buildGymData(), '2027-01-11', { title: 'Swim' }, 'occurrence');

    expect(listRows(data)).toEqual(['01-04 Gym', '01-11 Swim', '01-18 Gym', '01-25 Gym']);
  });

  it('changes the series and its stored occurrences', () => {
    const data = buildGymData({}, [{ date: '2027-01-04', done: true }]);

    expect(listRows(saveChanges(data, '2027-01-11', { title: 'Swim' }, 'all'))).toEqual([
      '01-04 Swim (done)',
      '01-11 Swim',
      '01-18 Swim',
      '01-25 Swim',
    ]);
  });

  it('leaves the other fields of a stored occurrence alone', () => {
    const data = buildGymData({}, [{ date: '2027-01-04', note: 'Legs' }]);

    const nextData = saveChanges(data, '2027-01-11', { time: '07:00' }, 'all');

    expect(listAllTasks(nextData.tasks)).toMatchObject([{ note: 'Legs', time: '07:00' }]);
  });

  it('keeps the anchor when the edited occurrence is on a clamped date', () => {
    const data = buildGymData({ rule: 'monthly', anchorDate: '2027-01-31' });

    const nextData = saveChanges(data, '2027-02-28', { title: 'Rent' }, 'all');

    expect(nextData.series).toMatchObject([{ title: 'Rent', anchorDate: '2027-01-31' }]);
  });

  it('keeps the end date', () => {
    const data = buildGymData({ until: '2027-01-18' });

    expect(saveChanges(data, '2027-01-11', { title: 'Swim' }, 'all').series[0].until).toBe(
      '2027-01-18',
    );
  });
});

describe('changing the date of this occurrence', () => {
  it('makes it a plain task that carries the other edits', () => {
    const changes = { date: '2027-01-19', title: 'Swim' };

    const data = saveChanges(buildGymData(), '2027-01-18', changes, 'occurrence');

    expect(listRows(data)).toEqual(['01-04 Gym', '01-11 Gym', '01-19 Swim (plain)', '01-25 Gym']);
  });
});

describe('changing the date of all occurrences', () => {
  it('corrects the day of a birthday and keeps its year', () => {
    const data = buildGymData({ rule: 'yearly', anchorDate: '1964-02-20' });

    const nextData = saveChanges(data, '2027-02-20', { date: '2027-03-20' }, 'all');

    expect(nextData.series[0].anchorDate).toBe('1964-03-20');
  });

  it('shifts a lunar anchor by lunar date', () => {
    const data = buildGymData({
      rule: 'yearly',
      calendarSystem: 'korean',
      anchorDate: '2025-01-29',
    });

    const nextData = saveChanges(data, '2027-02-07', { date: '2027-09-15' }, 'all');

    expect(nextData.series[0].anchorDate).toBe('2025-10-06');
  });

  it('moves to the 31st when the first month is shorter', () => {
    const data = buildGymData({ rule: 'monthly', anchorDate: '2027-02-15' });

    const nextData = saveChanges(data, '2027-03-15', { date: '2027-03-31' }, 'all');

    expect(listRows(nextData, '2027-01-01', '2027-04-30')).toEqual([
      '02-28 Gym',
      '03-31 Gym',
      '04-30 Gym',
    ]);
  });

  it('anchors on the new date when the shifted anchor would precede 1900', () => {
    const data = buildGymData({ rule: 'yearly', anchorDate: '1961-03-14' });

    const nextData = saveChanges(data, '2027-03-14', { date: '1961-03-15' }, 'all');

    expect(nextData.series[0].anchorDate).toBe('1961-03-15');
  });

  it('keeps a deleted occurrence deleted', () => {
    const data = buildGymData({ exceptions: ['2027-01-18'] });

    const nextData = saveChanges(data, '2027-01-11', { date: '2027-01-10' }, 'all');

    expect(listRows(nextData)).toEqual(['01-03 Gym', '01-10 Gym', '01-24 Gym', '01-31 Gym']);
  });

  it('moves the done state of the edited occurrence with it', () => {
    const data = buildGymData({}, [{ date: '2027-01-11', done: true }]);

    const nextData = saveChanges(data, '2027-01-11', { date: '2027-01-12' }, 'all');

    expect(listRows(nextData, '2027-01-11', '2027-01-12')).toEqual(['01-12 Gym (done)']);
  });

  it('turns a stored occurrence on a date that is no longer produced into a plain task', () => {
    const data = buildGymData({}, [{ date: '2027-01-04', done: true }]);

    const nextData = saveChanges(data, '2027-01-11', { date: '2027-01-12' }, 'all');

    expect(listRows(nextData)).toContain('01-04 Gym (done) (plain)');
  });
});

describe('changing this and the following occurrences', () => {
  const toDaily = { recurrence: createRecurrence('daily') };

  it('moves them and leaves the earlier ones', () => {
    const data = saveChanges(buildGymData(), '2027-01-18', { date: '2027-01-20' }, 'following');

    expect(listRows(data)).toEqual(['01-04 Gym', '01-11 Gym', '01-20 Gym', '01-27 Gym']);
  });

  it('shows one done row when a checked weekly occurrence becomes daily', () => {
    const data = buildGymData({}, [{ date: '2027-01-11', done: true }]);

    const nextData = saveChanges(data, '2027-01-11', toDaily);

    expect(listRows(nextData, '2027-01-01', '2027-01-12')).toEqual([
      '01-04 Gym',
      '01-11 Gym (done)',
      '01-12 Gym',
    ]);
  });

  it('assigns later stored occurrences to the new series', () => {
    const data = buildGymData({}, [{ date: '2027-01-18', done: true }]);

    const nextData = saveChanges(data, '2027-01-11', toDaily);

    expect(listRows(nextData, '2027-01-18', '2027-01-18')).toEqual(['01-18 Gym (done)']);
  });

  it('divides the exceptions between the two series', () => {
    const data = buildGymData({ exceptions: ['2027-01-11', '2027-01-25'] });

    expect(saveChanges(data, '2027-01-18', toDaily).series).toMatchObject([
      { until: '2027-01-17', exceptions: ['2027-01-11'] },
      { anchorDate: '2027-01-18', exceptions: ['2027-01-25'] },
    ]);
  });

  it('does not copy an earlier edit of this occurrence to the following ones', () => {
    const data = buildGymData({}, [{ date: '2027-01-11', title: 'Swim' }]);

    const nextData = saveChanges(data, '2027-01-11', toDaily);

    expect(listRows(nextData, '2027-01-11', '2027-01-12')).toEqual(['01-11 Swim', '01-12 Gym']);
  });

  it('leaves one series when it starts at the first occurrence', () => {
    expect(saveChanges(buildGymData(), '2027-01-04', toDaily).series).toMatchObject([
      { rule: 'daily' },
    ]);
  });
});

describe('changing the end date', () => {
  const endOnJanuary11 = { recurrence: createRecurrence('weekly', '2027-01-11') };

  it('ends the series, even before the edited occurrence', () => {
    const data = saveChanges(buildGymData(), '2027-01-25', endOnJanuary11);

    expect(listRows(data)).toEqual(['01-04 Gym', '01-11 Gym']);
  });

  it('turns a later stored occurrence into a plain task', () => {
    const data = buildGymData({}, [{ date: '2027-01-18', done: true }]);

    expect(listRows(saveChanges(data, '2027-01-04', endOnJanuary11))).toContain(
      '01-18 Gym (done) (plain)',
    );
  });

  it('applies to the series when the other changes apply to this occurrence', () => {
    const changes = { ...endOnJanuary11, title: 'Swim' };

    const data = saveChanges(buildGymData(), '2027-01-04', changes, 'occurrence');

    expect(listRows(data)).toEqual(['01-04 Swim', '01-11 Gym']);
  });
});

describe('removing the repeat', () => {
  it('keeps this occurrence as a plain task and ends the series before it', () => {
    const data = saveChanges(buildGymData(), '2027-01-11', { recurrence: null });

    expect(listRows(data)).toEqual(['01-04 Gym', '01-11 Gym (plain)']);
  });
});
