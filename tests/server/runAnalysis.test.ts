import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit/math';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { adminFirestore as firestore } from '@/dev/emulatorAdmin';
import { LEASE_DURATION_SECONDS } from '@/functions/src/analysis/analysisLease';
import { analyzePatterns } from '@/functions/src/analysis/analyzePatterns';
import { createRunAnalysis } from '@/functions/src/runAnalysis';
import { DAY_MS } from '@/lib/domain/localDate';
import { reportSchema } from '@/lib/domain/report';
import {
  buildDump,
  buildHijack,
  buildProfile,
  buildRitualLog,
  buildTriggerMerge,
  buildUrge,
} from '@/tests/support/records';

jest.mock('firebase-functions/logger');

const NOW_MS = Date.parse('2027-02-10T20:00Z');

function buildHijacks(count, fields = {}) {
  return range(count).map(() => buildHijack(fields));
}

async function createSubscriber({ profile = {}, ...collections } = {}) {
  const user = firestore.doc(`users/${randomUUID()}`);
  const entitlement = { entitlementActive: true, entitlementExpiresAt: NOW_MS + 7 * DAY_MS };
  const batch = firestore
    .batch()
    .set(user, buildProfile({ id: user.id, ...entitlement, ...profile }));
  for (const [name, records] of Object.entries({ hijacks: buildHijacks(5), ...collections })) {
    for (const record of records)
      batch.set(user.collection(name).doc(record.id), { ...record, userId: user.id });
  }
  await batch.commit();
  return user;
}

async function runAnalysis(user, { analyze = analyzePatterns, nowMs = NOW_MS } = {}) {
  const callable = createRunAnalysis({ firestore, analyze, getNowMs: () => nowMs });
  const { reportId } = await callable.run({ auth: { uid: user.id }, data: {} });
  return (await user.collection('reports').doc(reportId).get()).data();
}

/** Returns an analyser that first awaits `action`, while its run holds the lease. */
function analyzeAfter(action) {
  return async (request) => {
    await action();
    return analyzePatterns(request);
  };
}

async function countReports(user) {
  return (await user.collection('reports').get()).size;
}

test('writes a report that a device can pull', async () => {
  const user = await createSubscriber({
    hijacks: buildHijacks(3),
    ritualLogs: [buildRitualLog()],
    dumps: [buildDump()],
  });

  const report = await runAnalysis(user);

  expect(report.syncedAt).toBeInstanceOf(Timestamp);
  expect(reportSchema.parse(report)).toMatchObject({
    id: expect.stringMatching(/^2027-02-10_/),
    userId: user.id,
    status: 'ready',
    entryCount: 5,
    triggers: [{ label: 'late email', count: 3 }],
  });
});

