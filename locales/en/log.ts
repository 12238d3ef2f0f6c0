export const log = {
  title: 'log',
  search: 'Search your entries',
  filters: { all: 'All', hijack: 'Hijacks', ritualLog: 'Rituals', dump: 'Dumps', urge: 'Urges' },
  empty: 'Nothing logged yet — your first entry starts the map.',
  noMatch: 'No entry matches that.',
  showEverything: 'Show everything',
  hijackSummary: '{{behaviour}} · intensity {{intensity}}',
  moodSummary: 'Mood {{moodBefore}} to {{moodAfter}}',
};
