export const search = {
  title: 'Search',
  placeholder: 'Search titles and notes',
  promptTitle: 'Find anything you jotted down',
  promptMessage: 'Search the titles and notes of every task, past and upcoming.',
  noResultsTitle: 'No results for “{{query}}”',
  noResultsMessage: 'Check the spelling or try fewer words.',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count, number}} results',
  resultHint: 'Opens this day on the calendar',
} as const;