test('refuses a caller who is not signed in', async () => {
  const callable = createRunAnalysis({ firestore, analyze: analyzePatterns });
  await expect(callable.run({ data: {} })).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([
  ['a free member', { entitlementActive: false }],
  ['an expired subscriber', { entitlementExpiresAt: NOW_MS }],
])('refuses %s', async (_, profile) => {
  const user = await createSubscriber({ profile });
  await expect(runAnalysis(user)).rejects.toMatchObject({ code: 'permission-denied' });
});

test.each([
  ['an urge', [], [buildUrge()]],
  ['a tombstone', [{ id: '2027-02-10_gone', updatedAt: 1, deleted: true }], []],
  ['an entry from before the period', [buildHijack({ localDate: '2027-01-11' })], []],
])('does not count %s as the fifth entry', async (_, otherHijacks, urges) => {
  const user = await createSubscriber({ hijacks: [...buildHijacks(4), ...otherHijacks], urges });
  await expect(runAnalysis(user)).rejects.toMatchObject({ code: 'failed-precondition' });
});

test('a refusal for too few entries does not use up the run', async () => {
  const user = await createSubscriber({ hijacks: buildHijacks(4) });
  await expect(runAnalysis(user)).rejects.toThrow();

  await user.collection('dumps').doc('2027-02-10').set(buildDump());

  expect(await runAnalysis(user)).toMatchObject({ status: 'ready' });
});

test.each([
  ['Asia/Tokyo', '2027-01-13', '2027-02-11'],
  ['America/Los_Angeles', '2027-01-12', '2027-02-10'],
  ['Unknown/Zone', '2027-01-12', '2027-02-10'],
])('in %s the period is %s to %s', async (timezone, periodStart, periodEnd) => {
  const user = await createSubscriber({ profile: { timezone } });
  expect(await runAnalysis(user)).toMatchObject({ periodStart, periodEnd });
});

test('analyses the newest 200 entries and shortens the period to them', async () => {
  const older = buildHijacks(3, { localDate: '2027-01-20', trigger: 'rent' });
  const user = await createSubscriber({
    hijacks: [...older, ...buildHijacks(200, { localDate: '2027-02-01' })],
  });
  expect(await runAnalysis(user)).toMatchObject({
    entryCount: 200,
    periodStart: '2027-02-01',
    triggers: [{ label: 'late email' }],
  });
});

test("applies the member's trigger merges", async () => {
  const user = await createSubscriber({
    hijacks: [...buildHijacks(3, { trigger: 'slack ping' }), ...buildHijacks(2)],
    triggerMerges: [
      buildTriggerMerge({ sourceTrigger: 'slack ping', targetTrigger: 'late email' }),
    ],
  });
  expect((await runAnalysis(user)).triggers).toMatchObject([{ label: 'late email', count: 5 }]);
});

test('skips the tombstone of an undone merge', async () => {
  const user = await createSubscriber({
    triggerMerges: [{ id: '2027-02-10_gone', updatedAt: 1, deleted: true }],
  });
  expect(await runAnalysis(user)).toMatchObject({ status: 'ready' });
});

test('drops unknown ids, and findings that cite nothing else', async () => {
  const hijacks = buildHijacks(5);
  const triggers = [
    { label: 'known', count: 2, entryIds: [hijacks[0].id, 'unknown'] },
    { label: 'invented', count: 1, entryIds: ['unknown'] },
  ];
  const analyze = (request) => ({ ...analyzePatterns(request), triggers });

  const report = await runAnalysis(await createSubscriber({ hijacks }), { analyze });

  expect(report.triggers).toEqual([{ label: 'known', count: 1, entryIds: [hijacks[0].id] }]);
});

describe('a failed analysis', () => {
  test('an unparsable result gives a failed report', async () => {
    const report = await runAnalysis(await createSubscriber(), { analyze: () => 'unparsable' });
    expect(reportSchema.parse(report)).toMatchObject({
      status: 'failed',
      errorMessage: expect.stringContaining('Try again'),
    });
  });

  test('can be retried at once', async () => {
    const user = await createSubscriber();
    await runAnalysis(user, { analyze: () => 'unparsable' });
    expect(await runAnalysis(user)).toMatchObject({ status: 'ready' });
  });

  test('logs no journal text', async () => {
    const analyze = ({ hijacks }) => Promise.reject(new RangeError(hijacks[0].trigger));
    const report = await runAnalysis(await createSubscriber(), { analyze });
    expect(logger.error).toHaveBeenLastCalledWith('The analyser failed', {
      reportId: report.id,
      errorName: 'RangeError',
    });
  });
});

describe('the 24-hour limit', () => {
  test('refuses a second run within 24 hours', async () => {
    const user = await createSubscriber();
    await runAnalysis(user);
    await expect(runAnalysis(user, { nowMs: NOW_MS + DAY_MS - 1 })).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });

  test('allows a run after 24 hours', async () => {
    const user = await createSubscriber({ profile: { lastAnalysisAt: NOW_MS - DAY_MS } });
    expect(await runAnalysis(user)).toMatchObject({ status: 'ready' });
  });

  test('admits one of several concurrent calls', async () => {
    const user = await createSubscriber();
    const analyze = jest.fn(analyzePatterns);

    await Promise.allSettled(range(5).map(() => runAnalysis(user, { analyze })));

    expect(analyze).toHaveBeenCalledTimes(1);
    expect(await countReports(user)).toBe(1);
  });

  test('a new run replaces one whose lease has expired', async () => {
    const user = await createSubscriber();
    const nowMs = NOW_MS + LEASE_DURATION_SECONDS * 1_000;
    const analyze = analyzeAfter(() => runAnalysis(user, { nowMs }));

    await expect(runAnalysis(user, { analyze })).rejects.toMatchObject({ code: 'aborted' });

    expect(await countReports(user)).toBe(1);
  });
});

test.each([
  ['has begun', () => {}],
  ['has finished', (user) => firestore.recursiveDelete(user)],
])("writes no report if the account's deletion %s mid-run", async (_, deleteDocuments) => {
  const user = await createSubscriber();
  const analyze = analyzeAfter(async () => {
    await firestore.doc(`deletedAccounts/${user.id}`).set({});
    await deleteDocuments(user);
  });

  await expect(runAnalysis(user, { analyze })).rejects.toMatchObject({ code: 'permission-denied' });

  expect(await countReports(user)).toBe(0);
});
