import { createReminderId, showsTaskTitle, type ReminderContent } from '../reminderId';

const CONTENT: ReminderContent = {
  fireAt: new Date('2027-01-15T10:00Z'),
  title: 'Dentist',
  body: 'Today at 10:00',
  target: { date: '2027-01-15', itemKey: 'task-1' },
  isTitleHidden: false,
};

describe('createReminderId', () => {
  it('returns the same id for equal content', () => {
    expect(createReminderId({ ...CONTENT })).toBe(createReminderId(CONTENT));
  });

  it.each<Partial<ReminderContent>>([
    { fireAt: new Date('2027-01-15T10:01Z') },
    { title: 'Doctor' },
    { body: 'Heute um 10:00' },
    { target: { date: '2027-01-16', itemKey: 'task-1' } },
    { target: { date: '2027-01-15', itemKey: 'task-2' } },
  ])('returns another id for %j', (changes) => {
    expect(createReminderId({ ...CONTENT, ...changes })).not.toBe(createReminderId(CONTENT));
  });

  it('omits the title text', () => {
    expect(createReminderId(CONTENT)).not.toContain('Dentist');
  });
});

describe('showsTaskTitle', () => {
  it.each([
    [true, false],
    [false, true],
  ])('returns %s when isTitleHidden is %s', (expected, isTitleHidden) => {
    expect(showsTaskTitle(createReminderId({ ...CONTENT, isTitleHidden }))).toBe(expected);
  });
});
