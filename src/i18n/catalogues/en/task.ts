export const task = {
  toast: {
    added_one: 'Added {{count}} task',
    added_other: 'Added {{count}} tasks',
    movedToToday: 'Moved “{{title}}” to today',
    movedToTomorrow: 'Moved “{{title}}” to tomorrow',
    movedToDate: 'Moved “{{title}}” to {{date}}',
    movedManyToToday_one: 'Moved {{count}} task to today',
    movedManyToToday_other: 'Moved {{count}} tasks to today',
    movedManyToTomorrow_one: 'Moved {{count}} task to tomorrow',
    movedManyToTomorrow_other: 'Moved {{count}} tasks to tomorrow',
    deleted: {
      occurrence: 'Deleted “{{title}}”',
      following: 'Deleted “{{title}}” and its later repeats',
      all: 'Deleted “{{title}}” and all its repeats',
    },
    saved: 'Saved “{{title}}”',
    nextOccurrence: 'It next comes up on {{date}}.',
    pastReminder: 'The reminder time has passed, so you won’t be reminded.',
    pastReminders_one: '{{count}} reminder is in the past and won’t go off.',
    pastReminders_other: '{{count}} reminders are in the past and won’t go off.',
  },
} as const;
