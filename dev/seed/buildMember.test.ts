import { getNextAnalysisAt } from '@/lib/domain/analysisEligibility';
import { RECORD_SCHEMAS } from '@/lib/domain/collections';
import { computeStreak } from '@/lib/domain/streak';

import { buildMember } from './buildMember';

const NOW = new Date('2027-03-29T00:30+02:00');

function buildSubscriber() {
  return buildMember({
    userId: 'member-1',
    appleSub: 'apple-1',
    history: 'ninetyDays',
    isSubscribed: true,
    now: NOW,
    timezone: 'Europe/Berlin',
  });
}

test('every record is valid', async () => {
  const { collections } = await buildSubscriber();
  for (const [name, records] of Object.entries(collections)) {
    expect(RECORD_SCHEMAS[name].array().min(1).parse(records)).toEqual(records);
  }
});

test('no record is in the future', async () => {
  const records = Object.values((await buildSubscriber()).collections).flat();
  expect(records.filter((record) => record.updatedAt > NOW.getTime())).toEqual([]);
});

test("the streak ends on the member's own yesterday", async () => {
  const { profile, collections } = await buildSubscriber();
  expect(computeStreak({ ...profile, ...collections, today: '2027-03-29' })).toEqual({
    current: 4,
    best: 9,
  });
});

test('the latest report finds the missed-evening pattern', async () => {
  const { collections } = await buildSubscriber();
  expect(collections.reports.at(-1).blindSpots[0].kind).toBe('missedRitual');
});

test('a new analysis is available', async () => {
  const { profile } = await buildSubscriber();
  expect(getNextAnalysisAt(profile.lastAnalysisAt, NOW.getTime())).toBeNull();
});
