import { createRecurrence } from '@/lib/recurrence/recurrence';
import { buildTask, TODAY } from '@test/builders';

import { getRuleDate, isLikelyAnniversary, previewReminder } from '../draftPreview';
import { createTaskDraft } from '../taskDraft';
import { buildGymData, getFirstItem } from './seriesFixtures';

const now = new Date('2027-01-11T08:00');

describe('previewReminder', () => {
  const source = { item: buildTask({ time: '08:30' }), series: null };

  it.each([
    [10, { status: 'upcoming', date: TODAY, time: '08:20' }],
    [30, { status: 'past', date: TODAY, time: '08:00' }],
  ] as const)('resolves an offset of %d minutes', (offsetMin, expected) => {
    expect(previewReminder(source, createTaskDraft(source), offsetMin, now)).toEqual(expected);
  });

  it('continues to the next occurrence that is not deleted', () => {
    const data = buildGymData({ time: '07:00', exceptions: ['2027-01-18'] });
    const occurrence = { item: getFirstItem(data, TODAY), series: data.series[0] };

    expect(previewReminder(occurrence, createTaskDraft(occurrence), 0, now)).toEqual({
      status: 'laterOccurrence',
      date: '2027-01-25',
      time: '07:00',
    });
  });
});

describe('getRuleDate on a clamped occurrence', () => {
  const data = buildGymData({ rule: 'monthly', anchorDate: '2027-01-31' });
  const source = { item: getFirstItem(data, '2027-02-28'), series: data.series[0] };

  it('returns the anchor while the rule is unchanged', () => {
    expect(getRuleDate(source, createTaskDraft(source))).toBe('2027-01-31');
  });

  it('returns the date of the occurrence for another rule', () => {
    const draft = { ...createTaskDraft(source), recurrence: createRecurrence('yearly') };

    expect(getRuleDate(source, draft)).toBe('2027-02-28');
  });
});

it.each([
  [{ date: '1961-03-14' }, true],
  [{ date: '1961-03-14', done: true }, false],
  [{ date: '2026-12-01' }, false],
])('isLikelyAnniversary for the task %j returns %s', (fields, expected) => {
  const source = { item: buildTask(fields), series: null };

  expect(isLikelyAnniversary(source, createTaskDraft(source), TODAY)).toBe(expected);
});
