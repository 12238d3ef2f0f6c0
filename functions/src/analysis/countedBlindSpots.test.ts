import { listLocalDates } from '@/lib/domain/localDate';
import { buildDump, buildHijack, buildRitualLog } from '@/tests/support/records';

import { findCountedBlindSpots } from './countedBlindSpots';
import { buildJournal } from './journal';

const PERIOD = { periodStart: '2027-02-01', periodEnd: '2027-02-05' };
const DATES = listLocalDates(PERIOD.periodStart, PERIOD.periodEnd);

/** Searches five days that each have one entry of every given type. */
function findBlindSpot(kind, { hijack, dump, ritualLog }) {
  const buildDaily = (buildEntry, fields) =>
    fields ? DATES.map((localDate) => buildEntry({ localDate, ...fields })) : [];
  const journal = buildJournal({
    ...PERIOD,
    assignments: [],
    hijacks: buildDaily(buildHijack, hijack),
    dumps: buildDaily(buildDump, dump),
    ritualLogs: buildDaily(buildRitualLog, ritualLog),
  });
  return findCountedBlindSpots(journal).find((blindSpot) => blindSpot.kind === kind);
}

describe('moodMismatch', () => {
  test.each([
    ['a dump', { dump: { mood: 4 } }],
    ['a ritual', { ritualLog: { moodBefore: 4, moodAfter: 4 } }],
  ])('cites intense hijacks on days that %s rates fine', (_, entries) => {
    expect(
      findBlindSpot('moodMismatch', { hijack: { intensity: 4 }, ...entries }).entryIds,
    ).toHaveLength(5);
  });

  test.each([
    [3, 5],
    [5, 3],
    [5, null],
  ])('ignores intensity %d on days with mood %s', (intensity, mood) => {
    expect(
      findBlindSpot('moodMismatch', { hijack: { intensity }, dump: { mood } }),
    ).toBeUndefined();
  });
});

describe('unnamedEmotion', () => {
  test('counts an emotion that only hijacks name', () => {
    const entries = { hijack: { aftermath: 'felt ashamed' }, dump: { plainText: 'busy day' } };
    expect(findBlindSpot('unnamedEmotion', entries).description).toBe(
      'Words for shame appear in 5 hijacks and in none of your 5 brain dumps.',
    );
  });

  test('accepts another word for the emotion in a dump', () => {
    const entries = { hijack: { tags: ['shame'] }, dump: { plainText: 'So embarrassed.' } };
    expect(findBlindSpot('unnamedEmotion', entries)).toBeUndefined();
  });

  test('counts hijacks for which no emotion is named', () => {
    const entries = { hijack: { aftermath: 'up late' }, dump: { plainText: 'busy day' } };
    expect(findBlindSpot('unnamedEmotion', entries).comparison.values).toEqual([
      { label: 'Unnamed', value: 5 },
      { label: 'Named', value: 0 },
    ]);
  });
});

describe('unwrittenTrigger', () => {
  test('counts a frequent trigger that no dump mentions', () => {
    const entries = { hijack: { trigger: 'rent due' }, dump: { plainText: 'Saw my parents.' } };
    expect(findBlindSpot('unwrittenTrigger', entries).description).toBe(
      'The trigger “rent due” set off 5 hijacks, and none of your 5 brain dumps mentions it.',
    );
  });

  test.each([
    ['late email', 'Those EMAILS never stop.'],
    ['fight with dan', 'Dan’s right, I suppose.'],
    ['仕事', '今日は仕事が多い'],
    ['😡', 'busy day'],
  ])('does not report "%s" beside the dump "%s"', (trigger, plainText) => {
    expect(
      findBlindSpot('unwrittenTrigger', { hijack: { trigger }, dump: { plainText } }),
    ).toBeUndefined();
  });

  test('reports nothing for a member who writes no dumps', () => {
    expect(findBlindSpot('unwrittenTrigger', { hijack: { trigger: 'rent due' } })).toBeUndefined();
  });
});
