export const sync = {
  offline: 'Offline',
  failed: 'Can’t sync',
  waiting_one: '{{cause}} · {{count}} entry waiting',
  waiting_other: '{{cause}} · {{count}} entries waiting',
  retrying: 'Trying…',
  downloading: 'Downloading {{storedCount}} of {{totalCount}} entries',
  historyUnreadable: 'Some older entries couldn’t be read',
};
