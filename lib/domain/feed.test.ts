import { buildHijack, buildRitualLog, buildUrge } from '@/tests/support/records';

import { buildFeed, getEntryTime } from './feed';

const NO_ENTRIES = { hijacks: [], ritualLogs: [], dumps: [], urges: [] };
const backdatedLog = buildRitualLog({
  localDate: '2027-02-09',
  completedAt: Date.parse('2027-02-10T23:00Z'),
});

test('entries of one date are ordered newest first across types', () => {
  const feed = buildFeed({
    ...NO_ENTRIES,
    hijacks: [buildHijack({ localTime: '06:00' }), buildHijack({ localTime: '22:00' })],
    urges: [buildUrge({ localTime: '12:00' })],
  });
  expect(feed.map(getEntryTime)).toEqual(['22:00', '12:00', '06:00']);
});

test('a backdated log is ordered by the date it is for', () => {
  const feed = buildFeed({
    ...NO_ENTRIES,
    ritualLogs: [backdatedLog],
    hijacks: [buildHijack({ localDate: '2027-02-10' })],
  });
  expect(feed.map((entry) => entry.kind)).toEqual(['hijack', 'ritualLog']);
});

test('a backdated log shows no time', () => {
  expect(getEntryTime(buildFeed({ ...NO_ENTRIES, ritualLogs: [backdatedLog] })[0])).toBeNull();
});
