import { buildDump } from '@/tests/support/records';

import { findLatestFlaggedText } from './flaggedText';

const FLAGGED_TEXT = 'I want to kill myself';

const findInDumps = (dumps) =>
  findLatestFlaggedText({ dumps, hijacks: [], ritualLogs: [], urges: [] }, '2027-02-10');

test("finds a phrase in yesterday's entry", () => {
  const dump = buildDump({ localDate: '2027-02-09', plainText: FLAGGED_TEXT });

  expect(findInDumps([dump])).toBe(FLAGGED_TEXT);
});

test('ignores an entry from before yesterday', () => {
  const dump = buildDump({ localDate: '2027-02-08', plainText: FLAGGED_TEXT });

  expect(findInDumps([dump])).toBeUndefined();
});

test('scans an entry again after an edit', () => {
  const dump = buildDump({ localDate: '2027-02-10', plainText: 'A quiet day' });
  findInDumps([dump]);

  expect(findInDumps([{ ...dump, plainText: FLAGGED_TEXT }])).toBe(FLAGGED_TEXT);
});
