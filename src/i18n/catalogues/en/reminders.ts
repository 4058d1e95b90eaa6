export const reminders = {
  reminderChannel: 'Reminders',
  badgeChannel: 'App icon badge',
  markDone: 'Mark as done',
  hiddenTitle: 'Task reminder',
  noTasksLeft: 'No tasks left today',
  tasksLeft_one: '{{count}} task left today',
  tasksLeft_other: '{{count}} tasks left today',
} as const;
