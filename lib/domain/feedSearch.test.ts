import { buildDump, buildHijack, buildRitualLog, buildUrge } from '@/tests/support/records';

import { buildFeed } from './feed';
import { createFeedSearch } from './feedSearch';

const feed = buildFeed({
  hijacks: [
    buildHijack({
      trigger: 'Zoë’s text',
      behaviour: 'snacking (a lot)',
      aftermath: 'guilt',
      tags: ['family'],
    }),
  ],
  ritualLogs: [buildRitualLog({ note: 'calmer' })],
  dumps: [buildDump({ plainText: 'naive résumé שלום' })],
  urges: [buildUrge({ trigger: 'boredom' })],
});

test.each([
  ["zoe's", ['hijack']],
  ['(a lot', ['hijack']],
  [' family  GUILT ', ['hijack']],
  ['calm', ['ritualLog']],
  ['hard thing', ['ritualLog']],
  ['naïve resume', ['dump']],
  ['שלום', ['dump']],
  ['bored', ['urge']],
  ['guilt calmer', []],
  ['div', []],
])('the query "%s" finds %j', (query, expectedKinds) => {
  const searchFeed = createFeedSearch(() => 'One hard thing');
  expect(searchFeed(feed, query).map((entry) => entry.kind)).toEqual(expectedKinds);
});
