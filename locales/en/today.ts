export const today = {
  greeting: {
    night: 'still up, {{name}}',
    morning: 'good morning, {{name}}',
    afternoon: 'good afternoon, {{name}}',
    evening: 'good evening, {{name}}',
  },
  streak: '{{count}}-day streak',
  daySummary_one: '{{date}}: {{count}} ritual done',
  daySummary_other: '{{date}}: {{count}} rituals done',
  states: { pending: 'Pending', done: 'Done', missed: 'Missed' },
  lastNight: 'Last night',
  doneSummary: '{{slot}} · mood {{moodBefore}} to {{moodAfter}}',
  done: 'Done',
  doneFor: 'Done: {{slot}}',
  guideMe: 'Guide me',
  hijack: 'I got hijacked',
  urge: 'I feel the pull',
  return: {
    title: 'You’re back. That’s the hard part.',
    message: 'There is nothing to catch up on. Start with one line about where you are now.',
    action: 'Write one line',
  },
};
