import type { Series } from '@/lib/model/types';
import { createRecurrence } from '@/lib/recurrence/recurrence';
import { buildTask } from '@test/builders';

import { createTaskDraft, listEditScopes, trimDraft, validateDraft } from '../taskDraft';
import { buildGymData, getFirstItem } from './seriesFixtures';

const plainSource = { item: buildTask(), series: null };
const plainDraft = createTaskDraft(plainSource);

function buildOccurrenceSource(overrides?: Partial<Series>) {
  const data = buildGymData(overrides);
  return { item: getFirstItem(data, '2027-01-11'), series: data.series[0] };
}

describe('listEditScopes', () => {
  it.each([
    ['the title', { title: 'Swim' }, ['occurrence', 'all']],
    ['the date', { date: '2027-01-12' }, ['occurrence', 'following', 'all']],
    ['the rule', { recurrence: createRecurrence('daily') }, ['following']],
    ['the rule to none', { recurrence: null }, ['following']],
    ['the end date', { recurrence: createRecurrence('weekly', '2027-03-01') }, ['all']],
  ])('lists the scopes for a change of %s', (_, changes, expected) => {
    const source = buildOccurrenceSource();

    expect(listEditScopes(source, { ...createTaskDraft(source), ...changes })).toEqual(expected);
  });

  it('does not offer to shift a series with chosen weekdays', () => {
    const source = buildOccurrenceSource({ weekdays: [1, 3] });
    const draft = { ...createTaskDraft(source), date: '2027-01-12' };

    expect(listEditScopes(source, draft)).toEqual(['occurrence', 'following']);
  });

  it('moves only this occurrence past the end of the series', () => {
    const source = buildOccurrenceSource({ until: '2027-01-11' });
    const draft = { ...createTaskDraft(source), date: '2027-01-12' };

    expect(listEditScopes(source, draft)).toEqual(['occurrence']);
  });
});

describe('validateDraft', () => {
  it.each([
    ['a title of spaces', { title: ' \n' }, { title: 'empty' }],
    ['a title of 201 characters', { title: 'a'.repeat(201) }, { title: 'tooLong' }],
    ['a note of 10,001 characters', { note: 'a'.repeat(10_001) }, { note: 'tooLong' }],
    [
      'an end before the date',
      { recurrence: createRecurrence('daily', '2027-01-10') },
      { recurrence: 'endsBeforeStart' },
    ],
  ])('rejects %s', (_, changes, expected) => {
    expect(validateDraft(plainSource, { ...plainDraft, ...changes })).toEqual(expected);
  });

  it('accepts an unchanged note that a backup made longer than the limit', () => {
    const source = { item: buildTask({ note: 'a'.repeat(10_001) }), series: null };
    expect(validateDraft(source, { ...createTaskDraft(source), title: 'Tea' })).toEqual({});
  });

  it('accepts a title of 200 multi-unit emoji', () => {
    expect(validateDraft(plainSource, { ...plainDraft, title: '👨‍👩‍👧'.repeat(200) })).toEqual({});
  });
});

it('joins the lines of a pasted title', () => {
  expect(trimDraft({ ...plainDraft, title: ' Call\r\nthe bank\n' }).title).toBe('Call the bank');
});
