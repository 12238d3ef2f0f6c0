export const reminders = {
  names: { morning: 'Morning reminder', evening: 'Evening reminder' },
  on: 'Reminders are on. A ritual that is done gets none.',
  off: 'Reminders are off.',
  turnOn: 'Turn on reminders',
  enableInSettings: 'Enable in Settings',
  settingsFailed: 'Settings didn’t open. Find Halflight under Notifications in the Settings app.',
};
