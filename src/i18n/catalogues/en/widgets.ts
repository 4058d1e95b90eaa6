export const widgets = {
  heading: '{{weekday}} {{day}}',
  countSuffix_one: 'left',
  countSuffix_other: 'left',
  tasksLeft_one: '{{count}} task left',
  tasksLeft_other: '{{count}} tasks left',
  overflow_one: '+{{count}} more',
  overflow_other: '+{{count}} more',
  empty: 'Nothing planned',
  allDone: 'All done today',
  titlesHidden: 'Titles hidden',
  expired: 'Open Jotday to update',
} as const;
